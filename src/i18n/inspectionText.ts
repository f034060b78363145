import type { InspectionLogEntry } from '../domain/inspections/dueInspections';
import type { Craft, InspectionKind } from '../types/entities';
import { joinDetails } from './format';
import { t } from './i18n';

// Wording that the screens and the PDFs share. Each `craftList` holds the craft that the text is
// about: the routine inspection reads "Weekly" when all of them have an interval of 7 days.

const WEEKLY_INTERVAL_DAYS = 7;

type CraftIntervals = readonly Pick<Craft, 'inspectionIntervalDays'>[];

function getKindKey(kind: InspectionKind, craftList: CraftIntervals): InspectionKind | 'WEEKLY' {
  const isWeekly =
    kind === 'ROUTINE' &&
    craftList.length > 0 &&
    craftList.every(craft => craft.inspectionIntervalDays === WEEKLY_INTERVAL_DAYS);
  return isWeekly ? 'WEEKLY' : kind;
}

/** Returns text such as "Weekly" or "Annual". */
export function getKindLabel(kind: InspectionKind, craftList: CraftIntervals): string {
  return t(`inspections.shortKinds.${getKindKey(kind, craftList)}`);
}

/** Returns text such as "Weekly inspection" or "Annual examination". */
export function getKindTitle(kind: InspectionKind, craftList: CraftIntervals): string {
  return t(`inspections.kinds.${getKindKey(kind, craftList)}`);
}

/** Returns text such as "Weekly, Monthly". */
export function describeInspectionKinds(
  kinds: readonly InspectionKind[],
  craftList: CraftIntervals,
): string {
  return kinds.map(kind => getKindLabel(kind, craftList)).join(', ');
}

/** Returns text such as "Weekly · Not done · Bosun". */
export function describeRecord(record: InspectionLogEntry, craftList: CraftIntervals): string {
  return joinDetails([
    describeInspectionKinds(record.inspectionKinds, craftList),
    t(record.isSkipped ? 'inspections.notDone' : 'inspections.doneState'),
    record.inspectorName,
  ]);
}
