import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { listRecoverableDrafts, loadDefectFormData } from '../database/defects/defectFormQueries';
import { listDefectItems, listDefectTitles } from '../database/defects/defectQueries';
import type {
  DefectFormData,
  DefectFormParams,
  DefectListItem,
  RecoverableDraft,
} from '../domain/defects/defectViews';
import { discardDraft, saveDefect, type DefectSubmission } from '../services/defects/saveDefect';
import { deleteRecordWithFiles } from '../services/storage/deleteRecordWithFiles';
import type { DefectStatus } from '../types/entities';
import { useLocalDay } from './useLocalDay';
import { useRecordQuery, useServiceMutation } from './useRecords';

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

export function useDefectFormData(params: DefectFormParams): UseQueryResult<DefectFormData> {
  // A form that stays open over midnight keeps the date on which it was opened.
  const [openingDate] = useState(useLocalDay().today);
  return useRecordQuery(['defectForm', params, openingDate], database =>
    loadDefectFormData(database, params, openingDate),
  );
}

export function useRecoverableDrafts(): UseQueryResult<RecoverableDraft[]> {
  return useRecordQuery(['recoverableDrafts'], listRecoverableDrafts);
}

export function useSaveDefect(): (submission: DefectSubmission) => Promise<void> {
  return useServiceMutation(saveDefect);
}

export function useDeleteDefect(): (defectId: string) => Promise<void> {
  return useServiceMutation((services, defectId) =>
    deleteRecordWithFiles(services, 'defects', defectId),
  );
}

export function useDiscardDraft(): (draftId: string) => Promise<void> {
  return useServiceMutation(discardDraft, { affectsReminders: false });
}
