import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import type { DefectFormData } from '../../../domain/defects/defectViews';
import type { DefectForm } from '../../../hooks/useDefectDraft';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { DateField } from '../../shared/DateField';

/** Department, work order and dates. */
export function DefectDetailsCard({
  form,
  data: { departments, defect },
}: {
  form: DefectForm;
  data: DefectFormData;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { control } = form;
  const { field: departmentField } = useController({ control, name: 'departmentId' });
  const { field: dueField } = useController({ control, name: 'dueAt' });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'reportedAt',
  });

  return (
    <Card>
      {departments.length > 0 && (
        <Field label={t('defects.form.department')}>
          <ChipGroup>
            {departments.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                isSelected={id === departmentField.value}
                onPress={() => departmentField.onChange(id === departmentField.value ? null : id)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <EqualColumns minColumnWidth={150}>
        <FormTextField
          form={form}
          name="workOrderNo"
          label={t('defects.form.workOrder')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        <DateField
          label={t('defects.form.dueDate')}
          placeholder={t('defects.form.noDueDate')}
          value={dueField.value}
          onChange={date => dueField.onChange(date)}
          onClear={() => dueField.onChange(null)}
        />
      </EqualColumns>
      {!defect && (
        <DateField
          label={t('defects.form.reported')}
          hint={t('defects.form.reportedHint')}
          value={dateField.value}
          onChange={date => dateField.onChange(date)}
          maximumDate={today}
          error={dateState.error?.message}
        />
      )}
    </Card>
  );
}
