import { getCraftNameKey } from '../../domain/spreadsheets/craftNames';
import {
  listProblems,
  type ParsedRow,
  type ParsedTable,
} from '../../domain/spreadsheets/parseRows';
import { isSkipped, type RowProblem } from '../../domain/spreadsheets/rowProblems';
import { getColumnLetters } from '../../domain/spreadsheets/sheets';
import {
  CRAFT_HEADING_INDEX,
  findMissingColumn,
  getHeaderRow,
  listColumnTexts,
  SHEET_NAME_INDEX,
  type SheetTable,
} from '../../domain/spreadsheets/sheetTables';
import { collapseWhitespace } from '../../domain/text/names';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { countWhere } from '../../utils/collections';

const SAMPLE_COUNT = 3;
const MAX_CELL_TEXT_LENGTH = 30;

/** Returns the start of a cell's text, on one line. */
export function shortenCellText(cell: string | number): string {
  const text = collapseWhitespace(String(cell));
  return text.length > MAX_CELL_TEXT_LENGTH ? `${text.slice(0, MAX_CELL_TEXT_LENGTH)}…` : text;
}

export function getColumnTitle({ sheets }: SheetTable, columnIndex: number): string {
  if (columnIndex === SHEET_NAME_INDEX) {
    return t('spreadsheets.mapping.sheetName');
  }
  if (columnIndex === CRAFT_HEADING_INDEX) {
    return t('spreadsheets.mapping.craftHeading');
  }
  return (
    shortenCellText(getHeaderRow(sheets[0])[columnIndex] ?? '') ||
    t('spreadsheets.mapping.column', { letters: getColumnLetters(columnIndex) })
  );
}

/** Returns the texts for which rows are skipped, such as headings. */
export function getSkippedTexts(rows: readonly ParsedRow[]): Set<string> {
  const skippedProblems = listProblems(rows).filter(isSkipped);
  return new Set(skippedProblems.map(({ values }) => String(values?.text)));
}

export function formatColumnSamples(
  { sheets }: SheetTable,
  columnIndex: number,
  skippedTexts: ReadonlySet<string>,
): string {
  return listColumnTexts(sheets, columnIndex, SAMPLE_COUNT + skippedTexts.size)
    .filter(text => !skippedTexts.has(text))
    .slice(0, SAMPLE_COUNT)
    .map(shortenCellText)
    .join(', ');
}

export function formatSheetNames({ sheets }: SheetTable): string {
  const names = sheets.map(sheet => sheet.name);
  return names.length > SAMPLE_COUNT
    ? t('spreadsheets.sheetRange', { firstName: names[0], lastName: names.at(-1) })
    : names.join(', ');
}

/** Returns text such as "Gear · 884 rows · 26 craft". */
export function describeTable(
  { kind, sheets, hasCraftAsColumns }: SheetTable,
  rows: readonly ParsedRow[],
): string {
  if (kind === null) {
    const reason = sheets[0].isHidden ? 'hidden' : 'leftOut';
    return t(`spreadsheets.mapping.${hasCraftAsColumns ? 'craftAsColumns' : reason}`);
  }
  const craftNames = new Set(rows.flatMap(({ values }) => values.craft ?? []));
  const craftCount = new Set(Array.from(craftNames, getCraftNameKey)).size;
  const rowCount = countWhere(rows, ({ problem }) => !problem || !isSkipped(problem));
  return joinDetails([
    t(`spreadsheets.kinds.${kind}`),
    sheets.length > 1 && t('spreadsheets.sheetCount', { count: sheets.length }),
    rowCount > 0 && t('spreadsheets.rowCount', { count: rowCount }),
    craftCount > 0 && kind !== 'CRAFT' && t('common.craftCount', { count: craftCount }),
  ]);
}

/** Names the first missing answer that disables Review, or returns null. */
export function getMappingBlocker(
  tables: readonly SheetTable[],
  parsedTables: readonly ParsedTable[],
  hasOpenConflict: boolean,
): string | null {
  if (tables.every(({ kind }) => kind === null)) {
    return t('spreadsheets.mapping.kindRequired');
  }
  for (const table of tables) {
    const columnName = findMissingColumn(table);
    if (columnName) {
      return t(
        `spreadsheets.mapping.${tables.length > 1 ? 'sheetColumnRequired' : 'columnRequired'}`,
        {
          name: t(`spreadsheets.columns.${columnName}`),
          sheetName: formatSheetNames(table),
        },
      );
    }
  }
  const [question] = parsedTables.flatMap(({ dateQuestions }, index) =>
    dateQuestions.filter(({ columnName: name }) => !tables[index].dateOrders[name]),
  );
  if (!question) {
    return hasOpenConflict ? t('spreadsheets.mapping.conflictRequired') : null;
  }
  return question.storedDate
    ? t('spreadsheets.mapping.swapRequired')
    : t('spreadsheets.mapping.dateRequired', { text: question.ambiguousText });
}

/** Returns text such as "Gear, row 17, Qty: “a few” is not a number." */
export function describeProblem({ source, columnName, cause, values = {} }: RowProblem): string {
  const { sheetName, rowNumber, headers } = source;
  const header =
    columnName && shortenCellText(headers[columnName] ?? t(`spreadsheets.columns.${columnName}`));
  return t(`spreadsheets.problems.${header === null ? 'rowLine' : 'cellLine'}`, {
    header,
    location: t(`spreadsheets.problems.${sheetName ? 'sheetLocation' : 'location'}`, {
      sheetName,
      rowNumber,
    }),
    cause: t(`spreadsheets.problems.causes.${cause}`, {
      replace: { ...values, text: shortenCellText(values.text ?? '') },
    }),
  });
}
