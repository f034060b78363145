import { AppError } from '../errors';

/** Trimmed text, or a numeric cell's value. A blank cell is '' and a date cell is `YYYY-MM-DD`. */
export type Cell = string | number;

export interface CellPosition {
  rowNumber: number;
  columnIndex: number;
}

/** The indexes are inclusive. */
export interface CellRange {
  firstRowIndex: number;
  lastRowIndex: number;
  firstColumnIndex: number;
  lastColumnIndex: number;
}

export interface Sheet {
  name: string;
  /** A CSV file has no sheets, so `name` is that of the file. */
  isCsv?: boolean;
  isHidden?: boolean;
  mergedRanges?: CellRange[];
  /** The rows that the export wrote. Their text is literal: no placeholder, ditto mark or total. */
  literalRowNumbers?: ReadonlySet<number>;
  struckCells?: CellPosition[];
  /** Includes the empty rows, so that an index is the row number minus 1. Rows differ in length. */
  rows: Cell[][];
}

// The messages in `i18n/en/spreadsheets.ts` name these limits.
export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_ROW_COUNT = 20_000;

export type SpreadsheetErrorReason =
  | 'CRAFT_AS_COLUMNS'
  | 'DAMAGED'
  | 'FILE_TOO_LARGE'
  | 'LOCKED'
  | 'NO_ROWS'
  | 'NOT_SPREADSHEET'
  | 'NOT_UTF8'
  | 'ODS'
  | 'TOO_MANY_COLUMNS'
  | 'TOO_MANY_ROWS'
  | 'UNMATCHED_QUOTE'
  | 'UNPACKED_TOO_LARGE'
  | 'XLS';

export function createSpreadsheetError(
  reason: SpreadsheetErrorReason,
  options: { cause?: unknown; values?: Record<string, number> } = {},
): AppError {
  return new AppError('SPREADSHEET_INVALID', `Spreadsheet is refused: reason=${reason}`, {
    ...options,
    reason,
  });
}

/** `rowCount` includes the header of each sheet, which does not count towards the limit. */
export function checkRowCount(rowCount: number, sheetCount: number): void {
  if (rowCount - sheetCount > MAX_ROW_COUNT) {
    throw createSpreadsheetError('TOO_MANY_ROWS');
  }
}

export function isRowFilled(row: readonly Cell[]): boolean {
  return row.some(cell => cell !== '');
}

/** Returns the letters of a column, such as "A" for index 0 and "AA" for index 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** The inverse of `getColumnLetters`. */
export function parseColumnLetters(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0) - 1;
}

/** Also removes NUL, which the database drops, and the other characters that XML cannot hold. */
export function cleanCellText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\t\n -\u200A\u200C-\uFFFD]/g, '')
    .trim();
}
