import type { UseQueryResult } from '@tanstack/react-query';
import {
  createInspections,
  listLogRecords,
  updateInspection,
} from '../database/inspectionRepository';
import { getRecord } from '../database/records';
import { setSchedulesEnabled } from '../database/scheduleRepository';
import type { LogRecord } from '../domain/reportModel';
import type { Craft } from '../types/entities';
import { createWriteHook, useRecordQuery } from './useRecords';

/** Returns the craft's records, the latest first. */
export function useInspectionHistory(
  craftId: string,
): UseQueryResult<{ craft: Craft; records: LogRecord[] }> {
  return useRecordQuery(['inspectionHistory', craftId], async database => ({
    craft: await getRecord(database, 'craft', craftId),
    records: (await listLogRecords(database, [craftId])).reverse(),
  }));
}

export function useInspectionRecord(
  recordId: string,
): UseQueryResult<{ craft: Craft; record: LogRecord }> {
  return useRecordQuery(['inspectionRecord', recordId], async database => {
    const record = await getRecord(database, 'inspectionRecords', recordId);
    return { record, craft: await getRecord(database, 'craft', record.craftId) };
  });
}

export const useCreateInspections = createWriteHook(createInspections);
export const useUpdateInspection = createWriteHook(updateInspection);
export const useSetSchedulesEnabled = createWriteHook(setSchedulesEnabled);
