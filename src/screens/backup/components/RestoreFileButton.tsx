import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';

/** Picks a backup for a device without craft. The Backup screen restores it and returns to Home. */
export function RestoreFileButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentPicker } = useServices();
  const { runTask, isPending } = useAction();

  async function pickFile(): Promise<void> {
    const incomingFile = await documentPicker.pickDocument({ fileType: 'zip' });
    if (incomingFile) {
      navigation.navigate('Backup', { incomingFile, isRestoreRequested: true });
    }
  }

  return (
    <Button
      variant="outlined"
      icon="backup-restore"
      label={t('backup.haveFile')}
      isBusy={isPending}
      onPress={() => runTask(pickFile)}
    />
  );
}
