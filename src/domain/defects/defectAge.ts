import type { CalendarDate, Defect } from '../../types/entities';
import { countDaysBetween } from '../time/dates';
import { toLocalDate, type LocalDay } from '../time/localTime';

/** Returns the local date of `completedAt`, or null for an active defect. */
export function getCompletedDate(
  { completedAt }: Pick<Defect, 'completedAt'>,
  timeZone: string,
): CalendarDate | null {
  return completedAt === null ? null : toLocalDate(completedAt, timeZone);
}

/** Counts the days from `reportedAt` to the local completion date, or else to today. */
export function getDefectAgeDays(
  defect: Pick<Defect, 'reportedAt' | 'completedAt'>,
  { today, timeZone }: LocalDay,
): number {
  const endDate = getCompletedDate(defect, timeZone) ?? today;
  // `reportedAt` can be after `endDate` once the device has crossed the date line eastwards.
  return Math.max(0, countDaysBetween(defect.reportedAt, endDate));
}
