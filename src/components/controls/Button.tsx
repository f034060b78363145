import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { ICON_SIZE, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Layout';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'outlined' | 'text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Replaces `label` for screen readers where several buttons share a label. */
  accessibleName?: string;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Makes the button a checkbox. */
  isChecked?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onAccent',
  outlined: 'text',
  text: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibleName = label,
  isBusy = false,
  isDisabled = false,
  isChecked,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const contentColor = CONTENT_COLORS[variant];
  const variantStyles: Record<ButtonVariant, ViewStyle> = {
    filled: { backgroundColor: colors.accent },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    text: { minWidth: SIZE.touchTarget, paddingHorizontal: 0 },
  };

  return (
    <Touchable
      aria-label={accessibleName}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant]]}
    >
      <Row justify="center">
        {isBusy && <ActivityIndicator size={ICON_SIZE.sm} color={colors[contentColor]} />}
        {!isBusy && icon && <Icon name={icon} size="sm" color={contentColor} />}
        <Text variant={variant === 'text' ? 'label' : 'action'} color={contentColor} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card, minWidth: 72, padding: SPACING.sm - 2 },
});
