import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Caption, Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import type { GearRow } from '../../../domain/gear/gearMatrix';
import { useColors } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import type { MatrixColumns } from '../useMatrixColumns';
import { MatrixCell } from './MatrixCell';

interface MatrixLayoutProps {
  vesselKey: string;
  columns: MatrixColumns;
  scrollX: SharedValue<number>;
}

/** The craft names. They lie outside the horizontal scroll view and follow its offset. */
export function MatrixHeaderRow({ columns, scrollX }: MatrixLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.divider };
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  return (
    <View style={[styles.headerRow, colorStyle]}>
      <View style={[styles.nameColumn, styles.name, colorStyle, { width: columns.nameWidth }]}>
        <Caption>{t('gear.item')}</Caption>
      </View>
      <Animated.View style={[styles.cells, { paddingLeft: columns.skippedWidth }, scrollStyle]}>
        {columns.mountedColumns.map(({ craft, label }) => (
          <Touchable
            key={craft.id}
            aria-label={t('gear.count.open', { craft: label })}
            onPress={() => navigation.navigate('GearCount', { craftId: craft.id })}
            style={[styles.craft, { width: columns.cellWidth }]}
          >
            <Text variant="label" align="center" numberOfLines={2}>
              {craft.name}
            </Text>
            <Caption align="center">{t(`craft.sides.${craft.side}`)}</Caption>
          </Touchable>
        ))}
      </Animated.View>
    </View>
  );
}

/** One item. Its name moves against the horizontal scroll offset, and so stays in place. */
export const MatrixRow = memo(function MatrixRow({
  vesselKey,
  columns,
  scrollX,
  row,
}: MatrixLayoutProps & { row: GearRow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.divider };
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const { gearItemId, name, unit, cellByCraftId } = row;

  return (
    <View style={[styles.row, colorStyle]}>
      <Animated.View
        style={[styles.nameColumn, colorStyle, { width: columns.nameWidth }, pinnedStyle]}
      >
        <Touchable
          aria-label={t('gear.matrix.editItem', { item: name })}
          onPress={() => navigation.navigate('GearItemForm', { vesselKey, gearItemId })}
          style={styles.name}
        >
          <Text variant="label">{name}</Text>
          <Caption>{unit}</Caption>
        </Touchable>
      </Animated.View>
      <View style={[styles.cells, { paddingLeft: columns.skippedWidth }]}>
        {columns.mountedColumns.map(({ craft, label }) => (
          <MatrixCell
            key={craft.id}
            gearItemId={gearItemId}
            itemName={name}
            craftId={craft.id}
            craftLabel={label}
            cell={cellByCraftId[craft.id]}
            width={columns.cellWidth}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  headerRow: { flexDirection: 'row', overflow: 'hidden', borderTopWidth: 1, borderBottomWidth: 1 },
  row: { flexDirection: 'row', minHeight: 60, borderBottomWidth: 1 },
  nameColumn: { zIndex: 1, justifyContent: 'center', borderRightWidth: 1 },
  name: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  cells: { flexDirection: 'row' },
  craft: { padding: SPACING.xs },
});
