import { clamp, differenceBy } from 'es-toolkit';
import type { GearAddedStock, GearEntry, Instant, StockLot } from '../../types/entities';
import { listStockLots, MAX_QUANTITY, sumLotQuantities } from './lots';

// Adding a lot is no count: it raises `quantity` without stamping it, and stamps `addedStock`. A
// merge can therefore put the added stock on top of an earlier count from another device.

function getStamp(entry: GearEntry, fieldName: 'quantity' | 'addedStock' | 'expiresAt'): Instant {
  return entry.fieldUpdatedAt[fieldName] ?? '';
}

/** Returns the lots that were added after the count, without those whose date the count lists. */
function listUncountedLots(entry: GearEntry): StockLot[] {
  const { addedStock, countedLots } = entry;
  const isAfterCount = getStamp(entry, 'addedStock') > getStamp(entry, 'quantity');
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

/**
 * Returns the count with which `entry` enters a merge. A later count is the total, unless it only
 * confirms the stock from before lots that its device never had, as "Mark the rest as full" does.
 */
function getComparedQty(entry: GearEntry, otherEntry: GearEntry): number {
  const addedAt = getStamp(otherEntry, 'addedStock');
  const lacksLots =
    getStamp(entry, 'addedStock') < addedAt && getStamp(entry, 'expiresAt') < addedAt;
  const isLaterConfirmation =
    getStamp(entry, 'quantity') >= addedAt && entry.quantity === getCountedQty(otherEntry);
  return lacksLots && isLaterConfirmation ? otherEntry.quantity : getCountedQty(entry);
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
    { ...entry, quantity: getComparedQty(entry, otherEntry) },
    { ...otherEntry, quantity: getComparedQty(otherEntry, entry) },
  );
  return { ...countedEntry, quantity: getTotalQty(countedEntry) };
}
