import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../../components/feedback/ConfirmProvider';
import { Notice } from '../../../components/feedback/Notice';
import { useAction } from '../../../hooks/useAction';
import { useDeleteRecoveredFiles, useRecoveredFileCount } from '../../../hooks/useRecovery';
import { useServices } from '../../../hooks/useServices';
import { shareRecoveredFiles } from '../../../services/recovery/recoveredFiles';

/** Offers the stored files that no record names after a recovery. */
export function RecoveredFilesNotice(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const count = useRecoveredFileCount();
  const deleteRecoveredFiles = useDeleteRecoveredFiles();
  const requestConfirmation = useConfirmation();
  const shareAction = useAction();
  const deleteAction = useAction();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recovery.files.deleteQuestion', { count }),
      body: t('recovery.files.deleteBody'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await deleteRecoveredFiles();
    }
  }

  const actions = [
    {
      label: t('recovery.files.share'),
      onPress: () => shareAction.runTask(() => shareRecoveredFiles(services)),
    },
    { label: t('common.delete'), onPress: () => deleteAction.runTask(confirmAndDelete) },
  ];

  return (
    count > 0 && (
      <Notice
        icon="image-multiple-outline"
        title={t('recovery.files.title', { count })}
        body={t(shareAction.isPending ? 'recovery.files.sharing' : 'recovery.files.body')}
        actions={shareAction.isPending ? [] : actions}
      />
    )
  );
}
