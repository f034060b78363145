import { difference, maxBy, range, sumBy } from 'es-toolkit';
import { countWhere } from '../../utils/collections';
import { REQUIRED_COLUMN_NAMES, type SheetKind } from './columns';
import { listCraftHeadings, removeListWords } from './craftNames';
import { isGenericHeaderKey, matchColumns, type ColumnIndexes } from './headers';
import { isRowFilled, type Sheet } from './sheets';
import { listColumnTexts, listHeaderKeys, type TableSheet } from './sheetTables';

/** The header is among this many filled rows from the top. */
const MAX_HEADER_CANDIDATE_COUNT = 30;
const MIN_MATCHED_COLUMN_COUNT = 2;
/** A row that matches this many columns is the header, whatever follows it. */
const CERTAIN_COLUMN_COUNT = 4;
const SAMPLE_COUNT = 3;

// A specific header has the weight 1.
const GENERIC_HEADER_WEIGHT = 0.25;
const SHEET_NAME_WEIGHT = 0.75;

/** Of kinds with equal scores, the earlier one wins. */
const SHEET_NAME_HINTS: [SheetKind, RegExp][] = [
  ['GEAR', /gear|invent|equip/i],
  ['DEFECTS', /defect|job|backlog|deficien/i],
  ['INSPECTIONS', /inspection/i],
  ['CRAFT', /craft|boats/i],
];

export interface Layout {
  sheet: TableSheet;
  kind: SheetKind | null;
  /** The columns that the header matches. */
  columnNames: string[];
}

export function matchSheetColumns(
  kind: SheetKind,
  sheet: TableSheet,
  headerKeys = listHeaderKeys(sheet),
): ColumnIndexes {
  // The headers of an export decide alone, whatever its names look like.
  const sampleCount = sheet.literalRowNumbers?.size ? 0 : SAMPLE_COUNT;
  return matchColumns(kind, headerKeys, index => listColumnTexts([sheet], index, sampleCount));
}

/** Returns the likeliest kind of the sheet with its present header. */
function matchLayout(sheet: TableSheet): Layout {
  const headerKeys = listHeaderKeys(sheet);
  const layouts = SHEET_NAME_HINTS.flatMap(([kind, hint]) => {
    // A cover sheet also has the word "Vessel".
    const columns = Object.entries(matchSheetColumns(kind, sheet, headerKeys)).filter(
      ([name]) => name !== 'vesselName',
    );
    const columnNames = columns.map(([name]) => name);
    // Except in a list of craft, the name of the sheet can stand for the craft column.
    const hasRequiredColumns = REQUIRED_COLUMN_NAMES[kind].every(
      name => columnNames.includes(name) || (name === 'craft' && kind !== 'CRAFT'),
    );
    const score =
      sumBy(columns, ([, index]) =>
        isGenericHeaderKey(headerKeys[index]) ? GENERIC_HEADER_WEIGHT : 1,
      ) + (hint.test(sheet.name) ? SHEET_NAME_WEIGHT : 0);
    return hasRequiredColumns && columns.length >= MIN_MATCHED_COLUMN_COUNT
      ? [{ sheet, kind, columnNames, score }]
      : [];
  });
  return maxBy(layouts, layout => layout.score) ?? { sheet, kind: null, columnNames: [] };
}

/** A data row has a value under each required header. The second row of a header has none there. */
function isStackedHeader(kind: SheetKind, sheet: TableSheet): boolean {
  const { rows, headerIndex } = sheet;
  const columnIndexes = matchSheetColumns(kind, sheet);
  return REQUIRED_COLUMN_NAMES[kind].every(name => {
    const index = columnIndexes[name];
    return index === undefined || !rows[headerIndex - 1]?.[index] || !rows[headerIndex]?.[index];
  });
}

/** Reads the header together with an adjacent row, if that reveals a column and loses none. */
function stackHeader(layout: Layout): Layout {
  const { headerIndex } = layout.sheet;
  const stackedLayout = [headerIndex + 1, headerIndex]
    .map(index => matchLayout({ ...layout.sheet, headerIndex: index, hasStackedHeader: true }))
    .find(
      ({ kind, sheet, columnNames }) =>
        kind !== null &&
        isStackedHeader(kind, sheet) &&
        columnNames.length >= layout.columnNames.length &&
        difference(columnNames, layout.columnNames).length > 0,
    );
  return stackedLayout ?? layout;
}

export function listHeaderCandidates({ rows }: Sheet): number[] {
  return range(rows.length)
    .filter(index => isRowFilled(rows[index]))
    .slice(0, MAX_HEADER_CANDIDATE_COUNT);
}

/** Without known headers, the first of the widest rows is the header and the kind is null. */
export function detectLayout(sheet: Sheet): Layout {
  const candidates = listHeaderCandidates(sheet);
  const tableSheet: TableSheet = {
    ...sheet,
    shortName: removeListWords(sheet.name) || sheet.name,
    headerIndex: maxBy(candidates, index => countWhere(sheet.rows[index], Boolean)) ?? 0,
    hasStackedHeader: false,
    craftHeadings: listCraftHeadings(sheet.rows),
  };
  let best: Layout = { sheet: tableSheet, kind: null, columnNames: [] };
  for (const headerIndex of candidates) {
    const layout = matchLayout({ ...tableSheet, headerIndex });
    best = layout.columnNames.length > best.columnNames.length ? layout : best;
    if (best.columnNames.length >= CERTAIN_COLUMN_COUNT) {
      break;
    }
  }
  return best.kind ? stackHeader(best) : best;
}
