import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, {
  LayoutAnimationConfig,
  useAnimatedStyle,
  withTiming,
  ZoomIn,
} from 'react-native-reanimated';
import { useColors } from '../../theme/ThemeProvider';
import { MOTION_DURATION_MS, RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { Text } from '../content/Text';
import { Row } from '../layout/Layout';
import { Touchable } from './Touchable';

const INDICATOR_INSET = SPACING.xs;
const MIN_WIDTH_FOR_FULL_SIZE_LABELS = 385;
/** Beyond this, three labels cannot share a device's width without breaking words. */
const MAX_LABEL_SCALE = 1.3;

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
  return (
    <Animated.View
      style={[
        styles.indicator,
        { backgroundColor: colors.raised, borderColor: colors.controlBorder },
        position,
      ]}
    />
  );
}

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const [layouts, setLayouts] = useState<Partial<Record<string | number, LayoutRectangle>>>({});
  const { width, fontScale } = useWindowDimensions();
  const variant = width < MIN_WIDTH_FOR_FULL_SIZE_LABELS * fontScale ? 'captionStrong' : 'label';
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
            <Row gap="xs" justify="center" isWrapping>
              <Text
                variant={variant}
                align="center"
                color={isSelected ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {segment.label}
              </Text>
              <LayoutAnimationConfig skipEntering>
                {segment.count ? (
                  // The key replays the animation when a defect is added or completed.
                  <Animated.View
                    key={segment.count}
                    entering={ZoomIn.duration(2 * MOTION_DURATION_MS)}
                  >
                    <Text
                      variant={variant}
                      color={isSelected ? 'accent' : 'secondaryText'}
                      maxFontSizeMultiplier={MAX_LABEL_SCALE}
                    >
                      {segment.count}
                    </Text>
                  </Animated.View>
                ) : null}
              </LayoutAnimationConfig>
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
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    borderRadius: RADIUS.pill,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOW.card,
  },
});
