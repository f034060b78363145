import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSwitchRow, FormTextField, type Form } from '../../components/forms/FormFields';
import { Card, ListCard } from '../../components/layout/Card';
import {
  MAX_INSPECTION_NOTES_LENGTH,
  type InspectionInput,
} from '../../domain/inspections/inspectionForm';
import {
  INSPECTION_KINDS,
  type CalendarDate,
  type Craft,
  type InspectionKind,
} from '../../types/entities';
import { toggleItem } from '../../utils/collections';
import { InspectionSetupCard } from './InspectionSetupCard';

interface InspectionFieldsProps {
  form: Form<InspectionInput, InspectionInput>;
  craftList: readonly Craft[];
  maximumDate: CalendarDate;
  /** True if the user did not choose the initial kind. The first other kind then replaces it. */
  hasDefaultKind?: boolean;
}

/** The fields that a new and a corrected record share. `children` follow the kind and the date. */
export function InspectionFields({
  form,
  craftList,
  maximumDate,
  hasDefaultKind = false,
  children,
}: PropsWithChildren<InspectionFieldsProps>): ReactNode {
  const { t } = useTranslation();
  const [isKindChosen, setIsKindChosen] = useState(!hasDefaultKind);
  const isSkipped = useWatch({ control: form.control, name: 'isSkipped' });

  function toggleKind(kinds: InspectionKind[], kind: InspectionKind): InspectionKind[] {
    setIsKindChosen(true);
    return isKindChosen || kinds.includes(kind) ? toggleItem(kinds, kind) : [kind];
  }

  return (
    <>
      <FormProvider {...form}>
        <InspectionSetupCard
          kinds={INSPECTION_KINDS}
          craftList={craftList}
          maximumDate={maximumDate}
          toggleKind={toggleKind}
          onSubmitInspector={() => form.setFocus('notes')}
        />
      </FormProvider>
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
