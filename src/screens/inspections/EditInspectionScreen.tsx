import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import type { InspectionLogEntry } from '../../domain/inspections/dueInspections';
import {
  buildInspectionFormSchema,
  type InspectionInput,
} from '../../domain/inspections/inspectionForm';
import { formatDate } from '../../domain/time/dates';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useInspectionRecord, useUpdateInspection } from '../../hooks/useInspections';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { Craft } from '../../types/entities';
import type { ScreenProps } from '../routes';
import { DeleteButton } from '../shared/DeleteButton';
import { FormContent } from '../shared/FormContent';
import { InspectionFields } from './InspectionFields';

type EditableFields = Omit<InspectionInput, 'craftIds'>;

function pickEditableFields({
  inspectedAt,
  inspectionKinds,
  inspectorName,
  isSkipped,
  notes,
}: EditableFields): EditableFields {
  return { inspectedAt, inspectionKinds, inspectorName, isSkipped, notes };
}

function EditInspectionForm({
  craft,
  record,
}: {
  craft: Craft;
  record: InspectionLogEntry;
}): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(buildInspectionFormSchema(useLocalDay().today), {
    ...pickEditableFields(record),
    craftIds: [craft.id],
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const updateInspection = useUpdateInspection();

  async function saveCorrection(input: InspectionInput): Promise<void> {
    await updateInspection(record.id, pickEditableFields(input));
    formScreen.closeScreen(t('inspections.form.corrected'));
  }

  async function voidRecord(): Promise<void> {
    await updateInspection(record.id, { isVoided: true });
    formScreen.closeScreen(t('inspections.form.removed'));
  }

  return (
    <>
      <CraftStrip craft={craft} />
      <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveCorrection)}>
        <InspectionFields form={form} />
        <DeleteButton
          formScreen={formScreen}
          label={t('inspections.form.remove')}
          question={t('inspections.form.removeTitle')}
          consequence={t('inspections.form.removeBody', { date: formatDate(record.inspectedAt) })}
          confirmLabel={t('common.remove')}
          onDelete={voidRecord}
        />
      </FormContent>
    </>
  );
}

export function EditInspectionScreen({ route }: ScreenProps<'EditInspection'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspections.form.editTitle')} backIcon="close">
      <QueryView query={useInspectionRecord(route.params.recordId)}>
        {data => <EditInspectionForm {...data} />}
      </QueryView>
    </Screen>
  );
}
