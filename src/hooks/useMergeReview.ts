import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import type { ProgressListener } from '../services/backup/backupProgress';
import { markDeletionsReviewed, mergeBackup } from '../services/backup/mergeBackup';
import { previewMerge, type MergePreview } from '../services/backup/previewImport';
import type { BackupAnswers } from '../services/merge/planBackupMerge';
import { useStagedBackup } from './useBackupImport';
import { useKeepShownVessel } from './useMergeVessel';
import { useServiceMutation } from './useRecords';
import { useServices } from './useServices';

/** It is not a record query, because the merge itself would make such a query compare again. */
export function useMergePreview(answers: BackupAnswers): UseQueryResult<MergePreview> {
  const services = useServices();
  const backup = useStagedBackup();
  // "Keep mine" and "Delete here too" raise no further question, so they need no new comparison.
  const previewAnswers = omit(answers, ['keptValueKeys', 'deletedIds']);
  return useQuery({
    // A query key is compared as JSON, in which a `Map` is empty.
    queryKey: ['mergePreview', backup.directory, previewAnswers, [...answers.sameVesselKeys]],
    queryFn: () => previewMerge(services, backup, previewAnswers),
    placeholderData: keepPreviousData,
  });
}

export function useMergeBackup(
  answers: BackupAnswers,
): (onProgress: ProgressListener) => Promise<void> {
  const backup = useStagedBackup();
  const keepShownVessel = useKeepShownVessel();
  return useServiceMutation((services, onProgress) =>
    keepShownVessel(() => mergeBackup(services, backup, answers, onProgress)),
  );
}

/** For a review that ends without a merge, because the file changes nothing. */
export function useMarkDeletionsReviewed(): (preview: MergePreview) => Promise<void> {
  const services = useServices();
  return preview => markDeletionsReviewed(services, preview, []);
}
