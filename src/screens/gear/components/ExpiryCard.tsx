import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import type { Form } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import type { GearEntryFormValues, GearEntryInput } from '../../../domain/gear/gearForms';
import { useLocalDay } from '../../../hooks/useLocalDay';
import type { CalendarDate } from '../../../types/entities';
import { DateField } from '../../shared/DateField';
import { MonthPicker } from './MonthPicker';

export function ExpiryCard({
  form,
}: {
  form: Form<GearEntryFormValues, GearEntryInput>;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { field, fieldState } = useController({ control: form.control, name: 'expiresAt' });
  const [isMonthPickerOpen, setIsMonthPickerOpen] = useState(false);

  function changeDate(date: CalendarDate | null): void {
    setIsMonthPickerOpen(false);
    field.onChange(date);
  }

  return (
    <Card>
      <DateField
        label={t('gear.earliestExpiry')}
        placeholder={t('gear.statuses.NO_DATE')}
        value={field.value}
        onChange={changeDate}
        error={fieldState.error?.message}
      />
      <ChipGroup>
        <Chip
          role="button"
          icon="calendar-month-outline"
          label={t('gear.entryForm.byMonth')}
          onPress={() => setIsMonthPickerOpen(true)}
        />
        {field.value !== null && (
          <Chip
            role="button"
            icon="close"
            label={t('gear.entryForm.clearDate')}
            onPress={() => changeDate(null)}
          />
        )}
      </ChipGroup>
      {isMonthPickerOpen && (
        <MonthPicker
          value={field.value}
          today={today}
          onConfirm={changeDate}
          onCancel={() => setIsMonthPickerOpen(false)}
        />
      )}
    </Card>
  );
}
