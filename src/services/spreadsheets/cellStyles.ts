import { parseColumnLetters, type CellPosition } from '../../domain/spreadsheets/sheets';
import { getElementContent, listAttributes } from './workbookXml';

export interface CellStyle {
  /** '' for a built-in format that is not in `BUILT_IN_FORMAT_CODES`. */
  formatCode: string;
  isStruckThrough: boolean;
}

interface StyledCell extends CellPosition {
  styleIndex: number;
}

/** A workbook does not define the built-in formats. These are the ones that affect the import. */
const BUILT_IN_FORMAT_CODES: [string, string][] = [
  ['9', '0%'],
  ['10', '0.00%'],
  ['17', 'mmm-yy'],
  ['49', '@'],
];

const FONT_TAG_PATTERN = /<(?:\w+:)?font\b/;
export const STRIKE_PATTERN = /<(\w+:)?strike( val="(1|true)")? ?\/?>/;

/** Returns the styles by their index. */
export function listCellStyles(stylesXml: string): CellStyle[] {
  const customFormats = listAttributes(getElementContent(stylesXml, 'numFmts'), 'numFmt');
  const codesById = new Map<string | undefined, string | undefined>([
    ...BUILT_IN_FORMAT_CODES,
    ...customFormats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode] as const),
  ]);
  const fontXmls = getElementContent(stylesXml, 'fonts').split(FONT_TAG_PATTERN).slice(1);
  return listAttributes(getElementContent(stylesXml, 'cellXfs'), 'xf').map(
    ({ numFmtId, fontId }) => ({
      formatCode: codesById.get(numFmtId) ?? '',
      isStruckThrough: STRIKE_PATTERN.test(fontXmls[Number(fontId)] ?? ''),
    }),
  );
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
