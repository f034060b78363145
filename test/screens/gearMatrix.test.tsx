import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '../../src/domain/dates';
import { buildCraft } from '../builders';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
import { getPrintedText } from '../reports';
import { buildCraftList, buildCraftWithFlares } from '../scenarios';
import { listRows, TODAY } from '../testServices';

it.each([
  [-1, 'Expired', 1],
  [0, 'Due today', 1],
  [30, 'Due in 30 days', 1],
  [31, 'OK', 0],
])(
  'an expiry in %i days is "%s" on the card, in the matrix and in the PDF',
  async (dayCount, expectedStatus, expectedCount) => {
    const services = await renderApp(
      buildCraftWithFlares([{ expiresAt: addDays(TODAY, dayCount) }]),
    );
    expect(await findControl('LB1')).toHaveTextContent(`${expectedCount}Gear expired or due`, {
      exact: false,
    });

    await pressControls('LB1', 'Small gear');
    expect(await findControl(/^Hand flares, LB1/)).toHaveAccessibleName(
      new RegExp(`${expectedStatus}$`),
    );

    await pressControls('Generate report', 'Create PDF');
    await findControl('Share');
    expect(getPrintedText(services)).toContain(`2027 ${expectedStatus}`);
  },
);

it('says that an expired cell is also short', async () => {
  await renderApp(buildCraftWithFlares([{ quantity: 4, expiresAt: '2027-01-31' }]));

  await pressControls('Gear to check');

  expect(await findControl(/^Hand flares.*Expired/)).toHaveTextContent(/Short by 2/);
});

it('hides rows that are in order under "Needs attention"', async () => {
  await renderApp(buildCraftWithFlares([{}]));

  await pressControls('Gear to check', 'Needs attention · 0');

  expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
});

it('puts the craft of the detail screen in the first column', async () => {
  await renderApp(buildCraftWithFlares([{}, {}, {}]));

  await pressControls('LB3', 'Small gear');

  const [firstCell] = await screen.findAllByLabelText(/^Hand flares, /);
  expect(firstCell).toHaveAccessibleName(/LB3/);
});

it('mounts only the columns near the viewport', async () => {
  await renderApp(buildCraftWithFlares(Array(26).fill({})));

  await pressControls('Gear to check');

  expect(await screen.findAllByLabelText(/^Hand flares, /)).toHaveLength(6);
});

it('adds the item to a craft through its empty cell', async () => {
  const records = buildCraftWithFlares([{}, {}]);
  await renderApp({ ...records, gearEntries: records.gearEntries.slice(0, 1) });

  await pressControls('Gear to check', 'Add Hand flares to LB2', 'Increase Quantity', 'Save');

  expect(await findControl(/^Hand flares, LB2: 1 of 6/)).toBeOnTheScreen();
});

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

it('applies the starter list at the entered capacity, without unticked items', async () => {
  const services = await renderApp({ craft: [buildCraft()] });
  await pressControls('Gear to check', 'Starter list');

  await enterText('LB1 capacity', '32');
  await pressControls('Fishing kit', 'Add to craft');

  await screen.findByText('34 gear entries added');
  expect(await listRows(services, 'gearItems')).toContainEqual(
    expect.objectContaining({ name: 'Fresh water', requiredQty: 96, hasExpiry: true }),
  );
});

it('requires the capacity of each craft for the starter list', async () => {
  await renderApp({ craft: [buildCraft()] });

  await pressControls('Gear to check', 'Starter list', 'Add to craft');

  expect(await screen.findByText(/whole number from 1 to 999/)).toBeOnTheScreen();
});

it.each([
  ['Share PDF', 'application/pdf'],
  ['Share CSV', 'text/csv'],
])('the order list control "%s" shares %s', async (controlName, expectedMimeType) => {
  const services = await renderApp(buildCraftWithFlares([{ quantity: 2 }]));

  await pressControls('Gear to check', 'Order list', controlName);

  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: expectedMimeType }]),
  );
});

it('repeats a capacity for the other craft of that type', async () => {
  await renderApp({ craft: buildCraftList(3) });
  await pressControls('Gear to check', 'Starter list');

  await enterText('LB1 capacity', '150');
  await pressControls('Same for the others of this type');

  expect(screen.getByLabelText('LB3 capacity')).toHaveDisplayValue('150');
});

it('offers the quantities for a capacity that the starter list changes', async () => {
  const services = await renderApp(
    buildCraftWithFlares([{}], { name: 'Fresh water', unit: 'litres' }),
  );
  await pressControls('Gear to check', 'Starter list');

  await enterText('LB1 capacity', '60');
  await pressControls('Add to craft', 'Update');

  await screen.findByText(/gear entries added/);
  expect(await listRows(services, 'gearEntries')).toContainEqual(
    expect.objectContaining({ requiredQtyOverride: 180 }),
  );
});

it('refuses the name of an existing item with another unit', async () => {
  await renderApp(buildCraftWithFlares([{}]));
  await pressControls('LB1', 'Small gear', 'Add item');

  await enterText('Name', 'hand flares');
  await enterText('Unit', 'boxes');
  await pressControls('Save');

  expect(await screen.findByText(/Hand flares is already counted in pcs/)).toBeOnTheScreen();
});
