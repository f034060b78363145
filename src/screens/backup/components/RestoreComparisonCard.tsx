import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Caption, Text } from '../../../components/content/Text';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import type { RestoreSummary } from '../../../domain/backup/planRestore';
import type { RecordTableName } from '../../../types/entities';

const CRAFT_TABLE_NAMES: RecordTableName[] = [
  'craft',
  'defects',
  'photos',
  'gearEntries',
  'inspectionRecords',
];

/** Shows the record counts of the file, beside those of this device if it has craft. */
export function RestoreComparisonCard({ summary }: { summary: RestoreSummary }): ReactNode {
  const { t } = useTranslation();
  const replacesCraft = summary.localCraft.length > 0;

  function renderRow(tableName: RecordTableName): ReactNode {
    const name = t(`backup.tables.${tableName}`);
    const localCount = summary.localCounts[tableName];
    const incomingCount = summary.incomingCounts[tableName];
    return (
      <Row
        key={tableName}
        accessible
        aria-label={t(
          replacesCraft ? 'backup.restore.comparisonRow' : 'backup.restore.contentRow',
          { name, localCount, incomingCount },
        )}
      >
        <Text style={styles.nameCell}>{name}</Text>
        {replacesCraft && (
          <Text color="secondaryText" style={styles.countCell}>
            {localCount}
          </Text>
        )}
        <Text variant="label" style={styles.countCell}>
          {incomingCount}
        </Text>
      </Row>
    );
  }

  return (
    <Card
      title={t(replacesCraft ? 'backup.restore.comparisonTitle' : 'backup.restore.contentTitle')}
    >
      <Column gap="sm">
        {replacesCraft && (
          <Row aria-hidden>
            <Column style={styles.nameCell} />
            <Caption style={styles.countCell}>{t('backup.restore.localColumn')}</Caption>
            <Caption style={styles.countCell}>{t('backup.restore.incomingColumn')}</Caption>
          </Row>
        )}
        <Divider bold />
        {CRAFT_TABLE_NAMES.map(renderRow)}
        {!summary.keepsLocalChecklists && renderRow('checklistDocs')}
      </Column>
      <Column>
        <Caption>{t('backup.restore.settingsHint')}</Caption>
        {summary.keepsLocalChecklists && <Caption>{t('backup.restore.checklistsKept')}</Caption>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  nameCell: { flex: 4 },
  countCell: { flex: 3, textAlign: 'right' },
});
