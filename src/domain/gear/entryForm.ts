import { z } from 'zod';
import type { CalendarDate, StockLot } from '../../types/entities';
import { attachMessage, buildOptionalIntegerSchema } from '../text/validation';
import { DELIVERY_MODES, getDeliveredLot, type Delivery } from './delivery';
import { quantitySchema } from './gearForms';
import {
  getGearStatus,
  isEntryCounted,
  type GearEntryWithItem,
  type GearStatus,
} from './gearStatus';
import type { GearEntryFormData } from './gearViews';
import { listStockLots, MAX_QUANTITY, sumLotQuantities, toStoredStock } from './lots';

/** A null quantity is an empty field. */
const lotSchema = z.object({
  quantity: buildOptionalIntegerSchema(0, MAX_QUANTITY),
  expiresAt: z.string().nullable(),
});

const entryFormSchema = z.object({
  lots: z.array(lotSchema),
  requiredQty: quantitySchema,
  /** The entries of other craft that received the same delivery. */
  deliveryEntryIds: z.array(z.string()),
  deliveryMode: z.enum(DELIVERY_MODES),
  isDeliveryFilled: z.boolean(),
});

export type LotValues = z.input<typeof lotSchema>;
export type GearEntryFormValues = z.input<typeof entryFormSchema>;
export type GearEntryInput = z.output<typeof entryFormSchema>;

export const BLANK_LOT: LotValues = { quantity: '', expiresAt: null };
const EMPTY_STOCK: LotValues[] = [{ quantity: '0', expiresAt: null }];

export function toStockLots(lots: GearEntryInput['lots']): StockLot[] {
  return lots.map(({ quantity, expiresAt }) => ({ quantity: quantity ?? 0, expiresAt }));
}

/** Reads the lots while the form is edited. A quantity that is not valid reads as empty. */
export function parseLotValues(lots: readonly LotValues[]): GearEntryInput['lots'] {
  return lots.map(lot => lotSchema.safeParse(lot).data ?? { ...lot, quantity: null });
}

export function hasQuantity(lots: GearEntryInput['lots']): boolean {
  return lots.some(lot => lot.quantity !== null);
}

export function getDelivery({
  lots,
  deliveryMode,
  isDeliveryFilled,
}: Pick<GearEntryInput, 'lots' | 'deliveryMode' | 'isDeliveryFilled'>): Delivery {
  return {
    lot: getDeliveredLot(toStockLots(lots)),
    mode: deliveryMode,
    isFilled: isDeliveryFilled,
  };
}

/** An entry that is not counted may keep an empty quantity, as long as it has one date. */
export function buildEntryFormSchema(
  isCounted: boolean,
): z.ZodType<GearEntryInput, GearEntryFormValues> {
  return entryFormSchema.superRefine((input, context) => {
    const { lots } = input;
    function addIssue(path: (string | number)[], message: ReturnType<typeof attachMessage>): void {
      context.addIssue({ code: 'custom', path: ['lots', ...path], ...message });
    }

    const [firstLot, ...addedLots] = lots;
    const isSplit = addedLots.some(lot => lot.quantity !== null || lot.expiresAt !== null);
    const isAdded = input.deliveryEntryIds.length > 0 && input.deliveryMode === 'ADD';
    const needsQuantity = isCounted || isSplit || (isAdded && !input.isDeliveryFilled);
    lots.forEach((lot, index) => {
      if (needsQuantity && lot.quantity === null && (lot === firstLot || lot.expiresAt !== null)) {
        addIssue(
          [index, 'quantity'],
          attachMessage('validation.integer', { min: 0, max: MAX_QUANTITY }),
        );
      }
    });
    if (lots.length > 1 && sumLotQuantities(toStockLots(lots)) > MAX_QUANTITY) {
      addIssue([0, 'quantity'], attachMessage('gear.entryForm.totalLimit', { max: MAX_QUANTITY }));
    }
    const { lot, isFilled } = getDelivery(input);
    if (input.deliveryEntryIds.length > 0 && lot.expiresAt === null && !isFilled) {
      addIssue([0, 'expiresAt'], attachMessage('gear.delivery.dateRequired'));
    }
  });
}

export function getInitialLotValues(entry: GearEntryWithItem | undefined): LotValues[] {
  if (!entry || !isEntryCounted(entry)) {
    return [{ quantity: '', expiresAt: entry?.expiresAt ?? null }];
  }
  const lots = listStockLots(entry).map(lot => ({ ...lot, quantity: String(lot.quantity) }));
  return lots.length > 0 ? lots : EMPTY_STOCK;
}

export function removeExpiredLots(lots: readonly LotValues[], today: CalendarDate): LotValues[] {
  const remainingLots = lots.filter(({ expiresAt }) => expiresAt === null || expiresAt >= today);
  return remainingLots.length > 0 ? remainingLots : EMPTY_STOCK;
}

/** Returns the status that the entry has if the form is saved as it is. */
export function getFormStatus(
  values: Pick<GearEntryFormValues, 'lots' | 'requiredQty'>,
  { item, expiryWarnDays }: GearEntryFormData,
  today: CalendarDate,
): GearStatus {
  const lots = parseLotValues(values.lots);
  const entry = {
    ...toStoredStock(toStockLots(lots)),
    countedAt: hasQuantity(lots) ? today : null,
    requiredQty: quantitySchema.safeParse(values.requiredQty).data ?? 0,
    hasExpiry: item.hasExpiry,
  };
  return getGearStatus(entry, today, expiryWarnDays);
}
