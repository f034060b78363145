import type { CraftInput } from '../domain/craftForm';
import { planGearCopy, type GearAddition, type RequiredQtyChange } from '../domain/gearPlans';
import type { GearLine } from '../domain/gearStatus';
import type { Craft } from '../types/entities';
import { createCraft, updateCraft } from './craftRepository';
import { saveRequiredQtyChanges } from './gearEntryRepository';
import { addGear } from './gearItemRepository';
import { updateRecord } from './records';
import type { WriteContext } from './runWrite';

// Writes that change a craft and its gear in one transaction.

/** The new craft gets a blank entry for each of `copiedLines`. */
export async function createCraftWithGear(
  context: WriteContext,
  input: CraftInput,
  copiedLines: readonly GearLine[],
  gearChanges: readonly RequiredQtyChange[],
): Promise<void> {
  const craftId = await createCraft(context, input);
  await addGear(context, planGearCopy(copiedLines, gearChanges, craftId));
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
