import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import type { ColorName, StatusTone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { ICON_SIZE } from '../../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: StatusTone;
}

/** Hidden from screen readers: the control around an icon carries the label. */
export function Icon({ name, size = 'md', color = 'text', tone }: IconProps): ReactNode {
  const colors = useColors();
  const iconColor = tone ? colors.status[tone].text : colors[color];
  return <MaterialDesignIcons aria-hidden name={name} size={ICON_SIZE[size]} color={iconColor} />;
}
