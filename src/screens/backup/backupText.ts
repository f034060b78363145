import type { DisplayValue, RecordLabel } from '../../domain/merge/recordLabels';
import { isBlankValue } from '../../domain/merge/replacedValues';
import { sortByName } from '../../domain/text/names';
import { formatDate } from '../../domain/time/dates';
import { toLocalDateTime, type LocalDay } from '../../domain/time/localTime';
import { formatList, getCraftLabels, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type { Craft, Instant } from '../../types/entities';
import { getRequiredValue } from '../../utils/collections';

/** Returns text such as "today 08:12" or "3 Mar 2027 16:40". */
export function formatInstant(instant: Instant, { today, timeZone }: LocalDay): string {
  const [date, time] = toLocalDateTime(instant, timeZone).split('T');
  return date === today
    ? t('backup.todayTime', { time })
    : t('backup.dateTime', { date: formatDate(date), time });
}

export function formatCraftNames(craftList: readonly Craft[], allCraft: readonly Craft[]): string {
  const labels = getCraftLabels(allCraft);
  return formatList(sortByName(craftList).map(({ id }) => getRequiredValue(labels, id)));
}

export function formatDisplayValue({ field, value }: DisplayValue): string {
  if (isBlankValue(value)) {
    return t('backup.values.blank');
  }
  return field.formatValue ? field.formatValue(value as object, t) : String(value);
}

/** Returns text such as "LB1 · Hand flares". */
export function formatRecordLabel(record: RecordLabel, craftList: readonly Craft[]): string {
  const craftLabel = record.craftId && getCraftLabels(craftList).get(record.craftId);
  return joinDetails([craftLabel, record.name && formatDisplayValue(record.name)]);
}
