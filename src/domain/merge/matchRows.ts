import { isEqual } from 'es-toolkit';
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
function groupByIds<Row extends StampedRecord>(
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

/** Merges the values of a group into one row, which has the smallest id and the others as aliases. */
function mergeGroup<Row extends StampedRecord>(
  tableName: RecordTableName,
  group: RowGroup<Row>,
): Row {
  const row = listSourceRows(group).reduce((first, second) => mergeRows(tableName, first, second));
  if (!('aliasIds' in row)) {
    return row;
  }
  const [id, ...aliasIds] = [...new Set(listSourceRows(group).flatMap(listRowIds))].sort();
  return isEqual(listRowIds(row), [id, ...aliasIds]) ? row : { ...row, id, aliasIds };
}

/**
 * Matches and merges the rows of one table: first by id or alias, which applies renames, and then
 * by natural key.
 */
export function matchRows<Table extends RecordTableName>(
  tableName: Table,
  localRows: readonly RecordTables[Table][],
  incomingRows: readonly RecordTables[Table][],
): RowMatch<RecordTables[Table]>[] {
  type Row = RecordTables[Table];
  const { getNaturalKey } = TABLES[tableName];

  function createMatch(group: RowGroup<Row>, isJoinedByKey: boolean): RowMatch<Row> {
    return { ...group, row: mergeGroup(tableName, group), isJoinedByKey };
  }

  const idMatches = groupByIds(localRows, incomingRows).map(group => createMatch(group, false));
  if (!getNaturalKey) {
    return idMatches;
  }
  return Array.from(groupBy(idMatches, match => getNaturalKey(match.row)).values(), matches => {
    if (matches.length === 1) {
      return matches[0];
    }
    const group = {
      localRows: matches.flatMap(match => match.localRows),
      incomingRows: matches.flatMap(match => match.incomingRows),
    };
    return createMatch(group, true);
  });
}
