import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Chip } from '../../../components/controls/Chip';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import type { ReplacedValue } from '../../../domain/merge/replacedValues';
import type { ChangeSummary } from '../../../domain/merge/summarizeChanges';
import { joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme/tokens';
import { formatDisplayValue, formatRecordLabel } from '../backupText';
import { MergeList } from './MergeList';

const MAX_FOLDED_LINE_COUNT = 2;
const MIN_HINT_WIDTH = 160;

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
    <Column gap="xs">
      <Divider bold style={styles.divider} />
      <Caption>{name}</Caption>
      <Row gap="md" isWrapping style={styles.wrapping}>
        <Row
          isWrapping
          accessible
          aria-label={t(isKept ? 'backup.merge.keptValue' : 'backup.values.change', {
            oldValue,
            newValue,
          })}
          style={[styles.wrapping, styles.bounded]}
        >
          <Text numberOfLines={lineCount} {...(isKept ? winningProps : losingProps)}>
            {oldValue}
          </Text>
          <Row align="flex-start" style={styles.bounded}>
            <Icon name={isKept ? 'close' : 'arrow-right'} size="sm" />
            <Text numberOfLines={lineCount} {...(isKept ? losingProps : winningProps)}>
              {newValue}
            </Text>
          </Row>
        </Row>
        {isKeptAsUpdate && (
          <Column style={styles.hint}>
            <Caption>
              {t(isKept ? 'backup.merge.otherNotesKept' : 'backup.merge.ownNotesKept')}
            </Caption>
          </Column>
        )}
        {onToggleKept && (
          <View style={styles.chip}>
            <Chip
              role="checkbox"
              label={t('backup.merge.keepMine')}
              accessibleName={t('backup.merge.keepMineFor', { name })}
              isSelected={isKept}
              onPress={() => onToggleKept(key)}
            />
          </View>
        )}
      </Row>
    </Column>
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
  divider: { marginBottom: SPACING.sm },
  bounded: { maxWidth: '100%' },
  hint: { flexGrow: 1, flexBasis: MIN_HINT_WIDTH },
  chip: { marginStart: 'auto' },
  lost: { textDecorationLine: 'line-through' },
});
