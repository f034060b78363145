import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { buildCraftFormSchema, type CraftInput } from '../../domain/craft/craftForm';
import { getVesselKey, listVesselNames } from '../../domain/craft/vessels';
import { planCapacityChange } from '../../domain/gear/gearPlans';
import {
  useCraftFormData,
  useCreateCraft,
  useUpdateCraft,
  type CraftFormData,
} from '../../hooks/useCraft';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useShowVessel } from '../../hooks/useShowVessel';
import { usePreference } from '../../hooks/useStores';
import type { ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { useCapacityPrompt } from '../shared/useCapacityPrompt';
import { CraftIdentityCard } from './components/CraftIdentityCard';
import { CraftScheduleCards } from './components/CraftScheduleCards';
import { DeleteCraftButton } from './components/DeleteCraftButton';
import { getCopiedCraftValues, getInitialCraftValues } from './craftFormValues';

/** With `isCopy`, `data.craft` is the original and Save creates a new craft. */
function CraftForm({ data, isCopy = false }: { data: CraftFormData; isCopy?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shownVesselKey = usePreference('vesselKey');
  const { allCraft, gearEntries, recordCounts } = data;
  const editedCraft = isCopy ? null : data.craft;
  const form = useSchemaForm(
    buildCraftFormSchema(allCraft.filter(({ id }) => id !== editedCraft?.id)),
    isCopy ? getCopiedCraftValues(data) : getInitialCraftValues(data, shownVesselKey),
  );
  const formScreen = useFormScreen(form.formState.isDirty);
  const createCraft = useCreateCraft();
  const updateCraft = useUpdateCraft();
  const promptCapacityChange = useCapacityPrompt();
  const showVessel = useShowVessel();

  async function saveCraft(input: CraftInput): Promise<void> {
    const gearChanges = await promptCapacityChange(
      input.personCapacity === data.craft?.personCapacity
        ? []
        : planCapacityChange(input, gearEntries),
    );
    const message = t('common.saved', { name: input.name });
    if (editedCraft) {
      await updateCraft(editedCraft.id, input, gearChanges);
      formScreen.closeScreen(message);
    } else {
      await createCraft(input, gearEntries, gearChanges);
      formScreen.closeScreen(message, () => navigation.dispatch(StackActions.popToTop()));
    }
    if (!editedCraft || getVesselKey(editedCraft) !== getVesselKey(input)) {
      showVessel(getVesselKey(input));
    }
  }

  return (
    <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveCraft)}>
      {isCopy && (
        <Notice
          icon="content-copy"
          title={t('craft.copy.noticeTitle', { name: data.craft?.name })}
          body={t('craft.copy.noticeBody')}
        />
      )}
      <CraftIdentityCard
        form={form}
        vesselNames={listVesselNames(allCraft)}
        isNew={data.craft === null}
      />
      <CraftScheduleCards form={form} />
      {editedCraft && recordCounts && (
        <DeleteCraftButton
          craft={editedCraft}
          recordCounts={recordCounts}
          formScreen={formScreen}
        />
      )}
    </FormContent>
  );
}

export function CopyCraftScreen({ route }: ScreenProps<'CopyCraft'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('craft.copy.action')} backIcon="close">
      <QueryView query={useCraftFormData(route.params.craftId)}>
        {data => <CraftForm data={data} isCopy />}
      </QueryView>
    </Screen>
  );
}

export function CraftFormScreen({ route }: ScreenProps<'CraftForm'>): ReactNode {
  const { t } = useTranslation();
  const { craftId } = route.params;
  return (
    <Screen title={t(craftId ? 'craft.edit' : 'craft.form.newTitle')} backIcon="close">
      <QueryView query={useCraftFormData(craftId)}>{data => <CraftForm data={data} />}</QueryView>
    </Screen>
  );
}
