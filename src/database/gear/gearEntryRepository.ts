import { isDeliveryCounted, planDelivery } from '../../domain/gear/delivery';
import {
  getDelivery,
  hasQuantity,
  toStockLots,
  type GearEntryInput,
} from '../../domain/gear/entryForm';
import { planRestAsFull } from '../../domain/gear/gearCount';
import type { GearAddition, RequiredQtyChange } from '../../domain/gear/gearPlans';
import { getGearStatus, isEntryCounted } from '../../domain/gear/gearStatus';
import type { GearCount } from '../../domain/gear/gearViews';
import { listStockLots } from '../../domain/gear/lots';
import { lowerLot, planStockChange } from '../../domain/gear/stockChanges';
import { pickChangedFields } from '../../domain/records/stamps';
import { toInstant, type LocalDay } from '../../domain/time/localTime';
import type { CalendarDate, GearItem } from '../../types/entities';
import { createRecords, getRecord, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import { getSettings } from '../settingsRepository';
import { listEntriesWithItems } from './gearEntryQueries';

interface GearEntryTarget {
  item: GearItem;
  craftId: string;
  /** Undefined if the craft does not carry the item yet. */
  entryId: string | undefined;
}

/** A new entry has the quantity 0 without a stamp, so that it never replaces a count in a merge. */
export function createBlankEntries(
  context: WriteContext,
  gearItemId: string,
  targets: GearAddition['targets'],
): Promise<string[]> {
  const entries = targets.map(({ craftId, requiredQty }) => ({
    gearItemId,
    craftId,
    quantity: 0,
    countedAt: null,
    requiredQty,
    expiresAt: null,
    lots: [],
  }));
  return createRecords(context, 'gearEntries', entries, { quantity: 0 });
}

/** A recount of the same quantity is a newer observation, so it changes `countedAt`. */
export async function saveGearCounts(
  context: WriteContext,
  counts: readonly GearCount[],
): Promise<void> {
  for (const { id, quantity, loweredLot } of counts) {
    if (loweredLot) {
      const entry = await getRecord(context.transaction, 'gearEntries', id);
      const lots = lowerLot(listStockLots(entry), loweredLot.expiresAt, quantity);
      await updateRecord(context, 'gearEntries', id, planStockChange(entry, lots));
    }
    await updateRecord(context, 'gearEntries', id, { quantity, countedAt: context.now });
  }
}

/** Reads the entries in its own transaction, so that it sees every count that was saved before. */
export async function markRestAsFull(
  context: WriteContext,
  craftId: string,
  { today, timeZone }: LocalDay,
  filledIds: readonly string[],
): Promise<void> {
  const entries = await listEntriesWithItems(context.transaction, [craftId]);
  const startOfDay = toInstant(today, '00:00', timeZone);
  await saveGearCounts(context, planRestAsFull(entries, startOfDay, filledIds));
}

export async function saveRequiredQtyChanges(
  context: WriteContext,
  changes: readonly RequiredQtyChange[],
): Promise<void> {
  for (const { entry, requiredQty } of changes) {
    await updateRecord(context, 'gearEntries', entry.id, { requiredQty });
  }
}

async function applyDelivery(
  context: WriteContext,
  item: GearItem,
  input: GearEntryInput,
  today: CalendarDate,
): Promise<void> {
  const { expiryWarnDays } = await getSettings(context.transaction);
  const delivery = getDelivery(input);
  const countedAt = isDeliveryCounted(delivery) ? context.now : undefined;
  for (const id of input.deliveryEntryIds) {
    const entry = await getRecord(context.transaction, 'gearEntries', id);
    const status = getGearStatus({ ...item, ...entry }, today, expiryWarnDays);
    const lots = planDelivery(status, delivery);
    if (lots) {
      await updateRecord(context, 'gearEntries', id, {
        ...planStockChange(entry, lots),
        countedAt,
      });
    }
  }
}

export async function saveGearEntry(
  context: WriteContext,
  { item, craftId, entryId }: GearEntryTarget,
  input: GearEntryInput,
  today: CalendarDate,
): Promise<void> {
  const { lots, requiredQty, deliveryEntryIds } = input;
  const [id] = entryId
    ? [entryId]
    : await createBlankEntries(context, item.id, [{ craftId, requiredQty }]);
  const entry = await getRecord(context.transaction, 'gearEntries', id);
  const stock = planStockChange(entry, toStockLots(lots));
  const changes = pickChangedFields({ ...stock, requiredQty }, entry);

  // Saving the form as it is confirms the count. Editing or passing on only another field does not,
  // so that an old quantity cannot replace a newer count in a merge.
  const isConfirmation = Object.keys(changes).length === 0 && deliveryEntryIds.length === 0;
  const isNewQuantity = stock.quantity !== entry.quantity || !isEntryCounted(entry);
  const isCount = hasQuantity(lots) && (isNewQuantity || isConfirmation);
  await updateRecord(context, 'gearEntries', id, {
    ...changes,
    countedAt: isCount ? context.now : undefined,
  });
  await applyDelivery(context, item, input, today);
}
