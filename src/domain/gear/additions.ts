import { clamp, differenceBy } from 'es-toolkit';
import type { GearAddedStock, GearEntry, StockLot } from '../../types/entities';
import { listStockLots, MAX_QUANTITY, sumLotQuantities } from './lots';

// Adding a lot is no count: it raises `quantity` without stamping it, and stamps `addedStock`. A
// merge can therefore put the added stock on top of an earlier count from another device.

/** Returns the lots that were added after the count, without those whose date the count lists. */
function listUncountedLots({ addedStock, countedLots, fieldUpdatedAt }: GearEntry): StockLot[] {
  const isAfterCount = (fieldUpdatedAt.addedStock ?? '') > (fieldUpdatedAt.quantity ?? '');
  return addedStock && isAfterCount
    ? differenceBy(addedStock.lots, countedLots, lot => lot.expiresAt)
    : [];
}

/** Returns the `addedStock` of `entry` once added lots have raised its stock to `stockLots`. */
export function buildAddedStock(entry: GearEntry, stockLots: readonly StockLot[]): GearAddedStock {
  const newLots = differenceBy(stockLots, listStockLots(entry), lot => lot.expiresAt);
  return { lots: [...listUncountedLots(entry), ...newLots], totalQty: sumLotQuantities(stockLots) };
}

/** Returns `quantity` without the stock that was added after the count. */
function getCountedQty(entry: GearEntry): number {
  const { quantity, addedStock } = entry;
  return addedStock && quantity <= addedStock.totalQty
    ? quantity - sumLotQuantities(listUncountedLots(entry))
    : quantity;
}

/**
 * The inverse of `getCountedQty`. The count may have included the added stock under another date, so
 * the result never exceeds the greater of the two totals that were entered.
 */
function getTotalQty(countedEntry: GearEntry): number {
  const { quantity, addedStock } = countedEntry;
  const addedQty = sumLotQuantities(listUncountedLots(countedEntry));
  const maxQty = Math.max(quantity, addedStock?.totalQty ?? 0);
  return clamp(quantity + addedQty, 0, Math.min(maxQty, MAX_QUANTITY));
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
