import type { StampedRecord } from '../../types/entities';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { EPOCH, getFieldStamp, type Stamps } from '../stamps';

const METADATA_FIELD_NAMES = new Set(['id', 'aliasIds', 'updatedAt', 'fieldUpdatedAt']);

/** No edit changes these fields, so no merge does. */
const IMMUTABLE_FIELD_NAMES = new Set(['reportedAt', 'fileName', 'sizeBytes', 'width', 'height']);

/** A record that was created on two phones dates from the earlier creation. */
const CREATION_FIELD_NAMES = new Set(['createdAt', 'importedAt']);

export function listValueFieldNames<Row extends StampedRecord>(row: Row): (keyof Row & string)[] {
  const fieldNames = Object.keys(row) as (keyof Row & string)[];
  return fieldNames.filter(fieldName => !METADATA_FIELD_NAMES.has(fieldName));
}

/** Orders two different values of one field. Null is the least value. */
function isGreater<Value>(value: Value, otherValue: Value): boolean {
  if (Array.isArray(value)) {
    return JSON.stringify(value) > JSON.stringify(otherValue);
  }
  const hasNull = [value, otherValue].some(candidate => candidate === null);
  return hasNull ? otherValue === null : value > otherValue;
}

function shouldReplaceField<Row extends StampedRecord>(
  row: Row,
  otherRow: Row,
  fieldName: keyof Row & string,
): boolean {
  if (IMMUTABLE_FIELD_NAMES.has(fieldName) || isDeepEqual(row[fieldName], otherRow[fieldName])) {
    return false;
  }
  if (CREATION_FIELD_NAMES.has(fieldName)) {
    return otherRow[fieldName] < row[fieldName];
  }
  const stamp = getFieldStamp(row, fieldName);
  const otherStamp = getFieldStamp(otherRow, fieldName);
  return otherStamp === stamp ? isGreater(otherRow[fieldName], row[fieldName]) : otherStamp > stamp;
}

function mergeStamps(stamps: Stamps, otherStamps: Stamps): Stamps {
  const fieldUpdatedAt = { ...stamps.fieldUpdatedAt };
  for (const [fieldName, otherStamp = EPOCH] of Object.entries(otherStamps.fieldUpdatedAt)) {
    if (otherStamp > (fieldUpdatedAt[fieldName] ?? EPOCH)) {
      fieldUpdatedAt[fieldName] = otherStamp;
    }
  }
  const { updatedAt } = otherStamps.updatedAt > stamps.updatedAt ? otherStamps : stamps;
  return { updatedAt, fieldUpdatedAt };
}

/**
 * Returns `row` with each field for which `otherRow` has the newer stamp. On equal stamps the
 * greater value wins, so that both phones choose the same one.
 */
export function mergeRows<Row extends StampedRecord>(row: Row, otherRow: Row): Row {
  if (isDeepEqual(row, otherRow)) {
    return row;
  }
  const mergedRow: Row = { ...row, ...mergeStamps(row, otherRow) };
  for (const fieldName of listValueFieldNames(row)) {
    if (shouldReplaceField(row, otherRow, fieldName)) {
      mergedRow[fieldName] = otherRow[fieldName];
    }
  }
  return mergedRow;
}
