import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Caption, Text } from './Text';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label line, such as a character count. */
  counter?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  if (!error) {
    return null;
  }
  return (
    <Row gap="xs" role="alert" aria-live="polite">
      <Icon name="alert-circle" size="xs" tone="danger" />
      <Text variant="captionStrong" tone="danger">
        {error}
      </Text>
    </Row>
  );
}

/** Puts a label above a control and its hint or error below it. */
export function Field({
  label,
  counter,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column style={styles.field}>
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {counter ? <Caption>{counter}</Caption> : null}
      </Row>
      {children}
      <FieldError error={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

/** Returns the outlined box that text and date inputs share. */
export function useInputBoxStyle(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const colors = useColors();
  const focusColor = hasError ? colors.status.danger.text : colors.text;
  return [
    styles.box,
    {
      backgroundColor: colors.card,
      borderColor: hasError || isFocused ? focusColor : colors.outline,
    },
    isFocused && { outlineStyle: 'solid', outlineWidth: 1, outlineColor: focusColor },
  ];
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm - 2 },
  box: {
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
