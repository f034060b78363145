import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/controls/Button';
import { InlineEmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/forms/SearchField';
import { PinnedOverList, ScrollingList } from '../../../components/layout/CollapsingHeader';
import { Column, Row } from '../../../components/layout/Layout';
import { searchGearRows } from '../../../domain/gear/gearMatrix';
import type { VesselGearMatrix } from '../../../domain/gear/gearViews';
import { SPACING } from '../../../theme/tokens';
import { useLayoutSize } from '../../../utils/useLayoutSize';
import { useMatrixColumns } from '../useMatrixColumns';
import { MatrixHeaderRow, MatrixRow } from './MatrixRow';

const MIN_SEARCH_ROW_WIDTH = 260;

interface MatrixTableProps {
  vesselKey: string;
  /** The craft that a new item is added to by default. */
  craftId?: string;
  matrix: VesselGearMatrix;
  viewChips: ReactNode;
}

/** Scrolls both ways under fixed item and craft names, and mounts only the cells near the viewport. */
export function MatrixTable({
  vesselKey,
  craftId,
  matrix,
  viewChips,
}: MatrixTableProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const [headerRowSize, handleHeaderRowLayout] = useLayoutSize();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const layoutProps = { vesselKey, scrollX, columns: useMatrixColumns(matrix.craftList, scrollX) };
  const rows = searchGearRows(matrix.rows, searchText);

  const listHeader = (
    <Animated.View style={[{ width: layoutProps.columns.viewportWidth }, pinnedStyle]}>
      <Row gap="md" isWrapping onLayout={handleControlsLayout} style={styles.controls}>
        {viewChips}
        <Row gap="lg" style={[styles.searchRow, { flexBasis: MIN_SEARCH_ROW_WIDTH * fontScale }]}>
          <Column isFlexible>
            <SearchField
              label={t('gear.matrix.search')}
              value={searchText}
              onChange={setSearchText}
            />
          </Column>
          <Button
            variant="text"
            icon="plus"
            label={t('gear.addItem')}
            onPress={() => navigation.navigate('GearItemForm', { vesselKey, craftId })}
          />
        </Row>
      </Row>
      {rows.length > 0 ? (
        <View style={{ height: headerRowSize.height }} />
      ) : (
        <InlineEmptyState
          icon="magnify"
          title={t('gear.matrix.noMatchTitle')}
          body={t('gear.matrix.noMatchBody')}
        />
      )}
    </Animated.View>
  );

  return (
    <Column isFlexible style={{ marginLeft: insets.left, marginRight: insets.right }}>
      <PinnedOverList listOffset={controlsSize.height} onLayout={handleHeaderRowLayout}>
        {rows.length > 0 && <MatrixHeaderRow {...layoutProps} />}
      </PinnedOverList>
      <Animated.ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        snapToInterval={layoutProps.columns.cellWidth}
        bounces={false}
        overScrollMode="never"
        onScroll={handleScroll}
      >
        <View style={{ width: layoutProps.columns.totalWidth }}>
          <ScrollingList
            bounces={false}
            overScrollMode="never"
            data={rows}
            keyExtractor={row => row.gearItemId}
            renderItem={({ item }) => <MatrixRow row={item} {...layoutProps} />}
            header={listHeader}
          />
        </View>
      </Animated.ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACING.lg, paddingBottom: SPACING.md },
  searchRow: { flexGrow: 1, flexShrink: 1 },
});
