import {
  listRoundCraftIds,
  resolveRoundCraft,
  type Round,
  type RoundData,
  type RoundDefect,
  type RoundRecords,
  type VesselRound,
} from '../../domain/rounds/round';
import { listVesselCraft } from '../craft/craftRepository';
import { listCheckItems } from '../inspections/checkItemRepository';
import { listSameDayRecords } from '../inspections/inspectionRepository';
import type { Database } from '../schema';

/** A draft is matched by its craft, so it survives a change of the vessel's name. */
export async function findVesselRound(
  database: Database,
  vesselKey: string,
): Promise<VesselRound | null> {
  const rows = await database.selectFrom('roundDrafts').select('contentJson').execute();
  if (rows.length === 0) {
    return null;
  }
  const craftList = await listVesselCraft(database, vesselKey);
  const round = rows
    .map(row => resolveRoundCraft(JSON.parse(row.contentJson), craftList))
    .find(({ boats }) => boats.length > 0);
  return round ? { round, craftList } : null;
}

/** Returns the active defects and those reported since the day of `round`, critical ones first. */
export function listRoundDefects(
  database: Database,
  round: Round,
  craftIds: readonly string[],
): Promise<RoundDefect[]> {
  return database
    .selectFrom('defects')
    .select([
      'id',
      'craftId',
      'title',
      'isCritical',
      'status',
      'reportedAt',
      'createdAt',
      'checkItemId',
    ])
    .where('craftId', 'in', craftIds)
    .where(({ eb, or }) =>
      or([eb('status', '=', 'ACTIVE'), eb('reportedAt', '>=', round.inspectedAt)]),
    )
    .orderBy('isCritical', 'desc')
    .orderBy('reportedAt')
    .orderBy('id')
    .execute();
}

export async function loadRoundRecords(database: Database, round: Round): Promise<RoundRecords> {
  const craftIds = listRoundCraftIds(round);
  return {
    defects: await listRoundDefects(database, round, craftIds),
    sameDayRecords: await listSameDayRecords(database, { ...round, craftIds }),
  };
}

/** Loads every boat at once, so that moving to the next boat waits for no query. */
export async function loadRoundData(
  database: Database,
  vesselKey: string,
): Promise<RoundData | null> {
  const vesselRound = await findVesselRound(database, vesselKey);
  if (!vesselRound) {
    return null;
  }
  return {
    ...vesselRound,
    ...(await loadRoundRecords(database, vesselRound.round)),
    checkItems: await listCheckItems(database),
  };
}
