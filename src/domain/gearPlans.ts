import type { Craft, GearItem } from '../types/entities';
import { groupBy } from '../utils/collections';
import { getRequiredQty, type GearLine } from './gearStatus';
import { isSameName, normalizeName } from './names';
import { getStarterQuantity, STARTER_ITEMS } from './starterGear';

/** An item to add to craft, each with its own required quantity. */
export interface GearAddition extends Pick<GearItem, 'name' | 'unit' | 'hasExpiry'> {
  targets: { craftId: string; requiredQty: number }[];
}

export interface RequiredQtyChange {
  line: GearLine;
  requiredQty: number;
}

/** Returns the starter items that `craftList` lacks, given the gear lines that it has. */
export function planStarterGear(
  craftList: readonly Craft[],
  lines: readonly GearLine[],
): GearAddition[] {
  const linesByName = groupBy(lines, line => normalizeName(line.name));
  const additions = STARTER_ITEMS.map(item => {
    const equippedCraftIds = (linesByName.get(normalizeName(item.name)) ?? []).map(
      line => line.craftId,
    );
    const targets = craftList.flatMap(craft => {
      const requiredQty = getStarterQuantity(item, craft);
      return requiredQty === null || equippedCraftIds.includes(craft.id)
        ? []
        : [{ craftId: craft.id, requiredQty }];
    });
    return { name: item.name, unit: item.unit, hasExpiry: item.hasExpiry ?? false, targets };
  });
  return additions.filter(({ targets }) => targets.length > 0);
}

/** Returns the new figure of each of the craft's `lines` that depends on its capacity and differs. */
export function planCapacityChange(
  craft: Pick<Craft, 'type' | 'personCapacity'>,
  lines: readonly GearLine[],
): RequiredQtyChange[] {
  return STARTER_ITEMS.filter(item => typeof item.quantities[craft.type] === 'function').flatMap(
    item => {
      const line = lines.find(({ name }) => isSameName(name, item.name));
      const requiredQty = getStarterQuantity(item, craft);
      return line && requiredQty !== null && requiredQty !== getRequiredQty(line)
        ? [{ line, requiredQty }]
        : [];
    },
  );
}

/** Gives `craftId` the items and required quantities of `sourceLines`. */
export function planGearCopy(sourceLines: readonly GearLine[], craftId: string): GearAddition[] {
  return sourceLines.map(line => ({
    name: line.name,
    unit: line.unit,
    hasExpiry: line.hasExpiry,
    targets: [{ craftId, requiredQty: getRequiredQty(line) }],
  }));
}
