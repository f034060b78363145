import { round } from 'es-toolkit';
import { parseColumnLetters } from '../../domain/spreadsheets/sheets';
import { getElementContent, listAttributes } from './workbookXml';

/** Returns the text that the cell shows, or `value` if the format does not apply to it. */
type CellFormatter = (value: unknown) => unknown;

/** A workbook does not define the built-in formats. These are the ones that get a formatter. */
const BUILT_IN_FORMAT_CODES: [string, string][] = [
  ['9', '0%'],
  ['10', '0.00%'],
  ['17', 'mmm-yy'],
];

/** Matches quoted text, an escaped character, and a locale or a colour in brackets. */
const LITERAL_PATTERN = /&quot;.*?&quot;|\\.|\[.*?\]/g;

/** An office program stores a typed month, such as "04/2028", as its first day. */
function formatMonth(value: unknown): unknown {
  return value instanceof Date && value.getUTCDate() === 1 ? value.toJSON().slice(0, 7) : value;
}

function formatPercentage(value: unknown): unknown {
  return typeof value === 'number' ? `${round(value * 100, 2)}%` : value;
}

function findFormatter(formatCode: string): CellFormatter | undefined {
  const code = formatCode.replace(LITERAL_PATTERN, '').toLowerCase();
  if (code.includes('m') && code.includes('y') && !code.includes('d')) {
    return formatMonth;
  }
  if (/^00+$/.test(code)) {
    return value => (Number.isInteger(value) ? String(value).padStart(code.length, '0') : value);
  }
  return code.includes('%') ? formatPercentage : undefined;
}

/** Returns, by style index, the formats under which a cell shows something else than it stores. */
export function getCellFormatters(stylesXml: string): Map<string, CellFormatter> {
  const customFormats = listAttributes(getElementContent(stylesXml, 'numFmts'), 'numFmt');
  const codesById = new Map<string | undefined, string | undefined>([
    ...BUILT_IN_FORMAT_CODES,
    ...customFormats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode] as const),
  ]);
  return new Map(
    listAttributes(getElementContent(stylesXml, 'cellXfs'), 'xf').flatMap(({ numFmtId }, index) => {
      const formatter = findFormatter(codesById.get(numFmtId) ?? '');
      return formatter ? [[String(index), formatter] as const] : [];
    }),
  );
}

/** Changes `rows`, which are the parsed values of `worksheetXml`. */
export function applyCellFormatters(
  rows: unknown[][],
  worksheetXml: string,
  formatters: ReadonlyMap<string, CellFormatter>,
): void {
  const styleIndexes = [...formatters.keys()].join('|');
  const cellPattern = new RegExp(` r="([A-Z]+)(\\d+)"(?: t="n")? s="(${styleIndexes})"`, 'g');
  for (const [, letters, rowNumber, styleIndex] of worksheetXml.matchAll(cellPattern)) {
    const row = rows.at(Number(rowNumber) - 1) ?? [];
    const columnIndex = parseColumnLetters(letters);
    if (columnIndex < row.length) {
      row[columnIndex] = formatters.get(styleIndex)?.(row[columnIndex]);
    }
  }
}
