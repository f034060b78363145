import { screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/time/dates';
import { buildCraft } from '../builders';
import { enterText, findControl, pressControls, renderApp } from '../renderApp';
import { getPrintedText } from '../reports';
import { buildCraftWithFlares } from '../scenarios';
import { TODAY } from '../testServices';

describe.each([
  [-1, 'Expired', 1],
  [0, 'Due today', 1],
  [30, 'Due in 30 days', 1],
  [31, 'OK', 0],
])('an expiry in %i days', (dayCount, expectedStatus, expectedCount) => {
  const records = buildCraftWithFlares([{ expiresAt: addDays(TODAY, dayCount) }]);

  it(`counts as ${expectedCount} on the craft card`, async () => {
    await renderApp(records);

    expect(await findControl('LB1')).toHaveTextContent(`${expectedCount}Gear expired or due`, {
      exact: false,
    });
  });

  it(`is "${expectedStatus}" in the matrix`, async () => {
    await renderApp(records);

    await pressControls('LB1', 'Small gear');

    expect(await findControl(/^Hand flares, LB1/)).toHaveAccessibleName(
      new RegExp(`${expectedStatus}$`),
    );
  });

  it(`is "${expectedStatus}" in the PDF`, async () => {
    const services = await renderApp(records);

    await pressControls('LB1', 'Generate report', 'Create PDF');

    await findControl('Share');
    expect(getPrintedText(services)).toContain(`2027 ${expectedStatus}`);
  });
});

it('says that an expired cell is also short', async () => {
  await renderApp(buildCraftWithFlares([{ quantity: 4, expiresAt: '2027-01-31' }]));

  await pressControls('Gear to check');

  expect(await findControl(/^Hand flares.*Expired/)).toHaveTextContent(/Short by 2/);
});

it('hides rows with the status OK under "Needs attention"', async () => {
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

  expect(await screen.findAllByLabelText(/^Hand flares, /)).toHaveLength(5);
});

it('adds the item to a craft through its empty cell', async () => {
  const records = buildCraftWithFlares([{}, {}]);
  await renderApp({ ...records, gearEntries: records.gearEntries.slice(0, 1) });

  await pressControls('Gear to check', 'Add Hand flares to LB2', 'Increase Quantity', 'Save');

  expect(await findControl(/^Hand flares, LB2: 1 of 6/)).toBeOnTheScreen();
});

it('prefills an empty cell from the capacity of its own craft', async () => {
  const water = { name: 'Fresh water', unit: 'litres', requiredQty: 135 };
  const records = buildCraftWithFlares([{}], water);
  await renderApp({
    ...records,
    craft: [...records.craft, buildCraft({ name: 'LB2', personCapacity: 20 })],
  });

  await pressControls('Gear to check', 'Add Fresh water to LB2');

  expect(await screen.findByLabelText('Required quantity')).toHaveDisplayValue('60');
});

it('opens an entry from "Needs attention"', async () => {
  await renderApp(buildCraftWithFlares([{}, { quantity: 4 }]));

  await pressControls('Gear to check', 'Needs attention · 1', /^LB2 · 4 of 6/);

  expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('4');
});

it.each([
  ['FLARES hand', 'Hand flares'],
  ['bailer', 'No item matches'],
])('shows for the search %j the text %j', async (searchText, expectedText) => {
  await renderApp(buildCraftWithFlares([{}]));
  await pressControls('Gear to check');

  await enterText('Search', searchText);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
