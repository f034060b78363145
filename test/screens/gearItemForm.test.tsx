import { screen } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
import { buildCraftWithFlares } from '../scenarios';

it('renames an item', async () => {
  await renderApp(buildCraftWithFlares([{}]));
  await pressControls('Gear to check', 'Edit Hand flares');

  await enterText('Name', 'Red flares');
  await pressControls('Save');

  expect(await findControl('Edit Red flares')).toBeOnTheScreen();
});

it('deletes an item', async () => {
  await renderApp(buildCraftWithFlares([{}]));

  await pressControls('Gear to check', 'Edit Hand flares', 'Delete', 'Delete');

  expect(await screen.findByText('No small gear yet')).toBeOnTheScreen();
});

it('refuses the name of an existing item with another unit', async () => {
  await renderApp(buildCraftWithFlares([{}]));
  await pressControls('LB1', 'Small gear', 'Add item');

  await enterText('Name', 'hand flares');
  await enterText('Unit', 'boxes');
  await pressControls('Save');

  expect(await screen.findByText(/Hand flares is already counted in pcs/)).toBeOnTheScreen();
});

it('names the craft that a new required quantity changes', async () => {
  await renderApp(
    buildCraftWithFlares([{ requiredQty: 5 }, { requiredQty: 5 }, { requiredQty: 10 }]),
  );
  await pressControls('Gear to check', 'Edit Hand flares');

  await enterText('Required quantity', '7');

  expect(
    await screen.findByText('Changes LB1 and LB2 from 5 to 7. LB3 keeps 10.'),
  ).toBeOnTheScreen();
});

describe('switching the expiry off', () => {
  const records = buildCraftWithFlares([{ expiresAt: '2027-01-31' }], { hasExpiry: true });

  it('warns that the dates are removed', async () => {
    await renderApp(records);

    await pressControls('Gear to check', 'Edit Hand flares', 'Has an expiry date');

    expect(
      await screen.findByText('Saving removes its expiry date from 1 craft'),
    ).toBeOnTheScreen();
  });

  it('ends the status Expired', async () => {
    await renderApp(records);

    await pressControls('Gear to check', 'Edit Hand flares', 'Has an expiry date', 'Save');

    expect(await findControl('Hand flares, LB1: 6 of 6, OK')).toBeOnTheScreen();
  });
});

it('says that a new item with the name of a dated item stays dated', async () => {
  await renderApp(buildCraftWithFlares([{}], { hasExpiry: true }));
  await pressControls('Gear to check', 'Add item');

  await enterText('Name', 'Hand flares');

  expect(await screen.findByText(/^Hand flares already has an expiry date/)).toBeOnTheScreen();
});

it('says that the expiry switch of a new item changes another vessel', async () => {
  const records = buildCraftWithFlares([{}]);
  const shownCraft = buildCraft({ name: 'LB9', vesselName: 'A first vessel' });
  await renderApp({ ...records, craft: [shownCraft, ...records.craft] });
  await pressControls('Gear to check', 'Add item', 'Has an expiry date');

  await enterText('Name', 'Hand flares');

  expect(await screen.findByText('Another vessel also carries this item')).toBeOnTheScreen();
});
