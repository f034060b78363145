import { screen } from '@testing-library/react-native';
import { buildCraft } from '../builders';
import { enterText, pressControls, renderApp } from '../renderApp';
import { buildCraftList, buildCraftWithFlares } from '../scenarios';
import { listRows } from '../testServices';

async function openListWithCapacity(capacityText) {
  const services = await renderApp({ craft: [buildCraft()] });
  await pressControls('Gear to check', 'Starter list');
  await enterText('LB1 capacity', capacityText);
  return services;
}

it('scales quantities to the entered capacity', async () => {
  const services = await openListWithCapacity('32');

  await pressControls('Add to craft');

  await screen.findByText('35 gear entries added');
  expect(await listRows(services, 'gearItems')).toContainEqual(
    expect.objectContaining({ name: 'Fresh water', requiredQty: 96, hasExpiry: true }),
  );
});

it('omits a deselected item', async () => {
  const services = await openListWithCapacity('32');

  await pressControls('Fishing kit', 'Add to craft');

  await screen.findByText('34 gear entries added');
  const items = await listRows(services, 'gearItems');
  expect(items.map(({ name }) => name)).not.toContain('Fishing kit');
});

it('requires the capacity of each craft for the starter list', async () => {
  await renderApp({ craft: [buildCraft()] });

  await pressControls('Gear to check', 'Starter list', 'Add to craft');

  expect(await screen.findByText(/whole number from 1 to 999/)).toBeOnTheScreen();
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
  await pressControls('Gear to check', 'Menu', 'Starter list');

  await enterText('LB1 capacity', '60');
  await pressControls('Add to craft', 'Update');

  await screen.findByText(/gear entries added/);
  expect(await listRows(services, 'gearEntries')).toContainEqual(
    expect.objectContaining({ requiredQty: 180 }),
  );
});

it('asks for a craft when none is selected', async () => {
  await openListWithCapacity('32');

  await pressControls('Select none');

  expect(await screen.findByText('Choose a craft to see its items')).toBeOnTheScreen();
});

it('does not call the list complete while a capacity is missing', async () => {
  await openListWithCapacity('32');
  await pressControls('Add to craft', 'Menu', 'Starter list');

  await enterText('LB1 capacity', '');

  expect(await screen.findByText('Enter the capacity to see what is missing')).toBeOnTheScreen();
});

describe('a dated starter item that another craft carries without an expiry', () => {
  function renderCraft() {
    const records = buildCraftWithFlares([{}]);
    const craft = [
      { ...records.craft[0], personCapacity: 32 },
      buildCraft({ name: 'LB2', personCapacity: 32 }),
    ];
    return renderApp({ ...records, craft });
  }

  it('is announced', async () => {
    await renderCraft();

    await pressControls('Gear to check', 'Menu', 'Starter list');

    expect(await screen.findByText('Hand flares will ask for an expiry date')).toBeOnTheScreen();
  });

  it('becomes dated', async () => {
    const services = await renderCraft();

    await pressControls('Gear to check', 'Menu', 'Starter list', 'Add to craft');

    await screen.findByText(/gear entries added/);
    expect(await listRows(services, 'gearItems')).toContainEqual(
      expect.objectContaining({ name: 'Hand flares', hasExpiry: true }),
    );
  });
});
