import type { GearEntryInput } from '../../domain/gear/gearForms';
import type { GearAddition, RequiredQtyChange } from '../../domain/gear/gearPlans';
import type { GearCount } from '../../domain/gear/gearViews';
import { pickChangedFields } from '../../domain/records/stamps';
import type { GearItem } from '../../types/entities';
import { createRecords, getRecord, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';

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
  for (const { id, quantity } of counts) {
    await updateRecord(context, 'gearEntries', id, { quantity, countedAt: context.now });
  }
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
  { deliveryEntryIds, expiresAt, quantity, isQuantityDelivered }: GearEntryInput,
): Promise<void> {
  for (const id of deliveryEntryIds) {
    if (expiresAt !== null) {
      await updateRecord(context, 'gearEntries', id, { expiresAt });
    }
    if (isQuantityDelivered) {
      await saveGearCounts(context, [{ id, quantity }]);
    }
  }
}

export async function saveGearEntry(
  context: WriteContext,
  { item, craftId, entryId }: GearEntryTarget,
  input: GearEntryInput,
): Promise<void> {
  const { quantity, requiredQty, expiresAt } = input;
  const [id] = entryId
    ? [entryId]
    : await createBlankEntries(context, item.id, [{ craftId, requiredQty }]);
  const entry = await getRecord(context.transaction, 'gearEntries', id);
  const changes = pickChangedFields({ expiresAt, requiredQty }, entry);
  await updateRecord(context, 'gearEntries', id, changes);

  // Saving the form as it is confirms the count. Editing only another field does not, so that an
  // old quantity cannot replace a newer count in a merge.
  if (quantity !== entry.quantity || Object.keys(changes).length === 0) {
    await saveGearCounts(context, [{ id, quantity }]);
  }
  await applyDelivery(context, input);
}
