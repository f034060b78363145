import { memoize } from 'es-toolkit';
import type { RecordSet, RecordTableName, StampedRecord } from '../../types/entities';
import { getRequiredValue, indexById } from '../../utils/collections';
import type { FieldDefinition } from '../records/definitions';
import { getFields, TABLES } from '../records/tables';

/** A value as the user sees it, with the definition that words it. */
export interface DisplayValue {
  field: FieldDefinition;
  value: unknown;
}

/** Identifies a record for the user. */
export interface RecordLabel {
  tableName: RecordTableName;
  id: string;
  /** The craft that the record is or belongs to, if any. */
  craftId?: string;
  /** A craft has none, because `craftId` names it. */
  name?: DisplayValue;
}

/** Both functions accept any row whose parents are in the reader's records. */
export interface RecordReader {
  getLabel(tableName: RecordTableName, row: StampedRecord): RecordLabel;
  /** Gives the parent's name in place of a foreign key. */
  getDisplayValue(tableName: RecordTableName, row: StampedRecord, fieldName: string): DisplayValue;
  getRow(tableName: RecordTableName, id: string): StampedRecord;
}

export function createRecordReader(records: RecordSet): RecordReader {
  const getRowsById = memoize((tableName: RecordTableName) =>
    indexById<StampedRecord>(records[tableName]),
  );
  const getRow: RecordReader['getRow'] = (tableName, id) =>
    getRequiredValue(getRowsById(tableName), id);

  const getDisplayValue: RecordReader['getDisplayValue'] = (tableName, row, fieldName) => {
    const field = getFields(tableName)[fieldName];
    const value = Reflect.get(row, fieldName);
    if (!field.parent || value === null) {
      return { field, value };
    }
    const { tableName: parentTableName } = field.parent;
    return getDisplayValue(
      parentTableName,
      getRow(parentTableName, value),
      TABLES[parentTableName].nameFieldName,
    );
  };

  function getLabel(tableName: RecordTableName, row: StampedRecord): RecordLabel {
    if (tableName === 'craft') {
      return { tableName, id: row.id, craftId: row.id };
    }
    const owner = 'defectId' in row ? getRow('defects', row.defectId as string) : row;
    const name = getDisplayValue(tableName, row, TABLES[tableName].nameFieldName);
    return { tableName, id: row.id, craftId: Reflect.get(owner, 'craftId'), name };
  }

  return { getLabel, getDisplayValue, getRow };
}
