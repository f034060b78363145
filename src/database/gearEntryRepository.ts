import type { GearEntryInput } from '../domain/gearForms';
import type { GearAddition, RequiredQtyChange } from '../domain/gearPlans';
import { getRequiredQty, toRequiredQtyOverride } from '../domain/gearStatus';
import { pickChangedFields } from '../domain/stamps';
import type { GearEntry, GearItem } from '../types/entities';
import { createRecords, getRecord, updateRecord } from './records';
import type { WriteContext } from './runWrite';

export type GearCount = Pick<GearEntry, 'id' | 'quantity'>;

/** One run of typing in a quantity field. */
export interface CountEdit {
  /** Read by the first save, inside its transaction, because earlier writes can still be queued. */
  originalEntry?: GearEntry;
}

interface GearEntryTarget {
  item: GearItem;
  craftId: string;
  /** Undefined if the craft does not carry the item yet. */
  entryId: string | undefined;
}

/** A new entry has the quantity 0 without a stamp, so that it never replaces a count in a merge. */
export function createBlankEntries(
  context: WriteContext,
  item: Pick<GearItem, 'id' | 'requiredQty'>,
  targets: GearAddition['targets'],
): Promise<string[]> {
  const entries = targets.map(({ craftId, requiredQty }) => ({
    gearItemId: item.id,
    craftId,
    quantity: 0,
    requiredQtyOverride: toRequiredQtyOverride(requiredQty, item.requiredQty),
    expiresAt: null,
  }));
  return createRecords(context, 'gearEntries', entries, { quantity: 0 });
}

/** Stamps each quantity even when it is unchanged, because a recount is a newer observation. */
export async function saveGearCounts(
  context: WriteContext,
  counts: readonly GearCount[],
): Promise<void> {
  for (const { id, quantity } of counts) {
    await updateRecord(context, 'gearEntries', id, { quantity }, ['quantity']);
  }
}

export async function saveCountEdit(
  context: WriteContext,
  edit: CountEdit,
  count: GearCount,
): Promise<void> {
  edit.originalEntry ??= await getRecord(context.transaction, 'gearEntries', count.id);
  await saveGearCounts(context, [count]);
}

/** Also restores the stamps: with a new one, the old quantity would replace a newer count in a merge. */
export async function revertCountEdit(
  { transaction }: WriteContext,
  { originalEntry }: CountEdit,
): Promise<void> {
  if (originalEntry) {
    const { id, quantity, updatedAt, fieldUpdatedAt } = originalEntry;
    await transaction
      .updateTable('gearEntries')
      .set({ quantity, updatedAt, fieldUpdatedAt })
      .where('id', '=', id)
      .execute();
  }
}

/**
 * An edited quantity is stored on its entry even if it equals the item's. A null override would take
 * whichever item quantity wins a later merge.
 */
export async function saveRequiredQtyChanges(
  context: WriteContext,
  changes: readonly RequiredQtyChange[],
): Promise<void> {
  for (const { line, requiredQty } of changes) {
    await updateRecord(context, 'gearEntries', line.id, {
      requiredQtyOverride: requiredQty,
    });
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
    : await createBlankEntries(context, item, [{ craftId, requiredQty }]);
  const entry = await getRecord(context.transaction, 'gearEntries', id);
  const changes = pickChangedFields(
    { expiresAt, requiredQtyOverride: requiredQty },
    { ...entry, requiredQtyOverride: getRequiredQty({ ...entry, requiredQty: item.requiredQty }) },
  );
  await updateRecord(context, 'gearEntries', id, changes);

  // Saving the form as it is confirms the count. Editing only another field does not, so that an
  // old quantity cannot replace a newer count in a merge.
  if (quantity !== entry.quantity || Object.keys(changes).length === 0) {
    await saveGearCounts(context, [{ id, quantity }]);
  }
  await applyDelivery(context, input);
}
