import type { SqlRow, SqlValue } from '../types/platform';
import { BOOLEAN_COLUMNS, JSON_COLUMNS } from './schema';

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
