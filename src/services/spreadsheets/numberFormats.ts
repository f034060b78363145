import { round } from 'es-toolkit';
import { listStyledCells, type CellStyle } from './cellStyles';

/** Returns the text that the cell shows, or `value` if the format does not apply to it. */
type CellFormatter = (value: unknown) => unknown;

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

/**
 * Gives the cells that show something else than they store their shown text. Changes `rows`, which
 * are the parsed values of `worksheetXml`.
 */
export function applyNumberFormats(
  rows: unknown[][],
  worksheetXml: string,
  styles: readonly CellStyle[],
): void {
  const formatters = styles.map(style => findFormatter(style.formatCode));
  for (const { rowNumber, columnIndex, styleIndex } of listStyledCells(
    worksheetXml,
    formatters,
    Boolean,
  )) {
    const row = rows.at(rowNumber - 1) ?? [];
    if (columnIndex < row.length) {
      row[columnIndex] = formatters[styleIndex]?.(row[columnIndex]);
    }
  }
}
