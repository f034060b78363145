import type { CraftInput } from '../../domain/craft/craftForm';
import {
  planGearCopy,
  type GearAddition,
  type RequiredQtyChange,
} from '../../domain/gear/gearPlans';
import type { GearEntryWithItem } from '../../domain/gear/gearStatus';
import type { Craft } from '../../types/entities';
import { saveRequiredQtyChanges } from '../gear/gearEntryRepository';
import { addGear } from '../gear/gearItemRepository';
import { updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import { createCraft, updateCraft } from './craftRepository';

// Writes that change a craft and its gear in one transaction.

/** The new craft gets a blank entry for each of `copiedEntries`. */
export async function createCraftWithGear(
  context: WriteContext,
  input: CraftInput,
  copiedEntries: readonly GearEntryWithItem[],
  gearChanges: readonly RequiredQtyChange[],
): Promise<void> {
  const craftId = await createCraft(context, input);
  await addGear(context, planGearCopy(copiedEntries, gearChanges, craftId));
}

export async function updateCraftWithGear(
  context: WriteContext,
  craftId: string,
  input: CraftInput,
  gearChanges: readonly RequiredQtyChange[],
): Promise<void> {
  await updateCraft(context, craftId, input);
  await saveRequiredQtyChanges(context, gearChanges);
}

/** Stores the capacity of each of `craftList`. Returns the number of new gear entries. */
export async function applyStarterGear(
  context: WriteContext,
  craftList: readonly Craft[],
  additions: readonly GearAddition[],
  gearChanges: readonly RequiredQtyChange[],
): Promise<number> {
  for (const { id, personCapacity } of craftList) {
    await updateRecord(context, 'craft', id, { personCapacity });
  }
  await saveRequiredQtyChanges(context, gearChanges);
  return addGear(context, additions);
}
