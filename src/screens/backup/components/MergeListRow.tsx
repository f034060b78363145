import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Chip } from '../../../components/controls/Chip';
import { Column, Row } from '../../../components/layout/Layout';
import type { MergeSummary } from '../../../domain/merge/summarizeMerge';
import { getFields } from '../../../domain/records/tables';
import { useDeletionDecisions } from '../../../hooks/useBackupImport';
import { joinDetails } from '../../../i18n/format';
import type { RouteParams } from '../../routes';
import { formatDisplayValue, formatRecordLabel } from '../backupText';

export type MergeListProps = RouteParams['MergeDetails'] & { summary: MergeSummary };

interface RowProps {
  summary: MergeSummary;
  index: number;
  /** Truncates long values. */
  maxLineCount?: number;
}

function ReplacedValueRow({ summary, index, maxLineCount }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { record, fieldName, ...values } = summary.replacedValues[index];
  const field = getFields(record.tableName)[fieldName];
  const oldValue = formatDisplayValue({ field, value: values.oldValue });
  const newValue = formatDisplayValue({ field, value: values.newValue });
  return (
    <Column gap="xs">
      <Caption>
        {joinDetails([
          formatRecordLabel(record, summary.craftList),
          field.labelKey && t(field.labelKey),
        ])}
      </Caption>
      <Row
        isWrapping
        accessible
        aria-label={t('backup.values.change', { oldValue, newValue })}
        style={styles.values}
      >
        <Text color="secondaryText" numberOfLines={maxLineCount} style={styles.oldValue}>
          {oldValue}
        </Text>
        <Row align="flex-start" style={styles.newValue}>
          <Icon name="arrow-right" size="sm" />
          <Text variant="label" numberOfLines={maxLineCount}>
            {newValue}
          </Text>
        </Row>
      </Row>
    </Column>
  );
}

function JoinedRecordRow({ summary, index }: RowProps): ReactNode {
  const { t } = useTranslation();
  const record = summary.joinedRecords[index];
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text variant="label">{formatRecordLabel(record, summary.craftList)}</Text>
      </Column>
      <Caption>{t(`backup.recordKinds.${record.tableName}`)}</Caption>
    </Row>
  );
}

function DeletedRecordRow({ summary, index }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { decisions, setDecision } = useDeletionDecisions();
  const record = summary.deletedRecords[index];
  const name = formatRecordLabel(record, summary.craftList);
  const isUndeleted = decisions[record.id] === 'UNDELETE';
  return (
    <Row gap="md">
      <Column isFlexible>
        <Text variant="label">{name}</Text>
        <Caption>{t(`backup.recordKinds.${record.tableName}`)}</Caption>
      </Column>
      <Chip
        role="checkbox"
        label={t('backup.merge.decisions.UNDELETE')}
        accessibleName={t('backup.merge.undeleteRecord', { name })}
        isSelected={isUndeleted}
        onPress={() => setDecision([record.id], isUndeleted ? 'EXCLUDE' : 'UNDELETE')}
      />
    </Row>
  );
}

/** Shows the item at `index` of the list `listName` in `summary`. */
export function MergeListRow({ listName, ...rowProps }: MergeListProps & RowProps): ReactNode {
  switch (listName) {
    case 'replacedValues':
      return <ReplacedValueRow {...rowProps} />;
    case 'joinedRecords':
      return <JoinedRecordRow {...rowProps} />;
    case 'deletedRecords':
      return <DeletedRecordRow {...rowProps} />;
  }
}

const styles = StyleSheet.create({
  values: { rowGap: 0 },
  oldValue: { textDecorationLine: 'line-through' },
  newValue: { maxWidth: '100%' },
});
