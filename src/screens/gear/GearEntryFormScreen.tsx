import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import {
  gearEntryFormSchema,
  getVesselRequiredQty,
  type GearEntryInput,
} from '../../domain/gear/gearForms';
import type { GearEntryFormData } from '../../domain/gear/gearViews';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useGearEntryFormData, useRemoveGearEntry, useSaveGearEntry } from '../../hooks/useGear';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../routes';
import { DeleteButton } from '../shared/DeleteButton';
import { FormContent } from '../shared/FormContent';
import { DeliveryCards } from './components/DeliveryCards';
import { ExpiryCard } from './components/ExpiryCard';
import { QuantityCard } from './components/QuantityCard';

/** For a craft that does not carry the item yet, Save adds it. */
function GearEntryForm({ data }: { data: GearEntryFormData }): ReactNode {
  const { t } = useTranslation();
  const { item, craft, entries } = data;
  const entry = entries.find(({ craftId }) => craftId === craft.id);
  const vesselRequiredQty = entries.length > 0 ? getVesselRequiredQty(entries) : item.requiredQty;
  const form = useSchemaForm(gearEntryFormSchema, {
    quantity: String(entry?.quantity ?? 0),
    requiredQty: String(entry ? entry.requiredQty : vesselRequiredQty),
    expiresAt: entry?.expiresAt ?? null,
    deliveryEntryIds: [],
    isQuantityDelivered: false,
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const saveGearEntry = useSaveGearEntry();
  const removeGearEntry = useRemoveGearEntry();
  const names = { item: item.name, craft: craft.name };

  async function saveEntry(input: GearEntryInput): Promise<void> {
    await saveGearEntry({ item, craftId: craft.id, entryId: entry?.id }, input);
    formScreen.closeScreen(
      t('gear.entryForm.saved', { name: item.name, count: 1 + input.deliveryEntryIds.length }),
    );
  }

  async function removeEntry(entryId: string): Promise<void> {
    await removeGearEntry(entryId);
    formScreen.closeScreen(t('gear.entryForm.removed', names));
  }

  return (
    <>
      <CraftStrip craft={craft} />
      <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveEntry)}>
        <QuantityCard form={form} item={item} />
        <ExpiryCard form={form} />
        <DeliveryCards form={form} data={data} />
        {entry && (
          <DeleteButton
            formScreen={formScreen}
            label={t('gear.entryForm.remove')}
            question={t('gear.entryForm.removeTitle', names)}
            consequence={t('gear.entryForm.removeBody')}
            confirmLabel={t('common.remove')}
            onDelete={() => removeEntry(entry.id)}
          />
        )}
      </FormContent>
    </>
  );
}

export function GearEntryFormScreen({ route }: ScreenProps<'GearEntryForm'>): ReactNode {
  const { t } = useTranslation();
  const { gearItemId, craftId } = route.params;
  return (
    <Screen title={t('gear.entryForm.title')} backIcon="close">
      <QueryView query={useGearEntryFormData(gearItemId, craftId)}>
        {data => <GearEntryForm data={data} />}
      </QueryView>
    </Screen>
  );
}
