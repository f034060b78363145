import type { CalendarDate, Instant } from '../../types/entities';
import type { Clock } from '../../types/platform';
import { DAY_MS } from './dates';

// Hermes keeps the previous UTC offset in `Date` after the device changes its time zone, so all
// conversions use `Intl.DateTimeFormat` with an explicit zone.

/** The device's current date and the time zone that defines it. */
export interface LocalDay {
  today: CalendarDate;
  timeZone: string;
}

const MINUTE_MS = 60_000;
/** Android can report a zone such as `GMT+08:00`, which `Intl.DateTimeFormat` rejects. */
const FIXED_OFFSET_PATTERN = /^GMT([+-])(\d{2}):(\d{2})$/;

// Constructing a formatter costs far more than formatting with it.
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns null for a named zone. */
function parseFixedOffsetMs(timeZone: string): number | null {
  const match = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (!match) {
    return null;
  }
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** Returns the wall-clock time in `timeZone`, to the minute, encoded as a UTC timestamp. */
function getWallClockMs(timestampMs: number, timeZone: string): number {
  const offsetMs = parseFixedOffsetMs(timeZone);
  if (offsetMs !== null) {
    return Math.floor((timestampMs + offsetMs) / MINUTE_MS) * MINUTE_MS;
  }
  const text = getFormatter(timeZone).format(timestampMs);
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  // Some ICU versions print midnight as hour 24 of the same day.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Returns `YYYY-MM-DDTHH:mm` in `timeZone`. */
export function toLocalDateTime(instant: Instant, timeZone: string): string {
  return new Date(getWallClockMs(Date.parse(instant), timeZone)).toISOString().slice(0, 16);
}

export function toLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return toLocalDateTime(instant, timeZone).slice(0, 10);
}

/**
 * Returns the instant at which clocks in `timeZone` show `time` (`HH:mm`) on `date`. A time that
 * daylight saving repeats gives its first occurrence; a skipped time moves forward by the gap.
 */
export function toInstant(date: CalendarDate, time: string, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(sampleMs => {
    const offsetMs = getWallClockMs(sampleMs, timeZone) - sampleMs;
    return wallClockMs - offsetMs;
  });
  const exactMs = candidatesMs.find(
    candidateMs => getWallClockMs(candidateMs, timeZone) === wallClockMs,
  );
  return new Date(exactMs ?? candidatesMs[0]).toISOString();
}

/** Returns `HH:mm`. */
export function formatTime(hour: number, minute: number): string {
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Returns a zone such as `GMT+08:00`, which every function of this module accepts. */
export function formatFixedOffsetZone(offsetMinutes: number): string {
  const minuteCount = Math.abs(offsetMinutes);
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `GMT${sign}${formatTime(Math.floor(minuteCount / 60), minuteCount % 60)}`;
}

export function getLocalDay(clock: Clock): LocalDay {
  const timeZone = clock.getTimeZone();
  return { today: toLocalDate(clock.getNow(), timeZone), timeZone };
}
