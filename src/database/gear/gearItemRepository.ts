import type { GearItemInput } from '../../domain/gear/gearForms';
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
import { createBlankEntries } from './gearEntryRepository';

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

/** A reused item gains the expiry switch, the unit and the starter key that it lacks. */
export async function completeItem(
  context: WriteContext,
  item: GearItemSummary,
  fields: Pick<GearAddition, 'unit' | 'hasExpiry'>,
): Promise<GearItemSummary> {
  const unit = item.unit || fields.unit;
  const changes = {
    unit,
    hasExpiry: item.hasExpiry || fields.hasExpiry,
    starterKey: item.starterKey ?? findStarterKey({ name: item.name, unit }),
  };
  await updateRecord(context, 'gearItems', item.id, changes);
  return { ...item, ...changes };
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
    const namesake = findItemByName(items, addition.name);
    const item = await (namesake
      ? completeItem(context, namesake, addition)
      : createItem(context, addition));
    const entries = await listItemEntries(context.transaction, item.id);
    const targets = addition.targets.filter(
      target => !entries.some(entry => entry.craftId === target.craftId),
    );
    await createBlankEntries(context, item.id, targets);
    entryCount += targets.length;
  }
  return entryCount;
}

export function addGearItem(
  context: WriteContext,
  { craftIds, requiredQty, ...fields }: GearItemInput,
): Promise<number> {
  return addGear(context, [
    { ...fields, targets: craftIds.map(craftId => ({ craftId, requiredQty })) },
  ]);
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
