import type { Craft, GearItem } from '../types/entities';
import { groupBy } from '../utils/collections';
import { type GearLine } from './gearStatus';
import { isSameName, normalizeName } from './names';
import { getStarterQuantity, STARTER_ITEMS, type StarterItem } from './starterGear';

export type GearItemSummary = Pick<GearItem, 'id' | 'name' | 'unit' | 'requiredQty'>;

/** An item to add to craft, each with its own required quantity. */
export interface GearAddition extends Pick<GearItem, 'name' | 'unit' | 'hasExpiry'> {
  targets: { craftId: string; requiredQty: number }[];
}

export interface RequiredQtyChange {
  line: GearLine;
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

function findStarterLine(
  lines: readonly GearLine[],
  { name, unit }: StarterItem,
): GearLine | undefined {
  return findItemByName(lines, name) ?? findItemByName(lines, appendUnit(name, unit));
}

/** Returns the starter items that `craftList` lacks. `items` are the items of every vessel. */
export function planStarterGear(
  craftList: readonly Craft[],
  { lines, items }: { lines: readonly GearLine[]; items: readonly GearItemSummary[] },
): GearAddition[] {
  const linesByName = groupBy(lines, line => normalizeName(line.name));
  const additions = STARTER_ITEMS.map(item => {
    const name = getStarterItemName(item, items);
    const equippedCraftIds = [item.name, name]
      .flatMap(itemName => linesByName.get(normalizeName(itemName)) ?? [])
      .map(line => line.craftId);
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

/** Returns the new required quantity of each of `lines` that depends on a changed capacity. */
export function planCapacityChange(
  craft: Pick<Craft, 'type' | 'personCapacity'>,
  previousCapacity: number | null | undefined,
  lines: readonly GearLine[],
): RequiredQtyChange[] {
  if (craft.personCapacity === previousCapacity) {
    return [];
  }
  return STARTER_ITEMS.filter(item => typeof item.quantities[craft.type] === 'function').flatMap(
    item => {
      const line = findStarterLine(lines, item);
      const requiredQty = getStarterQuantity(item, craft);
      if (!line || requiredQty === null || areUnitsDifferent(line.unit, item.unit)) {
        return [];
      }
      return requiredQty === line.requiredQty ? [] : [{ line, requiredQty }];
    },
  );
}

/** Gives `craftId` the items and required quantities of `sourceLines`, after `changes`. */
export function planGearCopy(
  sourceLines: readonly GearLine[],
  changes: readonly RequiredQtyChange[],
  craftId: string,
): GearAddition[] {
  return sourceLines.map(line => {
    const requiredQty =
      changes.find(change => change.line.id === line.id)?.requiredQty ?? line.requiredQty;
    return {
      name: line.name,
      unit: line.unit,
      hasExpiry: line.hasExpiry,
      targets: [{ craftId, requiredQty }],
    };
  });
}
