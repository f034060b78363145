import { compact, sumBy } from 'es-toolkit';
import type { CalendarDate } from '../../types/entities';
import { createYielder } from '../../utils/createYielder';
import { InvalidCell } from './cellParsers';
import { classifyRows } from './classifyRows';
import { listColumnCells } from './columnCells';
import { createColumnReaders, type ColumnReader, type DateQuestion } from './columnReaders';
import type { ColumnValues, SheetKind } from './columns';
import type { RowProblem, RowSource } from './rowProblems';
import { getColumnLetters, type Cell } from './sheets';
import {
  findMissingColumn,
  getHeaderRow,
  isSheetColumn,
  listDataRows,
  type SheetTable,
  type TableSheet,
} from './sheetTables';

export interface ParsedRow {
  kind: SheetKind;
  source: RowSource;
  cells: readonly Cell[];
  /** Lacks the blank cells and the invalid ones. */
  values: Partial<ColumnValues>;
  /** Names the first cell that cannot be read, or why the row is not a record. */
  problem: RowProblem | null;
}

export interface ParsedTable {
  rows: ParsedRow[];
  /** Includes the answered questions. */
  dateQuestions: DateQuestion[];
}

export type RowProgress = { doneCount: number; totalCount: number };
export type RowProgressListener = (progress: RowProgress) => void;

/** The number of rows between two progress reports. */
export const PROGRESS_ROW_COUNT = 250;

function getHeaders(sheet: TableSheet, readers: readonly ColumnReader[]): RowSource['headers'] {
  const headerRow = getHeaderRow(sheet);
  return Object.fromEntries(
    readers
      .filter(({ columnIndex }) => isSheetColumn(columnIndex))
      .map(({ columnName, columnIndex }) => [
        columnName,
        String(headerRow[columnIndex] || getColumnLetters(columnIndex)),
      ]),
  );
}

/** `mappedCells` holds one cell for each of `readers`. */
function parseCells(
  readers: readonly ColumnReader[],
  mappedCells: readonly Cell[],
  source: RowSource,
  isLiteral: boolean,
): Pick<ParsedRow, 'values' | 'problem'> {
  const values: Record<string, unknown> = {};
  let problem: RowProblem | null = null;
  readers.forEach(({ columnName, isRequired, parseCell }, index) => {
    const cell = mappedCells[index];
    const value = parseCell(cell, isLiteral);
    if (value instanceof InvalidCell) {
      const messageValues = { ...value.values, text: String(cell) };
      problem ??= { source, columnName, cause: value.cause, values: messageValues };
    } else if (value !== undefined) {
      values[columnName] = value;
    } else if (isRequired) {
      problem ??= { source, columnName, cause: 'BLANK' };
    }
  });
  return { values, problem };
}

function* parseSheet(
  kind: SheetKind,
  sheet: TableSheet,
  readers: readonly ColumnReader[],
): Generator<ParsedRow> {
  const rows = classifyRows(kind, sheet, readers);
  const headers = getHeaders(sheet, readers);
  const columns = readers.map(reader => listColumnCells(kind, sheet, rows, reader));

  for (const [rowIndex, { cells, rowNumber, isLiteral, role }] of rows.entries()) {
    const source = { sheetName: sheet.isCsv ? '' : sheet.name, rowNumber, headers };
    if (role.type === 'RECORD') {
      const mappedCells = columns.map(columnCells => columnCells[rowIndex]);
      yield { kind, source, cells, ...parseCells(readers, mappedCells, source, isLiteral) };
    } else if (role.type !== 'FILLER') {
      const problem = { source, columnName: null, cause: role.type, values: { text: role.text } };
      yield { kind, source, cells, values: {}, problem };
    }
  }
}

/** Returns one result for each table. It is empty for a table without a kind or a required column. */
export async function parseTables(
  tables: readonly SheetTable[],
  today: CalendarDate,
  onProgress?: RowProgressListener,
): Promise<ParsedTable[]> {
  const yieldIfDue = createYielder();
  const sheets = tables.flatMap(table => (table.kind ? table.sheets : []));
  const totalCount = sumBy(sheets, sheet => listDataRows(sheet).length);
  const parsedTables: ParsedTable[] = [];
  let doneCount = 0;

  for (const table of tables) {
    const { kind } = table;
    if (kind === null || findMissingColumn(table)) {
      parsedTables.push({ rows: [], dateQuestions: [] });
      continue;
    }
    const readers = createColumnReaders(table, kind, today);
    const rows: ParsedRow[] = [];
    for (const sheet of table.sheets) {
      for (const row of parseSheet(kind, sheet, readers)) {
        rows.push(row);
        doneCount += 1;
        if (doneCount % PROGRESS_ROW_COUNT === 0) {
          onProgress?.({ doneCount, totalCount });
          await yieldIfDue();
        }
      }
    }
    parsedTables.push({ rows, dateQuestions: compact(readers.map(reader => reader.dateQuestion)) });
  }
  return parsedTables;
}

export function listProblems(rows: readonly ParsedRow[]): RowProblem[] {
  return rows.flatMap(({ problem }) => (problem ? [problem] : []));
}
