import type { Defect } from '../types/entities';
import { countDaysBetween } from './dates';
import { toLocalDate, type LocalDay } from './localTime';

/** Counts the days from `reportedAt` to the local completion date, or else to today. */
export function getDefectAgeDays(
  defect: Pick<Defect, 'reportedAt' | 'completedAt'>,
  { today, timeZone }: LocalDay,
): number {
  const endDate = defect.completedAt === null ? today : toLocalDate(defect.completedAt, timeZone);
  // `reportedAt` can be after `endDate` once the device has crossed the date line eastwards.
  return Math.max(0, countDaysBetween(defect.reportedAt, endDate));
}
