import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxRow, RadioRow, SwitchRow } from '../../../components/controls/ToggleRows';
import { CraftShortcuts } from '../../../components/craft/CraftSelector';
import { FormSwitchRow } from '../../../components/forms/FormFields';
import { Card, DividedRows, ListCard } from '../../../components/layout/Card';
import { DELIVERY_MODES, planDelivery } from '../../../domain/gear/delivery';
import { getDelivery, parseLotValues } from '../../../domain/gear/entryForm';
import {
  getGearStatus,
  tracksExpiry,
  type GearEntryWithItem,
  type GearStatus,
} from '../../../domain/gear/gearStatus';
import type { GearEntryFormData } from '../../../domain/gear/gearViews';
import { planStockChange } from '../../../domain/gear/stockChanges';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { getCraftLabels, joinDetails } from '../../../i18n/format';
import { describeDates, describeGearStatus, describeQuantity } from '../../../i18n/gearText';
import { listIds, toggleItem } from '../../../utils/collections';
import type { GearEntryForm } from './LotRow';

interface DeliveryProps {
  form: GearEntryForm;
  data: GearEntryFormData;
}

function describeStock(status: GearStatus): string {
  return joinDetails([
    describeQuantity(status),
    describeDates(status),
    status.level !== 'OK' && describeGearStatus(status),
  ]);
}

function listOtherEntries({ craft, craftList, entries }: GearEntryFormData): GearEntryWithItem[] {
  return craftList
    .filter(({ id }) => id !== craft.id)
    .flatMap(({ id }) => entries.filter(entry => entry.craftId === id));
}

/** Each selected craft shows the stock that it will have. */
function DeliveryCraftCard({ form, data }: DeliveryProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useLocalDay();
  const { field } = useController({ control: form.control, name: 'deliveryEntryIds' });
  const [lots, deliveryMode, isDeliveryFilled] = useWatch({
    control: form.control,
    name: ['lots', 'deliveryMode', 'isDeliveryFilled'],
  });
  const delivery = getDelivery({ lots: parseLotValues(lots), deliveryMode, isDeliveryFilled });
  const craftLabels = getCraftLabels(data.craftList);
  const otherEntries = listOtherEntries(data);
  const selectedEntries = otherEntries.filter(entry => field.value.includes(entry.id));

  function selectCraft(craftIds: string[]): void {
    field.onChange(listIds(otherEntries.filter(entry => craftIds.includes(entry.craftId))));
  }

  function describeEntry(entry: GearEntryWithItem): string {
    const status = getGearStatus(entry, today, data.expiryWarnDays);
    if (!field.value.includes(entry.id)) {
      return t('gear.delivery.stockNow', { stock: describeStock(status) });
    }
    const newLots = planDelivery(status, delivery);
    if (!newLots) {
      return t('gear.delivery.countFirst');
    }
    const newEntry = { ...entry, ...planStockChange(entry, newLots) };
    const newStatus = getGearStatus(newEntry, today, data.expiryWarnDays);
    return t('gear.delivery.stockAfter', { stock: describeStock(newStatus) });
  }

  return (
    <Card>
      <CraftShortcuts
        title={t('gear.delivery.craftTitle')}
        craftList={data.craftList.filter(({ id }) =>
          otherEntries.some(entry => entry.craftId === id),
        )}
        selectedIds={selectedEntries.map(entry => entry.craftId)}
        onChange={selectCraft}
      />
      <DividedRows>
        {otherEntries.map(entry => (
          <CheckboxRow
            key={entry.id}
            title={craftLabels.get(entry.craftId) ?? ''}
            subtitle={describeEntry(entry)}
            value={field.value.includes(entry.id)}
            onChange={() => field.onChange(toggleItem(field.value, entry.id))}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

/** Gives the entry's newest stock to other craft that carry the item. */
export function DeliveryCards({ form, data }: DeliveryProps): ReactNode {
  const { t } = useTranslation();
  const { field: modeField } = useController({ control: form.control, name: 'deliveryMode' });
  const lots = useWatch({ control: form.control, name: 'lots' });
  const [isEnabled, setIsEnabled] = useState(false);
  const hasDate = lots.some(lot => lot.expiresAt !== null);
  if (listOtherEntries(data).length === 0) {
    return null;
  }

  function changeEnabled(value: boolean): void {
    setIsEnabled(value);
    form.setValue('deliveryEntryIds', [], { shouldDirty: true });
    // A craft that kept its old stock suggests that the others did too.
    form.setValue('deliveryMode', value && lots.length > 1 ? 'ADD' : 'REPLACE');
    // An item that does not expire has no date to pass on, so a delivery can only fill.
    form.setValue('isDeliveryFilled', value && !hasDate && !data.entries.some(tracksExpiry));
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
        {isEnabled &&
          hasDate &&
          DELIVERY_MODES.map(mode => (
            <RadioRow
              key={mode}
              title={t(`gear.delivery.modes.${mode}`)}
              value={modeField.value === mode}
              onChange={() => modeField.onChange(mode)}
            />
          ))}
        {isEnabled && (
          <FormSwitchRow form={form} name="isDeliveryFilled" title={t('gear.delivery.fill')} />
        )}
      </ListCard>
      {isEnabled && <DeliveryCraftCard form={form} data={data} />}
    </>
  );
}
