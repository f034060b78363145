import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CraftSelector } from '../../components/craft/CraftSelector';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import { QueryView } from '../../components/feedback/QueryView';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { listDueCraftIds } from '../../domain/inspections/dueList';
import {
  buildRoundSetupSchema,
  type InspectionSetup,
} from '../../domain/inspections/inspectionForm';
import { createRound, isRoundComplete } from '../../domain/rounds/round';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useLocalDay } from '../../hooks/useLocalDay';
import {
  useNewRoundData,
  useStartRound,
  useVesselRound,
  type NewRoundData,
} from '../../hooks/useRound';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { usePreference, useStores } from '../../hooks/useStores';
import { INSPECTION_KINDS, type InspectionKind } from '../../types/entities';
import { listIds, toggleItem } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { InspectionSetupCard } from '../inspections/InspectionSetupCard';
import type { RouteParams, ScreenProps } from '../routes';
import { FormContent } from '../shared/FormContent';
import { RoundLinksCard } from './components/RoundLinksCard';

/** Without a `craftId`, the selection follows the due craft until the user changes it. */
function NewRoundForm({
  vesselKey,
  craftId,
  overviews,
  checkItems,
}: RouteParams['NewRound'] & NewRoundData): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const { clock } = useServices();
  const { preferences } = useStores();
  const requestConfirmation = useConfirmation();
  const startRound = useStartRound();
  const previousRound = useVesselRound(vesselKey).data?.round;
  const craftList = overviews.map(({ craft }) => craft);
  const [isFollowingDueCraft, setIsFollowingDueCraft] = useState(craftId === undefined);

  function listDefaultCraftIds(kinds: InspectionKind[]): string[] {
    const dueCraftIds = listDueCraftIds(overviews, kinds);
    return dueCraftIds.length > 0 ? dueCraftIds : listIds(craftList);
  }

  const form = useSchemaForm(buildRoundSetupSchema(today), {
    craftIds: craftId ? [craftId] : listDefaultCraftIds(['ROUTINE']),
    inspectedAt: today,
    inspectionKinds: ['ROUTINE'],
    inspectorName: usePreference('inspectorName'),
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const { field: craftField, fieldState: craftState } = useController({
    control: form.control,
    name: 'craftIds',
  });
  const selectedKinds = useWatch({ control: form.control, name: 'inspectionKinds' });
  const selectedCraft = craftList.filter(({ id }) => craftField.value.includes(id));
  const describedCraft = selectedCraft.length > 0 ? selectedCraft : craftList;
  const offeredKinds = INSPECTION_KINDS.filter(
    kind =>
      kind === 'ROUTINE' ||
      selectedKinds.includes(kind) ||
      checkItems.some(check => check.isEnabled && check.inspectionKind === kind),
  );
  const hasDueCraft = listDueCraftIds(overviews, selectedKinds).length > 0;
  const dueHint = t(hasDueCraft ? 'inspections.round.dueTicked' : 'inspections.round.noneDue');

  function toggleKind(kinds: InspectionKind[], kind: InspectionKind): InspectionKind[] {
    const nextKinds = toggleItem(kinds, kind);
    if (isFollowingDueCraft) {
      craftField.onChange(listDefaultCraftIds(nextKinds));
    }
    return nextKinds;
  }

  function selectCraft(craftIds: string[]): void {
    setIsFollowingDueCraft(false);
    craftField.onChange(craftIds);
  }

  async function confirmReplacement(): Promise<boolean> {
    if (!previousRound || isRoundComplete(previousRound)) {
      return true;
    }
    return requestConfirmation({
      title: t('inspections.round.replace.title'),
      body: t('inspections.round.replace.body'),
      confirmLabel: t('inspections.round.replace.confirm'),
    });
  }

  async function startAndOpen(setup: InspectionSetup): Promise<void> {
    if (!(await confirmReplacement())) {
      return;
    }
    const roundId = previousRound?.id ?? createId();
    await startRound(
      createRound(roundId, { ...setup, craftIds: listIds(selectedCraft) }, clock.getNow()),
    );
    preferences.setState({ inspectorName: setup.inspectorName });
    // Reuses a Round route that is already in the stack, because two would overwrite one draft.
    formScreen.closeScreen(undefined, () =>
      navigation.dispatch(StackActions.popTo('Round', { vesselKey })),
    );
  }

  return (
    <>
      {craftList.length === 1 && <CraftStrip craft={craftList[0]} />}
      <FormContent
        formScreen={formScreen}
        submitLabel={t('inspections.round.start')}
        onSubmit={form.handleSubmit(startAndOpen)}
      >
        <FormProvider {...form}>
          <InspectionSetupCard
            kinds={offeredKinds}
            craftList={describedCraft}
            maximumDate={today}
            toggleKind={toggleKind}
          />
        </FormProvider>
        {craftList.length > 1 && (
          <Card>
            <CraftSelector
              title={t('craft.title')}
              hint={
                isFollowingDueCraft
                  ? dueHint
                  : t('inspections.round.tickedCount', { count: selectedCraft.length })
              }
              craftList={craftList}
              selectedIds={craftField.value}
              onChange={selectCraft}
              error={craftState.error?.message}
            />
          </Card>
        )}
        <RoundLinksCard checkItems={checkItems} kinds={selectedKinds} craftList={describedCraft} />
      </FormContent>
    </>
  );
}

export function NewRoundScreen({ route: { params } }: ScreenProps<'NewRound'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspections.round.new')} backIcon="close">
      <QueryView query={useNewRoundData(params.vesselKey)}>
        {data => <NewRoundForm {...params} {...data} />}
      </QueryView>
    </Screen>
  );
}
