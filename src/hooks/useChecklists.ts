import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listChecklists } from '../database/checklists/checklistRepository';
import { updateRecord } from '../database/records/records';
import type { NamedChecklist } from '../domain/checklists/checklistNames';
import { assertChecklistFile, storeChecklist } from '../services/checklists/checklistImport';
import { deleteRecordWithFiles } from '../services/storage/deleteRecordWithFiles';
import type { PickedDocument } from '../types/platform';
import { useRecordQuery, useServiceMutation, useWriteMutation } from './useRecords';
import { useServices } from './useServices';

const MUTATION_OPTIONS = { affectsReminders: false };

export function useChecklists(): UseQueryResult<NamedChecklist[]> {
  return useRecordQuery(['checklists'], listChecklists);
}

/** Checks the temporary `file`, and deletes it when the calling screen closes. */
export function useChecklistFile(file: PickedDocument): UseQueryResult<PickedDocument> {
  const { fileSystem, logger } = useServices();
  useEffect(
    () => () =>
      void fileSystem
        .deletePath(file.path)
        .catch(error => logger.logError('deleteChecklistFile', error)),
    [fileSystem, logger, file.path],
  );
  return useQuery({
    queryKey: ['checklistFile', file.path],
    queryFn: () => assertChecklistFile(fileSystem, file).then(() => file),
  });
}

export function useStoreChecklist(): (file: PickedDocument) => Promise<string> {
  return useServiceMutation(storeChecklist, MUTATION_OPTIONS);
}

export function useRenameChecklist(): (checklistId: string, displayName: string) => Promise<void> {
  return useWriteMutation(
    (context, checklistId, displayName) =>
      updateRecord(context, 'checklistDocs', checklistId, { displayName }),
    MUTATION_OPTIONS,
  );
}

export function useDeleteChecklist(): (checklistId: string) => Promise<void> {
  return useServiceMutation(
    (services, checklistId) => deleteRecordWithFiles(services, 'checklistDocs', checklistId),
    MUTATION_OPTIONS,
  );
}
