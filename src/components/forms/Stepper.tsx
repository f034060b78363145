import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { MAX_QUANTITY, quantitySchema } from '../../domain/gear/gearForms';
import { useColors } from '../../theme/ThemeProvider';
import { FONT_FAMILY, RADIUS, SPACING } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Layout';
import { OutlinedInput } from './TextField';

interface StepperProps {
  label: string;
  /** The text of the field, which may not be a valid quantity. */
  value: string;
  onChange(value: string): void;
  /** Called by the minus and plus buttons. Defaults to `onChange`. */
  onStep?(quantity: number): void;
  hasError: boolean;
  onFocusChange(isFocused: boolean): void;
  inputRef?: Ref<TextInput>;
}

/** A quantity field between a minus and a plus button. */
export function Stepper({
  label,
  value,
  onChange,
  onStep = quantity => onChange(String(quantity)),
  hasError,
  onFocusChange,
  inputRef,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { data: quantity = 0, success: isValid } = quantitySchema.safeParse(value);
  return (
    <Row isFlexible style={[styles.stepper, { backgroundColor: colors.inset }]}>
      <IconButton
        icon="minus"
        label={t('gear.decrease', { name: label })}
        isDisabled={quantity === 0}
        onPress={() => onStep(quantity - 1)}
      />
      <OutlinedInput
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        hasError={hasError}
        onFocusChange={onFocusChange}
        // On Android, a centred single-line input keeps a drag from scrolling the list around it.
        multiline={Platform.OS === 'android'}
        submitBehavior="blurAndSubmit"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        style={styles.input}
      />
      <IconButton
        icon="plus"
        label={t('gear.increase', { name: label })}
        isDisabled={!isValid || quantity === MAX_QUANTITY}
        onPress={() => onStep(quantity + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, borderRadius: RADIUS.field },
  input: {
    flex: 1,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
    fontFamily: FONT_FAMILY.semiBold,
  },
});
