import { formatDate } from '../../domain/dates';
import { toLocalDateTime, type LocalDay } from '../../domain/localTime';
import type { RecordLabel } from '../../domain/merge/recordLabels';
import { isBlankValue, type ListedFieldName } from '../../domain/merge/replacedValues';
import { sortByName } from '../../domain/names';
import { formatList, getCraftLabels, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type {
  CalendarDate,
  Craft,
  CraftSide,
  CraftType,
  DefectStatus,
  InspectionKind,
  Instant,
  MarkupShape,
} from '../../types/entities';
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

function formatRecordName({ tableName, name }: RecordLabel): string | undefined {
  switch (tableName) {
    case 'inspectionRecords':
      return formatDate(name as CalendarDate);
    case 'inspectionSchedules':
      return t(`inspections.kinds.${name as InspectionKind}`);
    default:
      return name;
  }
}

/** Returns text such as "LB1 · Hand flares". */
export function formatRecordLabel(record: RecordLabel, craftList: readonly Craft[]): string {
  const craftLabel = record.craftId && getCraftLabels(craftList).get(record.craftId);
  return joinDetails([craftLabel, formatRecordName(record)]);
}

export function formatFieldValue(fieldName: ListedFieldName, value: unknown): string {
  if (isBlankValue(value)) {
    return t('backup.values.blank');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'backup.values.yes' : 'backup.values.no');
  }
  switch (fieldName) {
    case 'status':
      return t(`defects.statuses.${value as DefectStatus}`);
    case 'type':
      return t(`craft.types.${value as CraftType}`);
    case 'side':
      return t(`craft.sides.${value as CraftSide}`);
    case 'expiresAt':
    case 'inspectedAt':
      return formatDate(value as CalendarDate);
    case 'inspectionKinds':
      return formatList(
        (value as InspectionKind[]).map(kind => t(`inspections.shortKinds.${kind}`)),
      );
    case 'markup':
      return t('backup.values.markCount', { count: (value as MarkupShape[]).length });
    default:
      return String(value);
  }
}
