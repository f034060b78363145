import { memoize } from 'es-toolkit';
import type { CalendarDate } from '../../types/entities';
import { InvalidCell } from './cellParsers';
import {
  CELL_PARSERS,
  isDateColumn,
  REQUIRED_COLUMN_NAMES,
  type ColumnName,
  type SheetKind,
} from './columns';
import { detectDateOrder, findSwappedDate, toTypedDateText } from './parseDate';
import type { Cell } from './sheets';
import {
  listColumnTexts,
  listMappedColumns,
  type MappedColumn,
  type SheetTable,
} from './sheetTables';

const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!)$/;

/** Asks between day first and month first for a date column whose values do not decide it. */
export interface DateQuestion {
  columnName: ColumnName;
  columnIndex: number;
  ambiguousText: string;
  /** Set if `ambiguousText` stands for a date cell whose day and month may have been swapped. */
  storedDate: CalendarDate | null;
}

export interface ColumnReader extends MappedColumn {
  isRequired: boolean;
  dateQuestion: DateQuestion | null;
  parseCell(cell: Cell, isLiteral: boolean): unknown;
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
    const canBeSwapped = order !== null && ambiguousText === null && !table.sheets[0].isCsv;
    const storedDate = canBeSwapped ? findSwappedDate(dateTexts) : null;
    const isSwapped = storedDate !== null && answeredOrder === order;
    const questionText =
      order === null ? ambiguousText : storedDate && toTypedDateText(storedDate, order);

    function parseCell(cell: Cell, isLiteral: boolean): unknown {
      if (!isLiteral && FORMULA_ERROR_PATTERN.test(String(cell))) {
        return new InvalidCell('FORMULA_ERROR');
      }
      const typedCell = (isSwapped && toTypedDateText(String(cell), dateOrder)) || cell;
      return cell === ''
        ? undefined
        : CELL_PARSERS[columnName](typedCell, { today, dateOrder, isLiteral });
    }

    // Most columns repeat a few values.
    const parseLiteralCell = memoize((cell: Cell) => parseCell(cell, true));
    const parseTypedCell = memoize((cell: Cell) => parseCell(cell, false));

    return {
      columnName,
      columnIndex,
      isRequired: REQUIRED_COLUMN_NAMES[kind].includes(columnName),
      dateQuestion: questionText
        ? { columnName, columnIndex, ambiguousText: questionText, storedDate }
        : null,
      parseCell: (cell, isLiteral) => (isLiteral ? parseLiteralCell(cell) : parseTypedCell(cell)),
    };
  });
}
