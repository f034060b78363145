import { sumBy } from 'es-toolkit';
import type { CalendarDate, GearEntry, GearLot } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { compareStrings } from '../text/names';

export const MAX_QUANTITY = 9999;

/** A part of an entry's stock. `expiresAt` is null for stock without a date. */
export interface StockLot {
  quantity: number;
  expiresAt: CalendarDate | null;
}

export type StoredStock = Pick<GearEntry, 'quantity' | 'expiresAt' | 'lots'>;

export function isDatedLot(lot: StockLot): lot is GearLot {
  return lot.expiresAt !== null;
}

export function sumLotQuantities(lots: readonly StockLot[]): number {
  return sumBy(lots, lot => lot.quantity);
}

/**
 * Returns the stock on board by date, the earliest first. Lots and counts merge separately, so their
 * totals can differ. This resolves the difference on the safe side: it fills the lots from the
 * earliest up to `quantity`, and a surplus has no date.
 */
export function listStockLots({ quantity, expiresAt, lots }: StoredStock): StockLot[] {
  if (lots.length === 0) {
    return [{ quantity, expiresAt }];
  }
  const stockLots: StockLot[] = [];
  let remainingQty = quantity;
  for (const lot of [...lots, { quantity, expiresAt: null }]) {
    const lotQty = Math.min(lot.quantity, remainingQty);
    stockLots.push({ quantity: lotQty, expiresAt: lot.expiresAt });
    remainingQty -= lotQty;
  }
  return stockLots.filter(lot => lot.quantity > 0);
}

/** Returns one lot for each expiry date. The date of an entry that is not counted has `quantity` 0. */
export function listDatedLots(stock: StoredStock): GearLot[] {
  return listStockLots(stock).filter(isDatedLot);
}

/**
 * The inverse of `listStockLots`. It joins lots of equal date and drops empty ones. If all lots are
 * empty, the earliest date stays, because a date can be known before the count.
 */
export function toStoredStock(stockLots: readonly StockLot[]): StoredStock {
  const quantity = sumLotQuantities(stockLots);
  const datedLots = stockLots.filter(isDatedLot).filter(lot => lot.quantity > 0 || quantity === 0);
  const lots = Array.from(
    groupBy(datedLots, lot => lot.expiresAt),
    ([expiresAt, group]) => ({ quantity: sumLotQuantities(group), expiresAt }),
  ).sort((first, second) => compareStrings(first.expiresAt, second.expiresAt));
  const hasOneDate = lots.at(0)?.quantity === quantity;
  return { quantity, expiresAt: lots.at(0)?.expiresAt ?? null, lots: hasOneDate ? [] : lots };
}
