import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import { showSuccessToast } from '../../components/feedback/Toast';
import {
  useBackupProgress,
  useExportBackup,
  useSaveFullExport,
  useUndoImport,
} from '../../hooks/useBackup';
import { useRestoreWithoutReview, useStageBackup } from '../../hooks/useBackupImport';
import { useFormScreen } from '../../hooks/useFormScreen';
import type { BackupProgress } from '../../services/backup/backupProgress';
import type { ExportOptions } from '../../services/backup/exportBackup';
import type { ImportOperation } from '../../types/entities';
import type { PickedDocument } from '../../types/platform';
import type { BackupRoutes } from './routes';

interface BackupActionOptions {
  hasCraft: boolean;
  onRecordsReplace(): void;
}

interface BackupActions {
  /** The failure of the last action, or null. */
  error: unknown;
  progress: BackupProgress | null;
  startExport(options: ExportOptions): void;
  /** Opens the review of `file`, or else of the file that the user picks. */
  startImport(operation: ImportOperation, file?: PickedDocument): void;
  startUndo(operation: ImportOperation): void;
}

/** The tasks of the Backup screen. It also opens the route's `incomingFile`. */
export function useBackupActions({
  hasCraft,
  onRecordsReplace,
}: BackupActionOptions): BackupActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { incomingFile, isRestoreRequested } =
    useRoute<RouteProp<BackupRoutes, 'Backup'>>().params ?? {};
  const requestConfirmation = useConfirmation();
  const { runTask, closeScreen, isPending, error } = useFormScreen(false);
  const { progress, trackProgress } = useBackupProgress();
  const exportBackup = useExportBackup();
  const saveFullExport = useSaveFullExport();
  const stageBackup = useStageBackup();
  const restoreWithoutReview = useRestoreWithoutReview();
  const undoImport = useUndoImport();

  function startExport(options: ExportOptions): void {
    void runTask(async () => {
      const unconfirmedExport = await trackProgress(onProgress =>
        exportBackup(options, onProgress),
      );
      const question = {
        title: t('backup.export.question.title'),
        body: t('backup.export.question.body'),
        confirmLabel: t('backup.export.question.yes'),
        cancelLabel: t('backup.export.question.no'),
        isDismissable: false,
      };
      if (unconfirmedExport && (await requestConfirmation(question))) {
        await saveFullExport(unconfirmedExport);
      }
    });
  }

  function startImport(operation: ImportOperation, file?: PickedDocument): void {
    const skipsReview = file !== undefined && isRestoreRequested;
    void runTask(() =>
      trackProgress(async onProgress => {
        const backup = await stageBackup(operation, onProgress, file);
        if (!backup) {
          return;
        }
        onRecordsReplace();
        if (skipsReview && (await restoreWithoutReview(backup, onProgress))) {
          closeScreen(t('backup.restore.done'), () => navigation.dispatch(StackActions.popToTop()));
        } else {
          navigation.navigate(operation === 'MERGE' ? 'MergeReview' : 'RestoreReview');
        }
      }),
    );
  }

  function startUndo(operation: ImportOperation): void {
    void runTask(() =>
      trackProgress(async onProgress => {
        onProgress({ step: 'SAVING' });
        await undoImport();
        onRecordsReplace();
        showSuccessToast(t(`backup.undo.done.${operation}`));
      }),
    );
  }

  const openIncomingFile = useEffectEvent((file: PickedDocument) => {
    navigation.dispatch(CommonActions.replaceParams({}));
    startImport(hasCraft ? 'MERGE' : 'RESTORE', file);
  });
  // A file that arrives during another task waits for it.
  useEffect(() => {
    if (incomingFile && !isPending) {
      openIncomingFile(incomingFile);
    }
  }, [incomingFile, isPending]);

  return { error, progress, startExport, startImport, startUndo };
}
