import { countWhere } from '../../utils/collections';
import type { ClassifiedRow } from './classifyRows';
import { isGroupColumn, type ColumnName, type SheetKind } from './columns';
import { getMergedCells } from './mergedCells';
import type { Cell } from './sheets';
import { getCell, type DataRow, type MappedColumn, type TableSheet } from './sheetTables';

const DITTO_PATTERN = /^([-– ]*("|''|”|„|〃|\/\/)[-– ]*|- ?do ?-|ditto)$/i;

/** A copy of one of these on each row of a merged cell would count stock or a defect twice. */
const UNREPEATED_COLUMN_NAMES: readonly ColumnName[] = ['quantity', 'title'];

function resolveDittoMarks(cells: readonly Cell[], dataRows: readonly DataRow[]): Cell[] {
  let lastCell: Cell = '';
  return cells.map((cell, index) => {
    if (typeof cell === 'string' && !dataRows[index].isLiteral && DITTO_PATTERN.test(cell)) {
      return lastCell;
    }
    lastCell = cell === '' ? lastCell : cell;
    return cell;
  });
}

/**
 * Copies a name down into the blank cells below it. A column that repeats its names more often than
 * it omits them is left alone, because a blank there is an oversight.
 */
function fillDown(cells: Cell[]): Cell[] {
  const repeatedCells = cells.filter((cell, index) => cell !== '' && cell === cells[index - 1]);
  if (repeatedCells.length > countWhere(cells, cell => cell === '')) {
    return cells;
  }
  let lastCell: Cell = '';
  return cells.map(cell => (lastCell = cell === '' ? lastCell : cell));
}

/** Returns a cell for each of `dataRows`, with the values that the sheet takes from a row above. */
export function listColumnCells(
  kind: SheetKind,
  sheet: TableSheet,
  dataRows: readonly ClassifiedRow[],
  { columnName, columnIndex }: MappedColumn,
): Cell[] {
  const isGroup = isGroupColumn(kind, columnName);
  const storedCells = dataRows.map(({ rowNumber, role, withdrawnIndexes }) => {
    const cell = getCell(sheet, rowNumber - 1, columnIndex);
    // A caption in the craft column is not the craft of the rows below it.
    const isCaption = role.type === 'CAPTION' && cell === role.text;
    return isCaption || withdrawnIndexes.includes(columnIndex) ? '' : cell;
  });
  const cells = resolveDittoMarks(isGroup ? fillDown(storedCells) : storedCells, dataRows);
  if (UNREPEATED_COLUMN_NAMES.includes(columnName)) {
    return cells;
  }
  const mergedCells = getMergedCells(sheet, columnIndex);
  return cells.map((cell, index) => mergedCells.get(dataRows[index].rowNumber) ?? cell);
}
