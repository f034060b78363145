import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormNumberField, type Form } from '../../../components/forms/FormFields';
import { Card } from '../../../components/layout/Card';
import { listCopies } from '../../../domain/craft/craftCopies';
import {
  copyCountSchema,
  type CraftFormOutput,
  type CraftFormValues,
} from '../../../domain/craft/craftForm';
import { listVesselCraftNames } from '../../../domain/craft/vessels';
import type { Craft } from '../../../types/entities';

interface CopyCountCardProps {
  form: Form<CraftFormValues, CraftFormOutput>;
  original: Craft;
  allCraft: readonly Craft[];
  hasGear: boolean;
}

export function CopyCountCard({
  form,
  original,
  allCraft,
  hasGear,
}: CopyCountCardProps): ReactNode {
  const { t } = useTranslation();
  const [name, side, vesselName, countText, type, personCapacity] = useWatch({
    control: form.control,
    name: ['name', 'side', 'vesselName', 'copyCount', 'type', 'personCapacity'],
  });
  const copyCount = copyCountSchema.safeParse(countText).data ?? 1;
  const copies = listCopies({ name, side }, copyCount, listVesselCraftNames(allCraft, vesselName));
  const isAlternating = copies.some(copy => copy.side !== side);
  const range = t(isAlternating ? 'craft.copy.alternatingRange' : 'craft.copy.range', {
    firstName: name,
    lastName: copies[copyCount - 1].name,
  });

  function getHint(): string {
    if (hasGear && type !== original.type) {
      return t(personCapacity === '' ? 'craft.copy.capacityHint' : 'craft.copy.starterHint');
    }
    return copyCount > 1 ? range : t('craft.copy.hint');
  }

  return (
    <Card title={t('craft.copy.title', { name: original.name })}>
      <FormNumberField
        form={form}
        name="copyCount"
        label={t('craft.copy.count')}
        hint={getHint()}
      />
    </Card>
  );
}
