import { isEqual, pickBy, union } from 'es-toolkit';
import type { RecordTableName, StampedRecord } from '../../types/entities';
import type { TableDefinition } from '../records/definitions';
import { EPOCH, getFieldStamp, getStampKey, type Stamps } from '../records/stamps';
import { getFields, TABLES } from '../records/tables';
import { isSameName } from '../text/names';

/** The key in `fieldUpdatedAt` of a recreated record's own creation time, which no merge precedes. */
export const MIN_CREATION_TIME_KEY = 'minCreatedAt';

/** Orders two different values of one field. Null is the least value. */
function isGreater<Value extends string | number | boolean | object>(
  value: Value | null,
  otherValue: Value | null,
): boolean {
  if (value === null || otherValue === null) {
    return otherValue === null;
  }
  return typeof value === 'object'
    ? JSON.stringify(value) > JSON.stringify(otherValue)
    : value > otherValue;
}

/** Fields that share a stamp are one fact, so the first of them that differs decides for all. */
function winsTie(
  tableName: RecordTableName,
  row: StampedRecord,
  otherRow: StampedRecord,
  fieldName: string,
): boolean {
  const stampKey = getStampKey(tableName, fieldName);
  const [decidingFieldName] = Object.keys(getFields(tableName)).filter(
    name =>
      getStampKey(tableName, name) === stampKey &&
      !isEqual(Reflect.get(row, name), Reflect.get(otherRow, name)),
  );
  return isGreater(Reflect.get(row, decidingFieldName), Reflect.get(otherRow, decidingFieldName));
}

function mergeField(
  tableName: RecordTableName,
  row: StampedRecord,
  otherRow: StampedRecord,
  fieldName: string,
): unknown {
  const value = Reflect.get(row, fieldName);
  const otherValue = Reflect.get(otherRow, fieldName);
  // Most lists are empty, and `isEqual` is slow on Hermes.
  if (value === otherValue || (value?.length === 0 && otherValue?.length === 0)) {
    return value;
  }
  const { mergeRule } = getFields(tableName)[fieldName];
  if (mergeRule === 'IMMUTABLE' || isEqual(value, otherValue)) {
    return value;
  }
  if (mergeRule === 'EARLIEST') {
    const minimums = [row, otherRow].map(stamps =>
      getFieldStamp(tableName, stamps, MIN_CREATION_TIME_KEY),
    );
    return [otherValue < value ? otherValue : value, ...minimums].sort().at(-1);
  }
  if (mergeRule === 'UNION') {
    return union(value, otherValue).sort();
  }
  const stamp = getFieldStamp(tableName, row, fieldName);
  const otherStamp = getFieldStamp(tableName, otherRow, fieldName);
  if (stamp !== otherStamp) {
    return otherStamp > stamp ? otherValue : value;
  }
  // A spelling that no user set, such as "ENGINE" in another tool's file, replaces nothing.
  const isRespelling = stamp === EPOCH && fieldName === 'name' && isSameName(value, otherValue);
  return !isRespelling && winsTie(tableName, otherRow, row, fieldName) ? otherValue : value;
}

/** Returns the stamps of `otherRow` that are newer than those of `row`. */
function pickNewerStamps(row: Stamps, otherRow: Stamps): Stamps['fieldUpdatedAt'] {
  return pickBy(
    otherRow.fieldUpdatedAt,
    (stamp = EPOCH, key) => stamp > (row.fieldUpdatedAt[key] ?? EPOCH),
  );
}

/**
 * Merges each field by its `mergeRule`. On equal stamps the greater value wins, so that both devices
 * choose the same one. Returns `row` itself if nothing changes, which spares later deep comparisons.
 */
function mergeFields<Row extends StampedRecord>(
  tableName: RecordTableName,
  row: Row,
  otherRow: Row,
): Row {
  const changes: Record<string, unknown> = {};
  for (const fieldName of Object.keys(getFields(tableName))) {
    const value = mergeField(tableName, row, otherRow, fieldName);
    if (value !== Reflect.get(row, fieldName)) {
      changes[fieldName] = value;
    }
  }
  const newerStamps = pickNewerStamps(row, otherRow);
  if (Object.keys(newerStamps).length > 0) {
    changes.fieldUpdatedAt = { ...row.fieldUpdatedAt, ...newerStamps };
  }
  if (otherRow.updatedAt > row.updatedAt) {
    changes.updatedAt = otherRow.updatedAt;
  }
  return Object.keys(changes).length > 0 ? { ...row, ...changes } : row;
}

export function mergeRows<Row extends StampedRecord>(
  tableName: RecordTableName,
  row: Row,
  otherRow: Row,
): Row {
  const table = TABLES[tableName] as unknown as TableDefinition<Row>;
  return table.mergeRows
    ? table.mergeRows(row, otherRow, (first, second) => mergeFields(tableName, first, second))
    : mergeFields(tableName, row, otherRow);
}
