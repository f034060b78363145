import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/controls/ChoiceChips';
import { Field } from '../../../components/forms/Field';
import { FormNumberField, FormTextField, type Form } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import type { CraftFormOutput, CraftFormValues } from '../../../domain/craft/craftForm';
import { DEFAULT_INTERVAL_MONTHS } from '../../../domain/inspections/dueInspections';
import { isSameName } from '../../../domain/text/names';
import { CRAFT_SIDES, CRAFT_TYPES, type CraftType } from '../../../types/entities';

interface VesselSuggestionsProps {
  form: Form<CraftFormValues, CraftFormOutput>;
  vesselNames: string[];
}

function VesselSuggestions({ form, vesselNames }: VesselSuggestionsProps): ReactNode {
  const vesselName = useWatch({ control: form.control, name: 'vesselName' });
  const suggestions = vesselNames.filter(name => !isSameName(name, vesselName));
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChoiceChips
      options={suggestions}
      value={null}
      getLabel={name => name}
      onChange={name =>
        form.setValue('vesselName', name, { shouldDirty: true, shouldValidate: true })
      }
    />
  );
}

export function CraftIdentityCard({
  form,
  vesselNames,
  isNew,
}: VesselSuggestionsProps & { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { field: typeField } = useController({ control: form.control, name: 'type' });
  const { field: sideField } = useController({ control: form.control, name: 'side' });

  /** An interval that still has the previous type's default takes the default of `type`. */
  function changeType(type: CraftType): void {
    form.getValues('schedules').forEach(({ kind, intervalMonths }, index) => {
      if (intervalMonths === String(DEFAULT_INTERVAL_MONTHS[typeField.value][kind])) {
        form.setValue(
          `schedules.${index}.intervalMonths`,
          String(DEFAULT_INTERVAL_MONTHS[type][kind]),
        );
      }
    });
    typeField.onChange(type);
  }

  return (
    <Card>
      <FormTextField
        form={form}
        name="name"
        nextName="vesselName"
        label={t('common.name')}
        placeholder={t('craft.form.namePlaceholder')}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Field label={t('craft.form.type')}>
        <ChoiceChips
          options={CRAFT_TYPES}
          value={typeField.value}
          getLabel={type => t(`craft.types.${type}`)}
          onChange={changeType}
        />
      </Field>
      <Field label={t('craft.form.side')}>
        <ChoiceChips
          options={CRAFT_SIDES}
          value={sideField.value}
          getLabel={side => t(`craft.sides.${side}`)}
          onChange={side => sideField.onChange(side)}
        />
      </Field>
      <FormTextField
        form={form}
        name="vesselName"
        nextName="personCapacity"
        label={t('craft.form.vesselName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <VesselSuggestions form={form} vesselNames={vesselNames} />
      <FormNumberField
        form={form}
        name="personCapacity"
        nextName="inspectionIntervalDays"
        label={t('craft.form.capacity')}
        placeholder={t('craft.form.capacityPlaceholder')}
      />
    </Card>
  );
}
