import { z } from 'zod';
import type { Instant } from '../../types/entities';
import { isCalendarDate } from '../time/dates';

// These schemas validate stored values in a backup. The limits of the forms do not apply here.

/** Keeps date arithmetic in range. */
export const MAX_INTERVAL_DAYS = 36_600;
export const MAX_ID_LENGTH = 100;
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

export const idSchema = z.string().regex(new RegExp(`^[\\w.:-]{1,${MAX_ID_LENGTH}}$`));
// The database drops NUL characters, so text that kept them would differ from its stored row.
export const textSchema = z.string().overwrite(value => value.replaceAll('\0', ''));
export const nameSchema = textSchema.regex(/\S/);
export const fileNameSchema = nameSchema.refine(value => !/[/\\]|^\.\.?$/.test(value));
export const countSchema = z.int32().min(0);
export const positiveCountSchema = z.int32().min(1);
export const dateSchema = z.string().refine(isCalendarDate);

// Half of all values are instants. The first alternatives accept an export of this app without
// converting or copying them, which is several times faster.
export const instantSchema = z.union([
  z.custom<Instant>(isNormalizedInstant),
  z.iso
    .datetime({ offset: true })
    .regex(SUPPORTED_YEAR_PATTERN)
    .transform(value => new Date(value).toISOString()),
]);
export const stampsSchema = z.union([
  z.custom<Record<string, Instant>>(hasNormalizedInstants),
  z.record(z.string(), instantSchema),
]);
