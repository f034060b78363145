import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { buildCraftFormSchema, type CraftInput } from '../../domain/craft';
import { getVesselKey, listVesselNames } from '../../domain/vessels';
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
import type { ScreenProps } from '../../types/routes';
import { FormContent } from '../shared/FormContent';
import { CraftIdentityCard } from './components/CraftIdentityCard';
import { CraftScheduleCards } from './components/CraftScheduleCards';
import { DeleteCraftButton } from './components/DeleteCraftButton';
import { getInitialCraftValues } from './craftFormValues';

function CraftForm({ data }: { data: CraftFormData }): ReactNode {
  const { t } = useTranslation();
  const { craft, allCraft, recordCounts } = data;
  const otherCraft = allCraft.filter(({ id }) => id !== craft?.id);
  const form = useSchemaForm(
    buildCraftFormSchema(otherCraft),
    getInitialCraftValues(data, usePreference('vesselKey')),
  );
  const formScreen = useFormScreen(form.formState.isDirty);
  const createCraft = useCreateCraft();
  const updateCraft = useUpdateCraft();
  const showVessel = useShowVessel();

  async function saveCraft(input: CraftInput): Promise<void> {
    await (craft ? updateCraft(craft.id, input) : createCraft(input));
    showVessel(getVesselKey(input));
    formScreen.closeScreen(t('common.saved', { name: input.name }));
  }

  return (
    <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveCraft)}>
      <CraftIdentityCard
        form={form}
        vesselNames={listVesselNames(allCraft)}
        isNew={craft === null}
      />
      <CraftScheduleCards form={form} />
      {craft && recordCounts && (
        <DeleteCraftButton craft={craft} recordCounts={recordCounts} formScreen={formScreen} />
      )}
    </FormContent>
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
