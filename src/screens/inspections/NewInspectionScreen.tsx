import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { QueryView } from '../../components/feedback/QueryView';
import { FormCraftSelector } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import {
  buildInspectionFormSchema,
  type InspectionInput,
} from '../../domain/inspections/inspectionForm';
import { useVesselCraft } from '../../hooks/useCraft';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useCreateInspections } from '../../hooks/useInspections';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { usePreference, useStores } from '../../hooks/useStores';
import type { Craft } from '../../types/entities';
import type { RouteParams, ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { InspectionFields } from './InspectionFields';

/** Without a `craftId`, the user selects any number of the vessel's craft. */
function NewInspectionForm({
  craftList,
  craftId,
  kind = 'ROUTINE',
}: RouteParams['NewInspection'] & { craftList: Craft[] }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { haptics } = useServices();
  const { preferences } = useStores();
  const fixedCraft =
    craftList.length === 1 ? craftList[0] : craftList.find(({ id }) => id === craftId);
  const form = useSchemaForm(buildInspectionFormSchema(today), {
    craftIds: fixedCraft ? [fixedCraft.id] : [],
    inspectedAt: today,
    inspectionKinds: [kind],
    inspectorName: usePreference('inspectorName'),
    isSkipped: false,
    notes: '',
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const createInspections = useCreateInspections();

  async function saveInspection(input: InspectionInput): Promise<void> {
    await createInspections(input);
    preferences.setState({ inspectorName: input.inspectorName });
    haptics.triggerFeedback('success');
    formScreen.closeScreen(t('inspections.form.saved', { count: input.craftIds.length }));
  }

  return (
    <>
      {fixedCraft && <CraftStrip craft={fixedCraft} />}
      <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveInspection)}>
        <InspectionFields form={form}>
          {!fixedCraft && (
            <Card>
              <FormCraftSelector
                form={form}
                name="craftIds"
                title={t('craft.title')}
                craftList={craftList}
              />
            </Card>
          )}
        </InspectionFields>
      </FormContent>
    </>
  );
}

export function NewInspectionScreen({
  route: { params },
}: ScreenProps<'NewInspection'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspections.done')} backIcon="close">
      <QueryView query={useVesselCraft(params.vesselKey)}>
        {craftList => <NewInspectionForm craftList={craftList} {...params} />}
      </QueryView>
    </Screen>
  );
}
