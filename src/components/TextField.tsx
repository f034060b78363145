import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useColors } from '../theme/ThemeProvider';
import { SPACING, TYPOGRAPHY } from '../theme/tokens';
import { Field, useInputBoxStyle, type FieldProps } from './Field';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };
export type TextFieldProps = FieldProps & InputProps;

/** A text input in the app's font and colours, without a box. */
export function PlainInput({ style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const { dark: isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

export function OutlinedInput({
  hasError = false,
  onBlur,
  style,
  ...props
}: InputProps & { hasError?: boolean }): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(hasError, isFocused);
  return (
    <PlainInput
      onFocus={() => setIsFocused(true)}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[boxStyle, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

export function TextField({
  label,
  counter,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} counter={counter} hint={hint} error={error}>
      <OutlinedInput aria-label={label} hasError={Boolean(error)} {...inputProps} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // A line height would push single-line text off centre on iOS.
  input: {
    fontFamily: TYPOGRAPHY.input.fontFamily,
    fontSize: TYPOGRAPHY.input.fontSize,
    paddingVertical: SPACING.sm,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 240,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TYPOGRAPHY.input.lineHeight,
    textAlignVertical: 'top',
  },
});
