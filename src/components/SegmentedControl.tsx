import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../theme/ThemeProvider';
import { MOTION_DURATION_MS, RADIUS, SHADOW, SPACING } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATOR_INSET = SPACING.xs;

export interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

function SelectionIndicator({ x, width }: LayoutRectangle): ReactNode {
  const colors = useColors();
  const position = useAnimatedStyle(() => ({
    left: withTiming(x + INDICATOR_INSET, { duration: MOTION_DURATION_MS }),
    width: withTiming(width - 2 * INDICATOR_INSET, { duration: MOTION_DURATION_MS }),
  }));
  return <Animated.View style={[styles.indicator, { backgroundColor: colors.raised }, position]} />;
}

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const [layouts, setLayouts] = useState<Partial<Record<string | number, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.inset }]}>
      {selectedLayout && <SelectionIndicator {...selectedLayout} />}
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayouts(previous => ({ ...previous, [segment.value]: layout }))
            }
            style={styles.segment}
          >
            <Row gap="xs" justify="center">
              <Text variant="label" align="center" color={isSelected ? 'text' : 'secondaryText'}>
                {segment.label}
              </Text>
              {segment.count ? (
                <Text
                  variant="label"
                  color={isSelected ? 'accent' : 'secondaryText'}
                  style={styles.count}
                >
                  {segment.count}
                </Text>
              ) : null}
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  count: { flexShrink: 0 },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.card,
  },
});
