import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { useStagedBackup } from '../../../hooks/useBackupImport';

export function MissingFileNotices(): ReactNode {
  const { t } = useTranslation();
  const { missingPhotoCount, skippedChecklistCount } = useStagedBackup();
  return (
    <>
      {missingPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          title={t('backup.import.missingPhotos', { count: missingPhotoCount })}
          body={t('backup.import.missingPhotosBody')}
        />
      )}
      {skippedChecklistCount > 0 && (
        <Notice
          icon="file-document-remove-outline"
          title={t('backup.import.skippedChecklists', { count: skippedChecklistCount })}
          body={t('backup.import.skippedChecklistsBody', { count: skippedChecklistCount })}
        />
      )}
    </>
  );
}
