import {
  buildGearMatrix,
  listGearCells,
  type GearCell,
  type GearMatrix,
} from '../domain/gearMatrix';
import type { GearItemSummary } from '../domain/gearPlans';
import type { GearLine } from '../domain/gearStatus';
import { toInstant, type LocalDay } from '../domain/localTime';
import { sortByName } from '../domain/names';
import { getVesselKey } from '../domain/vessels';
import type { CalendarDate, Craft, GearItem } from '../types/entities';
import { listIds } from '../utils/collections';
import { listVesselCraft } from './craftRepository';
import { isOnOtherVessels, listGearItems } from './gearItemRepository';
import { listGearLines } from './gearLineQueries';
import { getRecord } from './records';
import type { Database } from './schema';
import { getSettings } from './settingsRepository';

export interface VesselGear {
  craftList: Craft[];
  lines: GearLine[];
  /** The items of every vessel. */
  items: GearItemSummary[];
}

export interface VesselGearMatrix extends GearMatrix {
  expiryWarnDays: number;
  craftList: Craft[];
}

/** `lines` holds only the lines of the edited item, and is empty for a new item. */
export interface GearItemFormData extends VesselGear {
  isSharedWithOtherVessels: boolean;
}

/** `lines` holds only the lines of `item`. */
export interface GearEntryFormData extends Omit<VesselGear, 'items'> {
  item: GearItem;
  craft: Craft;
}

export interface GearCountData {
  craft: Craft;
  cells: GearCell[];
  /** The entries whose quantity was saved today, on any screen. */
  countedIds: string[];
}

export async function loadVesselGear(database: Database, vesselKey: string): Promise<VesselGear> {
  const craftList = await listVesselCraft(database, vesselKey);
  return {
    craftList,
    lines: await listGearLines(database, listIds(craftList)),
    items: await listGearItems(database),
  };
}

export async function loadGearMatrix(
  database: Database,
  vesselKey: string,
  today: CalendarDate,
): Promise<VesselGearMatrix> {
  const craftList = await listVesselCraft(database, vesselKey);
  const lines = await listGearLines(database, listIds(craftList));
  const { expiryWarnDays } = await getSettings(database);
  return { craftList, expiryWarnDays, ...buildGearMatrix(lines, today, expiryWarnDays) };
}

export async function loadGearItemFormData(
  database: Database,
  vesselKey: string,
  gearItemId: string | undefined,
): Promise<GearItemFormData> {
  const craftList = await listVesselCraft(database, vesselKey);
  const lines = gearItemId ? await listGearLines(database, listIds(craftList), gearItemId) : [];
  return {
    craftList,
    lines,
    items: await listGearItems(database),
    isSharedWithOtherVessels: lines.length > 0 && (await isOnOtherVessels(database, lines)),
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
  const lines = await listGearLines(database, listIds(craftList), gearItemId);
  return { craft, item, craftList, lines };
}

export async function loadGearCountData(
  database: Database,
  craftId: string,
  { today, timeZone }: LocalDay,
): Promise<GearCountData> {
  const { expiryWarnDays } = await getSettings(database);
  const startOfDay = toInstant(today, '00:00', timeZone);
  const lines = sortByName(await listGearLines(database, [craftId]));
  return {
    craft: await getRecord(database, 'craft', craftId),
    cells: listGearCells(lines, today, expiryWarnDays),
    countedIds: listIds(
      lines.filter(({ countedAt }) => countedAt !== null && countedAt >= startOfDay),
    ),
  };
}
