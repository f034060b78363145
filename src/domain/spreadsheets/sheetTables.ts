import { REQUIRED_COLUMN_NAMES, type ColumnName, type SheetKind } from './columns';
import { getHeaderKey, type ColumnIndexes } from './headers';
import type { DateOrder } from './parseDate';
import { isRowFilled, type Cell, type Sheet } from './sheets';

/** The column index that reads a value from the name of the sheet. */
export const SHEET_NAME_INDEX = -1;

export interface TableSheet extends Sheet {
  headerIndex: number;
}

/** The sheets that have the same headers, such as one sheet for each craft, and how to read them. */
export interface SheetTable {
  sheets: TableSheet[];
  /** Null leaves the sheets out of the import. */
  kind: SheetKind | null;
  columnIndexes: ColumnIndexes;
  /** The user's answers for the date columns whose values do not decide the order. */
  dateOrders: Partial<Record<ColumnName, DateOrder>>;
  /** True for a layout that cannot be read, with one column for each craft. */
  hasCraftAsColumns: boolean;
}

interface DataRow {
  rowNumber: number;
  cells: Cell[];
}

const SAMPLED_ROW_COUNT = 50;
const TOTAL_PATTERN = /^(sub|grand)? ?totals?:?$/i;

export function getHeaderRow({ rows, headerIndex }: TableSheet): Cell[] {
  return rows[headerIndex] ?? [];
}

function isTotalRow(cells: readonly Cell[]): boolean {
  return TOTAL_PATTERN.test(String(cells.find(cell => cell !== '')));
}

/** Leaves out empty rows, totals and the header where a printed list repeats it. */
export function listDataRows(sheet: TableSheet): DataRow[] {
  const headerRow = getHeaderRow(sheet);
  const isHeader = (cells: Cell[]): boolean =>
    headerRow.every((header, index) => header === (cells[index] ?? ''));
  return sheet.rows
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .slice(sheet.headerIndex + 1)
    .filter(({ cells }) => isRowFilled(cells) && !isHeader(cells) && !isTotalRow(cells));
}

export function getCell(sheet: Sheet, cells: readonly Cell[], columnIndex: number): Cell {
  return columnIndex === SHEET_NAME_INDEX ? sheet.name.trim() : (cells[columnIndex] ?? '');
}

/** Returns the different texts of a column in the order of the file, up to `maxCount`. */
export function listColumnTexts(
  sheets: readonly TableSheet[],
  columnIndex: number,
  maxCount = Infinity,
): string[] {
  const texts = new Set<string>();
  for (const sheet of sheets) {
    const { rows, headerIndex } = sheet;
    for (let index = headerIndex + 1; index < rows.length && texts.size < maxCount; index += 1) {
      const cell = getCell(sheet, rows[index], columnIndex);
      if (cell !== '') {
        texts.add(String(cell));
      }
    }
  }
  return [...texts];
}

export function listHeaderKeys(sheet: TableSheet): string[] {
  return getHeaderRow(sheet).map(getHeaderKey);
}

export function listMappedColumns({ columnIndexes }: SheetTable): [ColumnName, number][] {
  return Object.entries(columnIndexes) as [ColumnName, number][];
}

export function findMissingColumn({ kind, columnIndexes }: SheetTable): ColumnName | undefined {
  return kind ? REQUIRED_COLUMN_NAMES[kind].find(name => !(name in columnIndexes)) : undefined;
}

/** Reads `columnName` from `columnIndex`, and no other column from there. Null reads it nowhere. */
export function assignColumn(
  table: SheetTable,
  columnName: ColumnName,
  columnIndex: number | null,
): SheetTable {
  const otherColumns = listMappedColumns(table).filter(
    ([name, index]) => name !== columnName && index !== columnIndex,
  );
  const columns =
    columnIndex === null ? otherColumns : [...otherColumns, [columnName, columnIndex]];
  return {
    ...table,
    columnIndexes: Object.fromEntries(columns),
    dateOrders: { ...table.dateOrders, [columnName]: undefined },
  };
}

/** Returns the columns that have a header, or a value in the first rows below it. */
export function listFilledColumnIndexes({ sheets: [{ rows, headerIndex }] }: SheetTable): number[] {
  const indexes = rows
    .slice(headerIndex, headerIndex + SAMPLED_ROW_COUNT)
    .flatMap(cells => [...cells.keys()].filter(index => cells[index] !== ''));
  return [...new Set(indexes)].sort((first, second) => first - second);
}
