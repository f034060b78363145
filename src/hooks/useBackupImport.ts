import { useFocusEffect } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { StagedBackup } from '../domain/backup/backupFormat';
import type { ProgressListener } from '../services/backup/backupProgress';
import {
  previewRestore,
  restoreReviewedBackup,
  restoreWithoutReview,
  type RestorePreview,
} from '../services/backup/restoreReview';
import { pickBackup, stageBackup } from '../services/backup/stageBackup';
import type { ImportOperation } from '../types/entities';
import type { PickedDocument } from '../types/platform';
import { useServiceMutation } from './useRecords';
import { useServices } from './useServices';
import { useStores } from './useStores';

/**
 * Returns a function that stages `file`, or else a picked file, for the review screens. It resolves
 * with null on cancel. The staged files are deleted when the calling screen regains focus or closes.
 */
export function useStageBackup(): (
  operation: ImportOperation,
  onProgress: ProgressListener,
  file?: PickedDocument,
) => Promise<StagedBackup | null> {
  const services = useServices();
  const { importReview } = useStores();

  const discardBackup = useCallback(() => {
    const { backup } = importReview.getState();
    if (backup) {
      importReview.setState({ backup: null });
      services.fileSystem
        .deletePath(backup.directory)
        .catch(error => services.logger.logError('deleteStagedBackup', error));
    }
  }, [services, importReview]);
  useFocusEffect(discardBackup);
  useEffect(() => discardBackup, [discardBackup]);

  return async (operation, onProgress, file) => {
    const backup = await (file
      ? stageBackup(services, file.path, operation, onProgress)
      : pickBackup(services, operation, onProgress));
    importReview.setState({ backup });
    return backup;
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

/** Not a record query: the restore itself would make that compare again. */
export function useRestorePreview(): UseQueryResult<RestorePreview> {
  const services = useServices();
  const backup = useStagedBackup();
  return useQuery({
    queryKey: ['restorePreview', backup.directory],
    queryFn: () => previewRestore(services, backup),
  });
}

export function useRestoreBackup(): (
  correctsStamps: boolean,
  onProgress: ProgressListener,
) => Promise<void> {
  const backup = useStagedBackup();
  return useServiceMutation((services, correctsStamps, onProgress) =>
    restoreReviewedBackup(services, backup, correctsStamps, onProgress),
  );
}

export function useRestoreWithoutReview(): (
  backup: StagedBackup,
  onProgress: ProgressListener,
) => Promise<boolean> {
  return useServiceMutation(restoreWithoutReview);
}
