import { countWhere } from '../../utils/collections';
import type { Cell, CellRange, Sheet } from './sheets';

function includesColumn(range: CellRange, columnIndex: number): boolean {
  return columnIndex >= range.firstColumnIndex && columnIndex <= range.lastColumnIndex;
}

/** A merged cell stores its value in its first row. Returns it for the others, by row number. */
export function getMergedCells(
  { rows, mergedRanges = [] }: Sheet,
  columnIndex: number,
): Map<number, Cell> {
  const cellsByRowNumber = new Map<number, Cell>();
  for (const { firstRowIndex, lastRowIndex, firstColumnIndex } of mergedRanges) {
    const endIndex = firstColumnIndex === columnIndex ? Math.min(lastRowIndex + 1, rows.length) : 0;
    for (let rowIndex = firstRowIndex + 1; rowIndex < endIndex; rowIndex += 1) {
      cellsByRowNumber.set(rowIndex + 1, rows[firstRowIndex][columnIndex] ?? '');
    }
  }
  return cellsByRowNumber;
}

/**
 * Returns the numbers of the rows whose only text is merged across several of `columnIndexes`, as a
 * subheading or a line for a signature is.
 */
export function getMergedRowNumbers(
  { rows, mergedRanges = [] }: Sheet,
  columnIndexes: readonly number[],
): Set<number> {
  const captionRanges = mergedRanges.filter(
    range =>
      countWhere(columnIndexes, index => includesColumn(range, index)) > 1 &&
      rows
        .at(range.firstRowIndex)
        ?.every((cell, index) => cell === '' || includesColumn(range, index)),
  );
  return new Set(captionRanges.map(range => range.firstRowIndex + 1));
}
