import { sql } from 'kysely';
import { DEFAULT_INSPECTION_INTERVAL_DAYS, type CraftInput } from '../../domain/craft/craftForm';
import type { CraftRecordCounts } from '../../domain/craft/craftOverview';
import { getVesselKey } from '../../domain/craft/vessels';
import { sortByName } from '../../domain/text/names';
import type { Craft } from '../../types/entities';
import { saveSchedules } from '../inspections/scheduleRepository';
import { createRecords, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';
import { getSettings, updateSettings } from '../settingsRepository';

/** Returns the craft of all vessels in natural name order. */
export async function listCraft(database: Database): Promise<Craft[]> {
  return sortByName(
    await database.selectFrom('craft').selectAll().orderBy('side').orderBy('id').execute(),
  );
}

export async function listVesselCraft(database: Database, vesselKey: string): Promise<Craft[]> {
  return (await listCraft(database)).filter(craft => getVesselKey(craft) === vesselKey);
}

/** Counts the records that are deleted together with the craft. */
export async function countCraftRecords(
  database: Database,
  craftId: string,
): Promise<CraftRecordCounts> {
  const { rows } = await sql<CraftRecordCounts>`SELECT
    (SELECT count(*) FROM defects WHERE craftId = ${craftId}) AS defectCount,
    (SELECT count(*) FROM photos JOIN defects ON defects.id = photos.defectId
      WHERE craftId = ${craftId}) AS photoCount,
    (SELECT count(*) FROM gearEntries WHERE craftId = ${craftId}) AS gearEntryCount,
    (SELECT count(*) FROM inspectionRecords
      WHERE craftId = ${craftId} AND NOT isVoided) AS inspectionCount`.execute(database);
  return rows[0];
}

/** Returns the id of the new craft. */
export async function createCraft(context: WriteContext, input: CraftInput): Promise<string> {
  const { schedules, ...fields } = input;
  const [craftId] = await createRecords(context, 'craft', [{ ...fields, createdAt: context.now }], {
    inspectionIntervalDays: DEFAULT_INSPECTION_INTERVAL_DAYS,
  });
  await saveSchedules(context, { id: craftId, type: input.type }, schedules);
  return craftId;
}

export async function updateCraft(
  context: WriteContext,
  craftId: string,
  input: CraftInput,
): Promise<void> {
  const { schedules, ...fields } = input;
  await updateRecord(context, 'craft', craftId, fields);
  await saveSchedules(context, { id: craftId, type: input.type }, schedules);
}

/** Renames every craft of the vessel. The default vessel follows. */
export async function renameVessel(
  context: WriteContext,
  vesselKey: string,
  vesselName: string,
): Promise<void> {
  const { transaction } = context;
  const newVesselKey = getVesselKey({ vesselName });
  for (const craft of await listCraft(transaction)) {
    if ([vesselKey, newVesselKey].includes(getVesselKey(craft))) {
      await updateRecord(context, 'craft', craft.id, { vesselName });
    }
  }
  const { defaultVessel } = await getSettings(transaction);
  if (defaultVessel !== '' && getVesselKey({ vesselName: defaultVessel }) === vesselKey) {
    await updateSettings(transaction, { defaultVessel: vesselName });
  }
}
