import { parseColumnLetters } from '../../domain/spreadsheets/sheets';
import { getElementContent, listAttributes } from './workbookXml';

export interface CellStyle {
  /** '' for a built-in format that is not in `BUILT_IN_FORMAT_CODES`. */
  formatCode: string;
}

interface StyledCell {
  rowNumber: number;
  columnIndex: number;
  styleIndex: number;
}

/** A workbook does not define the built-in formats. These are the ones that affect the import. */
const BUILT_IN_FORMAT_CODES: [string, string][] = [
  ['9', '0%'],
  ['10', '0.00%'],
  ['17', 'mmm-yy'],
  ['49', '@'],
];

/** Returns the styles by their index. */
export function listCellStyles(stylesXml: string): CellStyle[] {
  const customFormats = listAttributes(getElementContent(stylesXml, 'numFmts'), 'numFmt');
  const codesById = new Map<string | undefined, string | undefined>([
    ...BUILT_IN_FORMAT_CODES,
    ...customFormats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode] as const),
  ]);
  return listAttributes(getElementContent(stylesXml, 'cellXfs'), 'xf').map(({ numFmtId }) => ({
    formatCode: codesById.get(numFmtId) ?? '',
  }));
}

/** Returns the cells that have one of `styles` for which `predicate` is truthy. */
export function listStyledCells<Style>(
  worksheetXml: string,
  styles: readonly Style[],
  predicate: (style: Style) => unknown,
  lettersPattern = '[A-Z]+',
): StyledCell[] {
  const styleIndexes = [...styles.keys()].filter(index => predicate(styles[index]));
  if (styleIndexes.length === 0) {
    return [];
  }
  const cellPattern = new RegExp(
    ` r="(${lettersPattern})(\\d+)"(?: t="\\w+")? s="(${styleIndexes.join('|')})"`,
    'g',
  );
  return Array.from(worksheetXml.matchAll(cellPattern), ([, letters, rowNumber, styleIndex]) => ({
    rowNumber: Number(rowNumber),
    columnIndex: parseColumnLetters(letters),
    styleIndex: Number(styleIndex),
  }));
}
