import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../../components/content/Text';
import { Chip } from '../../../components/controls/Chip';
import { Card } from '../../../components/layout/Card';
import type { RecordLabel } from '../../../domain/merge/recordLabels';
import { SIZE } from '../../../theme/tokens';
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

/** Lists records that were deleted on this device. Those of earlier reviews start folded. */
export function DeletedRecordsCard({
  listName,
  ...props
}: MergeCardProps & { listName: 'deletedRecords' | 'earlierDeletions' }): ReactNode {
  const { t } = useTranslation();
  const records = props.preview[listName];
  const isEarlier = listName === 'earlierDeletions';
  return (
    records.length > 0 && (
      <Card title={t(`backup.merge.lists.${listName}`)}>
        {!isEarlier && records.length > MAX_SINGLE_ANSWER_COUNT && (
          <DecisionChips ids={listIds(records)} decisions={props.decisions} />
        )}
        <MergeList
          items={records}
          initialCount={isEarlier ? 0 : undefined}
          renderItem={record => <DeletedRecordRow {...props} record={record} />}
        />
      </Card>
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
  thumbnail: { width: SIZE.touchTarget },
});
