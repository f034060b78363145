import type {
  AliasedRecord,
  Instant,
  RecordSet,
  RecordTableName,
  RecordTables,
  StampedRecord,
} from '../../types/entities';
import { getRequiredValue, indexById } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { buildRecordSet } from '../records/recordSets';
import { pickChangedFields, stampFields, stampNewRow } from '../records/stamps';
import { mapTables, TABLES } from '../records/tables';

type Fields<Table extends RecordTableName> = Omit<RecordTables[Table], keyof AliasedRecord>;

/** Edits a record set in memory, with the stamps that the same edits in a form would get. */
export interface RecordDraft {
  listRows<Table extends RecordTableName>(tableName: Table): RecordTables[Table][];
  getRow<Table extends RecordTableName>(tableName: Table, id: string): RecordTables[Table];
  /** `stampNewRow` describes `prefilledValues`. */
  createRow<Table extends RecordTableName>(
    tableName: Table,
    fields: Fields<Table>,
    prefilledValues?: Partial<Fields<Table>>,
  ): RecordTables[Table];
  /** Stores `row` with those of `changes` that are defined and differ, and returns the result. */
  updateRow<Table extends RecordTableName>(
    tableName: Table,
    row: RecordTables[Table],
    changes: Partial<Fields<Table>>,
  ): RecordTables[Table];
  /** An unchanged row is the same object as in the original records. */
  getRecords(): RecordSet;
}

export function createRecordDraft(records: RecordSet, now: Instant): RecordDraft {
  const rowsByTable = mapTables(tableName => indexById<StampedRecord>(records[tableName]));

  function listRows<Table extends RecordTableName>(tableName: Table): RecordTables[Table][] {
    return [...rowsByTable[tableName].values()] as RecordTables[Table][];
  }

  function getRow<Table extends RecordTableName>(
    tableName: Table,
    id: string,
  ): RecordTables[Table] {
    return getRequiredValue(rowsByTable[tableName], id) as RecordTables[Table];
  }

  function storeRow<Table extends RecordTableName>(
    tableName: Table,
    row: StampedRecord,
  ): RecordTables[Table] {
    rowsByTable[tableName].set(row.id, row);
    return row as RecordTables[Table];
  }

  return {
    listRows,
    getRow,
    createRow: (tableName, fields, prefilledValues) =>
      storeRow(tableName, {
        id: createId(),
        ...(TABLES[tableName].getNaturalKey && { aliasIds: [] }),
        ...fields,
        ...stampNewRow(tableName, fields, now, prefilledValues),
      }),
    updateRow(tableName, row, changes) {
      const changedFields = pickChangedFields(changes, row);
      const fieldNames = Object.keys(changedFields);
      return storeRow(
        tableName,
        fieldNames.length === 0
          ? row
          : { ...row, ...changedFields, ...stampFields(tableName, row, fieldNames, now) },
      );
    },
    getRecords: () => buildRecordSet(listRows),
  };
}
