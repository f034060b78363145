import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { Chip, ChipGroup } from '../../../components/controls/Chip';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { getCompletedDate, getDefectAgeDays } from '../../../domain/defects/defectAge';
import type { DefectFormData } from '../../../domain/defects/defectViews';
import { formatDate } from '../../../domain/time/dates';
import type { DefectForm } from '../../../hooks/useDefectDraft';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { joinDetails } from '../../../i18n/format';
import { DEFECT_STATUSES, type Defect } from '../../../types/entities';
import { DateField } from '../../shared/DateField';

function DefectDates({ defect }: { defect: Defect }): ReactNode {
  const { t } = useTranslation();
  const localDay = useLocalDay();
  const completedDate = getCompletedDate(defect, localDay.timeZone);
  return (
    <Caption>
      {joinDetails([
        t('defects.reportedOn', { date: formatDate(defect.reportedAt) }),
        completedDate && t('defects.completedOn', { date: formatDate(completedDate) }),
        t(completedDate ? 'defects.wasOpen' : 'defects.daysOpen', {
          count: getDefectAgeDays(defect, localDay),
        }),
      ])}
    </Caption>
  );
}

/** Department, work order, dates and status. */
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
  const { field: statusField } = useController({ control, name: 'status' });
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
        {!defect && (
          <DateField
            label={t('defects.form.reported')}
            value={dateField.value}
            onChange={date => dateField.onChange(date)}
            maximumDate={today}
            error={dateState.error?.message}
          />
        )}
      </EqualColumns>
      {!defect && <Caption>{t('defects.form.reportedHint')}</Caption>}
      <Field label={t('defects.form.status')}>
        <ChoiceChips
          options={DEFECT_STATUSES}
          value={statusField.value}
          getLabel={status => t(`defects.statuses.${status}`)}
          onChange={status => statusField.onChange(status)}
        />
      </Field>
      {defect && <DefectDates defect={defect} />}
    </Card>
  );
}
