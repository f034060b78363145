import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Caption } from '../../../components/content/Text';
import { Chip } from '../../../components/controls/Chip';
import { Card, ListCard } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Layout';
import { LinkRow } from '../../../components/lists/ListRow';
import type { RecordLabel } from '../../../domain/merge/recordLabels';
import { SIZE, SPACING } from '../../../theme/tokens';
import { listIds } from '../../../utils/collections';
import { PhotoThumbnail } from '../../photos/components/PhotoThumbnail';
import { formatRecordLabel } from '../backupText';
import { DecisionChips } from './DecisionChips';
import type { MergeCardProps } from './MergeCardProps';
import { MergeList, MergeRecordRow } from './MergeList';

/** A longer list also has one answer for all its records. */
const MAX_SINGLE_ANSWER_COUNT = 3;

function DeletedRecordRow({
  record,
  preview: { craftList },
  decisions: { deletions, decideDeletions },
}: MergeCardProps & { record: RecordLabel }): ReactNode {
  const { t } = useTranslation();
  const name = formatRecordLabel(record, craftList);
  const isUndeleted = deletions[record.id] === 'UNDELETE';
  return (
    <MergeRecordRow
      record={record}
      craftList={craftList}
      trailing={
        <Chip
          role="checkbox"
          label={t('backup.merge.decisions.UNDELETE')}
          accessibleName={t('backup.merge.undeleteRecord', { name })}
          isSelected={isUndeleted}
          onPress={() => decideDeletions([record.id], isUndeleted ? 'EXCLUDE' : 'UNDELETE')}
        />
      }
    />
  );
}

/** Lists the records in the file, other than craft, that were deleted on this device. */
export function DeletedRecordsCard(props: MergeCardProps): ReactNode {
  const { t } = useTranslation();
  const records = props.preview.deletedRecords;
  return (
    records.length > 0 && (
      <Card title={t('backup.merge.lists.deletedRecords')}>
        {records.length > MAX_SINGLE_ANSWER_COUNT && (
          <DecisionChips ids={listIds(records)} decisions={props.decisions} />
        )}
        <MergeList
          items={records}
          renderItem={record => <DeletedRecordRow {...props} record={record} />}
        />
      </Card>
    )
  );
}

/** One folded row, through which the user can still bring back what an earlier merge left out. */
export function EarlierDeletionsCard(props: MergeCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const records = props.preview.earlierDeletions;
  return (
    records.length > 0 && (
      <ListCard>
        <LinkRow
          icon="delete-restore"
          title={t('backup.merge.lists.earlierDeletions')}
          subtitle={t('backup.merge.recordCount', { count: records.length })}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <Column gap="md" style={styles.expanded}>
            <MergeList
              items={records}
              renderItem={record => <DeletedRecordRow {...props} record={record} />}
            />
          </Column>
        )}
      </ListCard>
    )
  );
}

/** Lists the defects and photos that the other device deleted. */
export function RemoteDeletionsCard({
  preview: { remoteDeletions, craftList },
  decisions: { deletedIds, toggleListItem },
}: MergeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    remoteDeletions.length > 0 && (
      <Card title={t('backup.merge.lists.remoteDeletions')}>
        <Caption>
          {t('backup.merge.remoteDeletionsHint', { count: remoteDeletions.length })}
        </Caption>
        <MergeList
          items={remoteDeletions}
          renderItem={record => (
            <MergeRecordRow
              record={record}
              craftList={craftList}
              leading={
                record.photo && (
                  <View style={styles.thumbnail}>
                    <PhotoThumbnail photo={record.photo} />
                  </View>
                )
              }
              trailing={
                <Chip
                  role="checkbox"
                  label={t('backup.merge.deleteHere')}
                  accessibleName={t('backup.merge.deleteHereFor', {
                    kind: t(`backup.recordKinds.${record.tableName}`),
                    name: formatRecordLabel(record, craftList),
                  })}
                  isSelected={deletedIds.includes(record.id)}
                  onPress={() => toggleListItem('deletedIds', record.id)}
                />
              }
            />
          )}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  expanded: { paddingVertical: SPACING.md },
  thumbnail: { width: SIZE.touchTarget },
});
