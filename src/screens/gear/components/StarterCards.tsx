import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../components/content/Text';
import { Button } from '../../../components/controls/Button';
import { CheckboxRow } from '../../../components/controls/ToggleRows';
import { Notice } from '../../../components/feedback/Notice';
import { FormNumberField, type Form } from '../../../components/forms/FormFields';
import { Card, ListCard } from '../../../components/layout/Card';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { findItemByName, planStarterGear, type GearAddition } from '../../../domain/gear/gearPlans';
import type { VesselGear } from '../../../domain/gear/gearViews';
import {
  fillEmptyCapacities,
  getSelectedCraft,
  type StarterFormValues,
} from '../../../domain/gear/starterForm';
import {
  formatList,
  getCraftLabels,
  joinDetails,
  summarizeCraftLabels,
} from '../../../i18n/format';
import { formatQuantity } from '../../../i18n/gearText';
import { groupBy, toggleItem } from '../../../utils/collections';

interface StarterCardProps {
  form: Form<StarterFormValues, StarterFormValues>;
  gear: VesselGear;
}

function FillCapacitiesButton({ form, gear }: StarterCardProps): ReactNode {
  const { t } = useTranslation();
  const capacities = useWatch({ control: form.control, name: 'capacities' });
  const filledCapacities = fillEmptyCapacities(gear.craftList, capacities);
  if (filledCapacities.every(({ text }, index) => text === capacities[index].text)) {
    return null;
  }
  return (
    <Button
      variant="outlined"
      label={t('gear.starter.fillCapacities')}
      onPress={() =>
        form.setValue('capacities', filledCapacities, {
          shouldDirty: true,
          shouldValidate: form.formState.isSubmitted,
        })
      }
    />
  );
}

export function CapacityCard({ form, gear }: StarterCardProps): ReactNode {
  const { t } = useTranslation();
  const craftIds = useWatch({ control: form.control, name: 'craftIds' });
  const fields = Array.from(getCraftLabels(gear.craftList), ([craftId, label], index) => ({
    craftId,
    label,
    name: `capacities.${index}.text` as const,
  })).filter(({ craftId }) => craftIds.includes(craftId));

  if (fields.length === 0) {
    return null;
  }
  return (
    <Card title={t('gear.starter.capacityTitle')}>
      <EqualColumns minColumnWidth={120}>
        {fields.map(({ name, label }, index) => (
          <FormNumberField
            key={name}
            form={form}
            name={name}
            nextName={fields.at(index + 1)?.name}
            label={t('gear.starter.capacity', { craft: label })}
          />
        ))}
      </EqualColumns>
      <Caption>{t('gear.starter.capacityHint')}</Caption>
      <FillCapacitiesButton form={form} gear={gear} />
    </Card>
  );
}

export function ItemsCard({ form, gear }: StarterCardProps): ReactNode {
  const { t } = useTranslation();
  const [craftIds, capacities] = useWatch({
    control: form.control,
    name: ['craftIds', 'capacities'],
  });
  const { field } = useController({ control: form.control, name: 'excludedNames' });
  const selectedCraft = getSelectedCraft(gear.craftList, { craftIds, capacities });
  const additions = planStarterGear(selectedCraft, gear);
  const craftLabels = getCraftLabels(gear.craftList);
  const newlyDatedNames = additions
    .filter(
      ({ name, hasExpiry }) => hasExpiry && findItemByName(gear.items, name)?.hasExpiry === false,
    )
    .map(({ name }) => name)
    .filter(name => !field.value.includes(name));

  /** Returns text such as "4 pcs: LB1 and LB2 · 2 pcs: FRC 1". */
  function describeAddition({ targets, unit }: GearAddition): string {
    const targetsByQty = groupBy(targets, target => target.requiredQty);
    return joinDetails(
      Array.from(
        targetsByQty,
        ([requiredQty, group]) =>
          `${formatQuantity(requiredQty, unit)}: ${summarizeCraftLabels(group.map(({ craftId }) => craftLabels.get(craftId) ?? ''))}`,
      ),
    );
  }

  if (craftIds.length === 0) {
    return <Notice icon="information-outline" title={t('gear.starter.chooseCraft')} />;
  }
  if (additions.length === 0 && selectedCraft.some(craft => craft.personCapacity === null)) {
    return <Notice icon="information-outline" title={t('gear.starter.enterCapacity')} />;
  }
  if (additions.length === 0) {
    return (
      <Notice
        icon="check-circle-outline"
        title={t('gear.starter.completeTitle')}
        body={t('gear.starter.completeBody')}
      />
    );
  }
  return (
    <>
      {newlyDatedNames.length > 0 && (
        <Notice
          tone="warning"
          icon="calendar-clock-outline"
          title={t('gear.starter.gainsExpiry', {
            names: formatList(newlyDatedNames),
            count: newlyDatedNames.length,
          })}
          body={t('gear.starter.gainsExpiryBody')}
        />
      )}
      <ListCard>
        {additions.map(addition => (
          <CheckboxRow
            key={addition.name}
            title={addition.name}
            subtitle={describeAddition(addition)}
            value={!field.value.includes(addition.name)}
            onChange={() => field.onChange(toggleItem(field.value, addition.name))}
          />
        ))}
      </ListCard>
    </>
  );
}
