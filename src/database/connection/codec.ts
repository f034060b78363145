import { union } from 'es-toolkit';
import type { FieldDefinition } from '../../domain/records/definitions';
import { getFields, RECORD_TABLE_NAMES } from '../../domain/records/tables';
import type { SqlRow, SqlValue } from '../../types/platform';

function listColumns(storage: FieldDefinition['storage'], otherColumns: string[]): string[] {
  const recordColumns = RECORD_TABLE_NAMES.flatMap(tableName =>
    Object.entries(getFields(tableName)),
  )
    .filter(([, field]) => field.storage === storage)
    .map(([fieldName]) => fieldName);
  return union(recordColumns, otherColumns);
}

// SQLite has neither booleans nor arrays. The driver decodes result columns by name, so a query
// must not select them under an alias.
const BOOLEAN_COLUMNS = listColumns('BOOLEAN', ['disclaimerAccepted']);
const JSON_COLUMNS = listColumns('JSON', [
  'aliasIds',
  'fieldUpdatedAt',
  'fileNames',
  'firstPhoto',
  'latestUpdate',
]);

export function encodeParameter(value: unknown): SqlValue {
  switch (typeof value) {
    case 'string':
      // nitro-sqlite truncates text at the first NUL character when it reads it.
      return value.replaceAll('\0', '');
    case 'number':
      return value;
    case 'boolean':
      return value ? 1 : 0;
    case 'object':
      return value === null ? null : JSON.stringify(value);
    default:
      throw new Error(`Unsupported SQL parameter: type=${typeof value}`);
  }
}

/** Converts the boolean and JSON columns of `rows` in place. NULL stays null. */
export function decodeRows(rows: SqlRow[]): SqlRow[] {
  if (rows.length === 0) {
    return rows;
  }
  const booleanColumns = BOOLEAN_COLUMNS.filter(column => column in rows[0]);
  const jsonColumns = JSON_COLUMNS.filter(column => column in rows[0]);
  booleanColumns.forEach(column => decodeColumn(rows, column, value => value === 1));
  jsonColumns.forEach(column => decodeColumn(rows, column, value => JSON.parse(value as string)));
  return rows;
}

function decodeColumn(
  rows: SqlRow[],
  column: string,
  decodeValue: (value: unknown) => unknown,
): void {
  for (const row of rows) {
    if (row[column] !== null) {
      row[column] = decodeValue(row[column]);
    }
  }
}
