import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { Notice } from '../../../components/feedback/Notice';
import type { Form } from '../../../components/forms/FormFields';
import {
  quantitySchema,
  type GearItemFormValues,
  type GearItemInput,
} from '../../../domain/gear/gearForms';
import { findItemByName } from '../../../domain/gear/gearPlans';
import type { GearEntryWithItem } from '../../../domain/gear/gearStatus';
import type { GearItemFormData } from '../../../domain/gear/gearViews';
import { getVesselRequiredQty } from '../../../domain/gear/requiredQty';
import { formatList, getCraftLabels } from '../../../i18n/format';
import { countWhere, groupBy } from '../../../utils/collections';

// Each of these says, while the item form is edited, what Save will change.

interface ItemNoticeProps {
  form: Form<GearItemFormValues, GearItemInput>;
  data: GearItemFormData;
}

/** Names the craft that take the form's required quantity and, if any, those that keep their own. */
export function RequiredQtyHint({
  form,
  data: { craftList, entries },
}: ItemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const text = useWatch({ control: form.control, name: 'requiredQty' });
  const craftLabels = getCraftLabels(craftList);
  const previousQty = getVesselRequiredQty(entries);
  const quantity = quantitySchema.safeParse(text).data ?? previousQty;
  const [editedEntries, otherEntries] = partition(
    craftList.flatMap(craft => entries.filter(entry => entry.craftId === craft.id)),
    entry => entry.requiredQty === previousQty,
  );

  function listCraft(group: readonly GearEntryWithItem[]): string {
    return formatList(group.map(entry => craftLabels.get(entry.craftId) ?? ''));
  }

  const sentences = [
    t(quantity === previousQty ? 'gear.itemForm.requiredOn' : 'gear.itemForm.requiredChange', {
      craft: listCraft(editedEntries),
      previousQty,
      quantity,
    }),
    ...Array.from(
      groupBy(otherEntries, entry => entry.requiredQty),
      ([requiredQty, group]) =>
        t('gear.itemForm.requiredKept', {
          craft: listCraft(group),
          count: group.length,
          requiredQty,
        }),
    ),
  ];
  return <Caption aria-live="polite">{sentences.join(' ')}</Caption>;
}

/** Shown when the form's name reuses an item that has, or will get, another expiry switch. */
export function NamesakeNotice({ form, data }: ItemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [name, hasExpiry] = useWatch({ control: form.control, name: ['name', 'hasExpiry'] });
  const item = findItemByName(data.items, name);
  if (!item || item.id === data.entries.at(0)?.gearItemId || item.hasExpiry === hasExpiry) {
    return null;
  }
  const isOnOtherVessel = data.otherVesselItemIds.includes(item.id);
  return (
    <Notice
      tone="warning"
      icon={isOnOtherVessel ? 'ferry' : 'lifebuoy'}
      title={t(isOnOtherVessel ? 'gear.itemForm.sharedTitle' : 'gear.itemForm.namesakeTitle')}
      body={t(hasExpiry ? 'gear.itemForm.gainsExpiry' : 'gear.itemForm.keepsExpiry', {
        name: item.name,
      })}
    />
  );
}

export function RemovedDatesNotice({ form, data }: ItemNoticeProps): ReactNode {
  const { t } = useTranslation();
  const hasExpiry = useWatch({ control: form.control, name: 'hasExpiry' });
  const count = countWhere(data.entries, entry => entry.expiresAt !== null);
  if (hasExpiry || count === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-remove-outline"
      title={t('gear.itemForm.removedDates', { count })}
    />
  );
}
