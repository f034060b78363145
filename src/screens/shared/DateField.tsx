import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Field, useInputBoxStyle, type FieldProps } from '../../components/forms/Field';
import { Row } from '../../components/layout/Layout';
import { formatDate } from '../../domain/time/dates';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useServices } from '../../hooks/useServices';
import { SIZE } from '../../theme/tokens';
import type { CalendarDate } from '../../types/entities';

interface DateInputProps {
  label: string;
  value: CalendarDate | null;
  onChange(value: CalendarDate): void;
  /** Shown while `value` is null. */
  placeholder?: string;
  maximumDate?: CalendarDate;
  /** While there is a value, a clear button replaces the calendar icon. */
  onClear?(): void;
}

/** Opens the platform's date picker. Cancelling the picker changes nothing. */
export function DateInput({
  label,
  value,
  onChange,
  placeholder,
  maximumDate,
  onClear,
  hasError,
}: DateInputProps & { hasError: boolean }): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { today } = useLocalDay();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const boxStyle = useInputBoxStyle(hasError);
  const isClearable = value !== null && onClear !== undefined;
  const text = value ? formatDate(value) : (placeholder ?? t('common.chooseDate'));

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        onPress={() => setIsPickerOpen(true)}
        style={[boxStyle, isClearable && styles.clearableBox]}
      >
        <Row gap="xs" justify="space-between">
          <Text variant="input" color={value ? 'text' : 'secondaryText'}>
            {text}
          </Text>
          {!isClearable && <Icon name="calendar-outline" size="sm" />}
        </Row>
      </Touchable>
      {isClearable && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            color="secondaryText"
            label={t('gear.clearField', { label })}
            onPress={onClear}
          />
        </View>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={value ?? today}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

export function DateField({
  counter,
  hint,
  error,
  ...inputProps
}: DateInputProps & FieldProps): ReactNode {
  return (
    <Field label={inputProps.label} counter={counter} hint={hint} error={error}>
      <DateInput {...inputProps} hasError={Boolean(error)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  clearableBox: { paddingRight: SIZE.touchTarget },
  clearButton: { position: 'absolute', right: 0 },
});
