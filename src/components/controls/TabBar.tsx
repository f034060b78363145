import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useSidePadding } from '../layout/ScreenContent';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A segmented control that spans the screen above a list. */
export function TabBar<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        useSidePadding(),
        { paddingTop: SPACING.md, paddingBottom: SPACING.sm, backgroundColor: colors.page },
      ]}
    >
      <SegmentedControl {...props} />
    </View>
  );
}
