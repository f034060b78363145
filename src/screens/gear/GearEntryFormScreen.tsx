import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { QueryView } from '../../components/feedback/QueryView';
import { FormNumberField } from '../../components/forms/FormFields';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import {
  buildEntryFormSchema,
  getInitialLotValues,
  type GearEntryInput,
} from '../../domain/gear/entryForm';
import { isEntryCounted } from '../../domain/gear/gearStatus';
import type { GearEntryFormData } from '../../domain/gear/gearViews';
import { suggestRequiredQty } from '../../domain/gear/requiredQty';
import { formatCompactDate } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/localTime';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useGearEntryFormData, useRemoveGearEntry, useSaveGearEntry } from '../../hooks/useGear';
import { useLocalDay } from '../../hooks/useLocalDay';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../routes';
import { DeleteButton } from '../shared/DeleteButton';
import { FormContent } from '../shared/FormContent';
import { DeliveryCards } from './components/DeliveryCards';
import { StockCard } from './components/StockCard';

/** For a craft that does not carry the item yet, Save adds it. */
function GearEntryForm({ data }: { data: GearEntryFormData }): ReactNode {
  const { t } = useTranslation();
  const { item, craft, entries } = data;
  const entry = entries.find(({ craftId }) => craftId === craft.id);
  const { today, timeZone } = useLocalDay();
  const countedOn = entry?.countedAt && toLocalDate(entry.countedAt, timeZone);
  const form = useSchemaForm(buildEntryFormSchema(entry !== undefined && isEntryCounted(entry)), {
    lots: getInitialLotValues(entry),
    requiredQty: String(entry?.requiredQty ?? suggestRequiredQty(data) ?? ''),
    deliveryEntryIds: [],
    deliveryMode: 'REPLACE',
    isDeliveryFilled: false,
  });
  const formScreen = useFormScreen(form.formState.isDirty);
  const saveGearEntry = useSaveGearEntry();
  const removeGearEntry = useRemoveGearEntry();
  const names = { item: item.name, craft: craft.name };

  async function saveEntry(input: GearEntryInput): Promise<void> {
    await saveGearEntry({ item, craftId: craft.id, entryId: entry?.id }, input, today);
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
      <CraftStrip
        craft={craft}
        detail={
          countedOn
            ? t('gear.entryForm.countedOn', { date: formatCompactDate(countedOn, today) })
            : undefined
        }
      />
      <FormContent formScreen={formScreen} onSubmit={form.handleSubmit(saveEntry)}>
        <StockCard form={form} data={data} />
        <Card>
          <FormNumberField
            form={form}
            name="requiredQty"
            label={t('gear.requiredQty')}
            hint={t('gear.entryForm.requiredHint')}
          />
        </Card>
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
  const query = useGearEntryFormData(gearItemId, craftId);
  return (
    <Screen title={query.data?.item.name ?? t('gear.entryForm.title')} backIcon="close">
      <QueryView query={query}>{data => <GearEntryForm data={data} />}</QueryView>
    </Screen>
  );
}
