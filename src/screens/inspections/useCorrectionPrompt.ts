import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import type { InspectionSetup } from '../../domain/inspections/inspectionForm';
import { formatDate } from '../../domain/time/dates';
import { useListSameDayRecords } from '../../hooks/useInspections';
import { getCraftLabels, summarizeCraftLabels } from '../../i18n/format';
import { describeRecord } from '../../i18n/inspectionText';
import type { Craft } from '../../types/entities';

/**
 * Returns a function that offers to correct the records of the same craft, kind and day. It resolves
 * with true if there are none, or if the user accepts.
 */
export function useCorrectionPrompt(
  craftList: readonly Craft[],
): (setup: InspectionSetup) => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const listSameDayRecords = useListSameDayRecords();

  return async setup => {
    const records = await listSameDayRecords(setup);
    if (records.length === 0) {
      return true;
    }
    const recordedCraft = craftList.filter(craft =>
      records.some(record => record.craftId === craft.id),
    );
    const count = recordedCraft.length;
    return requestConfirmation({
      title: t('inspections.form.sameDayTitle', { date: formatDate(setup.inspectedAt) }),
      body: t('inspections.form.sameDayBody', {
        count,
        craft: summarizeCraftLabels([...getCraftLabels(recordedCraft).values()]),
        record: describeRecord(records[0], recordedCraft),
      }),
      confirmLabel: t('inspections.form.sameDayConfirm', { count }),
    });
  };
}
