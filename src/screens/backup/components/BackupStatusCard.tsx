import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow, ListRow } from '../../../components/lists/ListRow';
import { hasUnexportedChanges } from '../../../domain/backup/exportStatus';
import { useLocalDay } from '../../../hooks/useLocalDay';
import type { BackupOverview } from '../../../services/backup/backupOverview';
import { formatInstant } from '../backupText';

export function BackupStatusCard({
  overview: { status, deviceName },
}: {
  overview: BackupOverview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localDay = useLocalDay();
  const exportText =
    status.lastFullExportAt &&
    t(hasUnexportedChanges(status) ? 'backup.status.changed' : 'backup.status.current', {
      time: formatInstant(status.lastFullExportAt, localDay),
    });

  return (
    <ListCard>
      <ListRow
        icon="archive-clock-outline"
        title={t('backup.status.title')}
        subtitle={exportText ?? t('backup.status.never')}
      />
      <LinkRow
        icon="cellphone"
        title={t('backup.deviceName.title')}
        subtitle={deviceName}
        onPress={() => navigation.navigate('DeviceNameForm')}
      />
    </ListCard>
  );
}
