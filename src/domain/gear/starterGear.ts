import type { CraftType, GearItem } from '../../types/entities';
import { isSameName } from '../text/names';

type CapacityRule = (personCapacity: number) => number;

/** A fixed quantity, or one that depends on the craft's capacity in persons. */
type QuantityRule = number | CapacityRule;

export interface StarterItem {
  name: string;
  unit: string;
  hasExpiry?: boolean;
  /** A craft type without a rule does not carry the item. */
  quantities: Partial<Record<CraftType, QuantityRule>>;
}

const WATER_LITRES_PER_PERSON = 3;

function countOnePerPerson(personCapacity: number): number {
  return personCapacity;
}

function countWaterLitres(personCapacity: number): number {
  return WATER_LITRES_PER_PERSON * personCapacity;
}

function countThermalAids(personCapacity: number): number {
  return Math.max(2, Math.ceil(personCapacity / 10));
}

/**
 * Editable starting points after LSA Code 4.4.8 and 5.1.2; `hasExpiry` follows common practice.
 * The names become the user's own records and are merge keys, so they are not translated.
 */
export const STARTER_ITEMS: readonly StarterItem[] = [
  { name: 'Parachute rockets', unit: 'pcs', hasExpiry: true, quantities: { LIFEBOAT: 4 } },
  { name: 'Hand flares', unit: 'pcs', hasExpiry: true, quantities: { LIFEBOAT: 6 } },
  { name: 'Smoke signals', unit: 'pcs', hasExpiry: true, quantities: { LIFEBOAT: 2 } },
  {
    name: 'Fresh water',
    unit: 'litres',
    hasExpiry: true,
    quantities: { LIFEBOAT: countWaterLitres },
  },
  {
    name: 'Food rations (10,000 kJ)',
    unit: 'rations',
    hasExpiry: true,
    quantities: { LIFEBOAT: countOnePerPerson },
  },
  {
    name: 'Seasickness medicine (48 hours)',
    unit: 'supplies',
    hasExpiry: true,
    quantities: { LIFEBOAT: countOnePerPerson },
  },
  { name: 'Seasickness bags', unit: 'pcs', quantities: { LIFEBOAT: countOnePerPerson } },
  { name: 'First-aid kit', unit: 'kits', hasExpiry: true, quantities: { LIFEBOAT: 1, FRC: 1 } },
  {
    name: 'Thermal protective aids',
    unit: 'pcs',
    quantities: { LIFEBOAT: countThermalAids, FRC: countThermalAids },
  },
  { name: 'Fire extinguisher', unit: 'pcs', hasExpiry: true, quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Signalling torch', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  {
    name: 'Spare torch batteries',
    unit: 'sets',
    hasExpiry: true,
    quantities: { LIFEBOAT: 1, FRC: 1 },
  },
  { name: 'Spare torch bulb', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Searchlight', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Radar reflector', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Whistle', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Compass', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Sea anchor', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Painters', unit: 'pcs', quantities: { LIFEBOAT: 2, FRC: 1 } },
  { name: 'Rescue quoits with line', unit: 'pcs', quantities: { LIFEBOAT: 2, FRC: 2 } },
  { name: 'Oars or paddles', unit: 'sets', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Boat-hooks', unit: 'pcs', quantities: { LIFEBOAT: 2, FRC: 1 } },
  { name: 'Bailer', unit: 'pcs', quantities: { LIFEBOAT: 1, FRC: 1 } },
  { name: 'Buckets', unit: 'pcs', quantities: { LIFEBOAT: 2, FRC: 1 } },
  { name: 'Hatchets', unit: 'pcs', quantities: { LIFEBOAT: 2 } },
  { name: 'Tin openers', unit: 'pcs', quantities: { LIFEBOAT: 3 } },
  { name: 'Jack-knife', unit: 'pcs', quantities: { LIFEBOAT: 1 } },
  { name: 'Dipper', unit: 'pcs', quantities: { LIFEBOAT: 1 } },
  { name: 'Graduated cup', unit: 'pcs', quantities: { LIFEBOAT: 1 } },
  { name: 'Signalling mirror', unit: 'pcs', quantities: { LIFEBOAT: 1 } },
  { name: 'Life-saving signals card', unit: 'pcs', quantities: { LIFEBOAT: 1 } },
  { name: 'Survival manual', unit: 'pcs', quantities: { LIFEBOAT: 1 } },
  { name: 'Hand pump', unit: 'pcs', quantities: { LIFEBOAT: 1 } },
  { name: 'Fishing kit', unit: 'sets', quantities: { LIFEBOAT: 1 } },
  { name: 'Engine tools', unit: 'sets', quantities: { LIFEBOAT: 1 } },
  { name: 'Towline (50 m)', unit: 'pcs', quantities: { FRC: 1 } },
  { name: 'Safety knife', unit: 'pcs', quantities: { FRC: 1 } },
  { name: 'Bellows or pump', unit: 'pcs', quantities: { FRC: 1 } },
  { name: 'Sponges', unit: 'pcs', quantities: { FRC: 2 } },
  { name: 'Puncture repair kit', unit: 'kits', hasExpiry: true, quantities: { FRC: 1 } },
];

/** Returns null if the craft type does not carry `item`, or if its rule needs a missing capacity. */
export function getStarterQuantity(
  item: StarterItem,
  craft: { type: CraftType; personCapacity: number | null },
): number | null {
  const rule = item.quantities[craft.type];
  if (typeof rule === 'function') {
    return craft.personCapacity === null ? null : rule(craft.personCapacity);
  }
  return rule ?? null;
}

export function findStarterItem(starterKey: string | null): StarterItem | undefined {
  return STARTER_ITEMS.find(item => item.name === starterKey);
}

/** Returns undefined if the item's quantity on `craftType` does not depend on the capacity. */
export function findCapacityRule(
  starterKey: string | null,
  craftType: CraftType,
): CapacityRule | undefined {
  const rule = findStarterItem(starterKey)?.quantities[craftType];
  return typeof rule === 'function' ? rule : undefined;
}

/** Returns the name of the starter item that `name` and `unit` denote. An empty unit agrees with any. */
export function findStarterKey({ name, unit }: Pick<GearItem, 'name' | 'unit'>): string | null {
  const starterItem = STARTER_ITEMS.find(
    item => isSameName(name, item.name) || isSameName(name, `${item.name} (${item.unit})`),
  );
  return starterItem && (unit === '' || isSameName(unit, starterItem.unit))
    ? starterItem.name
    : null;
}
