import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, DividedRows, ListCard } from '../../../components/Card';
import { CraftShortcuts } from '../../../components/CraftSelector';
import { FormSwitchRow, type Form } from '../../../components/FormFields';
import { Caption } from '../../../components/Text';
import { CheckboxRow, SwitchRow } from '../../../components/ToggleRows';
import type { GearEntryFormData } from '../../../database/vesselGearQueries';
import { formatDate } from '../../../domain/dates';
import type { GearEntryFormValues, GearEntryInput } from '../../../domain/gearForms';
import { type GearLine } from '../../../domain/gearStatus';
import { getCraftLabels, joinDetails } from '../../../i18n/format';
import { listIds, toggleItem } from '../../../utils/collections';

interface DeliveryCardsProps {
  form: Form<GearEntryFormValues, GearEntryInput>;
  data: GearEntryFormData;
}

/** Applies the entry's date, and optionally its quantity, to other craft that carry the item. */
export function DeliveryCards({
  form,
  data: { craft, craftList, lines },
}: DeliveryCardsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'deliveryEntryIds' });
  const [isEnabled, setIsEnabled] = useState(false);
  const craftLabels = getCraftLabels(craftList);
  const otherCraft = craftList.filter(
    ({ id }) => id !== craft.id && lines.some(line => line.craftId === id),
  );
  const otherLines = otherCraft.flatMap(({ id }) => lines.filter(line => line.craftId === id));
  const selectedCraftIds = otherLines
    .filter(line => field.value.includes(line.id))
    .map(line => line.craftId);
  if (otherLines.length === 0) {
    return null;
  }

  function selectCraft(craftIds: string[]): void {
    field.onChange(listIds(otherLines.filter(line => craftIds.includes(line.craftId))));
  }

  function changeEnabled(value: boolean): void {
    setIsEnabled(value);
    selectCraft([]);
  }

  function describeStock(line: GearLine): string {
    return joinDetails([
      t('gear.delivery.currentStock', {
        quantity: line.quantity,
        requiredQty: line.requiredQty,
      }),
      line.expiresAt
        ? t('gear.matrix.expires', { date: formatDate(line.expiresAt) })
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
            {otherLines.map(line => (
              <CheckboxRow
                key={line.id}
                title={craftLabels.get(line.craftId) ?? ''}
                subtitle={describeStock(line)}
                value={selectedCraftIds.includes(line.craftId)}
                onChange={() => selectCraft(toggleItem(selectedCraftIds, line.craftId))}
              />
            ))}
          </DividedRows>
        </Card>
      )}
    </>
  );
}
