import type { Craft, GearEntry, GearItem } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import type { RequiredQtyChange } from './gearPlans';
import type { GearEntryWithItem } from './gearStatus';
import { findCapacityRule, findStarterItem, getStarterQuantity } from './starterGear';

// `vesselEntries` are one item's entries on one vessel.

type Requirement = Pick<GearEntry, 'craftId' | 'requiredQty'>;

/** Returns the most frequent required quantity. */
export function getVesselRequiredQty(vesselEntries: readonly Requirement[]): number {
  const groups = [...groupBy(vesselEntries, entry => entry.requiredQty).values()];
  return groups.sort((first, second) => second.length - first.length)[0][0].requiredQty;
}

/** Craft whose required quantity differs from the most frequent one keep theirs. */
export function planRequiredQtyEdit(
  vesselEntries: readonly GearEntryWithItem[],
  requiredQty: number,
): RequiredQtyChange[] {
  const previousQty = getVesselRequiredQty(vesselEntries);
  return vesselEntries
    .filter(entry => entry.requiredQty === previousQty && requiredQty !== previousQty)
    .map(entry => ({ entry, requiredQty }));
}

/** Prefills the new entry of `craft`. Returns null if the quantity needs a missing capacity. */
export function suggestRequiredQty({
  item,
  craft,
  craftList,
  entries,
}: {
  item: Pick<GearItem, 'starterKey' | 'requiredQty'>;
  craft: Craft;
  craftList: readonly Craft[];
  entries: readonly Requirement[];
}): number | null {
  const capacityRule = findCapacityRule(item.starterKey, craft.type);
  if (capacityRule) {
    return craft.personCapacity === null ? null : capacityRule(craft.personCapacity);
  }
  const sameTypeEntries = entries.filter(entry =>
    craftList.some(({ id, type }) => id === entry.craftId && type === craft.type),
  );
  if (sameTypeEntries.length > 0) {
    return getVesselRequiredQty(sameTypeEntries);
  }
  const starterItem = findStarterItem(item.starterKey);
  const vesselQty = entries.length > 0 ? getVesselRequiredQty(entries) : item.requiredQty;
  return (starterItem && getStarterQuantity(starterItem, craft)) ?? vesselQty;
}
