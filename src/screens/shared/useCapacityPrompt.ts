import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import type { RequiredQtyChange } from '../../domain/gear/gearPlans';
import { formatUnit } from '../../i18n/gearText';

/** Returns a function that offers the gear changes of a new capacity, and returns all or none. */
export function useCapacityPrompt(): (
  changes: RequiredQtyChange[],
) => Promise<RequiredQtyChange[]> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  function describeChange({ entry, requiredQty }: RequiredQtyChange): string {
    return t('craft.capacityChange.line', {
      name: entry.name,
      unit: formatUnit(requiredQty, entry.unit),
      previousQty: entry.requiredQty,
      requiredQty,
    });
  }

  return async changes => {
    if (changes.length === 0) {
      return [];
    }
    const isAccepted = await requestConfirmation({
      title: t('craft.capacityChange.title'),
      // Craft of equal type and capacity have the same changes.
      body: [...new Set(changes.map(describeChange)), '', t('craft.capacityChange.otherGear')].join(
        '\n',
      ),
      // Both answers save, so a tap outside the dialog must not count as one.
      isDismissable: false,
      confirmLabel: t('craft.capacityChange.confirm'),
      cancelLabel: t('craft.capacityChange.cancel'),
    });
    return isAccepted ? changes : [];
  };
}
