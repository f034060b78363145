import { buildCraft } from '../../../test/builders';
import { buildEntryWithItem } from '../../../test/scenarios';
import { planCapacityChange, planNewCraftGear, planStarterGear } from './gearPlans';

const NO_GEAR = { entries: [], items: [] };

it.each([
  [32, 'Fresh water', 96],
  [32, 'Thermal protective aids', 4],
  [150, 'Fresh water', 450],
  [150, 'Thermal protective aids', 15],
  [6, 'Thermal protective aids', 2],
])('%i persons need "%s" in a quantity of %i', (personCapacity, itemName, expectedQty) => {
  const additions = planStarterGear([buildCraft({ personCapacity })], NO_GEAR);

  expect(additions.find(({ name }) => name === itemName).targets).toMatchObject([
    { requiredQty: expectedQty },
  ]);
});

it('gives an FRC no pyrotechnics', () => {
  const additions = planStarterGear([buildCraft({ type: 'FRC', personCapacity: 6 })], NO_GEAR);

  expect(additions.map(({ name }) => name)).not.toContain('Hand flares');
});

it('skips an item that the craft carries under another spelling', () => {
  const craft = buildCraft({ personCapacity: 32 });

  const additions = planStarterGear([craft], {
    ...NO_GEAR,
    entries: [buildEntryWithItem({ craftId: craft.id, name: 'HAND  FLARES' })],
  });

  expect(additions.map(({ name }) => name)).not.toContain('Hand flares');
});

it('leaves a fixed quantity out of a capacity change', () => {
  const entry = buildEntryWithItem({ name: 'Hand flares', requiredQty: 12 });

  expect(planCapacityChange(buildCraft({ personCapacity: 40 }), [entry])).toEqual([]);
});

it('adds a separate item when its name is in use with another unit', () => {
  const items = [{ name: 'Fresh water', unit: 'sachets' }];

  const additions = planStarterGear([buildCraft({ personCapacity: 32 })], { entries: [], items });

  expect(additions.map(({ name }) => name)).toContain('Fresh water (litres)');
});

it('leaves an item in another unit out of a capacity change', () => {
  const entry = buildEntryWithItem({ name: 'Fresh water', unit: 'sachets', starterKey: null });

  expect(planCapacityChange(buildCraft({ personCapacity: 40 }), [entry])).toEqual([]);
});

const RENAMED_WATER = { name: 'Drinking water', unit: 'L', starterKey: 'Fresh water' };

it('applies the capacity rule to a renamed starter item', () => {
  const entry = buildEntryWithItem(RENAMED_WATER);

  expect(planCapacityChange(buildCraft({ personCapacity: 40 }), [entry])).toEqual([
    { entry, requiredQty: 120 },
  ]);
});

it('offers no duplicate of a renamed starter item', () => {
  const craft = buildCraft({ personCapacity: 32 });
  const entry = buildEntryWithItem({ ...RENAMED_WATER, craftId: craft.id });

  const additions = planStarterGear([craft], { entries: [entry], items: [entry] });

  expect(additions.filter(({ name }) => name.includes('water'))).toEqual([]);
});

it('gives a new craft a starter item under its new name', () => {
  const additions = planNewCraftGear(buildCraft({ personCapacity: 32 }), [RENAMED_WATER]);

  expect(additions).toContainEqual(expect.objectContaining({ name: 'Drinking water', unit: 'L' }));
});

it('offers no duplicate of the rescue quoits of the first release', () => {
  const craft = buildCraft({ personCapacity: 32 });
  const entry = buildEntryWithItem({ craftId: craft.id, name: 'Rescue quoits with line' });

  const additions = planStarterGear([craft], { entries: [entry], items: [entry] });

  expect(additions.filter(({ name }) => name.includes('quoits'))).toEqual([]);
});
