import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { CheckboxRow, SwitchRow } from '../../../components/controls/ToggleRows';
import { CraftShortcuts } from '../../../components/craft/CraftSelector';
import { FormSwitchRow, type Form } from '../../../components/forms/FormFields';
import { Card, DividedRows, ListCard } from '../../../components/layout/Card';
import type { GearEntryFormValues, GearEntryInput } from '../../../domain/gear/gearForms';
import type { GearEntryWithItem } from '../../../domain/gear/gearStatus';
import type { GearEntryFormData } from '../../../domain/gear/gearViews';
import { formatDate } from '../../../domain/time/dates';
import { getCraftLabels, joinDetails } from '../../../i18n/format';
import { listIds, toggleItem } from '../../../utils/collections';

interface DeliveryCardsProps {
  form: Form<GearEntryFormValues, GearEntryInput>;
  data: GearEntryFormData;
}

/** Applies the entry's date, and optionally its quantity, to other craft that carry the item. */
export function DeliveryCards({
  form,
  data: { craft, craftList, entries },
}: DeliveryCardsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'deliveryEntryIds' });
  const [isEnabled, setIsEnabled] = useState(false);
  const craftLabels = getCraftLabels(craftList);
  const otherCraft = craftList.filter(
    ({ id }) => id !== craft.id && entries.some(entry => entry.craftId === id),
  );
  const otherEntries = otherCraft.flatMap(({ id }) =>
    entries.filter(entry => entry.craftId === id),
  );
  const selectedCraftIds = otherEntries
    .filter(entry => field.value.includes(entry.id))
    .map(entry => entry.craftId);
  if (otherEntries.length === 0) {
    return null;
  }

  function selectCraft(craftIds: string[]): void {
    field.onChange(listIds(otherEntries.filter(entry => craftIds.includes(entry.craftId))));
  }

  function changeEnabled(value: boolean): void {
    setIsEnabled(value);
    selectCraft([]);
  }

  function describeStock(entry: GearEntryWithItem): string {
    return joinDetails([
      t('gear.delivery.currentStock', {
        quantity: entry.quantity,
        requiredQty: entry.requiredQty,
      }),
      entry.expiresAt
        ? t('gear.matrix.expires', { date: formatDate(entry.expiresAt) })
        : t('gear.statuses.NO_DATE'),
    ]);
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="package-variant-closed"
          title={t('gear.delivery.title')}
          subtitle={t('gear.delivery.subtitle')}
          value={isEnabled}
          onChange={changeEnabled}
        />
        {isEnabled && (
          <FormSwitchRow
            form={form}
            name="isQuantityDelivered"
            icon="counter"
            title={t('gear.delivery.includesQuantity')}
          />
        )}
      </ListCard>
      {isEnabled && (
        <Card>
          <CraftShortcuts
            title={t('gear.delivery.question')}
            craftList={otherCraft}
            selectedIds={selectedCraftIds}
            onChange={selectCraft}
          />
          <Caption>{t('gear.delivery.questionHint')}</Caption>
          <DividedRows>
            {otherEntries.map(entry => (
              <CheckboxRow
                key={entry.id}
                title={craftLabels.get(entry.craftId) ?? ''}
                subtitle={describeStock(entry)}
                value={selectedCraftIds.includes(entry.craftId)}
                onChange={() => selectCraft(toggleItem(selectedCraftIds, entry.craftId))}
              />
            ))}
          </DividedRows>
        </Card>
      )}
    </>
  );
}
