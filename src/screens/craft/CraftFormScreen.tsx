import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { buildCraftFormSchema } from '../../domain/craft/craftForm';
import { listVesselNames } from '../../domain/craft/vessels';
import { planCapacityChange } from '../../domain/gear/gearPlans';
import { useCraftFormData, type CraftFormData } from '../../hooks/useCraft';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { CopyCountCard } from './components/CopyCountCard';
import { CraftIdentityCard } from './components/CraftIdentityCard';
import { CraftScheduleCards } from './components/CraftScheduleCards';
import { DeleteCraftButton } from './components/DeleteCraftButton';
import { getCopiedCraftValues, getInitialCraftValues } from './craftFormValues';
import { useSaveCraft } from './useSaveCraft';

interface CraftFormProps {
  data: CraftFormData;
  /** With it, `data.craft` is the original and Save creates new craft. */
  isCopy?: boolean;
  /** The vessel that a new craft starts with. */
  vesselKey?: string;
}

function CraftForm({ data, isCopy = false, vesselKey }: CraftFormProps): ReactNode {
  const { t } = useTranslation();
  const { craft, allCraft, gearEntries, recordCounts } = data;
  const editedCraft = isCopy ? null : craft;
  const form = useSchemaForm(
    buildCraftFormSchema(allCraft.filter(({ id }) => id !== editedCraft?.id)),
    isCopy ? getCopiedCraftValues(data) : getInitialCraftValues(data, vesselKey),
  );
  const formScreen = useFormScreen(form.formState.isDirty);
  const saveCraft = useSaveCraft(data, isCopy, formScreen);
  const saveWithGearOffer = form.handleSubmit(output => saveCraft(output, { offersGear: true }));

  return (
    <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(output => saveCraft(output))}>
      {isCopy && craft && (
        <CopyCountCard
          form={form}
          original={craft}
          allCraft={allCraft}
          hasGear={gearEntries.length > 0}
        />
      )}
      <CraftIdentityCard
        form={form}
        vesselNames={listVesselNames(allCraft)}
        isNew={craft === null}
      />
      {editedCraft && planCapacityChange(editedCraft, gearEntries).length > 0 && (
        <Notice
          icon="lifebuoy"
          title={t('craft.capacityChange.mismatch', { count: editedCraft.personCapacity ?? 0 })}
          actions={[
            {
              label: t('craft.capacityChange.review'),
              onPress: () => formScreen.runTask(saveWithGearOffer),
            },
          ]}
        />
      )}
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
  const { craftId, vesselKey } = route.params;
  return (
    <Screen title={t(craftId ? 'craft.edit' : 'craft.form.newTitle')} backIcon="close">
      <QueryView query={useCraftFormData(craftId)}>
        {data => <CraftForm data={data} vesselKey={vesselKey} />}
      </QueryView>
    </Screen>
  );
}
