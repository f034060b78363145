import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/CraftStrip';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { GearEntryFormData } from '../../database/vesselGearQueries';
import {
  gearEntryFormSchema,
  getVesselRequiredQty,
  type GearEntryInput,
} from '../../domain/gearForms';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useGearEntryFormData, useRemoveGearEntry, useSaveGearEntry } from '../../hooks/useGear';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../types/routes';
import { DeleteButton } from '../shared/DeleteButton';
import { FormContent } from '../shared/FormContent';
import { DeliveryCards } from './components/DeliveryCards';
import { ExpiryCard } from './components/ExpiryCard';
import { QuantityCard } from './components/QuantityCard';

/** For a craft that does not carry the item yet, Save adds it. */
function GearEntryForm({ data }: { data: GearEntryFormData }): ReactNode {
  const { t } = useTranslation();
  const { item, craft, lines } = data;
  const line = lines.find(({ craftId }) => craftId === craft.id);
  const vesselRequiredQty = lines.length > 0 ? getVesselRequiredQty(lines) : item.requiredQty;
  const form = useSchemaForm(gearEntryFormSchema, {
    quantity: String(line?.quantity ?? 0),
    requiredQty: String(line ? line.requiredQty : vesselRequiredQty),
    expiresAt: line?.expiresAt ?? null,
    deliveryEntryIds: [],
    isQuantityDelivered: false,
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const saveGearEntry = useSaveGearEntry();
  const removeGearEntry = useRemoveGearEntry();
  const names = { item: item.name, craft: craft.name };

  async function saveEntry(input: GearEntryInput): Promise<void> {
    await saveGearEntry({ item, craftId: craft.id, entryId: line?.id }, input);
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
        {line && (
          <DeleteButton
            formScreen={formScreen}
            label={t('gear.entryForm.remove')}
            question={t('gear.entryForm.removeTitle', names)}
            consequence={t('gear.entryForm.removeBody')}
            confirmLabel={t('common.remove')}
            onDelete={() => removeEntry(line.id)}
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
