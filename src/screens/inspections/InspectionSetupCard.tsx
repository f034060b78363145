import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import type { InspectionSetup } from '../../domain/inspections/inspectionForm';
import { getKindLabel } from '../../i18n/inspectionText';
import type { CalendarDate, Craft, InspectionKind } from '../../types/entities';
import { DateField } from '../shared/DateField';

interface InspectionSetupCardProps {
  /** The kinds to offer. */
  kinds: readonly InspectionKind[];
  craftList: readonly Craft[];
  maximumDate: CalendarDate;
  /** Returns the selection after a tap on `kind`. */
  toggleKind(selectedKinds: InspectionKind[], kind: InspectionKind): InspectionKind[];
  /** Gives the inspector field a Next key. */
  onSubmitInspector?(): void;
}

/** Edits the kinds, date and inspector of the form in the surrounding `FormProvider`. */
export function InspectionSetupCard({
  kinds,
  craftList,
  maximumDate,
  toggleKind,
  onSubmitInspector,
}: InspectionSetupCardProps): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<InspectionSetup>();
  const { control } = form;
  const { field: kindsField, fieldState: kindsState } = useController({
    control,
    name: 'inspectionKinds',
  });
  const { field: dateField, fieldState: dateState } = useController({
    control,
    name: 'inspectedAt',
  });

  return (
    <Card>
      <Field label={t('inspections.form.kinds')} error={kindsState.error?.message}>
        <ChipGroup>
          {kinds.map(kind => (
            <Chip
              key={kind}
              role="checkbox"
              label={getKindLabel(kind, craftList)}
              isSelected={kindsField.value.includes(kind)}
              onPress={() => kindsField.onChange(toggleKind(kindsField.value, kind))}
            />
          ))}
        </ChipGroup>
      </Field>
      <EqualColumns minColumnWidth={150}>
        <DateField
          label={t('inspections.form.date')}
          value={dateField.value}
          onChange={date => dateField.onChange(date)}
          maximumDate={maximumDate}
          error={dateState.error?.message}
        />
        <FormTextField
          form={form}
          name="inspectorName"
          label={t('inspections.inspector')}
          placeholder={t('inspections.inspectorPlaceholder')}
          autoCapitalize="words"
          returnKeyType={onSubmitInspector ? 'next' : 'done'}
          submitBehavior={onSubmitInspector ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onSubmitInspector}
        />
      </EqualColumns>
    </Card>
  );
}
