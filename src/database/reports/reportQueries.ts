import { getVesselKey } from '../../domain/craft/vessels';
import type { ReportData, ReportPhoto } from '../../domain/reports/reportModel';
import type { LocalDay } from '../../domain/time/localTime';
import type { Craft, DefectStatus } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { listCraftOverviews } from '../craft/craftOverviewQueries';
import { listVesselCraft } from '../craft/craftRepository';
import { listDefectRows } from '../defects/defectQueries';
import { listDepartments } from '../defects/departmentRepository';
import { listCraftUpdates } from '../defects/updateQueries';
import { listEntriesWithItems } from '../gear/gearEntryQueries';
import { listLogEntries } from '../inspections/inspectionRepository';
import type { Database } from '../schema';
import { getSettings } from '../settingsRepository';

function listReportPhotos(
  database: Database,
  craftIds: string[],
  statuses: readonly DefectStatus[],
): Promise<ReportPhoto[]> {
  return database
    .selectFrom('defects')
    .innerJoin('photos', 'photos.defectId', 'defects.id')
    .select([
      'photos.id',
      'defectId',
      'fileName',
      'caption',
      'width',
      'height',
      'markup',
      'isInReport',
    ])
    .where('craftId', 'in', craftIds)
    .where('status', 'in', statuses)
    .orderBy('photos.createdAt')
    .orderBy('photos.id')
    .execute();
}

/**
 * `craftList` holds at least one craft, and only craft of one vessel. Photos and updates are loaded
 * for the defects of `printedStatuses`.
 */
export async function loadReportData(
  database: Database,
  craftList: readonly Craft[],
  localDay: LocalDay,
  printedStatuses: readonly DefectStatus[] = ['ACTIVE', 'COMPLETED'],
): Promise<ReportData> {
  const craftIds = listIds(craftList);
  return {
    localDay,
    expiryWarnDays: (await getSettings(database)).expiryWarnDays,
    departments: await listDepartments(database),
    vesselCraft: await listVesselCraft(database, getVesselKey(craftList[0])),
    overviews: await listCraftOverviews(database, craftList, localDay),
    activeDefects: await listDefectRows(database, craftIds, 'ACTIVE'),
    completedDefects: await listDefectRows(database, craftIds, 'COMPLETED'),
    updates: await listCraftUpdates(database, craftIds, printedStatuses),
    photos: await listReportPhotos(database, craftIds, printedStatuses),
    gearEntries: await listEntriesWithItems(database, craftIds),
    logEntries: await listLogEntries(database, craftIds),
  };
}
