import { isEqual } from 'es-toolkit';
import type { CalendarDate } from '../../types/entities';
import {
  listDatedLots,
  listStockLots,
  sumLotQuantities,
  toStoredStock,
  type StockLot,
  type StoredStock,
} from './lots';

function holdsStock(entry: StoredStock, stock: StoredStock): boolean {
  return isEqual(toStoredStock(listStockLots(entry)), stock);
}

/**
 * Returns the stored fields with which `entry` holds `stockLots`. The quantity and the dates merge
 * separately, so the dates are rewritten only if a new quantity alone cannot express the change.
 */
export function planStockChange(entry: StoredStock, stockLots: readonly StockLot[]): StoredStock {
  const stock = toStoredStock(stockLots);
  const { quantity, expiresAt } = stock;
  const recountedStock = { quantity, expiresAt: entry.expiresAt, lots: entry.lots };
  const keepsDates = listDatedLots(recountedStock).length === listDatedLots(entry).length;
  if (keepsDates && holdsStock(recountedStock, stock)) {
    return recountedStock;
  }
  // Another device may count the stock that this date replaces. The lot limits how much of that
  // count can take the new date in a merge.
  const replacesDate = entry.expiresAt !== null && expiresAt !== null && quantity > 0;
  return replacesDate && stock.lots.length === 0
    ? { quantity, expiresAt, lots: [{ quantity, expiresAt }] }
    : stock;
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
