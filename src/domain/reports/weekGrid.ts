import type { CalendarDate } from '../../types/entities';
import { getLatestValidDate } from '../inspections/dueInspections';
import { addDays, countDaysBetween } from '../time/dates';
import { toLocalDate } from '../time/localTime';
import type { CraftSection, ReportInspection } from './reportModel';
import type { Period } from './reportOptions';

const WEEK_DAY_COUNT = 7;

/** The grid shows the latest weeks of a longer period. The log has no such limit. */
const MAX_WEEK_COUNT = 56;

export type WeekResult = 'FAULT' | 'DONE' | 'SKIPPED' | 'NO_RECORD';

export interface Week {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function isRoutine({ inspectionKinds }: ReportInspection): boolean {
  return inspectionKinds.includes('ROUTINE');
}

/** Returns the day on which the first craft was added, or of an even earlier routine inspection. */
export function getTrackingStartDate(
  sections: readonly CraftSection[],
  timeZone: string,
): CalendarDate {
  const dates = sections.flatMap(({ overview, inspections }) => [
    toLocalDate(overview.craft.createdAt, timeZone),
    ...inspections.filter(isRoutine).map(entry => entry.inspectedAt),
  ]);
  return dates.sort()[0];
}

/** Counts back from the end of `period`. Weeks before `trackingStartDate` would read as missed. */
export function listWeeks(period: Period, trackingStartDate: CalendarDate): Week[] {
  const startDate =
    period.startDate && period.startDate > trackingStartDate ? period.startDate : trackingStartDate;
  const dayCount = Math.max(0, countDaysBetween(startDate, period.endDate));
  const weekCount = Math.min(MAX_WEEK_COUNT, Math.floor(dayCount / WEEK_DAY_COUNT) + 1);
  return Array.from({ length: weekCount }, (_, index) => {
    const endDate = addDays(period.endDate, (index + 1 - weekCount) * WEEK_DAY_COUNT);
    return { startDate: addDays(endDate, 1 - WEEK_DAY_COUNT), endDate };
  });
}

function hasFault({ checkResults, reportedDefects }: ReportInspection): boolean {
  return reportedDefects.length > 0 || checkResults.some(({ result }) => result === 'FAULT');
}

/** The week that ends today also takes a record from the other side of the date line. */
export function getWeekResult(
  inspections: readonly ReportInspection[],
  { startDate, endDate }: Week,
  today: CalendarDate,
): WeekResult {
  const lastDate = endDate === today ? getLatestValidDate(today) : endDate;
  const entries = inspections.filter(
    entry => entry.inspectedAt >= startDate && entry.inspectedAt <= lastDate && isRoutine(entry),
  );
  const doneEntries = entries.filter(entry => !entry.isSkipped);
  if (doneEntries.length > 0) {
    return doneEntries.some(hasFault) ? 'FAULT' : 'DONE';
  }
  return entries.length > 0 ? 'SKIPPED' : 'NO_RECORD';
}
