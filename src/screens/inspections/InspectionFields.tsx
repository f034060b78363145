import type { PropsWithChildren, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { Field } from '../../components/forms/Field';
import { FormSwitchRow, FormTextField, type Form } from '../../components/forms/FormFields';
import { Card, ListCard } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import {
  MAX_INSPECTION_NOTES_LENGTH,
  type InspectionInput,
} from '../../domain/inspections/inspectionForm';
import { useLocalDay } from '../../hooks/useLocalDay';
import { INSPECTION_KINDS } from '../../types/entities';
import { toggleItem } from '../../utils/collections';
import { DateField } from '../shared/DateField';

/** The fields that a new and a corrected record share. `children` follow the kind and the date. */
export function InspectionFields({
  form,
  children,
}: PropsWithChildren<{ form: Form<InspectionInput, InspectionInput> }>): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { control } = form;
  const { field: kindsField, fieldState: kindsState } = useController({
    control,
    name: 'inspectionKinds',
  });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'inspectedAt',
  });
  const isSkipped = useWatch({ control, name: 'isSkipped' });

  return (
    <>
      <Card>
        <Field label={t('inspections.form.kinds')} error={kindsState.error?.message}>
          <ChipGroup>
            {INSPECTION_KINDS.map(kind => (
              <Chip
                key={kind}
                role="checkbox"
                label={t(`inspections.shortKinds.${kind}`)}
                isSelected={kindsField.value.includes(kind)}
                onPress={() => kindsField.onChange(toggleItem(kindsField.value, kind))}
              />
            ))}
          </ChipGroup>
        </Field>
        <EqualColumns minColumnWidth={150}>
          <DateField
            label={t('inspections.form.date')}
            value={dateField.value}
            onChange={date => dateField.onChange(date)}
            maximumDate={today}
            error={dateState.error?.message}
          />
          <FormTextField
            form={form}
            name="inspectorName"
            nextName="notes"
            label={t('inspections.inspector')}
            placeholder={t('inspections.inspectorPlaceholder')}
            autoCapitalize="words"
          />
        </EqualColumns>
      </Card>
      {children}
      <ListCard>
        <FormSwitchRow
          form={form}
          name="isSkipped"
          icon="weather-windy"
          title={t('inspections.notDone')}
          subtitle={t('inspections.form.skippedHint')}
        />
      </ListCard>
      <Card>
        <FormTextField
          form={form}
          name="notes"
          multiline
          characterLimit={MAX_INSPECTION_NOTES_LENGTH}
          label={t(isSkipped ? 'inspections.form.reason' : 'common.notes')}
          placeholder={t(
            isSkipped ? 'inspections.form.reasonPlaceholder' : 'inspections.form.notesPlaceholder',
          )}
        />
      </Card>
    </>
  );
}
