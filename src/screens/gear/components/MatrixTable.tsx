import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InlineEmptyState } from '../../../components/feedback/EmptyState';
import { PinnedOverList, ScrollingList } from '../../../components/layout/CollapsingHeader';
import { Column } from '../../../components/layout/Layout';
import type { VesselGearMatrix } from '../../../domain/gear/gearViews';
import { SIZE } from '../../../theme/tokens';
import { useLayoutSize } from '../../../utils/useLayoutSize';
import { useMatrixColumns } from '../useMatrixColumns';
import { MatrixControls } from './MatrixControls';
import { MatrixHeaderRow, MatrixRow } from './MatrixRow';

interface MatrixTableProps {
  vesselKey: string;
  /** The craft that takes the first column. */
  craftId?: string;
  matrix: VesselGearMatrix;
}

/** Scrolls both ways under fixed item and craft names, and mounts only the cells near the viewport. */
export function MatrixTable({ vesselKey, craftId, matrix }: MatrixTableProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isFiltered, setIsFiltered] = useState(false);
  const [controlsSize, handleControlsLayout] = useLayoutSize();
  const [headerRowSize, handleHeaderRowLayout] = useLayoutSize();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const craftList = useMemo(
    () => [
      ...matrix.craftList.filter(({ id }) => id === craftId),
      ...matrix.craftList.filter(({ id }) => id !== craftId),
    ],
    [matrix.craftList, craftId],
  );
  const layoutProps = { vesselKey, scrollX, columns: useMatrixColumns(craftList, scrollX) };
  const rows = isFiltered ? matrix.rows.filter(row => row.needsAttention) : matrix.rows;

  const listHeader = (
    <Animated.View style={[{ width: layoutProps.columns.viewportWidth }, pinnedStyle]}>
      <View onLayout={handleControlsLayout}>
        <MatrixControls
          vesselKey={vesselKey}
          craftId={craftId}
          matrix={matrix}
          isFiltered={isFiltered}
          onFilterChange={setIsFiltered}
        />
      </View>
      {rows.length > 0 ? (
        <View style={{ height: headerRowSize.height }} />
      ) : (
        <InlineEmptyState
          icon="shield-check-outline"
          title={t('gear.matrix.allClearTitle')}
          body={t('gear.matrix.allClearBody')}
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
            contentContainerStyle={{ paddingBottom: insets.bottom + SIZE.fabClearance }}
          />
        </View>
      </Animated.ScrollView>
    </Column>
  );
}
