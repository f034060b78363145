import { compact, partition, uniq } from 'es-toolkit';
import { groupBy } from '../../utils/collections';
import { findKeyword } from './cellParsers';
import { STATUS_KEYWORDS, type SheetKind } from './columns';
import { getCraftNameKey, isTypicalCraftName } from './craftNames';
import { detectLayout, matchSheetColumns, type Layout } from './detectLayout';
import type { ColumnIndexes } from './headers';
import { createSpreadsheetError, type Cell, type Sheet } from './sheets';
import {
  CRAFT_HEADING_INDEX,
  isSheetColumn,
  listColumnTexts,
  listDataRows,
  listHeaderKeys,
  SHEET_NAME_INDEX,
  type SheetTable,
  type TableSheet,
} from './sheetTables';

function countCraftNames(cells: readonly Cell[]): number {
  return new Set(cells.map(String).filter(isTypicalCraftName).map(getCraftNameKey)).size;
}

/** The names of the craft can be in the header, or in the row above or below it. */
function hasCraftAsColumns({ rows, headerIndex }: TableSheet): boolean {
  return rows
    .slice(Math.max(0, headerIndex - 1), headerIndex + 2)
    .some(cells => countCraftNames(cells) > 1);
}

/** Returns what names the craft of a sheet that has no column for it. */
function findCraftSource({ shortName, craftHeadings }: TableSheet): number | undefined {
  const headingCount = uniq(compact(craftHeadings)).length;
  // A sheet that was copied for another craft often keeps the title of the first.
  if (headingCount <= 1 && isTypicalCraftName(shortName)) {
    return SHEET_NAME_INDEX;
  }
  return headingCount > 0 ? CRAFT_HEADING_INDEX : undefined;
}

function detectColumns(kind: SheetKind, sheet: TableSheet): ColumnIndexes {
  const craftSource = findCraftSource(sheet);
  const isCompletedList =
    kind === 'DEFECTS' && findKeyword(STATUS_KEYWORDS, sheet.shortName) === 'COMPLETED';
  const columnIndexes = matchSheetColumns(kind, sheet);
  if (craftSource !== undefined) {
    columnIndexes.craft ??= craftSource;
  }
  if (isCompletedList) {
    columnIndexes.status ??= SHEET_NAME_INDEX;
  }
  return columnIndexes;
}

/** Matches the columns of `sheets`, which have the same headers, as a table of `kind`. */
export function createTable(sheets: TableSheet[], kind: SheetKind | null): SheetTable {
  const columnIndexes = kind ? detectColumns(kind, sheets[0]) : {};
  return { sheets, kind, columnIndexes, dateOrders: {}, hasCraftAsColumns: false };
}

/** Moves the header of the first sheet to `headerIndex`, and those of the others by as much. */
export function moveHeader({ sheets, kind }: SheetTable, headerIndex: number): SheetTable {
  const offset = headerIndex - sheets[0].headerIndex;
  const movedSheets = sheets.map(sheet => ({
    ...sheet,
    headerIndex: Math.max(0, sheet.headerIndex + offset),
    hasStackedHeader: false,
  }));
  return createTable(movedSheets, kind);
}

function detectTable({ sheet, kind }: Layout): SheetTable {
  const table = createTable([sheet], sheet.isHidden ? null : kind);
  return !sheet.isHidden && !isSheetColumn(table.columnIndexes.craft) && hasCraftAsColumns(sheet)
    ? { ...createTable([sheet], null), hasCraftAsColumns: true }
    : table;
}

/** Is equal for the tables of single sheets that can share one mapping. */
function getMappingKey({ sheets: [sheet], kind, columnIndexes }: SheetTable): string {
  const { craft, status } = columnIndexes;
  return [kind, craft, status, sheet.isHidden, findCraftSource(sheet), ...listHeaderKeys(sheet)]
    .join('|')
    .replace(/\|+$/, '');
}

/** Sheets about the same craft, such as one for each year, stay apart so that one can be left out. */
function joinTables(tables: SheetTable[]): SheetTable[] {
  const craftKeys = tables.flatMap(({ sheets, columnIndexes: { craft } }) =>
    craft === undefined ? [] : uniq(listColumnTexts(sheets, craft).map(getCraftNameKey)),
  );
  return uniq(craftKeys).length < craftKeys.length
    ? tables
    : [{ ...tables[0], sheets: tables.flatMap(table => table.sheets) }];
}

/**
 * Finds the header, the kind and the columns of each sheet that has data. Throws the `AppError` code
 * SPREADSHEET_INVALID if the user could not make any sheet readable.
 */
export function detectTables(sheets: readonly Sheet[]): SheetTable[] {
  const layouts = sheets.map(detectLayout).filter(({ sheet }) => listDataRows(sheet).length > 0);
  const tables = [...groupBy(layouts.map(detectTable), getMappingKey).values()].flatMap(joinTables);
  const [knownTables, unknownTables] = partition(tables, table => table.kind !== null);
  if (tables.length === 0) {
    throw createSpreadsheetError('NO_ROWS');
  }
  if (knownTables.length === 0 && tables.some(table => table.hasCraftAsColumns)) {
    throw createSpreadsheetError('CRAFT_AS_COLUMNS');
  }
  return [...knownTables, ...unknownTables];
}
