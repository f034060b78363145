import { buildCraft } from '../../../test/builders';
import { buildEntryWithItem } from '../../../test/scenarios';
import { planCapacityChange, planStarterGear } from './gearPlans';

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
