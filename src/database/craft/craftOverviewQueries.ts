import { buildCraftOverview, type CraftOverview } from '../../domain/craft/craftOverview';
import type { CraftInspectionData } from '../../domain/inspections/dueInspections';
import type { LocalDay } from '../../domain/time/localTime';
import type { CalendarDate, Craft } from '../../types/entities';
import { groupByCraftId, indexById, listIds } from '../../utils/collections';
import { listWatchedEntries } from '../gear/gearEntryQueries';
import { listLatestOutcomes } from '../inspections/inspectionRepository';
import { listSchedules } from '../inspections/scheduleRepository';
import type { Database } from '../schema';
import { getSettings } from '../settingsRepository';

interface DefectCounts {
  /** The id of the craft. */
  id: string;
  activeCount: number;
  criticalCount: number;
  lateCount: number;
}

function countActiveDefects(
  database: Database,
  craftIds: string[],
  today: CalendarDate,
): Promise<DefectCounts[]> {
  return database
    .selectFrom('defects')
    .select(({ fn }) => [
      'craftId as id',
      fn.countAll<number>().as('activeCount'),
      fn.sum<number>('isCritical').as('criticalCount'),
      fn.countAll<number>().filterWhere('dueAt', '<', today).as('lateCount'),
    ])
    .where('craftId', 'in', craftIds)
    .where('status', '=', 'ACTIVE')
    .groupBy('craftId')
    .execute();
}

/** Returns the input of the due date rules, in the order of `craftList`. */
export async function listCraftInspectionData(
  database: Database,
  craftList: readonly Craft[],
  today: CalendarDate,
): Promise<CraftInspectionData[]> {
  const craftIds = listIds(craftList);
  const schedulesByCraftId = groupByCraftId(await listSchedules(database, craftIds));
  const outcomesByCraftId = groupByCraftId(await listLatestOutcomes(database, craftIds, today));
  return craftList.map(craft => ({
    craft,
    schedules: schedulesByCraftId.get(craft.id) ?? [],
    outcomes: outcomesByCraftId.get(craft.id) ?? [],
  }));
}

/** Returns the overviews in the order of `craftList`, with a constant number of statements. */
export async function listCraftOverviews(
  database: Database,
  craftList: readonly Craft[],
  localDay: LocalDay,
): Promise<CraftOverview[]> {
  const craftIds = listIds(craftList);
  const { expiryWarnDays } = await getSettings(database);
  const gearEntriesByCraftId = groupByCraftId(await listWatchedEntries(database, craftIds));
  const defectCountsByCraftId = indexById(
    await countActiveDefects(database, craftIds, localDay.today),
  );
  const inspectionDataList = await listCraftInspectionData(database, craftList, localDay.today);

  return inspectionDataList.map(inspectionData => {
    const craftId = inspectionData.craft.id;
    const defectCounts = defectCountsByCraftId.get(craftId);
    const data = {
      ...inspectionData,
      activeDefectCount: defectCounts?.activeCount ?? 0,
      criticalDefectCount: defectCounts?.criticalCount ?? 0,
      lateDefectCount: defectCounts?.lateCount ?? 0,
      gearEntries: gearEntriesByCraftId.get(craftId) ?? [],
    };
    return buildCraftOverview(data, localDay, expiryWarnDays);
  });
}
