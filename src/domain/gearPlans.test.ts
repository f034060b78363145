import { buildCraft } from '../../test/builders';
import { buildGearLine } from '../../test/scenarios';
import { planCapacityChange, planStarterGear } from './gearPlans';

it.each([
  [32, 'Fresh water', 96],
  [32, 'Thermal protective aids', 4],
  [150, 'Fresh water', 450],
  [150, 'Thermal protective aids', 15],
  [6, 'Thermal protective aids', 2],
])('%i persons need "%s" in a quantity of %i', (personCapacity, itemName, expectedQty) => {
  const additions = planStarterGear([buildCraft({ personCapacity })], []);

  expect(additions.find(({ name }) => name === itemName).targets).toMatchObject([
    { requiredQty: expectedQty },
  ]);
});

it('gives an FRC no pyrotechnics', () => {
  const additions = planStarterGear([buildCraft({ type: 'FRC', personCapacity: 6 })], []);

  expect(additions.map(({ name }) => name)).not.toContain('Hand flares');
});

it('skips an item that the craft carries under another spelling', () => {
  const craft = buildCraft({ personCapacity: 32 });

  const additions = planStarterGear(
    [craft],
    [buildGearLine({ craftId: craft.id, name: 'HAND  FLARES' })],
  );

  expect(additions.map(({ name }) => name)).not.toContain('Hand flares');
});

it('leaves a fixed quantity out of a capacity change', () => {
  const line = buildGearLine({ name: 'Hand flares', requiredQtyOverride: 12 });

  expect(planCapacityChange(buildCraft({ personCapacity: 40 }), [line])).toEqual([]);
});
