import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { QueryView } from '../../components/feedback/QueryView';
import { FormCraftSelector } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import type { CraftOverview } from '../../domain/craft/craftOverview';
import { listDueCraftIds } from '../../domain/inspections/dueList';
import {
  buildInspectionFormSchema,
  type InspectionInput,
} from '../../domain/inspections/inspectionForm';
import { useVesselOverview } from '../../hooks/useCraft';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useCreateInspections } from '../../hooks/useInspections';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { usePreference, useStores } from '../../hooks/useStores';
import type { RouteParams, ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { InspectionFields } from './InspectionFields';
import { useCorrectionPrompt } from './useCorrectionPrompt';

/** Without a `craftId`, the user selects any number of the vessel's craft. */
function NewInspectionForm({
  overviews,
  craftId,
  kind,
}: RouteParams['NewInspection'] & { overviews: CraftOverview[] }): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { haptics } = useServices();
  const { preferences } = useStores();
  const craftList = overviews.map(({ craft }) => craft);
  const inspectionKinds = [kind ?? 'ROUTINE'];
  const fixedCraft =
    craftList.length === 1 ? craftList[0] : craftList.find(({ id }) => id === craftId);
  const form = useSchemaForm(buildInspectionFormSchema(today), {
    craftIds: fixedCraft ? [fixedCraft.id] : listDueCraftIds(overviews, inspectionKinds),
    inspectedAt: today,
    inspectionKinds,
    inspectorName: usePreference('inspectorName'),
    isSkipped: false,
    notes: '',
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const createInspections = useCreateInspections();
  const confirmCorrection = useCorrectionPrompt(craftList);

  async function saveInspection(input: InspectionInput): Promise<void> {
    if (!(await confirmCorrection(input))) {
      return;
    }
    await createInspections(input);
    preferences.setState({ inspectorName: input.inspectorName });
    haptics.triggerFeedback('success');
    formScreen.closeScreen(
      t(input.isSkipped ? 'inspections.form.savedNotDone' : 'inspections.form.saved', {
        count: input.craftIds.length,
      }),
    );
  }

  return (
    <>
      {fixedCraft && <CraftStrip craft={fixedCraft} />}
      <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveInspection)}>
        <InspectionFields
          form={form}
          craftList={fixedCraft ? [fixedCraft] : craftList}
          maximumDate={today}
          hasDefaultKind={kind === undefined}
        >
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
      <QueryView query={useVesselOverview(params.vesselKey)}>
        {overviews => <NewInspectionForm overviews={overviews} {...params} />}
      </QueryView>
    </Screen>
  );
}
