import { getCompletedDate, getDefectAgeDays } from '../domain/defects/defectAge';
import type { DefectFilter } from '../domain/defects/defectFilter';
import type { UpdateLine } from '../domain/defects/defectUpdates';
import type { DueStatus } from '../domain/defects/dueStatus';
import { formatCompactDate, formatDate } from '../domain/time/dates';
import type { LocalDay } from '../domain/time/localTime';
import type { Defect, Department } from '../types/entities';
import { joinDetails } from './format';
import { t } from './i18n';

// Wording that the screens and the PDFs share.

/** Returns '' for an empty filter. */
export function describeDefectFilter(
  filter: DefectFilter,
  departments: readonly Department[],
): string {
  const searchText = filter.searchText.trim();
  const criteria = [
    departments.find(({ id }) => id === filter.departmentId)?.name,
    filter.side && t(`craft.sides.${filter.side}`),
    filter.isCriticalOnly && t('defects.critical'),
    filter.isWithoutWorkOrderOnly && t('defects.noWorkOrder'),
    filter.isWithDueDateOnly && t('defects.hasDueDate'),
    searchText && t('pdf.searchText', { searchText }),
  ].filter(Boolean);
  return criteria.length > 0 ? t('pdf.filter', { criteria: criteria.join(', ') }) : '';
}

/** Returns text such as "49 days open" or "was open 3 days". */
export function describeDefectAge(
  defect: Pick<Defect, 'reportedAt' | 'completedAt'>,
  localDay: LocalDay,
): string {
  const count = getDefectAgeDays(defect, localDay);
  return t(defect.completedAt ? 'defects.wasOpen' : 'defects.daysOpen', { count });
}

/** Returns text such as "reported 28 Nov · 49 days open" or "completed 3 Jan". */
export function summarizeDefectDates(defect: Defect, localDay: LocalDay): string {
  const { today, timeZone } = localDay;
  const completedDate = getCompletedDate(defect, timeZone);
  if (completedDate) {
    return t('defects.form.completedDetail', { date: formatCompactDate(completedDate, today) });
  }
  return joinDetails([
    t('defects.form.reportedDetail', { date: formatCompactDate(defect.reportedAt, today) }),
    describeDefectAge(defect, localDay),
  ]);
}

/** Returns text such as "Fix by 31 Jan 2027", "Fix within 3 days" or "Fix overdue 2 days". */
export function describeDueStatus({ kind, dueAt, remainingDays }: DueStatus): string {
  return t(`defects.due.${kind}`, { count: Math.abs(remainingDays), date: formatDate(dueAt) });
}

/** Returns the label of the update's kind, or null where its text says it all. */
export function getUpdateLabel({ kind }: UpdateLine): string | null {
  return kind === 'NOTE' || kind === 'MOVED' ? null : t(`defects.updates.kinds.${kind}`);
}

/** The result can be empty. A `MOVED` update stores only the name of the previous craft. */
export function getUpdateText({ kind, text }: UpdateLine): string {
  return kind === 'MOVED' ? t('defects.updates.movedFrom', { craftName: text }) : text;
}
