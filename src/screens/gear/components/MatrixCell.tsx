import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Column, Row } from '../../../components/layout/Layout';
import type { GearCell } from '../../../domain/gear/gearMatrix';
import { formatDate } from '../../../domain/time/dates';
import {
  describeExpiry,
  describeGearStatus,
  describeMissingDate,
  describeQuantity,
} from '../../../i18n/gearText';
import { t } from '../../../i18n/i18n';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { GEAR_APPEARANCE } from '../gearAppearance';

interface MatrixCellProps {
  gearItemId: string;
  itemName: string;
  craftId: string;
  craftLabel: string;
  /** Undefined if the craft does not carry the item. */
  cell: GearCell | undefined;
  width: number;
}

function describeCell({ itemName: item, craftLabel: craft, cell }: MatrixCellProps): string {
  if (!cell) {
    return t('gear.matrix.addToCraft', { item, craft });
  }
  const { expiresAt } = cell.status;
  return [
    t('gear.matrix.cell', { item, craft, quantity: describeQuantity(cell.status) }),
    expiresAt && t('gear.matrix.expires', { date: formatDate(expiresAt) }),
    describeGearStatus(cell.status),
  ]
    .filter(Boolean)
    .join(', ');
}

function CellContent({ entry, status }: GearCell): ReactNode {
  const colors = useColors();
  const { tone, icon } = GEAR_APPEARANCE[status.level];
  const isSplit = status.lots.length > 1;
  const dateText = status.expiresAt && formatDate(status.expiresAt, 'shortYear');
  // The tint and the icon already name the level, except for how much of split stock it concerns.
  const remarks = [
    isSplit && status.level === 'EXPIRED' && describeExpiry(status),
    isSplit && status.level === 'DUE' && t('gear.matrix.dueQty', { quantity: status.dueQty }),
    status.shortQty > 0 &&
      status.level !== 'SHORT' &&
      t('gear.statuses.SHORT', { count: status.shortQty }),
    status.isCounted ? describeMissingDate(status) : t('gear.statuses.NOT_COUNTED'),
  ].filter(remark => typeof remark === 'string');
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.content, tone && { backgroundColor: colors.status[tone].background }]}
    >
      <Row justify="center" isWrapping style={styles.quantity}>
        {icon && <Icon name={icon} size="xs" tone={tone} />}
        <Text
          variant="label"
          tone={tone}
        >{`${status.isCounted ? entry.quantity : '–'}/${status.requiredQty}`}</Text>
      </Row>
      {dateText && <Caption tone={tone}>{dateText}</Caption>}
      {remarks.map(remark => (
        <Caption key={remark} variant="captionStrong" align="center" tone={tone}>
          {remark}
        </Caption>
      ))}
    </Column>
  );
}

export const MatrixCell = memo(function MatrixCell(props: MatrixCellProps): ReactNode {
  const navigation = useNavigation();
  const { gearItemId, craftId, cell, width } = props;
  return (
    <Touchable
      aria-label={describeCell(props)}
      onPress={() => navigation.navigate('GearEntryForm', { gearItemId, craftId })}
      style={[styles.cell, { width }]}
    >
      {cell ? <CellContent {...cell} /> : <Icon name="plus" size="sm" color="secondaryText" />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', padding: SPACING.xs - 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'stretch',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  quantity: { gap: 2 },
});
