import { intersectionBy, isEqual, pick, union } from 'es-toolkit';
import type { CalendarDate, GearEntry, StockLot } from '../../types/entities';
import {
  hasOneDate,
  listDatedLots,
  listStockLots,
  sumLotQuantities,
  toStoredStock,
  type StoredStock,
} from './lots';

// The count (`quantity`, `countedLots`) and the dates (`expiresAt`, `lots`) merge separately, so each
// edit leaves unchanged the one that it does not need.

type StoredCount = Pick<GearEntry, 'quantity' | 'countedLots'>;

function holdsStock(entry: StoredStock, stockLots: readonly StockLot[]): boolean {
  return isEqual(toStoredStock(listStockLots(entry)), toStoredStock(stockLots));
}

/** Returns a count of `stockLots`, with 0 for each stored date of `entry` that they lack. */
export function toStoredCount(entry: StoredStock, stockLots: readonly StockLot[]): StoredCount {
  const listDates = (lots: readonly StockLot[]): StockLot['expiresAt'][] =>
    lots.map(lot => lot.expiresAt);
  const dates = union(listDates([...entry.lots, ...listDatedLots(entry)]), listDates(stockLots));
  return {
    quantity: sumLotQuantities(stockLots),
    countedLots: dates.map(expiresAt => ({
      quantity: sumLotQuantities(stockLots.filter(lot => lot.expiresAt === expiresAt)),
      expiresAt,
    })),
  };
}

/**
 * Returns the dates of `stockLots`. A single date also gets a lot, which limits how much of another
 * device's count can take that date in a merge.
 */
function toStoredDates(stockLots: readonly StockLot[]): Pick<GearEntry, 'expiresAt' | 'lots'> {
  const stock = toStoredStock(stockLots);
  return { expiresAt: stock.expiresAt, lots: listDatedLots(stock).filter(lot => lot.quantity > 0) };
}

/** Returns the stored fields with which `entry` holds `stockLots`. */
export function planStockChange(entry: StoredStock, stockLots: readonly StockLot[]): StoredStock {
  const stock = pick(entry, ['quantity', 'countedLots', 'expiresAt', 'lots']);
  if (holdsStock(stock, stockLots)) {
    return stock;
  }
  const count = toStoredCount(stock, stockLots);
  const dates = toStoredDates(stockLots);
  const recountedStock = { ...stock, ...count };
  if (dates.expiresAt === stock.expiresAt && holdsStock(recountedStock, stockLots)) {
    return recountedStock;
  }
  const redatedStock = { ...stock, ...dates };
  return holdsStock(redatedStock, stockLots) ? redatedStock : { ...count, ...dates };
}

/**
 * Returns the stored fields if `stockLots` are the stock of `entry` plus lots with new dates, and
 * otherwise null.
 */
export function planAddedLots(
  entry: StoredStock,
  stockLots: readonly StockLot[],
): Omit<StoredStock, 'countedLots'> | null {
  const keptLots = intersectionBy(stockLots, listStockLots(entry), lot => lot.expiresAt);
  const changes = { quantity: sumLotQuantities(stockLots), ...toStoredDates(stockLots) };
  const isAddition =
    entry.quantity > 0 &&
    changes.quantity > entry.quantity &&
    holdsStock(entry, keptLots) &&
    holdsStock({ ...entry, ...changes }, stockLots);
  return isAddition ? changes : null;
}

/**
 * Lowers `lots` to a total of `quantity`, starting with the lot of `expiresAt`. What that lot cannot
 * cover comes from the latest lots, which is the safe side.
 */
export function lowerLot(
  lots: readonly StockLot[],
  expiresAt: CalendarDate | null,
  quantity: number,
): StockLot[] {
  const removedQty = Math.max(0, sumLotQuantities(lots) - quantity);
  const loweredLots = lots.map(lot =>
    lot.expiresAt === expiresAt
      ? { expiresAt, quantity: Math.max(0, lot.quantity - removedQty) }
      : lot,
  );
  return listStockLots({ ...toStoredStock(loweredLots), quantity });
}

/**
 * Returns the stored fields of a count, which never changes the dates. Without `loweredLot`, split
 * stock keeps its `countedLots`, so that a mistyped count can be corrected without losing a date.
 */
export function planCount(
  entry: StoredStock,
  quantity: number,
  loweredLot?: StockLot,
): StoredCount {
  if (loweredLot) {
    const lots = lowerLot(listStockLots(entry), loweredLot.expiresAt, quantity);
    return { ...toStoredCount(entry, lots), quantity };
  }
  const { expiresAt, countedLots } = entry;
  const isDated = expiresAt !== null && hasOneDate(entry);
  return { quantity, countedLots: isDated ? [{ quantity, expiresAt }] : countedLots };
}
