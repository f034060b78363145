import { screen } from '@testing-library/react-native';
import { enterText, findControl, pickValue, pressControls, renderApp } from '../renderApp';
import { buildCraftWithFlares } from '../scenarios';
import { listRows } from '../testServices';

const NOT_COUNTED = { quantity: 0, countedAt: null };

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

    await pressControls('Clear Earliest expiry');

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

  it('counts a typed 0', async () => {
    await openEntry([NOT_COUNTED]);

    await enterText('Quantity', '0');
    await pressControls('Save');

    expect(await findControl('Hand flares, LB1: 0 of 6, Short by 6')).toBeOnTheScreen();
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

  it('fills each selected craft to its own required quantity', async () => {
    const services = await openEntry([
      { expiresAt: '2030-05-31' },
      { quantity: 1, requiredQty: 9 },
      { quantity: 2 },
    ]);

    await pressControls('Apply to other craft', 'Fill each to its required quantity', 'LB2');

    expect(await saveAndListEntries(services)).toMatchObject([
      { quantity: 6 },
      { quantity: 9 },
      { quantity: 2 },
    ]);
  });

  it('fills the selected craft with an item that does not expire', async () => {
    const services = await openEntry([{}, { quantity: 1, requiredQty: 9 }]);

    await pressControls('Apply to other craft', 'LB2');

    expect(await saveAndListEntries(services)).toMatchObject([{ quantity: 6 }, { quantity: 9 }]);
  });

  it('does not offer to replace old stock with stock that has no date', async () => {
    await openEntry([{}, { expiresAt: '2027-01-31' }]);

    await pressControls('Apply to other craft');

    expect(screen.queryByText('It replaces the old stock')).not.toBeOnTheScreen();
  });

  it('asks for the date of an item that expires on another craft', async () => {
    await openEntry([{}, { expiresAt: '2027-01-31' }]);

    await pressControls('Apply to other craft', 'LB2', 'Save');

    expect(await screen.findByText('Set the date of the new stock first')).toBeOnTheScreen();
  });

  it('shows the stock that a selected craft will have', async () => {
    await openEntry([{ expiresAt: '2030-05-31' }, { quantity: 2, expiresAt: '2028-01-31' }]);

    await pressControls('Apply to other craft', 'It adds to the old stock', 'LB2');

    expect(await screen.findByText('Will be 8 of 6 · 2 dates')).toBeOnTheScreen();
  });

  it('adds a lot to the old stock', async () => {
    const oldLot = { quantity: 2, expiresAt: '2028-01-31' };
    const services = await openEntry([{ expiresAt: '2030-05-31' }, oldLot]);

    await pressControls('Apply to other craft', 'It adds to the old stock', 'LB2');

    expect((await saveAndListEntries(services))[1].lots).toEqual([
      oldLot,
      { quantity: 6, expiresAt: '2030-05-31' },
    ]);
  });

  it('counts no craft when only a date is passed on', async () => {
    const services = await openEntry([{ ...NOT_COUNTED, expiresAt: '2030-05-31' }, NOT_COUNTED]);

    await pressControls('Apply to other craft', 'LB2');

    expect(await saveAndListEntries(services)).toMatchObject(
      Array(2).fill({ countedAt: null, expiresAt: '2030-05-31' }),
    );
  });
});
