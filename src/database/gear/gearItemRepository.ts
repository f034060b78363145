import { getVesselRequiredQty, type GearItemInput } from '../../domain/gear/gearForms';
import {
  findItemByName,
  type GearAddition,
  type GearItemSummary,
} from '../../domain/gear/gearPlans';
import type { GearEntryWithItem } from '../../domain/gear/gearStatus';
import { findStarterKey } from '../../domain/gear/starterGear';
import { listIds } from '../../utils/collections';
import { createRecords, deleteRecord, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';
import { createBlankEntries, saveRequiredQtyChanges } from './gearEntryRepository';

// Items are shared by all vessels on the device. `vesselEntries` are one item's entries on one vessel.

/** Returns the items that at least one craft carries. */
export function listGearItems(database: Database): Promise<GearItemSummary[]> {
  return database
    .selectFrom('gearItems')
    .select(['id', 'name', 'unit', 'requiredQty', 'hasExpiry', 'starterKey'])
    .where('id', 'in', database.selectFrom('gearEntries').select('gearItemId'))
    .execute();
}

/** Deletes items without entries, so that their names can be reused. Stores no deleted ids. */
async function deleteUnusedItems(transaction: Database): Promise<void> {
  await transaction
    .deleteFrom('gearItems')
    .where('id', 'not in', transaction.selectFrom('gearEntries').select('gearItemId'))
    .execute();
}

function listItemEntries(
  database: Database,
  gearItemId: string,
): Promise<{ id: string; craftId: string }[]> {
  return database
    .selectFrom('gearEntries')
    .select(['id', 'craftId'])
    .where('gearItemId', '=', gearItemId)
    .execute();
}

export async function isOnOtherVessels(
  database: Database,
  vesselEntries: readonly GearEntryWithItem[],
): Promise<boolean> {
  const entries = await listItemEntries(database, vesselEntries[0].gearItemId);
  return entries.length > vesselEntries.length;
}

async function createItem(
  context: WriteContext,
  { targets, ...fields }: GearAddition,
): Promise<GearItemSummary> {
  const item = {
    ...fields,
    requiredQty: targets[0].requiredQty,
    starterKey: findStarterKey(fields),
    createdAt: context.now,
  };
  const [id] = await createRecords(context, 'gearItems', [item]);
  return { ...item, id };
}

/** Reuses items by name and changes no existing entry. Returns the number of new entries. */
export async function addGear(
  context: WriteContext,
  additions: readonly GearAddition[],
): Promise<number> {
  await deleteUnusedItems(context.transaction);
  const items = await listGearItems(context.transaction);
  let entryCount = 0;
  for (const addition of additions) {
    const item = findItemByName(items, addition.name) ?? (await createItem(context, addition));
    const entries = await listItemEntries(context.transaction, item.id);
    const targets = addition.targets.filter(
      target => !entries.some(entry => entry.craftId === target.craftId),
    );
    await createBlankEntries(context, item.id, targets);
    entryCount += targets.length;
  }
  return entryCount;
}

/** An existing item of that name gains `hasExpiry`, and is otherwise unchanged. */
export async function addGearItem(
  context: WriteContext,
  { craftIds, requiredQty, ...fields }: GearItemInput,
): Promise<number> {
  const existingItem = findItemByName(await listGearItems(context.transaction), fields.name);
  if (existingItem && fields.hasExpiry) {
    await updateRecord(context, 'gearItems', existingItem.id, { hasExpiry: true });
  }
  return addGear(context, [
    { ...fields, targets: craftIds.map(craftId => ({ craftId, requiredQty })) },
  ]);
}

/** Other vessels, and craft with a different required quantity, keep theirs. */
async function changeVesselRequiredQty(
  context: WriteContext,
  vesselEntries: readonly GearEntryWithItem[],
  requiredQty: number,
): Promise<void> {
  const previousQty = getVesselRequiredQty(vesselEntries);
  if (requiredQty === previousQty) {
    return;
  }
  if (!(await isOnOtherVessels(context.transaction, vesselEntries))) {
    await updateRecord(context, 'gearItems', vesselEntries[0].gearItemId, { requiredQty });
  }
  const editedEntries = vesselEntries.filter(entry => entry.requiredQty === previousQty);
  await saveRequiredQtyChanges(
    context,
    editedEntries.map(entry => ({ entry, requiredQty })),
  );
}

export async function updateGearItem(
  context: WriteContext,
  vesselEntries: readonly GearEntryWithItem[],
  input: GearItemInput,
): Promise<void> {
  const { name, unit, hasExpiry, requiredQty } = input;
  await updateRecord(context, 'gearItems', vesselEntries[0].gearItemId, { name, unit, hasExpiry });
  await changeVesselRequiredQty(context, vesselEntries, requiredQty);
  await addGearItem(context, input);
}

/** The item itself stays while another vessel carries it. */
export async function deleteGearItem(
  context: WriteContext,
  vesselEntries: readonly GearEntryWithItem[],
): Promise<void> {
  if (await isOnOtherVessels(context.transaction, vesselEntries)) {
    for (const entryId of listIds(vesselEntries)) {
      await deleteRecord(context, 'gearEntries', entryId);
    }
  } else {
    await deleteRecord(context, 'gearItems', vesselEntries[0].gearItemId);
  }
}
