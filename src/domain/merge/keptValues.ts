import type { RecordSet, RecordTableName, StampedRecord } from '../../types/entities';
import { buildRecordSet } from '../records/recordSets';
import { getFieldStamp, getStampKey, stampFields } from '../records/stamps';
import { getFields } from '../records/tables';
import type { MergeInput } from './mergeAnswers';
import type { MergedTables } from './mergedTables';

/** Identifies a value of a local row. Fields that share a stamp have one key. */
export function getValueKey(tableName: RecordTableName, rowId: string, fieldName: string): string {
  return `${tableName}/${rowId}/${getStampKey(tableName, fieldName)}`;
}

/**
 * Returns the local records as if the user had just typed each kept value again. Its stamp is later
 * than the one in `tables`, the merge that would replace it, so it wins here and on other devices.
 */
export function restampKeptValues(
  { localData, keptValueKeys, now }: MergeInput,
  tables: MergedTables,
): RecordSet {
  const keptKeys = new Set(keptValueKeys);
  const keptRowIds = new Set(keptValueKeys.map(key => key.split('/')[1]));

  function restampRow<Row extends StampedRecord>(tableName: RecordTableName, localRow: Row): Row {
    const mergedRow = tables[tableName].rowsById.get(localRow.id) ?? localRow;
    let row = localRow;
    for (const fieldName of Object.keys(getFields(tableName))) {
      if (keptKeys.has(getValueKey(tableName, row.id, fieldName))) {
        const winningStamps = stampFields(tableName, mergedRow, [fieldName], now);
        const stamp = getFieldStamp(tableName, winningStamps, fieldName);
        row = { ...row, ...stampFields(tableName, row, [fieldName], stamp) };
      }
    }
    return row;
  }

  return buildRecordSet(tableName =>
    localData.records[tableName].map(row =>
      keptRowIds.has(row.id) ? restampRow(tableName, row) : row,
    ),
  );
}
