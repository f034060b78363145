import type { RecordTableName, RecordTables } from '../../types/entities';
import { listIds } from '../../utils/collections';
import type { BackupData, DeviceData } from '../backup/backupFormat';
import { listRowIds } from '../backup/recordSets';
import { matchRows, type RowMatch } from './matchRows';

export interface MergeInput {
  localData: DeviceData;
  incomingData: BackupData;
  /** The ids of the deleted records that the user chose to bring back. */
  undeletedIds: ReadonlySet<string>;
}

interface MergedTable<Row> {
  /** One match for each row of the result. */
  matches: RowMatch<Row>[];
  /** The incoming records that were deleted on this phone, whether brought back or not. */
  deletedMatches: RowMatch<Row>[];
  /** Maps each id and alias to the id of its row in the result. Lacks the rows left out. */
  mergedIds: ReadonlyMap<string, string>;
}

export type MergedTables = { [Table in RecordTableName]: MergedTable<RecordTables[Table]> };

interface TableRules<Row> {
  /** Points the foreign keys of `row` at the merged parents. Null leaves the row out. */
  remapRow?(row: Row): Row | null;
  getNaturalKey?(row: Row): string;
}

/** Returns `row` with the merged id of its parent, or null if the parent is left out. */
export function remapParent<Field extends string, Row extends Record<Field, string>>(
  row: Row | null,
  fieldName: Field,
  parentTable: MergedTable<unknown>,
): Row | null {
  const parentId = row && parentTable.mergedIds.get(row[fieldName]);
  if (!parentId) {
    return null;
  }
  return parentId === row[fieldName] ? row : { ...row, [fieldName]: parentId };
}

export function mergeTable<Table extends RecordTableName>(
  { localData, incomingData, undeletedIds }: MergeInput,
  tableName: Table,
  { remapRow = row => row, getNaturalKey }: TableRules<RecordTables[Table]>,
): MergedTable<RecordTables[Table]> {
  const allMatches = matchRows(
    localData.records[tableName].map(remapRow).filter(row => row !== null),
    incomingData.records[tableName].map(remapRow).filter(row => row !== null),
    getNaturalKey,
    incomingData.unstampedIds,
  );

  const deletedIds = new Set(
    listIds(localData.deletedIds.filter(deleted => deleted.tableName === tableName)),
  );
  const deletedMatches = allMatches.filter(
    ({ row, localRows }) =>
      localRows.length === 0 && listRowIds(row).some(id => deletedIds.has(id)),
  );
  const omittedMatches = new Set(deletedMatches.filter(({ row }) => !undeletedIds.has(row.id)));
  const matches = allMatches.filter(match => !omittedMatches.has(match));

  const mergedIds = new Map<string, string>();
  for (const { row } of matches) {
    listRowIds(row).forEach(id => mergedIds.set(id, row.id));
  }
  return { matches, deletedMatches, mergedIds };
}
