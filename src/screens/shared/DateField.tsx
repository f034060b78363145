import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Touchable } from '../../components/controls/Touchable';
import { Field, useInputBoxStyle, type FieldProps } from '../../components/forms/Field';
import { Row } from '../../components/layout/Layout';
import { formatDate } from '../../domain/time/dates';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useServices } from '../../hooks/useServices';
import type { CalendarDate } from '../../types/entities';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange(value: CalendarDate): void;
  /** Shown while `value` is null. */
  placeholder?: string;
  maximumDate?: CalendarDate;
}

/** Opens the platform's date picker. Cancelling the picker changes nothing. */
export function DateField({
  value,
  onChange,
  placeholder,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { today } = useLocalDay();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const boxStyle = useInputBoxStyle(Boolean(fieldProps.error));
  const text = value ? formatDate(value) : (placeholder ?? t('common.chooseDate'));

  function confirmDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={() => setIsPickerOpen(true)}
        style={boxStyle}
      >
        <Row gap="xs" justify="space-between">
          <Text variant="input" color={value ? 'text' : 'secondaryText'}>
            {text}
          </Text>
          <Icon name="calendar-outline" size="sm" />
        </Row>
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={value ?? today}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
