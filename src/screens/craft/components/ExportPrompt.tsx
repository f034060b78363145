import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import { isExportOverdue } from '../../../domain/backup/exportStatus';
import { formatCompactDate } from '../../../domain/time/dates';
import { toLocalDate } from '../../../domain/time/localTime';
import { useExportStatus } from '../../../hooks/useBackup';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { t } from '../../../i18n/i18n';
import type { CalendarDate } from '../../../types/entities';

function describeChanges(exportDate: CalendarDate | null, today: CalendarDate): string {
  if (exportDate === null) {
    return t('backup.prompt.neverExported');
  }
  // A wrong clock can have dated the export in the future.
  return exportDate > today
    ? t('backup.prompt.changed')
    : t('backup.prompt.changedSince', { date: formatCompactDate(exportDate, today) });
}

/** Links to Backup while `isExportOverdue` is true. */
export function ExportPrompt(): ReactNode {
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
        subtitle={describeChanges(exportDate, localDay.today)}
        onPress={() => navigation.navigate('Backup')}
      />
    </ListCard>
  );
}
