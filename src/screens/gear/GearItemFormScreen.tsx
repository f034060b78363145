import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { QueryView } from '../../components/feedback/QueryView';
import {
  FormCraftSelector,
  FormNumberField,
  FormSwitchRow,
  FormTextField,
} from '../../components/forms/FormFields';
import { Card, ListCard } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Screen } from '../../components/layout/Screen';
import {
  buildGearItemSchema,
  type GearItemFormValues,
  type GearItemInput,
} from '../../domain/gear/gearForms';
import { tracksExpiry, type GearEntryWithItem } from '../../domain/gear/gearStatus';
import type { GearItemFormData } from '../../domain/gear/gearViews';
import { getVesselRequiredQty } from '../../domain/gear/requiredQty';
import { useFormScreen } from '../../hooks/useFormScreen';
import {
  useAddGearItem,
  useDeleteGearItem,
  useGearItemFormData,
  useUpdateGearItem,
} from '../../hooks/useGear';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../routes';
import { DeleteButton } from '../shared/DeleteButton';
import { FormContent } from '../shared/FormContent';
import { NamesakeNotice, RemovedDatesNotice, RequiredQtyHint } from './components/ItemNotices';

function getInitialValues(
  entries: GearEntryWithItem[],
  craftId: string | undefined,
  defaultUnit: string,
): GearItemFormValues {
  if (entries.length === 0) {
    return {
      name: '',
      unit: defaultUnit,
      requiredQty: '1',
      hasExpiry: false,
      craftIds: craftId ? [craftId] : [],
    };
  }
  const [{ name, unit }] = entries;
  return {
    name,
    unit,
    requiredQty: String(getVesselRequiredQty(entries)),
    hasExpiry: entries.some(tracksExpiry),
    craftIds: [],
  };
}

function GearItemForm({ data, craftId }: { data: GearItemFormData; craftId?: string }): ReactNode {
  const { t } = useTranslation();
  const { craftList, entries } = data;
  const isNew = entries.length === 0;
  const isSharedWithOtherVessels =
    !isNew && data.otherVesselItemIds.includes(entries[0].gearItemId);
  const form = useSchemaForm(
    buildGearItemSchema(data),
    getInitialValues(entries, craftId, t('gear.itemForm.defaultUnit')),
  );
  const formScreen = useFormScreen(form.formState.isDirty);
  const addGearItem = useAddGearItem();
  const updateGearItem = useUpdateGearItem();
  const deleteGearItem = useDeleteGearItem();
  const unequippedCraft = craftList.filter(
    craft => !entries.some(entry => entry.craftId === craft.id),
  );

  async function saveItem(input: GearItemInput): Promise<void> {
    if (isNew) {
      const count = await addGearItem(input);
      formScreen.closeScreen(t('gear.itemForm.added', { name: input.name, count }));
    } else {
      await updateGearItem(entries, input);
      formScreen.closeScreen(t('common.saved', { name: input.name }));
    }
  }

  async function deleteItem(): Promise<void> {
    await deleteGearItem(entries);
    formScreen.closeScreen(t('common.deleted', { name: entries[0].name }));
  }

  return (
    <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveItem)}>
      {isSharedWithOtherVessels && (
        <Notice
          tone="warning"
          icon="ferry"
          title={t('gear.itemForm.sharedTitle')}
          body={t('gear.itemForm.sharedBody')}
        />
      )}
      <Card>
        <FormTextField
          form={form}
          name="name"
          nextName="requiredQty"
          label={t('common.name')}
          placeholder={t('gear.itemForm.namePlaceholder')}
          autoFocus={isNew}
        />
        <EqualColumns>
          <FormNumberField
            form={form}
            name="requiredQty"
            nextName="unit"
            label={t('gear.requiredQty')}
          />
          <FormTextField
            form={form}
            name="unit"
            label={t('gear.unit')}
            autoCapitalize="none"
            returnKeyType="done"
            selectTextOnFocus
          />
        </EqualColumns>
        {!isNew && <RequiredQtyHint form={form} data={data} />}
      </Card>
      <ListCard>
        <FormSwitchRow
          form={form}
          name="hasExpiry"
          icon="calendar-clock-outline"
          title={t('gear.itemForm.hasExpiry')}
          subtitle={t('gear.itemForm.hasExpiryHint')}
        />
      </ListCard>
      <NamesakeNotice form={form} data={data} />
      <RemovedDatesNotice form={form} data={data} />
      {unequippedCraft.length > 0 && (
        <Card>
          <FormCraftSelector
            form={form}
            name="craftIds"
            title={t('gear.itemForm.addToCraft')}
            craftList={unequippedCraft}
          />
        </Card>
      )}
      {!isNew && (
        <DeleteButton
          formScreen={formScreen}
          question={t('common.deleteQuestion', { name: entries[0].name })}
          consequence={t('gear.itemForm.deleteBody', { count: entries.length })}
          onDelete={deleteItem}
        />
      )}
    </FormContent>
  );
}

export function GearItemFormScreen({ route }: ScreenProps<'GearItemForm'>): ReactNode {
  const { t } = useTranslation();
  const { vesselKey, gearItemId, craftId } = route.params;
  return (
    <Screen
      title={t(gearItemId ? 'gear.itemForm.editTitle' : 'gear.itemForm.newTitle')}
      backIcon="close"
    >
      <QueryView query={useGearItemFormData(vesselKey, gearItemId)}>
        {data => <GearItemForm data={data} craftId={craftId} />}
      </QueryView>
    </Screen>
  );
}
