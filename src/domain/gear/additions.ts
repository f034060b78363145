import { clamp } from 'es-toolkit';
import type { GearAddedStock, GearEntry } from '../../types/entities';
import { MAX_QUANTITY } from './lots';

// Adding a lot is no count: it raises `quantity` without stamping it, and stamps `addedStock`. A
// merge can therefore put the added stock on top of an earlier count from another device.

type Entry = Pick<GearEntry, 'quantity' | 'addedStock' | 'fieldUpdatedAt'>;

/** Returns null if a later count includes the added stock. */
function getUncountedAddition({ addedStock, fieldUpdatedAt }: Entry): GearAddedStock | null {
  const isAfterCount = (fieldUpdatedAt.addedStock ?? '') > (fieldUpdatedAt.quantity ?? '');
  return isAfterCount ? addedStock : null;
}

/** Returns `quantity` without the stock that was added after the count. */
export function getCountedQty(entry: Entry): number {
  const addition = getUncountedAddition(entry);
  return addition && entry.quantity <= addition.toQty
    ? entry.quantity - (addition.toQty - addition.fromQty)
    : entry.quantity;
}

/**
 * The inverse of `getCountedQty`. A count above `fromQty` may have included the added stock, so the
 * result never exceeds the greater of the two totals that were entered.
 */
function getTotalQty(countedEntry: Entry): number {
  const { quantity } = countedEntry;
  const addition = getUncountedAddition(countedEntry);
  const totalQty = addition
    ? Math.max(quantity, addition.toQty - Math.max(0, addition.fromQty - quantity))
    : quantity;
  return clamp(totalQty, 0, MAX_QUANTITY);
}

/** Merges the counts of two entries with `mergeFields`, and then adds the stock that came later. */
export function mergeWithAdditions(
  entry: GearEntry,
  otherEntry: GearEntry,
  mergeFields: (entry: GearEntry, otherEntry: GearEntry) => GearEntry,
): GearEntry {
  if (entry.addedStock === null && otherEntry.addedStock === null) {
    return mergeFields(entry, otherEntry);
  }
  const countedEntry = mergeFields(
    { ...entry, quantity: getCountedQty(entry) },
    { ...otherEntry, quantity: getCountedQty(otherEntry) },
  );
  return { ...countedEntry, quantity: getTotalQty(countedEntry) };
}
