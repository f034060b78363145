import type { RecordTableName, RecordTables } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { listRowIds, type DeviceData } from '../records/recordSets';
import { listForeignKeys, RECORD_TABLE_NAMES } from '../records/tables';
import { matchRows, type RowMatch } from './matchRows';

export interface MergeInput {
  localData: DeviceData;
  incomingData: DeviceData;
  /** The ids of the deleted records that the user chose to undelete. */
  undeletedIds: ReadonlySet<string>;
}

interface MergedTable<Row> {
  /** One match for each row of the result. */
  matches: RowMatch<Row>[];
  /** The incoming records that were deleted on this device, whether undeleted or not. */
  deletedMatches: RowMatch<Row>[];
  /** Maps each id and alias to the id of its row in the result. Lacks the excluded rows. */
  mergedIds: ReadonlyMap<string, string>;
}

export type MergedTables = { [Table in RecordTableName]: MergedTable<RecordTables[Table]> };

/** Points the foreign keys of `rows` at the merged parents. An excluded parent counts as deleted. */
function remapParents<Row extends object>(
  tableName: RecordTableName,
  rows: Row[],
  mergedTables: MergedTables,
): Row[] {
  let remappedRows = rows;
  for (const { fieldName, tableName: parentTableName, onDelete } of listForeignKeys(tableName)) {
    const { mergedIds } = mergedTables[parentTableName];
    remappedRows = remappedRows
      .map(row => {
        const parentId = Reflect.get(row, fieldName) as string;
        const mergedId = mergedIds.get(parentId) ?? null;
        return mergedId === parentId ? row : { ...row, [fieldName]: mergedId };
      })
      .filter(row => onDelete === 'SET_NULL' || Reflect.get(row, fieldName) !== null);
  }
  return remappedRows;
}

/** `mergedTables` must hold the parents of `tableName`. */
function mergeTable<Table extends RecordTableName>(
  { localData, incomingData, undeletedIds }: MergeInput,
  tableName: Table,
  mergedTables: MergedTables,
): MergedTable<RecordTables[Table]> {
  const allMatches = matchRows(
    tableName,
    remapParents(tableName, localData.records[tableName], mergedTables),
    remapParents(tableName, incomingData.records[tableName], mergedTables),
  );

  const deletedIds = new Set(
    listIds(localData.deletedIds.filter(deleted => deleted.tableName === tableName)),
  );
  const deletedMatches = allMatches.filter(
    ({ row, localRows }) =>
      localRows.length === 0 && listRowIds(row).some(id => deletedIds.has(id)),
  );
  const excludedMatches = new Set(deletedMatches.filter(({ row }) => !undeletedIds.has(row.id)));
  const matches = allMatches.filter(match => !excludedMatches.has(match));

  const mergedIds = new Map<string, string>();
  for (const { row } of matches) {
    listRowIds(row).forEach(id => mergedIds.set(id, row.id));
  }
  return { matches, deletedMatches, mergedIds };
}

/** Merges parent tables first, because a join changes the ids that their children refer to. */
export function mergeTables(input: MergeInput): MergedTables {
  const tables = {} as MergedTables;
  for (const tableName of RECORD_TABLE_NAMES) {
    Object.assign(tables, { [tableName]: mergeTable(input, tableName, tables) });
  }
  return tables;
}
