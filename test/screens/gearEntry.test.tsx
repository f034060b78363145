import { screen } from '@testing-library/react-native';
import { enterText, findControl, pickValue, pressControls, renderApp } from '../renderApp';
import { buildCraftWithFlares } from '../scenarios';
import { listRows } from '../testServices';

async function openEntry(entryFieldsList) {
  const services = await renderApp(buildCraftWithFlares(entryFieldsList));
  await pressControls('Gear to check', /^Hand flares, LB1:/);
  return services;
}

async function saveAndListEntries(services) {
  await pressControls('Save');
  await screen.findByText(/^Hand flares saved/);
  return listRows(services, 'gearEntries');
}

describe('entry form', () => {
  it('refuses a quantity above 9999', async () => {
    await openEntry([{}]);

    await enterText('Quantity', '10000');
    await pressControls('Save');

    expect(await screen.findByText(/whole number from 0 to 9999/)).toBeOnTheScreen();
  });

  it('stores the last day of a chosen month', async () => {
    const services = await openEntry([{}]);

    await pressControls('Month and year', 'Next year', 'February 2028');

    expect(await saveAndListEntries(services)).toMatchObject([{ expiresAt: '2028-02-29' }]);
  });

  it('clears the date', async () => {
    const services = await openEntry([{ expiresAt: '2028-01-31' }]);

    await pressControls('Clear date');

    expect(await saveAndListEntries(services)).toMatchObject([{ expiresAt: null }]);
  });

  it('sets no date when the picker is cancelled', async () => {
    const services = await openEntry([{}]);

    await pressControls('Earliest expiry', 'Cancel picker');

    expect(await saveAndListEntries(services)).toMatchObject([{ expiresAt: null }]);
  });

  it('changes the required quantity of this craft only', async () => {
    const services = await openEntry([{}, {}]);

    await enterText('Required quantity', '8');

    expect(await saveAndListEntries(services)).toMatchObject([
      { requiredQty: 8 },
      { requiredQty: 6 },
    ]);
  });

  it('removes the item from this craft', async () => {
    await openEntry([{}, {}]);

    await pressControls('Remove from this craft', 'Remove');

    expect(await findControl('Add Hand flares to LB1')).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it('starts with no craft selected', async () => {
    await openEntry([{}, {}]);

    await pressControls('Apply to other craft');

    expect(await findControl('LB2')).not.toBeChecked();
  });

  it('gives 12 craft the new date, and leaves their quantities, in one save', async () => {
    const services = await openEntry([{}, ...Array(11).fill({ quantity: 5 })]);

    await pickValue('Earliest expiry', '2030-05-31');
    await pressControls('Apply to other craft', 'Select all');

    expect(await saveAndListEntries(services)).toMatchObject([
      { expiresAt: '2030-05-31' },
      ...Array(11).fill({ expiresAt: '2030-05-31', quantity: 5 }),
    ]);
  });

  it('applies the quantity to the selected craft when asked', async () => {
    const services = await openEntry([{ quantity: 6 }, { quantity: 1 }, { quantity: 2 }]);

    await pressControls('Apply to other craft', 'Apply the quantity too', 'LB2');

    expect(await saveAndListEntries(services)).toMatchObject([
      { quantity: 6 },
      { quantity: 6 },
      { quantity: 2 },
    ]);
  });
});
