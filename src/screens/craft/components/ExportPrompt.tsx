import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { LinkRow } from '../../../components/ListRow';
import { isExportOverdue } from '../../../domain/backup/exportStatus';
import { formatCompactDate } from '../../../domain/dates';
import { toLocalDate } from '../../../domain/localTime';
import { useExportStatus } from '../../../hooks/useBackup';
import { useToday } from '../../../hooks/useToday';

/** Links to Backup while `isExportOverdue` is true. */
export function ExportPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localDay = useToday();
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
