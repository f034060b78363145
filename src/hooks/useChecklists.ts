import type { UseQueryResult } from '@tanstack/react-query';
import { listChecklists } from '../database/checklists/checklistRepository';
import { updateRecord } from '../database/records/records';
import type { NamedChecklist } from '../domain/checklists/checklistNames';
import { importChecklist } from '../services/checklists/checklistImport';
import { deleteRecordWithFiles } from '../services/storage/deleteRecordWithFiles';
import { useRecordQuery, useServiceMutation, useWriteMutation } from './useRecords';

const MUTATION_OPTIONS = { affectsReminders: false };

export function useChecklists(): UseQueryResult<NamedChecklist[]> {
  return useRecordQuery(['checklists'], listChecklists);
}

export function useImportChecklist(): () => Promise<string | null> {
  return useServiceMutation(importChecklist, MUTATION_OPTIONS);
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
