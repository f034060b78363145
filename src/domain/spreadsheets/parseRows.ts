import { sumBy } from 'es-toolkit';
import type { CalendarDate } from '../../types/entities';
import { countWhere } from '../../utils/collections';
import { createYielder } from '../../utils/createYielder';
import { InvalidCell, type CellContext } from './cellParsers';
import {
  CELL_PARSERS,
  isDateColumn,
  REQUIRED_COLUMN_NAMES,
  type ColumnName,
  type ColumnValues,
  type SheetKind,
} from './columns';
import { detectDateOrder } from './parseDate';
import type { RowProblem, RowSource } from './rowProblems';
import { getColumnLetters, type Cell } from './sheets';
import {
  findMissingColumn,
  getCell,
  getHeaderRow,
  listColumnTexts,
  listDataRows,
  listMappedColumns,
  SHEET_NAME_INDEX,
  type SheetTable,
  type TableSheet,
} from './sheetTables';

export interface ParsedRow {
  kind: SheetKind;
  source: RowSource;
  cells: readonly Cell[];
  /** Lacks the blank cells and the invalid ones. */
  values: Partial<ColumnValues>;
  /** The first cell that cannot be read, if any. */
  problem: RowProblem | null;
}

/** A date column whose values do not decide between day first and month first. */
export interface DateQuestion {
  columnName: ColumnName;
  columnIndex: number;
  ambiguousText: string;
}

export interface ParsedTable {
  rows: ParsedRow[];
  /** Includes the answered questions. Until its answer, a column is read day first. */
  dateQuestions: DateQuestion[];
}

export type RowProgress = { doneCount: number; totalCount: number };
export type RowProgressListener = (progress: RowProgress) => void;

/** The number of rows between two progress reports. */
export const PROGRESS_ROW_COUNT = 250;

interface ColumnReader {
  columnName: ColumnName;
  columnIndex: number;
  isRequired: boolean;
  parseCell(cell: Cell): unknown;
}

/** Most columns repeat a few values, so each different cell is parsed once. */
function createCachedParser(columnName: ColumnName, context: CellContext): (cell: Cell) => unknown {
  const valuesByCell = new Map<Cell, unknown>([['', undefined]]);
  return cell => {
    if (!valuesByCell.has(cell)) {
      valuesByCell.set(cell, CELL_PARSERS[columnName](cell, context));
    }
    return valuesByCell.get(cell);
  };
}

/**
 * Copies a name down into the blank cells below it, as under a merged cell. A column that repeats
 * its names more often than it omits them is left alone, because a blank there is an oversight.
 */
function fillDown(columnCells: readonly Cell[]): readonly Cell[] {
  const repeatedCells = columnCells.filter(
    (cell, index) => cell !== '' && cell === columnCells[index - 1],
  );
  if (repeatedCells.length > countWhere(columnCells, cell => cell === '')) {
    return columnCells;
  }
  let lastCell: Cell = '';
  return columnCells.map(cell => (lastCell = cell === '' ? lastCell : cell));
}

function getHeaders(sheet: TableSheet, readers: readonly ColumnReader[]): RowSource['headers'] {
  const headerRow = getHeaderRow(sheet);
  return Object.fromEntries(
    readers
      .filter(({ columnIndex }) => columnIndex !== SHEET_NAME_INDEX)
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
): Pick<ParsedRow, 'values' | 'problem'> {
  const values: Record<string, unknown> = {};
  let problem: RowProblem | null = null;
  readers.forEach(({ columnName, isRequired, parseCell }, index) => {
    const cell = mappedCells[index];
    const value = parseCell(cell);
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

const GROUP_COLUMN_NAMES: readonly ColumnName[] = ['craft', 'vesselName'];

function* parseSheet(
  kind: SheetKind,
  sheet: TableSheet,
  readers: readonly ColumnReader[],
): Generator<ParsedRow> {
  const dataRows = listDataRows(sheet);
  const headers = getHeaders(sheet, readers);
  const columns = readers.map(({ columnName, columnIndex }) => {
    const columnCells = dataRows.map(({ cells }) => getCell(sheet, cells, columnIndex));
    const isGrouped =
      kind === 'CRAFT' ? columnName === 'vesselName' : GROUP_COLUMN_NAMES.includes(columnName);
    return isGrouped ? fillDown(columnCells) : columnCells;
  });

  for (const [rowIndex, { cells, rowNumber }] of dataRows.entries()) {
    const mappedCells = columns.map(columnCells => columnCells[rowIndex]);
    // A row that only names its craft heads a group, or is a remark under the list.
    const hasData = readers.some(
      ({ columnName }, index) =>
        mappedCells[index] !== '' && (kind === 'CRAFT' || !GROUP_COLUMN_NAMES.includes(columnName)),
    );
    if (hasData) {
      const source = { sheetName: sheet.isCsv ? '' : sheet.name, rowNumber, headers };
      yield { kind, source, cells, ...parseCells(readers, mappedCells, source) };
    }
  }
}

function createReaders(
  table: SheetTable,
  kind: SheetKind,
  today: CalendarDate,
): { readers: ColumnReader[]; dateQuestions: DateQuestion[] } {
  const dateQuestions: DateQuestion[] = [];
  const readers = listMappedColumns(table).map(([columnName, columnIndex]) => {
    const dateTexts = isDateColumn(columnName) ? listColumnTexts(table.sheets, columnIndex) : [];
    const { order, ambiguousText } = detectDateOrder(dateTexts);
    if (order === null && ambiguousText !== null) {
      dateQuestions.push({ columnName, columnIndex, ambiguousText });
    }
    const dateOrder = order ?? table.dateOrders[columnName] ?? 'DAY_FIRST';
    return {
      columnName,
      columnIndex,
      isRequired: REQUIRED_COLUMN_NAMES[kind].includes(columnName),
      parseCell: createCachedParser(columnName, { today, dateOrder }),
    };
  });
  return { readers, dateQuestions };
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
    const { readers, dateQuestions } = createReaders(table, kind, today);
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
    parsedTables.push({ rows, dateQuestions });
  }
  return parsedTables;
}

export function listProblems(rows: readonly ParsedRow[]): RowProblem[] {
  return rows.flatMap(({ problem }) => (problem ? [problem] : []));
}
