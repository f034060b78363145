import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { getCraftLabels } from '../../i18n/format';
import type { Craft } from '../../types/entities';

const MIN_CELL_WIDTH = 88;
const MIN_NAME_WIDTH = 112;
const MAX_NAME_WIDTH = 220;
const NAME_WIDTH_RATIO = 0.32;
/** Columns that are mounted on each side of the visible ones. */
const OVERSCAN_COLUMN_COUNT = 2;

export interface MatrixColumns {
  viewportWidth: number;
  nameWidth: number;
  cellWidth: number;
  totalWidth: number;
  /** The width of the unmounted columns before `mountedColumns`. */
  skippedWidth: number;
  mountedColumns: { craft: Craft; label: string }[];
}

/** When the columns overflow, part of the next one is visible, which shows that the matrix scrolls. */
function getCellWidth(availableWidth: number, columnCount: number, minWidth: number): number {
  if (columnCount * minWidth <= availableWidth) {
    return availableWidth / columnCount;
  }
  const fittingCount = availableWidth / minWidth;
  // A quarter of a column or more is already enough.
  return fittingCount < 2 || fittingCount % 1 >= 0.25
    ? minWidth
    : Math.round(availableWidth / (Math.floor(fittingCount) - 0.5));
}

/** Sizes the matrix's columns, and selects those near the horizontal scroll offset `scrollX`. */
export function useMatrixColumns(craftList: Craft[], scrollX: SharedValue<number>): MatrixColumns {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const viewportWidth = width - insets.left - insets.right;
  const preferredNameWidth = Math.max(MIN_NAME_WIDTH * fontScale, viewportWidth * NAME_WIDTH_RATIO);
  const nameWidth = Math.round(Math.min(preferredNameWidth, MAX_NAME_WIDTH, viewportWidth / 2));
  const cellWidth = getCellWidth(
    viewportWidth - nameWidth,
    craftList.length,
    MIN_CELL_WIDTH * fontScale,
  );

  useAnimatedReaction(
    () => Math.floor(scrollX.get() / cellWidth),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setFirstVisibleIndex, index);
      }
    },
  );

  return useMemo(() => {
    const visibleCount = Math.ceil((viewportWidth - nameWidth) / cellWidth);
    const startIndex = Math.max(0, firstVisibleIndex - OVERSCAN_COLUMN_COUNT);
    const endIndex = firstVisibleIndex + visibleCount + OVERSCAN_COLUMN_COUNT;
    const labels = getCraftLabels(craftList);
    return {
      viewportWidth,
      nameWidth,
      cellWidth,
      totalWidth: nameWidth + cellWidth * craftList.length,
      skippedWidth: cellWidth * startIndex,
      mountedColumns: craftList
        .slice(startIndex, endIndex)
        .map(craft => ({ craft, label: labels.get(craft.id) ?? craft.name })),
    };
  }, [craftList, firstVisibleIndex, viewportWidth, nameWidth, cellWidth]);
}
