import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { RIPPLE_COLOR } from '../../theme/colors';
import { OPACITY, SIZE } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, a minimum size and a pressed and a disabled look. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      android_ripple={{ color: RIPPLE_COLOR, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        Platform.OS === 'android' ? styles.rippleBounds : pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
