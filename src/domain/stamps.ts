import type { Instant, StampedRecord } from '../types/entities';

export const EPOCH: Instant = '1970-01-01T00:00:00.000Z';

export type Stamps = Pick<StampedRecord, 'updatedAt' | 'fieldUpdatedAt'>;

/** `completedAt` shares the stamp of `status`, so that a merge always takes the two together. */
function getStampKey(fieldName: string): string {
  return fieldName === 'completedAt' ? 'status' : fieldName;
}

export function getFieldStamp(record: Stamps, fieldName: string): Instant {
  return record.fieldUpdatedAt[getStampKey(fieldName)] ?? EPOCH;
}

/** The result is later than `previousStamp` even if the device clock is behind it. */
function getNextStamp(previousStamp: Instant, now: Instant): Instant {
  return now > previousStamp ? now : new Date(Date.parse(previousStamp) + 1).toISOString();
}

/** Returns the stamps of `record` after a user sets `fieldNames` at `now`. */
export function stampFields(record: Stamps, fieldNames: readonly string[], now: Instant): Stamps {
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const fieldName of fieldNames) {
    fieldUpdatedAt[getStampKey(fieldName)] = getNextStamp(getFieldStamp(record, fieldName), now);
  }
  return { updatedAt: getNextStamp(record.updatedAt, now), fieldUpdatedAt };
}

/** Compares two field values. Array values, such as `markup`, are compared by content. */
function isSameFieldValue(first: unknown, second: unknown): boolean {
  return Array.isArray(first) ? JSON.stringify(first) === JSON.stringify(second) : first === second;
}

/** Returns the fields of `fields` that are defined and differ from those of `baseFields`. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  baseFields: object,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([fieldName, value]) =>
      value !== undefined && !isSameFieldValue(value, Reflect.get(baseFields, fieldName)),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
