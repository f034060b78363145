import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Chip } from '../../../components/controls/Chip';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import type { ReplacedValue } from '../../../domain/merge/replacedValues';
import type { ChangeSummary } from '../../../domain/merge/summarizeChanges';
import { joinDetails } from '../../../i18n/format';
import { formatDisplayValue, formatRecordLabel } from '../backupText';
import { MergeList } from './MergeList';

const MAX_FOLDED_LINE_COUNT = 2;
const MIN_VALUES_WIDTH = 160;

interface CardProps {
  summary: ChangeSummary;
  keptValueKeys?: readonly string[];
  /** Without it, the rows have no "Keep mine". */
  onToggleKept?(key: string): void;
}

function ReplacedValueRow({
  value,
  isFolded,
  summary,
  keptValueKeys = [],
  onToggleKept,
}: CardProps & { value: ReplacedValue; isFolded: boolean }): ReactNode {
  const { t } = useTranslation();
  const { key, record, field, isKeptAsUpdate } = value;
  const name = joinDetails([
    formatRecordLabel(record, summary.craftList),
    field.labelKey && t(field.labelKey),
  ]);
  const oldValue = formatDisplayValue({ field, value: value.oldValue });
  const newValue = formatDisplayValue({ field, value: value.newValue });
  const isKept = keptValueKeys.includes(key);
  const losingProps = { color: 'secondaryText', style: !isKeptAsUpdate && styles.lost } as const;
  const winningProps = { variant: 'label' } as const;
  const lineCount = isFolded ? MAX_FOLDED_LINE_COUNT : undefined;

  return (
    <Row gap="md" isWrapping style={styles.wrapping}>
      <Column gap="xs" style={styles.values}>
        <Caption>{name}</Caption>
        <Row
          isWrapping
          accessible
          aria-label={t(isKept ? 'backup.merge.keptValue' : 'backup.values.change', {
            oldValue,
            newValue,
          })}
          style={styles.wrapping}
        >
          <Text numberOfLines={lineCount} {...(isKept ? winningProps : losingProps)}>
            {oldValue}
          </Text>
          <Row align="flex-start" style={styles.newValue}>
            <Icon name={isKept ? 'close' : 'arrow-right'} size="sm" />
            <Text numberOfLines={lineCount} {...(isKept ? losingProps : winningProps)}>
              {newValue}
            </Text>
          </Row>
        </Row>
        {isKeptAsUpdate && (
          <Caption>
            {t(isKept ? 'backup.merge.otherNotesKept' : 'backup.merge.ownNotesKept')}
          </Caption>
        )}
      </Column>
      {onToggleKept && (
        <Chip
          role="checkbox"
          label={t('backup.merge.keepMine')}
          accessibleName={t('backup.merge.keepMineFor', { name })}
          isSelected={isKept}
          onPress={() => onToggleKept(key)}
        />
      )}
    </Row>
  );
}

export function MergeReplacedValuesCard(props: CardProps): ReactNode {
  const { t } = useTranslation();
  const { replacedValues } = props.summary;
  return (
    replacedValues.length > 0 && (
      <Card title={t('backup.merge.lists.replacedValues')}>
        <MergeList
          items={replacedValues}
          renderItem={(value, isFolded) => (
            <ReplacedValueRow {...props} value={value} isFolded={isFolded} />
          )}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  wrapping: { rowGap: 0 },
  values: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_VALUES_WIDTH },
  lost: { textDecorationLine: 'line-through' },
  newValue: { maxWidth: '100%' },
});
