import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { ScrollingList } from '../layout/CollapsingHeader';
import { ContentColumn } from '../layout/ScreenContent';
import { SectionHeading } from '../layout/SectionHeading';

interface GroupedListProps<Row> {
  sections: readonly { title?: string; rows: readonly Row[] }[];
  getKey(row: Row): string;
  renderRow(row: Row): ReactNode;
  /** The index, across all sections, of the row to keep above the keyboard. */
  focusedIndex?: number;
  header?: ReactNode;
  /** The list reaches the bottom edge of the screen, beneath a FAB. */
  hasFab?: boolean;
  emptyState?: ReactElement;
}

/** The virtualised form of a column of headed `ListCard`s. */
export function GroupedList<Row>({
  sections,
  getKey,
  renderRow,
  focusedIndex,
  header,
  hasFab,
  emptyState,
}: GroupedListProps<Row>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.divider };
  const items = sections.flatMap(({ title, rows }) =>
    rows.map((row, index) => ({
      row,
      title,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  );

  return (
    <ScrollingList
      data={items}
      focusedIndex={focusedIndex}
      keyExtractor={({ row }) => getKey(row)}
      renderItem={({ item: { row, title, isFirst, isLast } }) => (
        <ContentColumn>
          {isFirst && title !== undefined && <SectionHeading title={title} />}
          <View
            style={[styles.row, colorStyle, isFirst && styles.firstRow, isLast && styles.lastRow]}
          >
            {!isFirst && <Divider bold />}
            {renderRow(row)}
          </View>
        </ContentColumn>
      )}
      header={
        header && (
          <View style={styles.header}>
            <ContentColumn>{header}</ContentColumn>
          </View>
        )
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={
        hasFab
          ? { paddingTop: SPACING.xs, paddingBottom: insets.bottom + SIZE.fabClearance }
          : styles.content
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  header: { paddingBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
