import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, type TextInput } from 'react-native';
import { quantitySchema } from '../../domain/gear/gearForms';
import { MAX_QUANTITY } from '../../domain/gear/lots';
import { useColors } from '../../theme/ThemeProvider';
import { FONT_FAMILY, SIZE } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Layout';
import { useInputBoxStyle } from './Field';
import { OutlinedInput } from './TextField';

interface StepperProps {
  label: string;
  /** The text of the field, which may not be a valid quantity. An empty text shows a dash. */
  value: string;
  onChange(value: string): void;
  /** Called by the minus and plus buttons. Defaults to `onChange`. */
  onStep?(quantity: number): void;
  hasError: boolean;
  /** Greys a value that the user has yet to confirm. */
  isUnconfirmed?: boolean;
  onFocusChange(isFocused: boolean): void;
  inputRef?: Ref<TextInput>;
}

/** A quantity field between a minus and a plus button. From an empty field they give 0 and 1. */
export function Stepper({
  label,
  value,
  onChange,
  onStep = quantity => onChange(String(quantity)),
  hasError,
  isUnconfirmed = false,
  onFocusChange,
  inputRef,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(hasError, isFocused);
  const isEmpty = value === '';
  const { data: quantity = 0, success: isValid } = quantitySchema.safeParse(value);
  const inputStyle = {
    width: SIZE.touchTarget * fontScale,
    color: isUnconfirmed ? colors.secondaryText : colors.text,
  };

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
  }

  return (
    <Row style={[boxStyle, styles.stepper]}>
      <IconButton
        icon="minus"
        label={t('gear.decrease', { name: label })}
        isDisabled={quantity === 0 && !isEmpty}
        onPress={() => onStep(Math.max(0, quantity - 1))}
      />
      <OutlinedInput
        ref={inputRef}
        aria-label={label}
        value={value}
        placeholder="–"
        onChangeText={onChange}
        onFocusChange={changeFocus}
        // On Android, a centred single-line input keeps a drag from scrolling the list around it.
        multiline={Platform.OS === 'android'}
        submitBehavior="blurAndSubmit"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        style={[styles.input, inputStyle]}
      />
      <IconButton
        icon="plus"
        label={t('gear.increase', { name: label })}
        isDisabled={(!isValid && !isEmpty) || quantity === MAX_QUANTITY}
        onPress={() => onStep(quantity + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, paddingHorizontal: 0 },
  // The box around the buttons shows the border and the focus.
  input: {
    paddingHorizontal: 0,
    borderWidth: 0,
    outlineWidth: 0,
    textAlign: 'center',
    fontFamily: FONT_FAMILY.semiBold,
  },
});
