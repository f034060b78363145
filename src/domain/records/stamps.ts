import { isEqual } from 'es-toolkit';
import type { Instant, RecordTableName, StampedRecord } from '../../types/entities';
import { getFields } from './tables';

export const EPOCH: Instant = '1970-01-01T00:00:00.000Z';

export type Stamps = Pick<StampedRecord, 'updatedAt' | 'fieldUpdatedAt'>;

export function getStampKey(tableName: RecordTableName, fieldName: string): string {
  return getFields(tableName)[fieldName]?.stampFieldName ?? fieldName;
}

export function getFieldStamp(tableName: RecordTableName, row: Stamps, fieldName: string): Instant {
  return row.fieldUpdatedAt[getStampKey(tableName, fieldName)] ?? EPOCH;
}

/** The result is later than `previousStamp` even if the device clock is behind it. */
function getNextStamp(previousStamp: Instant, now: Instant): Instant {
  return now > previousStamp ? now : new Date(Date.parse(previousStamp) + 1).toISOString();
}

/** Returns the stamps of `row` after a user sets `fieldNames` at `now`. */
export function stampFields(
  tableName: RecordTableName,
  row: Stamps,
  fieldNames: readonly string[],
  now: Instant,
): Stamps {
  const fieldUpdatedAt = { ...row.fieldUpdatedAt };
  for (const fieldName of fieldNames) {
    const previousStamp = getFieldStamp(tableName, row, fieldName);
    fieldUpdatedAt[getStampKey(tableName, fieldName)] = getNextStamp(previousStamp, now);
  }
  return { updatedAt: getNextStamp(row.updatedAt, now), fieldUpdatedAt };
}

/**
 * Returns the stamps of a new row. A field that equals its `defaultValue`, or its value in
 * `prefilledValues`, gets no stamp, so it loses a merge against any value that a user set.
 */
export function stampNewRow(
  tableName: RecordTableName,
  fields: object,
  now: Instant,
  prefilledValues: object = {},
): Stamps {
  const definitions = getFields(tableName);
  const userSetFieldNames = Object.entries(pickChangedFields(fields, prefilledValues))
    .filter(([fieldName, value]) => !isEqual(value, definitions[fieldName].defaultValue))
    .map(([fieldName]) => fieldName);
  return stampFields(tableName, { updatedAt: EPOCH, fieldUpdatedAt: {} }, userSetFieldNames, now);
}

/** Returns the fields of `fields` that are defined and differ from those of `baseFields`. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  baseFields: object,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([fieldName, value]) =>
      value !== undefined && !isEqual(value, Reflect.get(baseFields, fieldName)),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
