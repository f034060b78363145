import { pick } from 'es-toolkit';
import type { GearItemInput } from '../../domain/gear/gearForms';
import { findItemByName, type GearItemSummary } from '../../domain/gear/gearPlans';
import { tracksExpiry, type GearEntryWithItem } from '../../domain/gear/gearStatus';
import { planRequiredQtyEdit } from '../../domain/gear/requiredQty';
import { findCapacityRule, findStarterKey } from '../../domain/gear/starterGear';
import { createRecords, getRecord, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import { listEntriesWithItems } from './gearEntryQueries';
import { createBlankEntries, saveRequiredQtyChanges } from './gearEntryRepository';
import {
  completeItem,
  deleteGearItem,
  isOnOtherVessels,
  listGearItems,
} from './gearItemRepository';

// `vesselEntries` are the edited item's entries on the shown vessel. Other vessels keep their entries.

async function changeRequiredQty(
  context: WriteContext,
  vesselEntries: readonly GearEntryWithItem[],
  requiredQty: number,
): Promise<void> {
  const changes = planRequiredQtyEdit(vesselEntries, requiredQty);
  if (changes.length > 0 && !(await isOnOtherVessels(context.transaction, vesselEntries))) {
    await updateRecord(context, 'gearItems', vesselEntries[0].gearItemId, { requiredQty });
  }
  await saveRequiredQtyChanges(context, changes);
}

/** A stored date always counts, so switching the expiry off removes the dates. */
async function changeExpirySwitch(
  context: WriteContext,
  vesselEntries: readonly GearEntryWithItem[],
  hasExpiry: boolean,
): Promise<void> {
  if (hasExpiry === vesselEntries.some(tracksExpiry)) {
    return;
  }
  await updateRecord(context, 'gearItems', vesselEntries[0].gearItemId, { hasExpiry });
  if (!hasExpiry) {
    for (const { id } of vesselEntries) {
      await updateRecord(context, 'gearEntries', id, { expiresAt: null, lots: [] });
    }
  }
}

/** A craft with a capacity rule for the item gets its own quantity, and any other `requiredQty`. */
async function addToCraft(
  context: WriteContext,
  { gearItemId, starterKey }: GearEntryWithItem,
  { craftIds, requiredQty }: GearItemInput,
): Promise<void> {
  for (const craftId of craftIds) {
    const { type, personCapacity } = await getRecord(context.transaction, 'craft', craftId);
    const capacityRule = findCapacityRule(starterKey, type);
    const craftQty = capacityRule && personCapacity ? capacityRule(personCapacity) : requiredQty;
    await createBlankEntries(context, gearItemId, [{ craftId, requiredQty: craftQty }]);
  }
}

/** Item names are unique on the device, so a rename to another vessel's name joins that item. */
async function moveEntries(
  context: WriteContext,
  vesselEntries: readonly GearEntryWithItem[],
  item: GearItemSummary,
): Promise<void> {
  const movedEntries = vesselEntries.map(entry => ({
    ...pick(entry, ['craftId', 'requiredQty', 'quantity', 'countedAt', 'countedLots']),
    ...pick(entry, ['expiresAt', 'lots']),
    addedStock: null,
    gearItemId: item.id,
  }));
  await createRecords(context, 'gearEntries', movedEntries, { quantity: 0 });
  await updateRecord(context, 'gearItems', item.id, {
    starterKey: item.starterKey ?? vesselEntries[0].starterKey,
  });
  await deleteGearItem(context, vesselEntries);
}

export async function updateGearItem(
  context: WriteContext,
  vesselEntries: readonly GearEntryWithItem[],
  input: GearItemInput,
): Promise<void> {
  const [{ gearItemId, starterKey }] = vesselEntries;
  const { name, unit } = input;
  await changeRequiredQty(context, vesselEntries, input.requiredQty);
  await changeExpirySwitch(context, vesselEntries, input.hasExpiry);
  await addToCraft(context, vesselEntries[0], input);

  const namesake = findItemByName(await listGearItems(context.transaction), name);
  if (namesake && namesake.id !== gearItemId) {
    const craftIds = [...vesselEntries.map(entry => entry.craftId), ...input.craftIds];
    const entries = await listEntriesWithItems(context.transaction, craftIds, gearItemId);
    await moveEntries(context, entries, await completeItem(context, namesake, input));
  } else {
    await updateRecord(context, 'gearItems', gearItemId, {
      name,
      unit,
      starterKey: starterKey ?? findStarterKey(input),
    });
  }
}
