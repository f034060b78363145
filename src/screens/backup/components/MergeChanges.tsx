import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/content/Badge';
import { Notice } from '../../../components/feedback/Notice';
import { Card } from '../../../components/layout/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { useStagedBackup } from '../../../hooks/useBackupImport';
import {
  DeletedRecordsCard,
  EarlierDeletionsCard,
  RemoteDeletionsCard,
} from './DeletedRecordCards';
import type { MergeCardProps } from './MergeCardProps';
import { MergeCountsCard } from './MergeCountsCard';
import { MergeList, MergeRecordRow } from './MergeList';
import { MergeReplacedValuesCard } from './MergeReplacedValuesCard';

/** Everything that the merge adds, replaces, joins or leaves out. */
export function MergeChanges(props: MergeCardProps): ReactNode {
  const { t } = useTranslation();
  const { recoveredFileCount } = useStagedBackup();
  const { preview, decisions } = props;
  const { unitConflicts, joinedRecords, craftList } = preview;
  const nothingNewBody = preview.excludedIds.length > 0 ? 'onlyDeletedBody' : 'nothingNewBody';
  return (
    <>
      {unitConflicts.length > 0 && (
        <Notice
          tone="warning"
          icon="scale-balance"
          title={t('backup.merge.unitConflictTitle')}
          body={unitConflicts
            .map(conflict => t('backup.merge.unitConflict', { ...conflict }))
            .join('\n')}
        />
      )}
      {!preview.hasChanges && (
        <Notice
          tone="success"
          icon="check-circle-outline"
          title={t('backup.merge.nothingNewTitle')}
          body={t(`backup.merge.${nothingNewBody}`)}
        />
      )}
      <MergeCountsCard summary={preview}>
        {recoveredFileCount > 0 && (
          <ListRow
            icon="file-restore-outline"
            title={t('backup.merge.recoveredFiles')}
            trailing={
              <Badge label={t('backup.merge.recoveredCount', { count: recoveredFileCount })} />
            }
          />
        )}
      </MergeCountsCard>
      <MergeReplacedValuesCard
        summary={preview}
        keptValueKeys={decisions.keptValueKeys}
        onToggleKept={key => decisions.toggleListItem('keptValueKeys', key)}
      />
      <RemoteDeletionsCard {...props} />
      <DeletedRecordsCard {...props} />
      {joinedRecords.length > 0 && (
        <Card title={t('backup.merge.lists.joinedRecords')}>
          <MergeList
            items={joinedRecords}
            renderItem={record => <MergeRecordRow record={record} craftList={craftList} />}
          />
        </Card>
      )}
      <EarlierDeletionsCard {...props} />
    </>
  );
}
