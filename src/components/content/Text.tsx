import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName, StatusTone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { TYPOGRAPHY, type TextVariant } from '../../theme/tokens';

/** The largest text grows less than body text, as the systems' own titles do. */
const MAX_DISPLAY_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: StatusTone;
  align?: TextStyle['textAlign'];
}

/** Shrinks inside a row, so that long text wraps and does not overflow. */
export function Text({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const textColor = tone ? colors.status[tone].text : colors[color];
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? MAX_DISPLAY_SCALE : undefined}
      style={[TYPOGRAPHY[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}

/** Small secondary text. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="secondaryText" {...props} />;
}
