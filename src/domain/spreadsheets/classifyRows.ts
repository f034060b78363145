import { countWhere } from '../../utils/collections';
import { findStarterKey } from '../gear/starterGear';
import { isGroupColumn, type ColumnName, type SheetKind } from './columns';
import { findCraftHeading } from './craftNames';
import { getMergedRowNumbers } from './mergedCells';
import type { Cell } from './sheets';
import {
  isSheetColumn,
  listDataRows,
  type DataRow,
  type MappedColumn,
  type TableSheet,
} from './sheetTables';
import { createStruckCellsGetter, type StruckCells } from './struckCells';

export type RowRole =
  | { type: 'RECORD' }
  /** Holds no more than a craft and a line number, as the heading of a group does. */
  | { type: 'FILLER' }
  /** Is left out, and reported with `text`. */
  | { type: 'CAPTION' | 'NAME_ONLY' | 'STRUCK_THROUGH'; text: Cell };

export interface ClassifiedRow extends DataRow, StruckCells {
  role: RowRole;
}

const TOTAL_PATTERN =
  /^(sub|grand)?[ -]?totals?( (items|qty|quantity|defects|jobs|open|closed))?[ :]*(\d+( \w+)?)?$/i;
const SIGNATURE_PATTERN =
  /^(checked|counted|inspected|prepared|verified|approved|signed) by\b|^signatures?( of\b|$)|^(signature|signed|date|name|rank|master|(chief|safety) officer) ?(:|[_.]{3})/i;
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

/**
 * Returns the label of a total or a signature. A signature has at most one value, its date, which
 * tells it from a record that starts alike, such as "Inspected by class, hook worn".
 */
function findFooterLabel(
  { cells }: DataRow,
  nameIndex: number,
  valueIndexes: readonly number[],
): Cell | undefined {
  const firstText = cells.find(isText) ?? '';
  if (SIGNATURE_PATTERN.test(String(firstText))) {
    const values = valueIndexes.map(index => String(cells[index] ?? ''));
    const valueCount = countWhere(values, text => text !== '' && !SIGNATURE_PATTERN.test(text));
    return valueCount > 1 && values.includes(String(firstText)) ? undefined : firstText;
  }
  return [firstText, cells[nameIndex]].find(cell => TOTAL_PATTERN.test(String(cell)));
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
  const detailRows = valueRows.filter(row => hasCellIn(row, detailIndexes));
  const hasDetails = 2 * detailRows.length >= valueRows.length;
  const lastDetailRowNumber =
    [...detailRows].reverse().find(row => !findFooterLabel(row, nameIndex, valueIndexes))
      ?.rowNumber ?? 0;
  const groupNames = new Set(
    valueRows.flatMap(({ cells }) => groupIndexes.map(index => cells[index] ?? '')),
  );
  const hasGroupNames = valueRows.some(row => hasCellIn(row, groupIndexes));
  const mergedRowNumbers = getMergedRowNumbers(
    sheet,
    listIndexes(() => true),
  );
  const getStruckCells = createStruckCellsGetter(kind, sheet, columns);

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

  /** Tells a subheading or a remark in the name column from a record that has only its name. */
  function isNameOnly({ cells, rowNumber }: DataRow, nextRow: DataRow | undefined): boolean {
    const name = String(cells[nameIndex]);
    const otherIndexes = [...cells.keys()].filter(
      index => index !== nameIndex && cells[index] !== '',
    );
    const isAlone = otherIndexes.length === 0;
    const isSubheading =
      SUBHEADING_PATTERN.test(name) &&
      !SUBHEADING_PATTERN.test(String((nextRow ?? rows[0]).cells[nameIndex])) &&
      otherIndexes.every(index => index < nameIndex && !valueIndexes.includes(index));
    // A list of defects has few subheadings, and a title is all that a defect needs.
    return kind === 'DEFECTS'
      ? isAlone && (isSubheading || rowNumber > lastDetailRowNumber)
      : (isAlone || isSubheading) && findStarterKey({ name, unit: '' }) === null;
  }

  function classifyRow(row: DataRow & StruckCells, nextRow: DataRow | undefined): RowRole {
    const { cells, rowNumber, cancellingCell } = row;
    if (cancellingCell !== undefined) {
      return { type: 'STRUCK_THROUGH', text: cancellingCell };
    }
    if (row.isLiteral) {
      return { type: 'RECORD' };
    }
    const footerLabel = findFooterLabel(row, nameIndex, valueIndexes);
    if (footerLabel !== undefined) {
      return { type: 'CAPTION', text: footerLabel };
    }
    if (!hasCellIn(row, valueIndexes) || (kind !== 'CRAFT' && findCraftHeading(cells))) {
      return classifyRowWithoutValues(row, nextRow);
    }
    if (mergedRowNumbers.has(rowNumber)) {
      return { type: 'CAPTION', text: cells.find(isText) ?? '' };
    }
    return hasDetails && hasCellIn(row, [nameIndex]) && isNameOnly(row, nextRow)
      ? { type: 'NAME_ONLY', text: cells[nameIndex] }
      : { type: 'RECORD' };
  }

  return rows
    .map(row => ({ ...row, ...getStruckCells(row.rowNumber) }))
    .map((row, index) => ({ ...row, role: classifyRow(row, rows.at(index + 1)) }));
}
