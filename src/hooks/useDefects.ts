import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  listDraftOffers,
  loadDefectFormData,
  type DefectFormData,
  type DefectFormIds,
  type DraftOffer,
} from '../database/defectFormQueries';
import { listDefectItems, listDefectTitles, type DefectListItem } from '../database/defectQueries';
import { discardDraft, saveDefect, type DefectSubmission } from '../services/defects';
import { deleteRecordWithFiles } from '../services/deleteRecordWithFiles';
import type { DefectStatus } from '../types/entities';
import { useRecordQuery, useServiceMutation } from './useRecords';
import { useToday } from './useToday';

export function useDefects(
  craftIds: string[],
  status: DefectStatus,
): UseQueryResult<DefectListItem[]> {
  return useRecordQuery(['defectItems', craftIds, status], database =>
    listDefectItems(database, craftIds, status),
  );
}

export function useDefectTitles(): UseQueryResult<string[]> {
  return useRecordQuery(['defectTitles'], listDefectTitles);
}

export function useDefectFormData(ids: DefectFormIds): UseQueryResult<DefectFormData> {
  // A form that stays open over midnight keeps the date on which it was opened.
  const [openingDate] = useState(useToday().today);
  return useRecordQuery(['defectForm', ids, openingDate], database =>
    loadDefectFormData(database, ids, openingDate),
  );
}

export function useDraftOffers(): UseQueryResult<DraftOffer[]> {
  return useRecordQuery(['draftOffers'], listDraftOffers);
}

export function useSaveDefect(): (submission: DefectSubmission) => Promise<void> {
  return useServiceMutation(saveDefect, { affectsReminders: false });
}

export function useDeleteDefect(): (defectId: string) => Promise<void> {
  return useServiceMutation(
    (services, defectId) => deleteRecordWithFiles(services, 'defects', defectId),
    { affectsReminders: false },
  );
}

export function useDiscardDraft(): (draftId: string) => Promise<void> {
  return useServiceMutation(discardDraft, { affectsReminders: false });
}
