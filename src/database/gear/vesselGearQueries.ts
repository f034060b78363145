import { getVesselKey } from '../../domain/craft/vessels';
import { isCountedSince } from '../../domain/gear/gearCount';
import { buildGearMatrix, listGearCells } from '../../domain/gear/gearMatrix';
import type {
  GearCountData,
  GearEntryFormData,
  GearItemFormData,
  VesselGear,
  VesselGearMatrix,
} from '../../domain/gear/gearViews';
import { sortByName } from '../../domain/text/names';
import { toInstant, type LocalDay } from '../../domain/time/localTime';
import type { CalendarDate } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { listVesselCraft } from '../craft/craftRepository';
import { getRecord } from '../records/records';
import type { Database } from '../schema';
import { getSettings } from '../settingsRepository';
import { listEntriesWithItems } from './gearEntryQueries';
import { listGearItems } from './gearItemRepository';

export async function loadVesselGear(database: Database, vesselKey: string): Promise<VesselGear> {
  const craftList = await listVesselCraft(database, vesselKey);
  return {
    craftList,
    entries: await listEntriesWithItems(database, listIds(craftList)),
    items: await listGearItems(database),
  };
}

export async function loadGearMatrix(
  database: Database,
  vesselKey: string,
  today: CalendarDate,
): Promise<VesselGearMatrix> {
  const craftList = await listVesselCraft(database, vesselKey);
  const entries = await listEntriesWithItems(database, listIds(craftList));
  const { expiryWarnDays } = await getSettings(database);
  return { craftList, expiryWarnDays, ...buildGearMatrix(entries, today, expiryWarnDays) };
}

/** Returns the items that are carried by a craft inside or outside `craftIds`. */
async function listItemIds(
  database: Database,
  operator: 'in' | 'not in',
  craftIds: readonly string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('gearEntries')
    .select('gearItemId')
    .distinct()
    .where('craftId', operator, craftIds)
    .execute();
  return rows.map(row => row.gearItemId);
}

export async function loadGearItemFormData(
  database: Database,
  vesselKey: string,
  gearItemId: string | undefined,
): Promise<GearItemFormData> {
  const craftList = await listVesselCraft(database, vesselKey);
  const entries = gearItemId
    ? await listEntriesWithItems(database, listIds(craftList), gearItemId)
    : [];
  return {
    craftList,
    entries,
    items: await listGearItems(database),
    vesselItemIds: await listItemIds(database, 'in', listIds(craftList)),
    otherVesselItemIds: await listItemIds(database, 'not in', listIds(craftList)),
  };
}

export async function loadGearEntryFormData(
  database: Database,
  gearItemId: string,
  craftId: string,
): Promise<GearEntryFormData> {
  const craft = await getRecord(database, 'craft', craftId);
  const item = await getRecord(database, 'gearItems', gearItemId);
  const craftList = await listVesselCraft(database, getVesselKey(craft));
  const entries = await listEntriesWithItems(database, listIds(craftList), gearItemId);
  const { expiryWarnDays } = await getSettings(database);
  return { craft, item, craftList, entries, expiryWarnDays };
}

export async function loadGearCountData(
  database: Database,
  craftId: string,
  { today, timeZone }: LocalDay,
): Promise<GearCountData> {
  const { expiryWarnDays } = await getSettings(database);
  const startOfDay = toInstant(today, '00:00', timeZone);
  const entries = sortByName(await listEntriesWithItems(database, [craftId]));
  return {
    craft: await getRecord(database, 'craft', craftId),
    cells: listGearCells(entries, today, expiryWarnDays),
    countedIds: listIds(entries.filter(entry => isCountedSince(entry, startOfDay))),
  };
}
