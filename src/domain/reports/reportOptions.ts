import type { CalendarDate, DefectStatus, Instant } from '../../types/entities';
import type { DefectFilter } from '../defects/defectFilter';
import { addDays, addMonths } from '../time/dates';
import { toInstant, type LocalDay } from '../time/localTime';

export const PERIOD_PRESETS = ['WEEK', 'MONTH', 'THREE_MONTHS', 'ALL'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export interface ReportSwitches {
  includesPhotos: boolean;
  includesCompleted: boolean;
  includesInspectionLog: boolean;
  isSmallestFile: boolean;
}

/** The choices that are remembered for the next report. */
export interface ReportOptions extends ReportSwitches {
  periodPreset: PeriodPreset;
}

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  includesPhotos: true,
  includesCompleted: false,
  includesInspectionLog: true,
  isSmallestFile: false,
  periodPreset: 'THREE_MONTHS',
};

/** Selects the same rows as the defect list that shows `status` with `filter`. */
export interface WorkList {
  status: DefectStatus;
  filter: DefectFilter;
}

/** Both dates are included. A null `startDate` means that the period has no start. */
export interface Period {
  startDate: CalendarDate | null;
  endDate: CalendarDate;
}

export function getPresetPeriod(preset: PeriodPreset, today: CalendarDate): Period {
  const startDates: Record<PeriodPreset, CalendarDate | null> = {
    WEEK: addDays(today, -6),
    MONTH: addMonths(today, -1),
    THREE_MONTHS: addMonths(today, -3),
    ALL: null,
  };
  return { startDate: startDates[preset], endDate: today };
}

/** A period that reaches `today` has no end, so that it keeps records whose date lies ahead. */
export function isInPeriod(
  date: CalendarDate,
  { startDate, endDate }: Period,
  today: CalendarDate,
): boolean {
  return (startDate === null || date >= startDate) && (endDate >= today || date <= endDate);
}

/** `isInPeriod` for instants. It converts the limits once, because each conversion is slow. */
export function createPeriodPredicate(
  { startDate, endDate }: Period,
  { today, timeZone }: LocalDay,
): (instant: Instant) => boolean {
  const startInstant = startDate && toInstant(startDate, '00:00', timeZone);
  const endInstant = toInstant(addDays(endDate, 1), '00:00', timeZone);
  return instant =>
    (startInstant === null || instant >= startInstant) &&
    (endDate >= today || instant < endInstant);
}
