import type { Instant, RecordTableName, StampedRecord } from '../../types/entities';
import { getFieldStamp, getStampKey } from '../records/stamps';
import { getFields, TABLES } from '../records/tables';
import type { RowMatch } from './matchRows';
import { MIN_CREATION_TIME_KEY } from './mergeRows';

// A record that the user deleted and added again joins its old row from another device, so that the
// devices keep one record. These functions separate the old data from the new.

/** Returns when the user added `row`, or gave it the name of a deleted record. */
export function getRecreationStamp(tableName: RecordTableName, row: StampedRecord): Instant {
  return getFieldStamp(tableName, row, TABLES[tableName].nameFieldName);
}

/**
 * True if `child` was added to its parent before the parent was recreated at `cutoff`. A row with a
 * natural key, such as a gear entry, is reused for each count, so its last edit decides.
 */
export function isOldChild(
  tableName: RecordTableName,
  child: StampedRecord,
  parentFieldName: string,
  cutoff: Instant,
): boolean {
  const stamp = TABLES[tableName].getNaturalKey
    ? child.updatedAt
    : getFieldStamp(tableName, child, parentFieldName);
  return stamp <= cutoff;
}

/**
 * Gives the joined row the recreated row's value of each field that has no later edit. The values are
 * stamped, blank ones too, so that the old ones do not return with the next merge.
 */
export function dropOldValues<Row extends StampedRecord>(
  tableName: RecordTableName,
  match: RowMatch<Row>,
): RowMatch<Row> {
  const [localRow] = match.localRows;
  const cutoff = getRecreationStamp(tableName, localRow);
  const values: Record<string, unknown> = {};
  const fieldUpdatedAt = { ...match.row.fieldUpdatedAt };
  for (const [fieldName, { mergeRule }] of Object.entries(getFields(tableName))) {
    const localValue = Reflect.get(localRow, fieldName);
    if (mergeRule === 'EARLIEST') {
      values[fieldName] = localValue;
      fieldUpdatedAt[MIN_CREATION_TIME_KEY] = localValue as Instant;
    } else if (getFieldStamp(tableName, match.row, fieldName) < cutoff) {
      values[fieldName] = localValue;
      fieldUpdatedAt[getStampKey(tableName, fieldName)] = cutoff;
    }
  }
  return { ...match, row: { ...match.row, ...values, fieldUpdatedAt } };
}
