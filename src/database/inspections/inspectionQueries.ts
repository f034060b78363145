import { isSettingDueDate } from '../../domain/inspections/dueInspections';
import type {
  InspectionHistoryData,
  InspectionRecordData,
} from '../../domain/inspections/inspectionViews';
import type { LocalDay } from '../../domain/time/localTime';
import { getRecord } from '../records/records';
import type { Database } from '../schema';
import { listLogEntries } from './inspectionRepository';
import { listSchedules } from './scheduleRepository';

export async function loadInspectionHistory(
  database: Database,
  craftId: string,
): Promise<InspectionHistoryData> {
  return {
    craft: await getRecord(database, 'craft', craftId),
    records: (await listLogEntries(database, [craftId])).reverse(),
    defects: await database
      .selectFrom('defects')
      .select(['id', 'title', 'reportedAt'])
      .where('craftId', '=', craftId)
      .orderBy('createdAt')
      .execute(),
  };
}

export async function loadInspectionRecord(
  database: Database,
  recordId: string,
  localDay: LocalDay,
): Promise<InspectionRecordData> {
  const record = await getRecord(database, 'inspectionRecords', recordId);
  const craft = await getRecord(database, 'craft', record.craftId);
  const schedules = await listSchedules(database, [craft.id]);
  const outcomes = await listLogEntries(database, [craft.id]);
  return {
    craft,
    record,
    isSettingDueDate: isSettingDueDate(recordId, { craft, schedules, outcomes }, localDay),
  };
}
