import { maxBy, range } from 'es-toolkit';
import { countWhere, groupBy } from '../../utils/collections';
import { REQUIRED_COLUMN_NAMES, type SheetKind } from './columns';
import { getCraftNameKey, isTypicalCraftName } from './craftNames';
import { matchColumns, type ColumnIndexes } from './headers';
import { createSpreadsheetError, isRowFilled, type Cell, type Sheet } from './sheets';
import {
  listColumnTexts,
  listDataRows,
  listHeaderKeys,
  SHEET_NAME_INDEX,
  type SheetTable,
  type TableSheet,
} from './sheetTables';

/** The header is among this many filled rows from the top. */
const MAX_HEADER_CANDIDATE_COUNT = 30;
const MIN_MATCHED_COLUMN_COUNT = 2;
/** A row that matches this many columns is the header, whatever follows it. */
const CERTAIN_COLUMN_COUNT = 4;
const SAMPLE_COUNT = 3;

/** Decides between kinds that match equally many columns. Without a hint the earlier kind wins. */
const SHEET_NAME_HINTS: [SheetKind, RegExp][] = [
  ['GEAR', /gear|invent|equip/i],
  ['DEFECTS', /defect|job|backlog|deficien/i],
  ['INSPECTIONS', /inspection/i],
  ['CRAFT', /craft|boats/i],
];

interface Layout {
  sheet: TableSheet;
  kind: SheetKind | null;
  score: number;
}

function matchSheetColumns(kind: SheetKind, sheet: TableSheet, keys: string[]): ColumnIndexes {
  return matchColumns(kind, keys, columnIndex => {
    const samples = listColumnTexts([sheet], columnIndex, SAMPLE_COUNT);
    return samples.length > 0 && samples.every(text => /^[\d.]+$/.test(text));
  });
}

/** Returns the kinds that the sheet can be with its present `headerIndex`. */
function listLayouts(sheet: TableSheet): Layout[] {
  const headerKeys = listHeaderKeys(sheet);
  return SHEET_NAME_HINTS.flatMap(([kind, hint]) => {
    const columnNames = Object.keys(matchSheetColumns(kind, sheet, headerKeys));
    // A cover sheet also has the word "Vessel".
    const columnCount = countWhere(columnNames, name => name !== 'vesselName');
    // Except in a list of craft, the name of the sheet can stand for the craft column.
    const hasRequiredColumns = REQUIRED_COLUMN_NAMES[kind].every(
      name => columnNames.includes(name) || (name === 'craft' && kind !== 'CRAFT'),
    );
    return hasRequiredColumns && columnCount >= MIN_MATCHED_COLUMN_COUNT
      ? [{ sheet, kind, score: columnCount + (hint.test(sheet.name) ? 0.5 : 0) }]
      : [];
  });
}

export function listHeaderCandidates({ rows }: Sheet): number[] {
  return range(rows.length)
    .filter(index => isRowFilled(rows[index]))
    .slice(0, MAX_HEADER_CANDIDATE_COUNT);
}

/** Without known headers, the first of the widest rows is the header and the kind is null. */
function detectLayout(sheet: Sheet): Layout {
  const candidates = listHeaderCandidates(sheet);
  const widestIndex = maxBy(candidates, index => countWhere(sheet.rows[index], Boolean)) ?? 0;
  let best: Layout = { sheet: { ...sheet, headerIndex: widestIndex }, kind: null, score: 0 };
  for (const headerIndex of candidates) {
    const layouts = listLayouts({ ...sheet, headerIndex });
    best = maxBy([best, ...layouts], layout => layout.score) ?? best;
    if (best.score >= CERTAIN_COLUMN_COUNT) {
      break;
    }
  }
  return best;
}

function countCraftNames(cells: readonly Cell[]): number {
  return new Set(cells.map(String).filter(isTypicalCraftName).map(getCraftNameKey)).size;
}

/** The names of the craft can be in the header, or in the row above or below it. */
function hasCraftAsColumns({ rows, headerIndex }: TableSheet): boolean {
  return rows
    .slice(Math.max(0, headerIndex - 1), headerIndex + 2)
    .some(cells => countCraftNames(cells) > 1);
}

/** Matches the columns of `sheets`, which have the same headers, as a table of `kind`. */
export function createTable(sheets: TableSheet[], kind: SheetKind | null): SheetTable {
  const [sheet] = sheets;
  const columnIndexes = kind ? matchSheetColumns(kind, sheet, listHeaderKeys(sheet)) : {};
  if (kind && sheets.every(({ name }) => isTypicalCraftName(name))) {
    columnIndexes.craft ??= SHEET_NAME_INDEX;
  }
  return { sheets, kind, columnIndexes, dateOrders: {}, hasCraftAsColumns: false };
}

/** Moves the header of the first sheet to `headerIndex`, and those of the others by as much. */
export function moveHeader({ sheets, kind }: SheetTable, headerIndex: number): SheetTable {
  const offset = headerIndex - sheets[0].headerIndex;
  return createTable(
    sheets.map(sheet => ({ ...sheet, headerIndex: Math.max(0, sheet.headerIndex + offset) })),
    kind,
  );
}

function detectTable(layouts: readonly Layout[]): SheetTable {
  const sheets = layouts.map(({ sheet }) => sheet);
  const table = createTable(sheets, layouts[0].kind);
  const hasCraftColumn = (table.columnIndexes.craft ?? SHEET_NAME_INDEX) !== SHEET_NAME_INDEX;
  return !hasCraftColumn && hasCraftAsColumns(sheets[0])
    ? { ...createTable(sheets, null), hasCraftAsColumns: true }
    : table;
}

/**
 * Finds the header, the kind and the columns of each sheet that has data. Throws the `AppError` code
 * SPREADSHEET_INVALID if the user could not make any sheet readable.
 */
export function detectTables(sheets: readonly Sheet[]): SheetTable[] {
  const layouts = sheets.map(detectLayout).filter(({ sheet }) => listDataRows(sheet).length > 0);
  const groups = groupBy(layouts, ({ sheet, kind }) =>
    [kind, ...listHeaderKeys(sheet)].join('|').replace(/\|+$/, ''),
  );
  const tables = Array.from(groups.values(), detectTable);
  const knownTables = tables.filter(table => table.kind !== null);
  if (tables.length === 0) {
    throw createSpreadsheetError('NO_ROWS');
  }
  if (knownTables.length === 0 && tables.some(table => table.hasCraftAsColumns)) {
    throw createSpreadsheetError('CRAFT_AS_COLUMNS');
  }
  return [...knownTables, ...tables.filter(table => table.kind === null)];
}
