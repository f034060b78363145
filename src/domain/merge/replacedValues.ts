import { isEqual, union } from 'es-toolkit';
import type { RecordTableName, StampedRecord } from '../../types/entities';
import { getFields, RECORD_TABLE_NAMES } from '../records/tables';
import type { MergedTables } from './mergeTable';
import type { RecordLabel, RecordReader } from './recordLabels';

/** The review shows the first few values, and those of defects and gear matter most. */
const REVIEW_TABLE_NAMES = union<RecordTableName>(['defects', 'gearEntries'], RECORD_TABLE_NAMES);

/** For a foreign key, the values are the names of the parents. */
export interface ReplacedValue {
  record: RecordLabel;
  fieldName: string;
  oldValue: unknown;
  newValue: unknown;
}

export function isBlankValue(value: unknown): boolean {
  return value === null || value === '' || (Array.isArray(value) && value.length === 0);
}

function isUncountedQuantity(row: StampedRecord, fieldName: string): boolean {
  return fieldName === 'quantity' && Reflect.get(row, 'countedAt') === null;
}

/** Lists the local values that the merge overwrites. Filling a blank field replaces nothing. */
export function listReplacedValues(
  tables: MergedTables,
  localReader: RecordReader,
  mergedReader: RecordReader,
): ReplacedValue[] {
  return REVIEW_TABLE_NAMES.flatMap(tableName => {
    const changedRows = tables[tableName].matches.flatMap(({ row, localRows }) =>
      localRows.filter(localRow => localRow !== row).map(localRow => ({ localRow, newRow: row })),
    );
    const fields = getFields(tableName);
    const fieldNames = Object.keys(fields).filter(fieldName => fields[fieldName].labelKey);
    return fieldNames.flatMap(fieldName =>
      changedRows
        .filter(
          ({ localRow, newRow }) =>
            Reflect.get(localRow, fieldName) !== Reflect.get(newRow, fieldName),
        )
        .flatMap(({ localRow, newRow }) => {
          // The foreign keys of `localRow` already refer to the merged parents.
          const oldRow = localReader.getRow(tableName, localRow.id);
          const oldValue = localReader.getDisplayValue(tableName, oldRow, fieldName).value;
          const newValue = mergedReader.getDisplayValue(tableName, newRow, fieldName).value;
          return isEqual(oldValue, newValue) ||
            isBlankValue(oldValue) ||
            isUncountedQuantity(oldRow, fieldName)
            ? []
            : [{ record: mergedReader.getLabel(tableName, newRow), fieldName, oldValue, newValue }];
        }),
    );
  });
}
