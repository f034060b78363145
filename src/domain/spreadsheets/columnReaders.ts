import { memoize } from 'es-toolkit';
import type { CalendarDate } from '../../types/entities';
import {
  CELL_PARSERS,
  isDateColumn,
  REQUIRED_COLUMN_NAMES,
  type ColumnName,
  type SheetKind,
} from './columns';
import { detectDateOrder, findSwappedDateText, toTypedDateText } from './parseDate';
import type { Cell } from './sheets';
import { listColumnTexts, listMappedColumns, type SheetTable } from './sheetTables';

export interface ColumnReader {
  columnName: ColumnName;
  columnIndex: number;
  isRequired: boolean;
  /** For a date column whose values do not decide the order, a text to ask about. Else null. */
  ambiguousText: string | null;
  parseCell(cell: Cell): unknown;
}

/** Until the user answers, a column is read day first and its date cells as they are stored. */
export function createColumnReaders(
  table: SheetTable,
  kind: SheetKind,
  today: CalendarDate,
): ColumnReader[] {
  return listMappedColumns(table).map(([columnName, columnIndex]) => {
    const dateTexts = isDateColumn(columnName) ? listColumnTexts(table.sheets, columnIndex) : [];
    const { order, ambiguousText } = detectDateOrder(dateTexts);
    const answeredOrder = table.dateOrders[columnName];
    const dateOrder = order ?? answeredOrder ?? 'DAY_FIRST';
    const swappedText = order && !ambiguousText ? findSwappedDateText(dateTexts, order) : null;
    const isSwapped = swappedText !== null && answeredOrder === order;

    function parseCell(cell: Cell): unknown {
      const typedCell = (isSwapped && toTypedDateText(String(cell), dateOrder)) || cell;
      return cell === '' ? undefined : CELL_PARSERS[columnName](typedCell, { today, dateOrder });
    }

    return {
      columnName,
      columnIndex,
      isRequired: REQUIRED_COLUMN_NAMES[kind].includes(columnName),
      ambiguousText: order === null ? ambiguousText : swappedText,
      // Most columns repeat a few values.
      parseCell: memoize(parseCell),
    };
  });
}
