import type { CalendarDate, GearEntry } from '../../types/entities';

/** A part of an entry's stock. `expiresAt` is null for stock without a date. */
export interface StockLot {
  quantity: number;
  expiresAt: CalendarDate | null;
}

/**
 * Returns the stock on board by date, the earliest first. Lots and counts merge separately, so their
 * totals can differ. This resolves the difference on the safe side: it fills the lots from the
 * earliest up to `quantity`, and a surplus has no date.
 */
export function listStockLots({
  quantity,
  expiresAt,
  lots,
}: Pick<GearEntry, 'quantity' | 'expiresAt' | 'lots'>): StockLot[] {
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
