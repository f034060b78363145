import { groupBy } from '../../utils/collections';
import { findKeyword } from './cellParsers';
import { isGroupColumn, STATUS_KEYWORDS, type ColumnName, type SheetKind } from './columns';
import type { Cell } from './sheets';
import { getCell, type MappedColumn, type TableSheet } from './sheetTables';

export interface StruckCells {
  /** The struck cell that cancels the row, if any. */
  cancellingCell?: Cell;
  /** The columns whose value is withdrawn, such as an old due date. They are read as blank. */
  withdrawnIndexes: number[];
}

/** A record, or a lot of gear, is cancelled by striking one of these. */
const KEY_COLUMN_NAMES: readonly ColumnName[] = [
  'craft',
  'item',
  'quantity',
  'expiresAt',
  'title',
  'inspectedAt',
];

/** Returns a function that tells what the struck cells of a row of `sheet` mean. */
export function createStruckCellsGetter(
  kind: SheetKind,
  sheet: TableSheet,
  columns: readonly MappedColumn[],
): (rowNumber: number) => StruckCells {
  const positionsByRowNumber = groupBy(sheet.struckCells ?? [], cell => cell.rowNumber);
  const valueColumns = columns.filter(({ columnName }) => !isGroupColumn(kind, columnName));

  function getText(rowNumber: number, columnName: ColumnName): string {
    const column = columns.find(other => other.columnName === columnName);
    return column ? String(getCell(sheet, rowNumber - 1, column.columnIndex)) : '';
  }

  /** Crews also strike a defect through to show that it is done. */
  function isCompletedDefect(rowNumber: number): boolean {
    const status = findKeyword(STATUS_KEYWORDS, getText(rowNumber, 'status'));
    return status ? status === 'COMPLETED' : /\d/.test(getText(rowNumber, 'completedAt'));
  }

  return rowNumber => {
    const struckColumns = (positionsByRowNumber.get(rowNumber) ?? [])
      .flatMap(({ columnIndex }) => valueColumns.filter(other => other.columnIndex === columnIndex))
      .filter(({ columnName }) => getText(rowNumber, columnName) !== '');
    const keyColumn = struckColumns.find(({ columnName }) => KEY_COLUMN_NAMES.includes(columnName));
    if (!keyColumn) {
      return { withdrawnIndexes: struckColumns.map(column => column.columnIndex) };
    }
    return isCompletedDefect(rowNumber)
      ? { withdrawnIndexes: [] }
      : { withdrawnIndexes: [], cancellingCell: getText(rowNumber, keyColumn.columnName) };
  };
}
