import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useColors } from '../../theme/ThemeProvider';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { Field, useInputBoxStyle, type FieldProps } from './Field';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };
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

interface OutlinedInputProps extends InputProps {
  hasError?: boolean;
  onFocusChange?(isFocused: boolean): void;
}

export function OutlinedInput({
  hasError = false,
  onFocusChange,
  ref,
  style,
  ...props
}: OutlinedInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const boxStyle = useInputBoxStyle(hasError, isFocused);

  // A multiline input whose return key submits is one paragraph that grows from a single line.
  const isTextArea = props.multiline && props.submitBehavior === undefined;

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  function changeFocus(value: boolean): void {
    setIsFocused(value);
    onFocusChange?.(value);
    // iOS ignores `selectTextOnFocus` for a tap, so typing 5 into 12 would give 125.
    if (value && props.selectTextOnFocus && Platform.OS === 'ios') {
      inputRef.current?.setSelection(0, props.value?.length ?? 0);
    }
  }

  return (
    <PlainInput
      {...props}
      ref={inputRef}
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      style={[boxStyle, props.multiline && styles.multiline, isTextArea && styles.textArea, style]}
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
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} counter={counter} hint={hint} error={error} isFocused={isFocused}>
      <OutlinedInput
        aria-label={label}
        hasError={Boolean(error)}
        onFocusChange={setIsFocused}
        {...inputProps}
      />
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
  textArea: { minHeight: 104 },
  multiline: {
    maxHeight: 240,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TYPOGRAPHY.input.lineHeight,
    textAlignVertical: 'top',
  },
});
