import type { UseQueryResult } from '@tanstack/react-query';
import {
  createInspections,
  listLogEntries,
  updateInspection,
} from '../database/inspections/inspectionRepository';
import { setSchedulesEnabled } from '../database/inspections/scheduleRepository';
import { getRecord } from '../database/records/records';
import type { InspectionLogEntry } from '../domain/inspections/dueInspections';
import type { Craft } from '../types/entities';
import { createWriteHook, useRecordQuery } from './useRecords';

/** Returns the craft's records, the latest first. */
export function useInspectionHistory(
  craftId: string,
): UseQueryResult<{ craft: Craft; records: InspectionLogEntry[] }> {
  return useRecordQuery(['inspectionHistory', craftId], async database => ({
    craft: await getRecord(database, 'craft', craftId),
    records: (await listLogEntries(database, [craftId])).reverse(),
  }));
}

export function useInspectionRecord(
  recordId: string,
): UseQueryResult<{ craft: Craft; record: InspectionLogEntry }> {
  return useRecordQuery(['inspectionRecord', recordId], async database => {
    const record = await getRecord(database, 'inspectionRecords', recordId);
    return { record, craft: await getRecord(database, 'craft', record.craftId) };
  });
}

export const useCreateInspections = createWriteHook(createInspections);
export const useUpdateInspection = createWriteHook(updateInspection);
export const useSetSchedulesEnabled = createWriteHook(setSchedulesEnabled);
