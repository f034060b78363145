import type { Craft, GearItem } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { isSameName, normalizeName, sortByName } from '../text/names';
import type { GearEntryWithItem } from './gearStatus';
import {
  findCapacityRule,
  getStarterQuantity,
  STARTER_ITEMS,
  type StarterItem,
} from './starterGear';

export type GearItemSummary = Pick<
  GearItem,
  'id' | 'name' | 'unit' | 'requiredQty' | 'hasExpiry' | 'starterKey'
>;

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

type StarterCraft = Pick<Craft, 'id' | 'type' | 'personCapacity'>;

/**
 * An item that came from `starterItem` is reused, whatever it is renamed to. Units are never
 * converted: beside an unrelated "Fresh water" in sachets, the list adds "Fresh water (litres)".
 */
function getStarterNameAndUnit(
  { name, unit }: StarterItem,
  items: readonly GearItemSummary[],
): Pick<GearItem, 'name' | 'unit'> {
  const linkedItem = items.find(item => item.starterKey === name);
  if (linkedItem) {
    return { name: linkedItem.name, unit: linkedItem.unit || unit };
  }
  const namesake = findItemByName(items, name);
  const isNameTaken = namesake !== undefined && areUnitsDifferent(namesake.unit, unit);
  return { name: isNameTaken ? `${name} (${unit})` : name, unit };
}

/** Returns the starter items that `craftList` lacks. `items` are the items of every vessel. */
export function planStarterGear(
  craftList: readonly StarterCraft[],
  { entries, items }: { entries: readonly GearEntryWithItem[]; items: readonly GearItemSummary[] },
): GearAddition[] {
  const entriesByName = groupBy(entries, entry => normalizeName(entry.name));
  const entriesByStarterKey = groupBy(entries, entry => entry.starterKey ?? '');
  const additions = STARTER_ITEMS.map(item => {
    const { name, unit } = getStarterNameAndUnit(item, items);
    const equippedCraftIds = [item.name, name]
      .flatMap(itemName => entriesByName.get(normalizeName(itemName)) ?? [])
      .concat(entriesByStarterKey.get(item.name) ?? [])
      .map(entry => entry.craftId);
    const targets = craftList.flatMap(craft => {
      const requiredQty = getStarterQuantity(item, craft);
      return requiredQty === null || equippedCraftIds.includes(craft.id)
        ? []
        : [{ craftId: craft.id, requiredQty }];
    });
    return { name, unit, hasExpiry: item.hasExpiry ?? false, targets };
  });
  return additions.filter(({ targets }) => targets.length > 0);
}

/** Returns the whole starter list of a craft without gear, such as a copy of another type. */
export function planNewCraftGear(
  craft: StarterCraft,
  items: readonly GearItemSummary[],
): GearAddition[] {
  return planStarterGear([craft], { entries: [], items });
}

/** Returns each of `entries`, the gear of `craft`, that differs from its capacity rule. */
export function planCapacityChange(
  { type, personCapacity }: Pick<Craft, 'type' | 'personCapacity'>,
  entries: readonly GearEntryWithItem[],
): RequiredQtyChange[] {
  if (personCapacity === null) {
    return [];
  }
  return sortByName(entries).flatMap(entry => {
    const requiredQty = findCapacityRule(entry.starterKey, type)?.(personCapacity);
    return requiredQty === undefined || requiredQty === entry.requiredQty
      ? []
      : [{ entry, requiredQty }];
  });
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
