import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmProvider';
import type { CraftInput } from '../../domain/craft';
import { planCapacityChange, type RequiredQtyChange } from '../../domain/gearPlans';
import { getRequiredQty } from '../../domain/gearStatus';
import type { CraftFormData } from '../../hooks/useCraft';

/** Returns a function that offers the gear changes for a new capacity, and returns those accepted. */
export function useCapacityPrompt({
  craft,
  gearLines,
}: CraftFormData): (input: CraftInput) => Promise<RequiredQtyChange[]> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  function describeChange({ line, requiredQty }: RequiredQtyChange): string {
    return t('craft.capacityChange.line', {
      name: line.name,
      unit: line.unit,
      previousQty: getRequiredQty(line),
      requiredQty,
    });
  }

  return async input => {
    const { personCapacity } = input;
    const changes = planCapacityChange(input, gearLines);
    if (
      personCapacity === null ||
      personCapacity === craft?.personCapacity ||
      changes.length === 0
    ) {
      return [];
    }
    const isAccepted = await requestConfirmation({
      title: t('craft.capacityChange.title', { count: personCapacity }),
      body: changes.map(describeChange).join('\n'),
      confirmLabel: t('craft.capacityChange.confirm'),
      cancelLabel: t('craft.capacityChange.cancel'),
    });
    return isAccepted ? changes : [];
  };
}
