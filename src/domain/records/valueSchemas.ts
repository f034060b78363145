import { clamp } from 'es-toolkit';
import { z } from 'zod';
import type { CalendarDate, Instant } from '../../types/entities';
import { isCalendarDate } from '../time/dates';

// These schemas validate stored values in a backup. The limits of the forms do not apply here.
//
// A time or a count outside the supported range is clamped, not refused. An edit derives values from
// stored ones, such as a stamp plus 1 ms, so a refusal at any limit could hit the app's own export.

/** Keeps date arithmetic in range. */
export const MAX_INTERVAL_DAYS = 36_600;
export const MAX_ID_LENGTH = 100;
const MAX_INTEGER = 2 ** 31 - 1;
/** A supported date plus any interval still has a four-digit year. */
const MIN_DATE = '1000-01-01';
const MAX_DATE = '8999-12-31';
const SUPPORTED_YEAR_PATTERN = /^[1-8]/;
const NORMALIZED_INSTANT_PATTERN = z.regexes.datetime({ precision: 3 });

/** Accepts null and an absent key, and gives `fallback` for both. */
export function addFallback<Value>(
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>,
): z.ZodType<Value> {
  return schema.nullish().transform(value => value ?? fallback);
}

/** Instants are compared as strings, so each must have the form that `toISOString` prints. */
function isNormalizedInstant(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    NORMALIZED_INSTANT_PATTERN.test(value) &&
    SUPPORTED_YEAR_PATTERN.test(value)
  );
}

function hasNormalizedInstants(value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    Object.values(value).every(isNormalizedInstant)
  );
}

function clampDate(date: CalendarDate): CalendarDate {
  if (date < MIN_DATE) {
    return MIN_DATE;
  }
  return date > MAX_DATE ? MAX_DATE : date;
}

function normalizeInstant(text: string): Instant {
  const minMs = Date.parse(`${MIN_DATE}T00:00:00.000Z`);
  const maxMs = Date.parse(`${MAX_DATE}T23:59:59.999Z`);
  return new Date(clamp(Date.parse(text), minMs, maxMs)).toISOString();
}

export const idSchema = z.string().regex(new RegExp(`^[\\w.:-]{1,${MAX_ID_LENGTH}}$`));
// The database drops NUL characters, so text that kept them would differ from its stored row.
export const textSchema = z.string().overwrite(value => value.replaceAll('\0', ''));
export const nameSchema = textSchema.regex(/\S/);
export const fileNameSchema = nameSchema.refine(value => !/[/\\]|^\.\.?$/.test(value));
export const integerSchema = z.int().overwrite(value => clamp(value, -MAX_INTEGER, MAX_INTEGER));
export const countSchema = integerSchema.min(0);
export const positiveCountSchema = integerSchema.min(1);
export const dateSchema = z.string().refine(isCalendarDate).overwrite(clampDate);

// Half of all values are instants. The first alternatives accept an export of this app without
// converting or copying them, which is several times faster.
export const instantSchema = z.union([
  z.custom<Instant>(isNormalizedInstant),
  z.iso.datetime({ offset: true }).transform(normalizeInstant),
]);
export const stampsSchema = z.union([
  z.custom<Record<string, Instant>>(hasNormalizedInstants),
  z.record(z.string(), instantSchema),
]);
