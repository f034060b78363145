import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { listVesselNames } from '../../../domain/craft/vessels';
import { useStagedBackup } from '../../../hooks/useBackupImport';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { formatFileSize, formatList, joinDetails } from '../../../i18n/format';
import { formatInstant } from '../backupText';

/** Shows the backup's source device. */
export function BackupSourceCard(): ReactNode {
  const { t } = useTranslation();
  const { data, archiveSizeBytes } = useStagedBackup();
  const { deviceName, exportedAt, filesSince, records } = data;
  const time = formatInstant(exportedAt, useLocalDay());
  const contentDetails = joinDetails([
    formatList(listVesselNames(records.craft)),
    filesSince && t('backup.import.recentPhotos'),
  ]);
  const fileDetails = joinDetails([
    t('backup.import.exportedAt', { time }),
    formatFileSize(archiveSizeBytes),
  ]);
  return (
    <ListCard>
      <ListRow
        icon="cellphone-arrow-down"
        title={
          deviceName ? t('backup.import.from', { deviceName }) : t('backup.import.fromUnnamed')
        }
        subtitle={contentDetails ? `${contentDetails}\n${fileDetails}` : fileDetails}
      />
    </ListCard>
  );
}
