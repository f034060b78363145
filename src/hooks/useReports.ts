import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { listVesselCraft } from '../database/craft/craftRepository';
import { loadReportData } from '../database/reports/reportQueries';
import type { ReportData, ReportRequest } from '../domain/reports/reportModel';
import {
  createReport,
  type ReportFile,
  type ReportProgress,
} from '../services/reports/createReport';
import {
  estimateReportSize,
  type ReportOutline,
  type SizeRange,
} from '../services/reports/estimateReportSize';
import { useLocalDay } from './useLocalDay';
import { useRecordQuery } from './useRecords';
import { useServices } from './useServices';

export function useReportData(vesselKey: string): UseQueryResult<ReportData> {
  const localDay = useLocalDay();
  return useRecordQuery(['reportData', vesselKey, localDay], async database =>
    loadReportData(database, await listVesselCraft(database, vesselKey), localDay),
  );
}

export function useReportSizeEstimate(outline: ReportOutline): UseQueryResult<SizeRange> {
  const services = useServices();
  return useQuery({
    queryKey: ['reportSize', outline],
    queryFn: () => estimateReportSize(services, outline),
  });
}

/** Creates the PDF once. Unmounting cancels the work. */
export function useReportFile(request: ReportRequest): {
  query: UseQueryResult<ReportFile>;
  progress: ReportProgress;
} {
  const services = useServices();
  const [progress, setProgress] = useState<ReportProgress>({ step: 'PAGES', fraction: 0 });
  const query = useQuery({
    queryKey: ['reportFile', request],
    queryFn: ({ signal }) => createReport(services, request, { signal, onProgress: setProgress }),
  });
  return { query, progress };
}
