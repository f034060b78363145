import { buildAddedStock } from '../../domain/gear/additions';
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
import { BLANK_STOCK } from '../../domain/gear/lots';
import {
  planAddedLots,
  planCount,
  planStockChange,
  toStoredCount,
} from '../../domain/gear/stockChanges';
import { pickChangedFields } from '../../domain/records/stamps';
import { toInstant, type LocalDay } from '../../domain/time/localTime';
import type { CalendarDate, GearEntry, GearItem, StockLot } from '../../types/entities';
import { createRecords, getRecord, saveChanges, updateRecord } from '../records/records';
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
    requiredQty,
    ...BLANK_STOCK,
  }));
  return createRecords(context, 'gearEntries', entries, { quantity: 0 });
}

/** A recount of the same quantity is a newer observation, so it changes `countedAt`. */
export async function saveGearCounts(
  context: WriteContext,
  counts: readonly GearCount[],
): Promise<void> {
  for (const { id, quantity, loweredLot } of counts) {
    const entry = await getRecord(context.transaction, 'gearEntries', id);
    const count = planCount(entry, quantity, loweredLot);
    await saveChanges(context, 'gearEntries', entry, { ...count, countedAt: context.now });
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

/** Stores `lots` as the stock of `entry`. `isCount` has no effect if the change only adds lots. */
async function saveStock(
  context: WriteContext,
  entry: GearEntry,
  lots: readonly StockLot[],
  isCount: boolean,
): Promise<void> {
  const addition = planAddedLots(entry, lots);
  if (addition) {
    const changes = { ...addition, addedStock: buildAddedStock(entry, lots) };
    await saveChanges(context, 'gearEntries', entry, changes, ['lots', 'addedStock']);
  } else {
    const count = isCount && { ...toStoredCount(entry, lots), countedAt: context.now };
    await saveChanges(context, 'gearEntries', entry, { ...planStockChange(entry, lots), ...count });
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
  for (const id of input.deliveryEntryIds) {
    const entry = await getRecord(context.transaction, 'gearEntries', id);
    const status = getGearStatus({ ...item, ...entry }, today, expiryWarnDays);
    const lots = planDelivery(status, delivery);
    if (lots) {
      await saveStock(context, entry, lots, isDeliveryCounted(delivery));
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
  const stockLots = toStockLots(lots);
  const stock = planStockChange(entry, stockLots);
  const changes = pickChangedFields({ ...stock, requiredQty }, entry);

  // Saving the form as it is confirms the count. Editing or passing on only another field does not,
  // so that an old quantity cannot replace a newer count in a merge.
  const isConfirmation = Object.keys(changes).length === 0 && deliveryEntryIds.length === 0;
  const isNewQuantity = stock.quantity !== entry.quantity || !isEntryCounted(entry);
  const isCount = hasQuantity(lots) && (isNewQuantity || isConfirmation);
  await saveStock(context, entry, stockLots, isCount);
  await updateRecord(context, 'gearEntries', id, { requiredQty });
  await applyDelivery(context, item, input, today);
}
