import { countWhere, groupBy } from '../../utils/collections';
import { isGroupColumn, type ColumnName, type SheetKind } from './columns';
import { findCraftHeading } from './craftNames';
import { getMergedRowNumbers } from './mergedCells';
import type { Cell } from './sheets';
import { isSheetColumn, listDataRows, type DataRow, type TableSheet } from './sheetTables';

export type RowRole =
  | { type: 'RECORD' }
  /** Holds no more than a craft and a line number, as the heading of a group does. */
  | { type: 'FILLER' }
  /** Is left out, and reported with `text`. */
  | { type: 'CAPTION' | 'NAME_ONLY' | 'STRUCK_THROUGH'; text: Cell };

export interface ClassifiedRow extends DataRow {
  role: RowRole;
}

interface MappedColumn {
  columnName: ColumnName;
  columnIndex: number;
}

const TOTAL_PATTERN =
  /^(sub|grand)?[ -]?totals?( (items|qty|quantity|defects|jobs|open|closed))? ?(:|\d*$)/i;
const SIGNATURE_PATTERN =
  /^((checked|counted|inspected|prepared|verified|approved|signed) by|signature)\b|^(signed|date|name|rank|master|(chief|safety) officer) ?(:|[_.]{3})/i;
/** Six capitals tell "PYROTECHNICS" from an abbreviation such as "EPIRB". */
const SUBHEADING_PATTERN = /^[^a-z]*[A-Z]{6}[^a-z]*$|:$/;

/** A list that has one of these fills it for nearly every record, unlike an expiry date or a note. */
const DETAIL_COLUMN_NAMES: readonly ColumnName[] = [
  'unit',
  'requiredQty',
  'quantity',
  'status',
  'reportedAt',
];

function isText(cell: Cell): boolean {
  return !/^[\d.]*$/.test(String(cell));
}

function hasCellIn({ cells }: DataRow, columnIndexes: readonly number[]): boolean {
  return columnIndexes.some(index => (cells[index] ?? '') !== '');
}

/** Tells the records of a sheet from its headings, totals, signatures and cancelled rows. */
export function classifyRows(
  kind: SheetKind,
  sheet: TableSheet,
  columns: readonly MappedColumn[],
): ClassifiedRow[] {
  const listIndexes = (predicate: (columnName: ColumnName) => boolean): number[] =>
    columns
      .filter(({ columnName }) => predicate(columnName))
      .map(column => column.columnIndex)
      .filter(isSheetColumn);
  const valueIndexes = listIndexes(name => !isGroupColumn(kind, name));
  const groupIndexes = listIndexes(name => isGroupColumn(kind, name));
  const detailIndexes = listIndexes(name => DETAIL_COLUMN_NAMES.includes(name));
  const [nameIndex] = listIndexes(name => name === 'item' || name === 'title');

  const rows = listDataRows(sheet);
  const valueRows = rows.filter(row => hasCellIn(row, valueIndexes));
  const hasDetails =
    2 * countWhere(valueRows, row => hasCellIn(row, detailIndexes)) >= valueRows.length;
  const groupNames = new Set(
    valueRows.flatMap(({ cells }) => groupIndexes.map(index => cells[index] ?? '')),
  );
  const hasGroupNames = valueRows.some(row => hasCellIn(row, groupIndexes));
  const mergedRowNumbers = getMergedRowNumbers(
    sheet,
    listIndexes(() => true),
  );
  const struckCellsByRowNumber = groupBy(sheet.struckCells ?? [], cell => cell.rowNumber);

  /** Where no record names its group, any name above a row that lacks one is that of a group. */
  function classifyRowWithoutValues(row: DataRow, nextRow: DataRow | undefined): RowRole {
    const text = row.cells.find(
      cell => isText(cell) && !groupNames.has(cell) && !findCraftHeading([cell]),
    );
    const isGroupHeading =
      !hasGroupNames &&
      hasCellIn(row, groupIndexes) &&
      nextRow &&
      !hasCellIn(nextRow, groupIndexes);
    return text === undefined || isGroupHeading ? { type: 'FILLER' } : { type: 'CAPTION', text };
  }

  /** A craft or a line number beside the name suggests a record, unless the name's form differs. */
  function isNameOnly({ cells }: DataRow, nextRow: DataRow | undefined): boolean {
    const otherIndexes = [...cells.keys()].filter(
      index => index !== nameIndex && cells[index] !== '',
    );
    const isSubheading =
      SUBHEADING_PATTERN.test(String(cells[nameIndex])) &&
      !SUBHEADING_PATTERN.test(String((nextRow ?? rows[0]).cells[nameIndex])) &&
      otherIndexes.every(index => index < nameIndex && !valueIndexes.includes(index));
    return otherIndexes.length === 0 || isSubheading;
  }

  function classifyRow(row: DataRow, nextRow: DataRow | undefined): RowRole {
    const { cells, rowNumber } = row;
    const struckIndexes = (struckCellsByRowNumber.get(rowNumber) ?? [])
      .map(cell => cell.columnIndex)
      .filter(index => valueIndexes.includes(index) && hasCellIn(row, [index]));
    if (struckIndexes.length > 0) {
      return { type: 'STRUCK_THROUGH', text: cells[struckIndexes[0]] };
    }
    if (row.isLiteral) {
      return { type: 'RECORD' };
    }
    const firstText = cells.find(isText) ?? '';
    const totalText = [firstText, cells[nameIndex]].find(cell => TOTAL_PATTERN.test(String(cell)));
    if (totalText !== undefined || SIGNATURE_PATTERN.test(String(firstText))) {
      return { type: 'CAPTION', text: totalText ?? firstText };
    }
    if (!hasCellIn(row, valueIndexes) || (kind !== 'CRAFT' && findCraftHeading(cells))) {
      return classifyRowWithoutValues(row, nextRow);
    }
    if (mergedRowNumbers.has(rowNumber)) {
      return { type: 'CAPTION', text: firstText };
    }
    return hasDetails && hasCellIn(row, [nameIndex]) && isNameOnly(row, nextRow)
      ? { type: 'NAME_ONLY', text: cells[nameIndex] }
      : { type: 'RECORD' };
  }

  return rows.map((row, index) => ({ ...row, role: classifyRow(row, rows.at(index + 1)) }));
}
