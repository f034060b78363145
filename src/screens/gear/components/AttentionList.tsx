import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/content/Badge';
import { Caption, Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { InlineEmptyState } from '../../../components/feedback/EmptyState';
import { Column, Row } from '../../../components/layout/Layout';
import { GroupedList } from '../../../components/lists/GroupedList';
import { listAttentionRows, type AttentionRow } from '../../../domain/gear/attentionList';
import type { VesselGearMatrix } from '../../../domain/gear/gearViews';
import { getCraftLabels, joinDetails } from '../../../i18n/format';
import { describeDates, describeGearStatus, describeQuantity } from '../../../i18n/gearText';
import { SPACING } from '../../../theme/tokens';
import { listIds } from '../../../utils/collections';
import { GEAR_APPEARANCE } from '../gearAppearance';

function CountBadges({ counts, expiryWarnDays }: VesselGearMatrix): ReactNode {
  const { t } = useTranslation();
  const days = t('common.dayCount', { count: expiryWarnDays });
  const badges = [
    { level: 'EXPIRED', key: 'expired', count: counts.expiredCount },
    { level: 'DUE', key: 'due', count: counts.dueCount },
    { level: 'SHORT', key: 'short', count: counts.shortCount },
    { level: 'NOT_COUNTED', key: 'notCounted', count: counts.notCountedCount },
    { level: 'NO_DATE', key: 'dateMissing', count: counts.dateMissingCount },
  ] as const;
  return (
    <Row isWrapping>
      {badges
        .filter(({ count }) => count > 0)
        .map(({ level, key, count }) => (
          <Badge
            key={key}
            {...GEAR_APPEARANCE[level]}
            label={t(`gear.counts.${key}`, { count, days })}
          />
        ))}
    </Row>
  );
}

/** A craft's entries that are not counted share one row, which opens its count. */
function AttentionListRow({
  row: { entry, status, entryCount },
  craftLabel,
}: {
  row: AttentionRow;
  craftLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gearItemId, craftId } = entry;
  const isGroup = entryCount > 1;

  function openRow(): void {
    if (isGroup) {
      navigation.navigate('GearCount', { craftId });
    } else {
      navigation.navigate('GearEntryForm', { gearItemId, craftId });
    }
  }

  return (
    <Touchable onPress={openRow}>
      <Row isWrapping justify="space-between" style={styles.row}>
        <Column style={styles.text}>
          <Text variant="label">
            {isGroup ? t('gear.matrix.itemCount', { count: entryCount }) : entry.name}
          </Text>
          <Caption>
            <Text variant="captionStrong">{craftLabel}</Text>
            {!isGroup && ` · ${joinDetails([describeQuantity(status), describeDates(status)])}`}
          </Caption>
        </Column>
        <Badge
          {...GEAR_APPEARANCE[status.level]}
          label={isGroup ? t('gear.statuses.NOT_COUNTED') : describeGearStatus(status)}
        />
      </Row>
    </Touchable>
  );
}

export function AttentionList({
  matrix,
  viewChips,
}: {
  matrix: VesselGearMatrix;
  viewChips: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const craftLabels = getCraftLabels(matrix.craftList);
  return (
    <GroupedList
      sections={[{ rows: listAttentionRows(matrix.rows, listIds(matrix.craftList)) }]}
      getKey={({ entry }) => entry.id}
      renderRow={row => (
        <AttentionListRow row={row} craftLabel={craftLabels.get(row.entry.craftId) ?? ''} />
      )}
      header={
        <>
          {viewChips}
          <CountBadges {...matrix} />
        </>
      }
      emptyState={
        <InlineEmptyState
          icon="shield-check-outline"
          title={t('gear.matrix.allClearTitle')}
          body={t('gear.matrix.allClearBody')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, rowGap: SPACING.xs },
  text: { flexShrink: 1, gap: 2 },
});
