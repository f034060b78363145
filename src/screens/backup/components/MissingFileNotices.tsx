import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useStagedBackup } from '../../../hooks/useBackupImport';

export function MissingFileNotices(): ReactNode {
  const { t } = useTranslation();
  const { data, missingPhotoCount, skippedChecklistCount } = useStagedBackup();
  const fileScope = data.filesSince ? 'RECENT' : 'ALL';
  return (
    <>
      {missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          title={t(`backup.import.missingPhotos.${fileScope}`, { count: missingPhotoCount })}
          body={t(`backup.import.missingPhotosBody.${fileScope}`)}
        />
      )}
      {skippedChecklistCount > 0 && (
        <Notice
          icon="file-document-remove-outline"
          title={t('backup.import.skippedChecklists', { count: skippedChecklistCount })}
          body={t(`backup.import.skippedChecklistsBody.${fileScope}`, {
            count: skippedChecklistCount,
          })}
        />
      )}
    </>
  );
}
