import type { StockLot } from '../../types/entities';
import { compareStrings } from '../text/names';
import { getUncoveredQty, type GearStatus } from './gearStatus';
import { isDatedLot, MAX_QUANTITY, sumLotQuantities } from './lots';

export const DELIVERY_MODES = ['REPLACE', 'ADD'] as const;

export type DeliveryMode = (typeof DELIVERY_MODES)[number];

export interface Delivery {
  /** The new stock of the craft whose form is open. */
  lot: StockLot;
  mode: DeliveryMode;
  /** Each craft gets its own required quantity. */
  isFilled: boolean;
}

/** Returns the lot of `lots` with the latest date, or an empty one without a date. */
export function getDeliveredLot(lots: readonly StockLot[]): StockLot {
  const datedLots = lots
    .filter(isDatedLot)
    .sort((first, second) => compareStrings(first.expiresAt, second.expiresAt));
  return datedLots.at(-1) ?? { quantity: 0, expiresAt: null };
}

/** Passing on only a date is no count. */
export function isDeliveryCounted({ mode, isFilled }: Delivery): boolean {
  return isFilled || mode === 'ADD';
}

/**
 * Returns the stock of an entry with `status` after `delivery`. Returns null if a lot cannot be
 * added, because the entry has dated stock of an unknown quantity.
 */
export function planDelivery(
  status: GearStatus,
  { lot, mode, isFilled }: Delivery,
): StockLot[] | null {
  const { expiresAt } = lot;
  const quantity = sumLotQuantities(status.lots);
  if (mode === 'REPLACE' && expiresAt !== null) {
    return [{ quantity: isFilled ? status.requiredQty : quantity, expiresAt }];
  }
  if (!status.isCounted && status.expiresAt !== null) {
    return null;
  }
  const addedQty = isFilled ? getUncoveredQty(status) : lot.quantity;
  return [...status.lots, { quantity: Math.min(addedQty, MAX_QUANTITY - quantity), expiresAt }];
}
