import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import type { IconName } from '../../../components/content/Icon';
import { Text } from '../../../components/content/Text';
import { ListCard } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import { ListRow } from '../../../components/lists/ListRow';
import type { ChangeSummary, TableCounts } from '../../../domain/merge/summarizeChanges';
import { ICON_SIZE, SPACING } from '../../../theme/tokens';
import type { RecordTableName } from '../../../types/entities';
import { formatRecordLabel } from '../backupText';
import { MergeList } from './MergeList';

const TABLE_ICONS: Partial<Record<RecordTableName, IconName>> = {
  craft: 'ferry',
  departments: 'account-group-outline',
  defects: 'wrench-outline',
  photos: 'image-outline',
  defectUpdates: 'message-text-outline',
  checkItems: 'format-list-checks',
  gearItems: 'format-list-bulleted',
  gearEntries: 'lifebuoy',
  inspectionRecords: 'calendar-check-outline',
  inspectionSchedules: 'calendar-sync-outline',
  checklistDocs: 'file-document-outline',
};

function TableRow({
  counts: { tableName, newCount, updatedCount },
  summary,
}: {
  counts: TableCounts;
  summary: ChangeSummary;
}): ReactNode {
  const { t } = useTranslation();
  const newRecords = summary.newRecords.filter(record => record.tableName === tableName);
  return (
    <View>
      <ListRow
        icon={TABLE_ICONS[tableName] ?? 'table'}
        title={t(`backup.tables.${tableName}`)}
        trailing={
          <Row isWrapping justify="flex-end" style={styles.badges}>
            {newCount > 0 && <Badge label={t('backup.merge.newCount', { count: newCount })} />}
            {updatedCount > 0 && (
              <Badge label={t('backup.merge.updatedCount', { count: updatedCount })} />
            )}
          </Row>
        }
      />
      {newRecords.length > 0 && (
        <Column gap="xs" style={styles.names}>
          <MergeList
            items={newRecords}
            renderItem={record => (
              <Text color="secondaryText">{formatRecordLabel(record, summary.craftList)}</Text>
            )}
          />
        </Column>
      )}
    </View>
  );
}

/** Counts the changes of each table, and names the new records. `children` are further rows. */
export function MergeCountsCard({
  summary,
  children,
}: PropsWithChildren<{ summary: ChangeSummary }>): ReactNode {
  if (summary.counts.length === 0 && !children) {
    return null;
  }
  return (
    <ListCard>
      {summary.counts.map(counts => (
        <TableRow key={counts.tableName} counts={counts} summary={summary} />
      ))}
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  badges: { maxWidth: '52%', paddingVertical: SPACING.sm },
  // Aligns the names with the title of their row.
  names: {
    marginStart: ICON_SIZE.md + SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: SPACING.md,
  },
});
