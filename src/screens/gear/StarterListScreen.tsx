import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import { FormCraftSelector } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { planCapacityChange, planStarterGear } from '../../domain/gear/gearPlans';
import type { VesselGear } from '../../domain/gear/gearViews';
import {
  getSelectedCraft,
  starterFormSchema,
  type StarterFormValues,
} from '../../domain/gear/starterForm';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useApplyStarterGear, useVesselGear } from '../../hooks/useGear';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { listIds } from '../../utils/collections';
import type { ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { useCapacityPrompt } from '../shared/useCapacityPrompt';
import { CapacityCard, ItemsCard } from './components/StarterCards';

function StarterListForm({ gear }: { gear: VesselGear }): ReactNode {
  const { t } = useTranslation();
  const { craftList, entries } = gear;
  const form = useSchemaForm(starterFormSchema, {
    craftIds: listIds(craftList),
    capacities: craftList.map(({ id, personCapacity }) => ({
      craftId: id,
      text: String(personCapacity ?? ''),
    })),
    excludedNames: [],
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const applyStarterGear = useApplyStarterGear();
  const promptCapacityChange = useCapacityPrompt();

  async function applyStarterList(values: StarterFormValues): Promise<void> {
    const selectedCraft = getSelectedCraft(craftList, values);
    const additions = planStarterGear(selectedCraft, gear).filter(
      ({ name }) => !values.excludedNames.includes(name),
    );
    const resizedCraft = selectedCraft.filter(
      craft => craft.personCapacity !== craftList.find(({ id }) => id === craft.id)?.personCapacity,
    );
    const gearChanges = resizedCraft.flatMap(craft =>
      planCapacityChange(
        craft,
        entries.filter(entry => entry.craftId === craft.id),
      ),
    );
    const count = await applyStarterGear(
      selectedCraft,
      additions,
      await promptCapacityChange(gearChanges),
    );
    formScreen.closeScreen(t('gear.starter.added', { count }));
  }

  return (
    <FormContent
      formScreen={formScreen}
      submitLabel={t('gear.starter.apply')}
      onSubmit={form.handleSubmit(applyStarterList)}
    >
      <Notice
        tone="warning"
        icon="clipboard-alert-outline"
        title={t('gear.starter.noticeTitle')}
        body={t('gear.starter.noticeBody')}
      />
      <Card>
        <FormCraftSelector
          form={form}
          name="craftIds"
          title={t('craft.title')}
          craftList={craftList}
        />
      </Card>
      <CapacityCard form={form} gear={gear} />
      <SectionHeading title={t('gear.starter.items')} />
      <ItemsCard form={form} gear={gear} />
    </FormContent>
  );
}

export function StarterListScreen({ route }: ScreenProps<'StarterList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('gear.starter.title')} backIcon="close">
      <QueryView query={useVesselGear(route.params.vesselKey)}>
        {gear => <StarterListForm gear={gear} />}
      </QueryView>
    </Screen>
  );
}
