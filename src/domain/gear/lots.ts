import { sumBy } from 'es-toolkit';
import type { GearEntry, GearLot, StockLot } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { compareStrings } from '../text/names';

export const MAX_QUANTITY = 9999;

export type StoredStock = Pick<GearEntry, 'quantity' | 'countedLots' | 'expiresAt' | 'lots'>;

/** The stock fields of an entry that is not counted. */
export const BLANK_STOCK: StoredStock & Pick<GearEntry, 'countedAt' | 'addedStock'> = {
  quantity: 0,
  countedAt: null,
  countedLots: [],
  addedStock: null,
  expiresAt: null,
  lots: [],
};

export function isDatedLot(lot: StockLot): lot is GearLot {
  return lot.expiresAt !== null;
}

export function sumLotQuantities(lots: readonly StockLot[]): number {
  return sumBy(lots, lot => lot.quantity);
}

/** A count can lower any lot. It can raise only a single one, whose date is that of all stock. */
function getLotQty({ lots, countedLots }: StoredStock, { quantity, expiresAt }: GearLot): number {
  const countedQty = countedLots.find(lot => lot.expiresAt === expiresAt)?.quantity ?? quantity;
  return lots.length === 1 ? countedQty : Math.min(quantity, countedQty);
}

/** True if `expiresAt`, which may be null, applies to all stock. */
export function hasOneDate(stock: StoredStock): boolean {
  const { quantity, lots } = stock;
  return lots.length === 0 || (lots.length === 1 && quantity <= getLotQty(stock, lots[0]));
}

/**
 * Returns the stock on board by date, the earliest first. Lots and counts merge separately, so their
 * totals can differ. This resolves the difference on the safe side: it fills the lots from the
 * earliest up to `quantity`, and a surplus has no date.
 */
export function listStockLots(stock: StoredStock): StockLot[] {
  if (hasOneDate(stock)) {
    return [{ quantity: stock.quantity, expiresAt: stock.expiresAt }];
  }
  const stockLots: StockLot[] = [];
  let remainingQty = stock.quantity;
  for (const lot of stock.lots) {
    const quantity = Math.min(getLotQty(stock, lot), remainingQty);
    stockLots.push({ quantity, expiresAt: lot.expiresAt });
    remainingQty -= quantity;
  }
  stockLots.push({ quantity: remainingQty, expiresAt: null });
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
  const isSplit = lots.at(0)?.quantity !== quantity;
  const expiresAt = lots.at(0)?.expiresAt ?? null;
  return { quantity, countedLots: [], expiresAt, lots: isSplit ? lots : [] };
}
