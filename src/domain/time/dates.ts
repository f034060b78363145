import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { CalendarDate } from '../../types/entities';

// All arithmetic is in UTC, so the device's time zone and daylight saving cannot shift a date.
dayjs.extend(utc);

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
export const DAY_MS = 86_400_000;

const DISPLAY_FORMATS = {
  full: 'D MMM YYYY',
  shortYear: 'D MMM YY',
  dayMonth: 'D MMM',
  dayFullMonth: 'D MMMM',
  weekday: 'dddd D MMMM',
  month: 'MMM',
  monthYear: 'MMMM YYYY',
} as const;

export function isCalendarDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) {
    return false;
  }
  // An impossible day, such as 30 February, parses as NaN or as a day of the next month.
  return new Date(text).getUTCDate() === Number(text.slice(8));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  // Reminder planning calls this thousands of times, which is too often for dayjs on Hermes.
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Adds calendar months and clamps the day: 31 January plus one month is the end of February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  // Home calls this for every schedule, which is too often for dayjs on Hermes.
  const [year, month, day] = date.split('-').map(Number);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, day);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDayMs, lastDayMs)).toISOString().slice(0, 10);
}

export function getEndOfMonth(date: CalendarDate): CalendarDate {
  return dayjs.utc(date).endOf('month').format(CALENDAR_DATE_FORMAT);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function formatDate(
  date: CalendarDate,
  style: keyof typeof DISPLAY_FORMATS = 'full',
): string {
  return dayjs.utc(date).format(DISPLAY_FORMATS[style]);
}

/** Omits the year when `date` is in the year of `today`. */
export function formatCompactDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full');
}
