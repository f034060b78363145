import type { UseQueryResult } from '@tanstack/react-query';
import {
  loadInspectionHistory,
  loadInspectionRecord,
} from '../database/inspections/inspectionQueries';
import {
  createInspections,
  listSameDayRecords,
  updateInspection,
} from '../database/inspections/inspectionRepository';
import { setSchedulesEnabled } from '../database/inspections/scheduleRepository';
import type { InspectionLogEntry } from '../domain/inspections/dueInspections';
import type { InspectionSetup } from '../domain/inspections/inspectionForm';
import type {
  InspectionHistoryData,
  InspectionRecordData,
} from '../domain/inspections/inspectionViews';
import { useLocalDay } from './useLocalDay';
import { createWriteHook, useRecordQuery } from './useRecords';
import { useServices } from './useServices';

export function useInspectionHistory(craftId: string): UseQueryResult<InspectionHistoryData> {
  return useRecordQuery(['inspectionHistory', craftId], database =>
    loadInspectionHistory(database, craftId),
  );
}

export function useInspectionRecord(recordId: string): UseQueryResult<InspectionRecordData> {
  const localDay = useLocalDay();
  return useRecordQuery(['inspectionRecord', recordId, localDay], database =>
    loadInspectionRecord(database, recordId, localDay),
  );
}

export function useListSameDayRecords(): (setup: InspectionSetup) => Promise<InspectionLogEntry[]> {
  const { database } = useServices();
  return setup => listSameDayRecords(database, setup);
}

export const useCreateInspections = createWriteHook(createInspections);
export const useUpdateInspection = createWriteHook(updateInspection);
export const useSetSchedulesEnabled = createWriteHook(setSchedulesEnabled);
