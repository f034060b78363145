import type { CraftInput } from '../../domain/craft/craftForm';
import { getVesselKey } from '../../domain/craft/vessels';
import {
  planGearCopy,
  planNewCraftGear,
  type GearAddition,
  type RequiredQtyChange,
} from '../../domain/gear/gearPlans';
import type { Craft } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { listEntriesWithItems } from '../gear/gearEntryQueries';
import { saveRequiredQtyChanges } from '../gear/gearEntryRepository';
import { addGear, listGearItems } from '../gear/gearItemRepository';
import { updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import { createCraft, renameVessel, updateCraft } from './craftRepository';

// Writes that change a craft and its gear in one transaction.

/** Each copy gets blank entries for the original's gear, or the starter list if its type differs. */
export async function copyCraft(
  context: WriteContext,
  original: Craft,
  copies: readonly CraftInput[],
  gearChanges: readonly RequiredQtyChange[],
): Promise<void> {
  const entries = await listEntriesWithItems(context.transaction, [original.id]);
  const items = await listGearItems(context.transaction);
  const additions: GearAddition[] = [];
  for (const copy of copies) {
    const id = await createCraft(context, copy);
    const needsOtherGear = copy.type !== original.type && entries.length > 0;
    additions.push(
      ...(needsOtherGear
        ? planNewCraftGear({ ...copy, id }, items)
        : planGearCopy(entries, gearChanges, id)),
    );
  }
  // One addition for each item keeps the number of statements independent of the number of copies.
  const additionsByName = groupBy(additions, addition => addition.name);
  await addGear(
    context,
    Array.from(additionsByName.values(), group => ({
      ...group[0],
      targets: group.flatMap(({ targets }) => targets),
    })),
  );
}

export async function updateCraftWithGear(
  context: WriteContext,
  craft: Craft,
  input: CraftInput,
  {
    gearChanges,
    renamesVessel,
  }: { gearChanges: readonly RequiredQtyChange[]; renamesVessel: boolean },
): Promise<void> {
  if (renamesVessel) {
    await renameVessel(context, getVesselKey(craft), input.vesselName);
  }
  await updateCraft(context, craft.id, input);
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
