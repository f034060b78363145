import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { isFutureDate } from '../../domain/inspections/dueInspections';
import {
  buildInspectionFormSchema,
  getMaximumDate,
  type InspectionInput,
} from '../../domain/inspections/inspectionForm';
import type { InspectionRecordData } from '../../domain/inspections/inspectionViews';
import { formatDate } from '../../domain/time/dates';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useInspectionRecord, useUpdateInspection } from '../../hooks/useInspections';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../routes';
import { DeleteButton } from '../shared/DeleteButton';
import { FormContent } from '../shared/FormContent';
import { CheckResultsCard } from './CheckResultsCard';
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

function EditInspectionForm({ craft, record, isSettingDueDate }: InspectionRecordData): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const maximumDate = getMaximumDate(record.inspectedAt, today);
  const form = useSchemaForm(buildInspectionFormSchema(maximumDate), {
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
        {isFutureDate(record.inspectedAt, today) && (
          <Notice
            tone="warning"
            icon="calendar-alert"
            title={t('inspections.futureDate')}
            body={t('inspections.form.futureBody')}
          />
        )}
        <InspectionFields form={form} craftList={[craft]} maximumDate={maximumDate}>
          <CheckResultsCard record={record} />
        </InspectionFields>
        <DeleteButton
          formScreen={formScreen}
          label={t('inspections.form.remove')}
          question={t('inspections.form.removeTitle')}
          consequence={t(
            isSettingDueDate ? 'inspections.form.removeDueDateBody' : 'inspections.form.removeBody',
            { date: formatDate(record.inspectedAt) },
          )}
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
