import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import type { IconName } from '../../../components/content/Icon';
import { Notice } from '../../../components/feedback/Notice';
import { ListCard } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Layout';
import { ListRow } from '../../../components/lists/ListRow';
import { useStagedBackup } from '../../../hooks/useBackupImport';
import type { MergePreview } from '../../../services/backup/previewImport';
import { SPACING } from '../../../theme/tokens';
import type { RecordTableName } from '../../../types/entities';

const TABLE_ICONS: Record<RecordTableName, IconName> = {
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

export function MergeCountsCard({ preview }: { preview: MergePreview }): ReactNode {
  const { t } = useTranslation();
  const { recoveredFileCount } = useStagedBackup();

  if (!preview.hasChanges) {
    const hasDeletedRecords = preview.deletedCraft.length + preview.deletedRecords.length > 0;
    return (
      <Notice
        tone="success"
        icon="check-circle-outline"
        title={t('backup.merge.nothingNewTitle')}
        body={t(hasDeletedRecords ? 'backup.merge.onlyDeletedBody' : 'backup.merge.nothingNewBody')}
      />
    );
  }
  return (
    <ListCard>
      {preview.counts.map(({ tableName, newCount, updatedCount }) => (
        <ListRow
          key={tableName}
          icon={TABLE_ICONS[tableName]}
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
      ))}
      {recoveredFileCount > 0 && (
        <ListRow
          icon="file-restore-outline"
          title={t('backup.merge.recoveredFiles')}
          trailing={
            <Badge label={t('backup.merge.recoveredCount', { count: recoveredFileCount })} />
          }
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  badges: { maxWidth: '52%', paddingVertical: SPACING.sm },
});
