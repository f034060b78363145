import { isEqual, memoize, omit, sortBy, uniq } from 'es-toolkit';
import { groupBy } from '../../utils/collections';
import { normalizeName } from '../text/names';
import type { SheetKind } from './columns';
import { getCraftNameKey } from './craftNames';
import { getOccurrenceKey } from './defectRows';
import type { ParsedRow, ParsedTable } from './parseRows';

/** Tables, such as one for each year, that give different values for the same gear or defect. */
export interface TableConflict {
  kind: (typeof CONFLICT_KINDS)[number];
  tableIndexes: number[];
}

/** The user's answers: the index of the table whose values count. */
export type CurrentTableIndexes = Partial<Record<SheetKind, number>>;

const CONFLICT_KINDS = ['GEAR', 'DEFECTS'] as const;

function listComparedValues(rows: readonly ParsedRow[]): object[] {
  return rows.map(row => omit(row.values, ['craft', 'item', 'title']));
}

function listConflictingIndexes(tables: readonly ParsedTable[], kind: SheetKind): number[] {
  const tableIndexes = [...tables.keys()].filter(index => tables[index].rows.at(0)?.kind === kind);
  if (tableIndexes.length < 2) {
    return [];
  }
  const getCraftKey = memoize(getCraftNameKey);
  const getNameKey = memoize(normalizeName);
  const getRecordKey = ({ values }: ParsedRow): string =>
    [
      getNameKey(values.vesselName ?? ''),
      getCraftKey(values.craft ?? ''),
      getNameKey(values.item ?? values.title ?? ''),
      getOccurrenceKey(values),
    ].join('\n');
  const listings = tableIndexes.flatMap(tableIndex => {
    const validRows = tables[tableIndex].rows.filter(row => !row.problem);
    return Array.from(groupBy(validRows, getRecordKey), ([key, rows]) => ({
      key,
      rows,
      tableIndex,
    }));
  });
  const conflictingListings = [...groupBy(listings, listing => listing.key).values()].filter(
    ([first, ...others]) =>
      others.some(
        other => !isEqual(listComparedValues(other.rows), listComparedValues(first.rows)),
      ),
  );
  return uniq(conflictingListings.flat().map(listing => listing.tableIndex)).sort(
    (first, second) => first - second,
  );
}

export function listTableConflicts(tables: readonly ParsedTable[]): TableConflict[] {
  return CONFLICT_KINDS.map(kind => ({
    kind,
    tableIndexes: listConflictingIndexes(tables, kind),
  })).filter(conflict => conflict.tableIndexes.length > 0);
}

/** Returns null if the user has not chosen one of the tables of `conflict`. */
export function findCurrentTableIndex(
  { kind, tableIndexes }: TableConflict,
  answers: CurrentTableIndexes,
): number | null {
  return tableIndexes.find(index => index === answers[kind]) ?? null;
}

/**
 * Returns the rows for `planImport`, in which the first sheet that lists a record wins. The current
 * table comes first and its nearest neighbours next, because a workbook keeps its years in order.
 */
export function listRowsByPriority(
  tables: readonly ParsedTable[],
  answers: CurrentTableIndexes,
): ParsedRow[] {
  const getDistance = ([index, { rows }]: [number, ParsedTable]): number =>
    rows.length > 0 ? Math.abs(index - (answers[rows[0].kind] ?? 0)) : 0;
  return sortBy([...tables.entries()], [getDistance]).flatMap(([, table]) => table.rows);
}
