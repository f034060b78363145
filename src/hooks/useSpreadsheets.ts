import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import {
  parseTables,
  type ParsedRow,
  type ParsedTable,
  type RowProgressListener,
} from '../domain/spreadsheets/parseRows';
import type { ImportAnswers } from '../domain/spreadsheets/planImport';
import type { SheetTable } from '../domain/spreadsheets/sheetTables';
import { exportSpreadsheet } from '../services/spreadsheets/exportSpreadsheet';
import {
  importSpreadsheet,
  previewSpreadsheetImport,
  type ImportPreview,
  type ImportRequest,
} from '../services/spreadsheets/importSpreadsheet';
import { useLocalDay } from './useLocalDay';
import { useServiceMutation } from './useRecords';
import { useServices } from './useServices';
import { useShowVessel } from './useShowVessel';
import { usePreference } from './useStores';

export function useExportSpreadsheet(): () => Promise<void> {
  const services = useServices();
  const shownVesselKey = usePreference('vesselKey');
  return () => exportSpreadsheet(services, shownVesselKey);
}

// The rows of a file are too large for a query key, so each caller's own id stands for them.

export function useParsedTables(
  tables: readonly SheetTable[],
  onProgress: RowProgressListener,
): UseQueryResult<ParsedTable[]> {
  const { today } = useLocalDay();
  const mappings = tables.map(({ sheets, ...mapping }) => [sheets[0].headerIndex, mapping]);
  return useQuery({
    queryKey: ['parsedTables', useId(), mappings],
    queryFn: () => parseTables(tables, today, onProgress),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** Not a record query: the import itself would make one plan again. */
export function useImportPreview(
  rows: readonly ParsedRow[],
  answers: ImportAnswers,
  onProgress: RowProgressListener,
): UseQueryResult<ImportPreview> {
  const services = useServices();
  const shownVesselKey = usePreference('vesselKey');
  return useQuery({
    queryKey: ['importPreview', useId(), answers],
    queryFn: () =>
      previewSpreadsheetImport(services, { rows, answers, shownVesselKey }, onProgress),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** After the import, Home shows the vessel that received it. */
export function useImportSpreadsheet(): (
  request: Omit<ImportRequest, 'shownVesselKey'>,
  onProgress: RowProgressListener,
) => Promise<void> {
  const shownVesselKey = usePreference('vesselKey');
  const showVessel = useShowVessel();
  const runImport = useServiceMutation(importSpreadsheet);
  return async (request, onProgress) => {
    const vesselKey = await runImport({ ...request, shownVesselKey }, onProgress);
    if (vesselKey !== null) {
      showVessel(vesselKey);
    }
  };
}
