import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import { isExportOverdue } from '../../../domain/backup/exportStatus';
import { formatCompactDate } from '../../../domain/time/dates';
import { toLocalDate } from '../../../domain/time/localTime';
import { useExportStatus } from '../../../hooks/useBackup';
import { useLocalDay } from '../../../hooks/useLocalDay';

/** Links to Backup while `isExportOverdue` is true. */
export function ExportPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localDay = useLocalDay();
  const { data: status } = useExportStatus();
  if (!status || !isExportOverdue(status, localDay)) {
    return null;
  }
  const exportDate =
    status.lastFullExportAt && toLocalDate(status.lastFullExportAt, localDay.timeZone);
  return (
    <ListCard>
      <LinkRow
        icon="archive-clock-outline"
        title={t('backup.prompt.title')}
        subtitle={
          exportDate
            ? t('backup.prompt.changedSince', {
                date: formatCompactDate(exportDate, localDay.today),
              })
            : t('backup.prompt.neverExported')
        }
        onPress={() => navigation.navigate('Backup')}
      />
    </ListCard>
  );
}
