import { range } from 'es-toolkit';
import { REQUIRED_COLUMN_NAMES, type ColumnName, type SheetKind } from './columns';
import { getHeaderKey, type ColumnIndexes } from './headers';
import type { DateOrder } from './parseDate';
import { isRowFilled, type Cell, type Sheet } from './sheets';

/** The column index that reads a value from the name of the sheet. */
export const SHEET_NAME_INDEX = -1;
/** The column index that reads the craft from the heading above each group of rows. */
export const CRAFT_HEADING_INDEX = -2;

export interface TableSheet extends Sheet {
  /** The name as a value, such as "LB1" for "LB1 inventory". */
  shortName: string;
  headerIndex: number;
  /** True if the row above `headerIndex` is the first half of the header. */
  hasStackedHeader: boolean;
  /** For each row, the craft of the nearest heading at or above it, or ''. */
  craftHeadings: string[];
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

export interface MappedColumn {
  columnName: ColumnName;
  columnIndex: number;
}

export interface DataRow {
  rowNumber: number;
  cells: Cell[];
  isLiteral: boolean;
}

const SAMPLED_ROW_COUNT = 50;

/** Returns true for a column of the sheet itself, as opposed to its name or its headings. */
export function isSheetColumn(columnIndex: number | undefined): boolean {
  return columnIndex !== undefined && columnIndex >= 0;
}

/** Joins "Quantity" above "Required" and "Actual" to "Quantity (Required)" and "Quantity (Actual)". */
function joinHeaderRows(upperRow: readonly Cell[], lowerRow: readonly Cell[]): Cell[] {
  let groupHeader: Cell = '';
  return range(Math.max(upperRow.length, lowerRow.length)).map(index => {
    const [upper = '', lower = ''] = [upperRow[index], lowerRow[index]];
    if (lower === '') {
      groupHeader = '';
      return upper;
    }
    groupHeader = upper || groupHeader;
    return groupHeader ? `${groupHeader} (${lower})` : lower;
  });
}

export function getHeaderRow({ rows, headerIndex, hasStackedHeader }: TableSheet): Cell[] {
  const headerRow = rows[headerIndex] ?? [];
  return hasStackedHeader ? joinHeaderRows(rows[headerIndex - 1] ?? [], headerRow) : headerRow;
}

/** Leaves out empty rows and the header where a printed list repeats it. */
export function listDataRows(sheet: TableSheet): DataRow[] {
  const { rows, headerIndex, hasStackedHeader, literalRowNumbers } = sheet;
  const headerRows = rows.slice(hasStackedHeader ? headerIndex - 1 : headerIndex, headerIndex + 1);
  const isHeader = (cells: Cell[]): boolean =>
    headerRows.some(row => row.every((header, index) => header === (cells[index] ?? '')));
  return rows
    .map((cells, index) => ({
      cells,
      rowNumber: index + 1,
      isLiteral: literalRowNumbers?.has(index + 1) ?? false,
    }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => isRowFilled(cells) && !isHeader(cells));
}

export function getCell(sheet: TableSheet, rowIndex: number, columnIndex: number): Cell {
  switch (columnIndex) {
    case SHEET_NAME_INDEX:
      return sheet.shortName;
    case CRAFT_HEADING_INDEX:
      return sheet.craftHeadings[rowIndex];
    default:
      return sheet.rows[rowIndex][columnIndex] ?? '';
  }
}

/** Returns up to `maxCount` different texts of a column in file order, except its header. */
export function listColumnTexts(
  sheets: readonly TableSheet[],
  columnIndex: number,
  maxCount = Infinity,
): string[] {
  const texts = new Set<string>();
  for (const sheet of sheets) {
    const { rows, headerIndex } = sheet;
    for (let index = headerIndex + 1; index < rows.length && texts.size < maxCount; index += 1) {
      const cell = getCell(sheet, index, columnIndex);
      if (cell !== '' && cell !== rows[headerIndex][columnIndex]) {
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
export function listFilledColumnIndexes({ sheets: [sheet] }: SheetTable): number[] {
  const sampledRows = sheet.rows.slice(sheet.headerIndex, sheet.headerIndex + SAMPLED_ROW_COUNT);
  const indexes = [getHeaderRow(sheet), ...sampledRows].flatMap(cells =>
    [...cells.keys()].filter(index => cells[index] !== ''),
  );
  return [...new Set(indexes)].sort((first, second) => first - second);
}

/** Returns the column indexes that `columnName` can be read from. */
export function listSourceIndexes(table: SheetTable, columnName: ColumnName): number[] {
  const hasCraftHeadings = table.sheets[0].craftHeadings.some(Boolean);
  return listFilledColumnIndexes(table).concat(
    columnName === 'craft' || columnName === 'status' ? SHEET_NAME_INDEX : [],
    columnName === 'craft' && hasCraftHeadings ? CRAFT_HEADING_INDEX : [],
  );
}
