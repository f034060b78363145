import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useColors } from '../theme/ThemeProvider';
import { MOTION_DURATION_MS, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface ToggleRowProps extends Omit<ListRowProps, 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, so that it is easy to hit with a glove. */
function ToggleRow({
  role,
  value,
  onChange,
  ...rowProps
}: ToggleRowProps & { role: 'switch' | 'checkbox' | 'radio'; trailing: ReactNode }): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps} />
    </Touchable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactNode {
  const { value } = props;
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const indicator = (
    <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.outline }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.card }, thumbPosition]} />
    </View>
  );
  return <ToggleRow role="switch" trailing={indicator} {...props} />;
}

export function CheckboxRow(props: ToggleRowProps): ReactNode {
  const indicator = props.value ? (
    <Icon name="checkbox-marked" size="lg" color="accent" />
  ) : (
    <Icon name="checkbox-blank-outline" size="lg" color="outline" />
  );
  return <ToggleRow role="checkbox" trailing={indicator} {...props} />;
}

export function RadioRow(props: ToggleRowProps): ReactNode {
  const indicator = props.value ? (
    <Icon name="radiobox-marked" size="lg" color="accent" />
  ) : (
    <Icon name="radiobox-blank" size="lg" color="outline" />
  );
  return <ToggleRow role="radio" trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.pill },
});
