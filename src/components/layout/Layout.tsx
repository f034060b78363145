import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  isFlexible,
  style,
  ...props
}: LayoutProps): ReactNode {
  const layoutStyle = { alignItems: align, justifyContent: justify };
  return (
    <View
      style={[layoutStyle, gap && gapStyles[gap], isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create({
  xs: { gap: SPACING.xs },
  sm: { gap: SPACING.sm },
  md: { gap: SPACING.md },
  lg: { gap: SPACING.lg },
  xl: { gap: SPACING.xl },
});

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
