import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import type { StagedBackup } from '../domain/backup/backupFormat';
import type { RestoreSummary } from '../domain/backup/planRestore';
import type { ProgressListener } from '../services/backup/backupProgress';
import { restoreBackup } from '../services/backup/importBackup';
import { mergeBackup } from '../services/backup/mergeBackup';
import { previewMerge, previewRestore, type MergePreview } from '../services/backup/previewImport';
import { pickBackup } from '../services/backup/stageBackup';
import type { DeletionDecision, ImportReview } from '../store/importReviewStore';
import type { ImportOperation } from '../types/entities';
import { useServiceMutation } from './useRecords';
import { useServices } from './useServices';
import { useStores } from './useStores';

interface DeletionDecisions extends Pick<ImportReview, 'decisions'> {
  undeletedIds: string[];
  setDecision(ids: readonly string[], decision: DeletionDecision): void;
}

/**
 * Returns a function that picks a file and stages it for the review screens, or resolves with false
 * on cancel. The staged files are deleted when the calling screen has focus again.
 */
export function usePickBackup(): (
  operation: ImportOperation,
  onProgress: ProgressListener,
) => Promise<boolean> {
  const services = useServices();
  const { importReview } = useStores();

  useFocusEffect(
    useCallback(() => {
      const { backup } = importReview.getState();
      if (backup) {
        importReview.setState({ backup: null });
        services.fileSystem
          .deletePath(backup.directory)
          .catch(error => services.logger.logError('deleteStagedBackup', error));
      }
    }, [services, importReview]),
  );

  return async (operation, onProgress) => {
    const backup = await pickBackup(services, operation, onProgress);
    importReview.setState({ backup, decisions: {} });
    return backup !== null;
  };
}

/** Reads the store once, because it is cleared while a review screen is still closing. */
export function useStagedBackup(): StagedBackup {
  const { importReview } = useStores();
  const [backup] = useState(() => importReview.getState().backup);
  if (!backup) {
    throw new Error('Review screen has no staged backup: importReview.backup=null');
  }
  return backup;
}

export function useDeletionDecisions(): DeletionDecisions {
  const { importReview } = useStores();
  const decisions = useStore(importReview, review => review.decisions);
  return {
    decisions,
    undeletedIds: Object.keys(decisions).filter(id => decisions[id] === 'UNDELETE'),
    setDecision: (ids, decision) =>
      importReview.setState(review => ({
        decisions: { ...review.decisions, ...Object.fromEntries(ids.map(id => [id, decision])) },
      })),
  };
}

// The previews are not record queries: the import itself would make those compare again.

export function useMergePreview(): UseQueryResult<MergePreview> {
  const services = useServices();
  const backup = useStagedBackup();
  const { undeletedIds } = useDeletionDecisions();
  return useQuery({
    queryKey: ['mergePreview', backup.directory, undeletedIds],
    queryFn: () => previewMerge(services, backup, undeletedIds),
    placeholderData: keepPreviousData,
  });
}

export function useRestorePreview(): UseQueryResult<RestoreSummary> {
  const services = useServices();
  const backup = useStagedBackup();
  return useQuery({
    queryKey: ['restorePreview', backup.directory],
    queryFn: () => previewRestore(services, backup),
  });
}

export function useMergeBackup(): (onProgress: ProgressListener) => Promise<void> {
  const backup = useStagedBackup();
  const { undeletedIds } = useDeletionDecisions();
  return useServiceMutation((services, onProgress) =>
    mergeBackup(services, backup, undeletedIds, onProgress),
  );
}

export function useRestoreBackup(): (onProgress: ProgressListener) => Promise<void> {
  const backup = useStagedBackup();
  return useServiceMutation((services, onProgress) => restoreBackup(services, backup, onProgress));
}
