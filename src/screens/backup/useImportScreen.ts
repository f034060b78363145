import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useBackupProgress } from '../../hooks/useBackup';
import { useFormScreen, type FormScreen } from '../../hooks/useFormScreen';
import { useServices } from '../../hooks/useServices';
import type { BackupProgress, ProgressListener } from '../../services/backup/backupProgress';

interface ImportScreen {
  formScreen: FormScreen;
  progress: BackupProgress | null;
  /** Runs the import and closes the review. */
  applyImport(): Promise<void>;
}

/**
 * The behaviour that the merge review and the restore review share. `returnAction` defaults to the
 * Backup screen, where the import can be undone.
 */
export function useImportScreen(
  importBackup: (onProgress: ProgressListener) => Promise<void>,
  successMessage: string,
  returnAction: NavigationAction = StackActions.popTo('Backup'),
): ImportScreen {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const formScreen = useFormScreen(false);
  const { progress, trackProgress } = useBackupProgress();

  async function applyImport(): Promise<void> {
    await trackProgress(importBackup);
    haptics.triggerFeedback('success');
    formScreen.closeScreen(successMessage, () => navigation.dispatch(returnAction));
  }

  return { formScreen, progress, applyImport };
}
