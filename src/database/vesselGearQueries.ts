import { buildGearMatrix, type GearMatrix } from '../domain/gearMatrix';
import type { GearLine } from '../domain/gearStatus';
import { listOtherNames } from '../domain/names';
import { getVesselKey } from '../domain/vessels';
import type { CalendarDate, Craft, GearItem } from '../types/entities';
import { listIds } from '../utils/collections';
import { listVesselCraft } from './craftRepository';
import { listGearItems } from './gearItemRepository';
import { listGearLines } from './gearLineQueries';
import { getRecord } from './records';
import type { Database } from './schema';
import { getSettings } from './settingsRepository';

export interface VesselGear {
  craftList: Craft[];
  lines: GearLine[];
}

export interface VesselGearMatrix extends GearMatrix {
  expiryWarnDays: number;
  craftList: Craft[];
}

/** `lines` holds only the lines of the edited item, and is empty for a new item. */
export interface GearItemFormData extends VesselGear {
  otherItemNames: string[];
}

/** `lines` holds only the lines of `item`. */
export interface GearEntryFormData extends VesselGear {
  item: GearItem;
  craft: Craft;
}

export async function loadVesselGear(database: Database, vesselKey: string): Promise<VesselGear> {
  const craftList = await listVesselCraft(database, vesselKey);
  return { craftList, lines: await listGearLines(database, listIds(craftList)) };
}

async function loadItemGear(
  database: Database,
  vesselKey: string,
  gearItemId: string | undefined,
): Promise<VesselGear> {
  const { craftList, lines } = await loadVesselGear(database, vesselKey);
  return { craftList, lines: lines.filter(line => line.gearItemId === gearItemId) };
}

export async function loadGearMatrix(
  database: Database,
  vesselKey: string,
  today: CalendarDate,
): Promise<VesselGearMatrix> {
  const { craftList, lines } = await loadVesselGear(database, vesselKey);
  const { expiryWarnDays } = await getSettings(database);
  return { craftList, expiryWarnDays, ...buildGearMatrix(lines, today, expiryWarnDays) };
}

export async function loadGearItemFormData(
  database: Database,
  vesselKey: string,
  gearItemId: string | undefined,
): Promise<GearItemFormData> {
  const otherItemNames = listOtherNames(await listGearItems(database), gearItemId);
  return { ...(await loadItemGear(database, vesselKey, gearItemId)), otherItemNames };
}

export async function loadGearEntryFormData(
  database: Database,
  gearItemId: string,
  craftId: string,
): Promise<GearEntryFormData> {
  const craft = await getRecord(database, 'craft', craftId);
  const item = await getRecord(database, 'gearItems', gearItemId);
  return { ...(await loadItemGear(database, getVesselKey(craft), gearItemId)), craft, item };
}
