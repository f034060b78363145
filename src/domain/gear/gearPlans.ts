import type { Craft, GearItem } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { isSameName, normalizeName } from '../text/names';
import type { GearEntryWithItem } from './gearStatus';
import { getStarterQuantity, STARTER_ITEMS, type StarterItem } from './starterGear';

export type GearItemSummary = Pick<GearItem, 'id' | 'name' | 'unit' | 'requiredQty'>;

/** An item to add to craft, each with its own required quantity. */
export interface GearAddition extends Pick<GearItem, 'name' | 'unit' | 'hasExpiry'> {
  targets: { craftId: string; requiredQty: number }[];
}

export interface RequiredQtyChange {
  entry: GearEntryWithItem;
  requiredQty: number;
}

export function findItemByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  return items.find(item => isSameName(item.name, name));
}

/** An empty unit agrees with any unit. */
export function areUnitsDifferent(firstUnit: string, secondUnit: string): boolean {
  return firstUnit !== '' && secondUnit !== '' && !isSameName(firstUnit, secondUnit);
}

function appendUnit(name: string, unit: string): string {
  return `${name} (${unit})`;
}

/** Units are never converted: beside "Fresh water" in sachets, the list adds "Fresh water (litres)". */
function getStarterItemName(
  { name, unit }: StarterItem,
  items: readonly GearItemSummary[],
): string {
  const existingItem = findItemByName(items, name);
  return existingItem && areUnitsDifferent(existingItem.unit, unit) ? appendUnit(name, unit) : name;
}

function findStarterEntry(
  entries: readonly GearEntryWithItem[],
  { name, unit }: StarterItem,
): GearEntryWithItem | undefined {
  return findItemByName(entries, name) ?? findItemByName(entries, appendUnit(name, unit));
}

/** Returns the starter items that `craftList` lacks. `items` are the items of every vessel. */
export function planStarterGear(
  craftList: readonly Craft[],
  { entries, items }: { entries: readonly GearEntryWithItem[]; items: readonly GearItemSummary[] },
): GearAddition[] {
  const entriesByName = groupBy(entries, entry => normalizeName(entry.name));
  const additions = STARTER_ITEMS.map(item => {
    const name = getStarterItemName(item, items);
    const equippedCraftIds = [item.name, name]
      .flatMap(itemName => entriesByName.get(normalizeName(itemName)) ?? [])
      .map(entry => entry.craftId);
    const targets = craftList.flatMap(craft => {
      const requiredQty = getStarterQuantity(item, craft);
      return requiredQty === null || equippedCraftIds.includes(craft.id)
        ? []
        : [{ craftId: craft.id, requiredQty }];
    });
    return { name, unit: item.unit, hasExpiry: item.hasExpiry ?? false, targets };
  });
  return additions.filter(({ targets }) => targets.length > 0);
}

/** Returns the new required quantity of each of `entries` that depends on a changed capacity. */
export function planCapacityChange(
  craft: Pick<Craft, 'type' | 'personCapacity'>,
  previousCapacity: number | null | undefined,
  entries: readonly GearEntryWithItem[],
): RequiredQtyChange[] {
  if (craft.personCapacity === previousCapacity) {
    return [];
  }
  return STARTER_ITEMS.filter(item => typeof item.quantities[craft.type] === 'function').flatMap(
    item => {
      const entry = findStarterEntry(entries, item);
      const requiredQty = getStarterQuantity(item, craft);
      if (!entry || requiredQty === null || areUnitsDifferent(entry.unit, item.unit)) {
        return [];
      }
      return requiredQty === entry.requiredQty ? [] : [{ entry, requiredQty }];
    },
  );
}

/** Gives `craftId` the items and required quantities of `sourceEntries`, after `changes`. */
export function planGearCopy(
  sourceEntries: readonly GearEntryWithItem[],
  changes: readonly RequiredQtyChange[],
  craftId: string,
): GearAddition[] {
  return sourceEntries.map(entry => {
    const requiredQty =
      changes.find(change => change.entry.id === entry.id)?.requiredQty ?? entry.requiredQty;
    return {
      name: entry.name,
      unit: entry.unit,
      hasExpiry: entry.hasExpiry,
      targets: [{ craftId, requiredQty }],
    };
  });
}
