import { chunk } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../../theme/tokens';
import { ScrollingList } from '../layout/CollapsingHeader';
import { Column, Row } from '../layout/Layout';
import { useSidePadding } from '../layout/ScreenContent';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderCard(item: Item): ReactNode;
  /** Scrolls with the cards, inside the same margins. */
  header?: ReactNode;
  emptyState?: ReactElement;
  /** The key of a card to scroll to as soon as it is among `items`. */
  revealedKey?: string;
  onRevealed?(): void;
}

/** A virtualised list of cards, in two columns on a wide screen, with bottom padding for the FAB. */
export function CardList<Item>({
  items,
  getKey,
  renderCard,
  header,
  emptyState,
  revealedKey,
  onRevealed,
}: CardListProps<Item>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sidePadding = useSidePadding();
  const columnCount = width >= SIZE.twoColumnMinWidth * fontScale ? 2 : 1;
  const revealedIndex = items.findIndex(item => getKey(item) === revealedKey);

  function renderRow({ item: rowItems }: { item: Item[] }): ReactElement {
    return (
      <Row gap="md" align="stretch" style={[styles.row, sidePadding]}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <Column key={columnIndex} isFlexible>
            {columnIndex < rowItems.length && renderCard(rowItems[columnIndex])}
          </Column>
        ))}
      </Row>
    );
  }

  return (
    <ScrollingList
      data={chunk(items, columnCount)}
      keyExtractor={rowItems => getKey(rowItems[0])}
      renderItem={renderRow}
      header={
        <Column gap="md" style={[styles.row, styles.header, sidePadding]}>
          {header}
        </Column>
      }
      revealedIndex={revealedIndex === -1 ? undefined : Math.floor(revealedIndex / columnCount)}
      onRevealed={onRevealed}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingBottom: insets.bottom + SIZE.fabClearance }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  row: { paddingBottom: SPACING.md },
});
