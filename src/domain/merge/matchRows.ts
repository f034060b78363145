import type { RecordTableName, RecordTables, StampedRecord } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { listRowIds } from '../records/recordSets';
import { TABLES } from '../records/tables';
import { mergeRows } from './mergeRows';

/** The rows of both devices that stand for one record. At most one of the lists is empty. */
interface RowGroup<Row> {
  localRows: Row[];
  incomingRows: Row[];
}

export interface RowMatch<Row> extends RowGroup<Row> {
  /** The result of merging the group's rows. */
  row: Row;
  /** True if rows that share no id were joined by their natural key. */
  isJoinedByKey: boolean;
}

export function listSourceRows<Row>({ localRows, incomingRows }: RowGroup<Row>): Row[] {
  return localRows.concat(incomingRows);
}

/** Groups the rows that share an id or an alias, directly or through another row. */
export function groupByIds<Row extends StampedRecord>(
  localRows: readonly Row[],
  incomingRows: readonly Row[],
): RowGroup<Row>[] {
  const groupsById = new Map<string, RowGroup<Row>>();

  /** Moves the rows of `otherGroup` into `group`. */
  function combineGroups(group: RowGroup<Row>, otherGroup: RowGroup<Row>): void {
    group.localRows.unshift(...otherGroup.localRows);
    group.incomingRows.unshift(...otherGroup.incomingRows);
    for (const row of listSourceRows(otherGroup)) {
      listRowIds(row).forEach(id => groupsById.set(id, group));
    }
  }

  function addRow(row: Row, group: RowGroup<Row>): void {
    for (const id of listRowIds(row)) {
      const relatedGroup = groupsById.get(id);
      if (relatedGroup && relatedGroup !== group) {
        combineGroups(group, relatedGroup);
      }
      groupsById.set(id, group);
    }
  }

  localRows.forEach(row => addRow(row, { localRows: [row], incomingRows: [] }));
  incomingRows.forEach(row => addRow(row, { localRows: [], incomingRows: [row] }));
  return [...new Set(groupsById.values())];
}

/** Merges `rows` into one row, which has the smallest id and the others as aliases. */
function combineRows<Row extends StampedRecord>(tableName: RecordTableName, rows: Row[]): Row {
  const row = rows.reduce((first, second) => mergeRows(tableName, first, second));
  if (!('aliasIds' in row)) {
    return row;
  }
  const [id, ...aliasIds] = [...new Set(rows.flatMap(listRowIds))].sort();
  return id === row.id && listRowIds(row).length === aliasIds.length + 1
    ? row
    : { ...row, id, aliasIds };
}

export function mergeGroup<Row extends StampedRecord>(
  tableName: RecordTableName,
  group: RowGroup<Row>,
): RowMatch<Row> {
  return { ...group, row: combineRows(tableName, listSourceRows(group)), isJoinedByKey: false };
}

/** Joins the matches whose merged rows share a natural key. */
export function joinByNaturalKey<Table extends RecordTableName>(
  tableName: Table,
  idMatches: RowMatch<RecordTables[Table]>[],
): RowMatch<RecordTables[Table]>[] {
  const { getNaturalKey } = TABLES[tableName];
  if (!getNaturalKey) {
    return idMatches;
  }
  return Array.from(groupBy(idMatches, match => getNaturalKey(match.row)).values(), matches =>
    matches.length === 1
      ? matches[0]
      : {
          localRows: matches.flatMap(match => match.localRows),
          incomingRows: matches.flatMap(match => match.incomingRows),
          row: combineRows(
            tableName,
            matches.map(match => match.row),
          ),
          isJoinedByKey: true,
        },
  );
}

/**
 * Matches and merges the rows of one small table: first by id or alias, which applies renames, and
 * then by natural key.
 */
export function matchRows<Table extends RecordTableName>(
  tableName: Table,
  localRows: readonly RecordTables[Table][],
  incomingRows: readonly RecordTables[Table][],
): RowMatch<RecordTables[Table]>[] {
  const idMatches = groupByIds(localRows, incomingRows).map(group => mergeGroup(tableName, group));
  return joinByNaturalKey(tableName, idMatches);
}
