import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { SectionHeading } from '../../../components/layout/SectionHeading';
import { LinkRow, ListRow } from '../../../components/lists/ListRow';
import { hasUnexportedChanges, type ExportStatus } from '../../../domain/backup/exportStatus';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { formatInstant } from '../backupText';

export function ExportStatusCard({ status }: { status: ExportStatus }): ReactNode {
  const { t } = useTranslation();
  const localDay = useLocalDay();
  const isCurrent = status.lastFullExportAt !== null && !hasUnexportedChanges(status);
  const exportText =
    status.lastFullExportAt &&
    t(isCurrent ? 'backup.status.current' : 'backup.status.changed', {
      time: formatInstant(status.lastFullExportAt, localDay),
    });

  return (
    <ListCard>
      <ListRow
        icon={isCurrent ? 'shield-check-outline' : 'shield-alert-outline'}
        title={t('backup.status.title')}
        subtitle={exportText ?? t('backup.status.never')}
      />
    </ListCard>
  );
}

export function DeviceNameCard({ deviceName }: { deviceName: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t('backup.deviceName.heading')} />
      <ListCard>
        <LinkRow
          icon="cellphone"
          title={t('backup.deviceName.title')}
          subtitle={deviceName}
          onPress={() => navigation.navigate('DeviceNameForm')}
        />
      </ListCard>
    </>
  );
}
