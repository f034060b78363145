import { StackActions, useNavigation } from '@react-navigation/native';
import { useBackupProgress } from '../../hooks/useBackup';
import { useFormScreen, type FormScreen } from '../../hooks/useFormScreen';
import { useServices } from '../../hooks/useServices';
import type { BackupProgress, ProgressListener } from '../../services/backup/backupProgress';

interface ImportScreen {
  formScreen: FormScreen;
  progress: BackupProgress | null;
  /** Runs the import and returns to the Backup screen, where it can be undone. */
  applyImport(): Promise<void>;
}

/** The behaviour that the merge review and the restore review share. */
export function useImportScreen(
  importBackup: (onProgress: ProgressListener) => Promise<void>,
  successMessage: string,
): ImportScreen {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const formScreen = useFormScreen(false);
  const { progress, trackProgress } = useBackupProgress();

  async function applyImport(): Promise<void> {
    await trackProgress(importBackup);
    haptics.triggerFeedback('success');
    formScreen.closeScreen(successMessage, () => navigation.dispatch(StackActions.popTo('Backup')));
  }

  return { formScreen, progress, applyImport };
}
