import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  listRecoverableDrafts,
  loadDefectFormData,
  loadUpdateFormData,
} from '../database/defects/defectFormQueries';
import {
  listDefectItems,
  listDefectTitles,
  listFirstDefectItems,
} from '../database/defects/defectQueries';
import { revertStatusChange } from '../database/defects/defectRepository';
import { voidUpdate } from '../database/defects/updateRepository';
import type {
  DefectFormData,
  DefectFormParams,
  DefectListItem,
  RecoverableDraft,
  UpdateFormData,
} from '../domain/defects/defectViews';
import { deleteDefect, undeleteDefect, type DeletedDefect } from '../services/defects/deleteDefect';
import {
  discardDraft,
  saveDefect,
  saveUpdate,
  type DefectSubmission,
  type SavedDefect,
  type UpdateSubmission,
} from '../services/defects/saveDefect';
import type { DefectStatus } from '../types/entities';
import { countWhere } from '../utils/collections';
import { useLocalDay } from './useLocalDay';
import { createWriteHook, useRecordQuery, useServiceMutation } from './useRecords';

export function useDefects(
  craftIds: string[],
  status: DefectStatus,
): UseQueryResult<DefectListItem[]> {
  return useRecordQuery(['defectItems', craftIds, status], database =>
    listDefectItems(database, craftIds, status),
  );
}

/** Like `useDefects`, and returns the first page while a long unfiltered list is still loading. */
export function useDefectList(
  craftIds: string[],
  status: DefectStatus,
  isFiltered: boolean,
): UseQueryResult<DefectListItem[]> {
  // Declared first, because the connection runs queries in the order in which they start.
  const firstPageQuery = useRecordQuery(['firstDefectItems', craftIds, status], database =>
    listFirstDefectItems(database, craftIds, status),
  );
  const fullQuery = useDefects(craftIds, status);
  return fullQuery.isPending && !isFiltered ? firstPageQuery : fullQuery;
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

export function useUpdateFormData(
  defectId: string,
  draftId: string,
): UseQueryResult<UpdateFormData> {
  return useRecordQuery(['updateForm', defectId, draftId], database =>
    loadUpdateFormData(database, defectId, draftId),
  );
}

export function useRecoverableDrafts(): UseQueryResult<RecoverableDraft[]> {
  return useRecordQuery(['recoverableDrafts'], listRecoverableDrafts);
}

/** Counts the drafts of new defects, edits and updates on the craft `craftId`. */
export function useCraftDraftCount(craftId: string): number {
  const { data: drafts = [] } = useRecoverableDrafts();
  return countWhere(drafts, ({ craft }) => craft?.id === craftId);
}

export function useSaveDefect(): (submission: DefectSubmission) => Promise<SavedDefect> {
  return useServiceMutation(saveDefect);
}

export const useRevertStatusChange = createWriteHook(revertStatusChange);

export function useDeleteDefect(): (defectId: string) => Promise<DeletedDefect> {
  return useServiceMutation(deleteDefect);
}

export function useUndeleteDefect(): (deletedDefect: DeletedDefect) => Promise<void> {
  return useServiceMutation(undeleteDefect);
}

export function useSaveUpdate(): (submission: UpdateSubmission) => Promise<void> {
  return useServiceMutation(saveUpdate);
}

export const useVoidUpdate = createWriteHook(voidUpdate, { affectsReminders: false });

export function useDiscardDraft(): (draftId: string) => Promise<void> {
  return useServiceMutation(discardDraft, { affectsReminders: false });
}
