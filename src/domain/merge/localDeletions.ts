import type { DeletedId, RecordTableName, RecordTables, StampedRecord } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { listRowIds } from '../records/recordSets';
import { listForeignKeys, RECORD_TABLE_NAMES, TABLES } from '../records/tables';
import type { RowMatch } from './matchRows';
import type { MergedTables } from './mergedTables';
import { getRecreationStamp, isOldChild } from './recreatedRecords';

/** Recognises the incoming records of one table that the user deleted on this device. */
interface DeletionFinder<Row> {
  /** Takes a match by id. */
  isDeleted(match: RowMatch<Row>): boolean;
  /** Takes a match by id. True for an old child of a record that the user has recreated. */
  isBeforeCutoff(match: RowMatch<Row>): boolean;
  /** Takes a final match. True if it joins a deleted record to the record that replaced it. */
  isRecreated(match: RowMatch<Row>): boolean;
}

function listOwnerKeys(tableName: RecordTableName): ReturnType<typeof listForeignKeys> {
  return listForeignKeys(tableName).filter(key => key.onDelete === 'CASCADE');
}

/** A stored natural key holds the ids that the parents had then, which may be aliases by now. */
function listAliasVariants<Row extends StampedRecord>(
  tableName: RecordTableName,
  row: Row,
  tables: MergedTables,
): Row[] {
  let variants = [row];
  for (const { fieldName, tableName: parentTableName } of listOwnerKeys(tableName)) {
    const parent = tables[parentTableName].rowsById.get(Reflect.get(row, fieldName) as string);
    const parentIds = parent ? listRowIds(parent) : [];
    variants = variants.flatMap(variant => parentIds.map(id => ({ ...variant, [fieldName]: id })));
  }
  return variants;
}

export function createDeletionFinder<Table extends RecordTableName>(
  tableName: Table,
  idMatches: readonly RowMatch<RecordTables[Table]>[],
  allDeletedIds: readonly DeletedId[],
  tables: MergedTables,
): DeletionFinder<RecordTables[Table]> {
  type Row = RecordTables[Table];
  const { getNaturalKey } = TABLES[tableName];
  const deletions = allDeletedIds.filter(deletion => deletion.tableName === tableName);
  const deletedIds = new Set(listIds(deletions));
  const deletedKeys = new Set(deletions.map(deletion => deletion.naturalKey));
  const ownerKeys = listOwnerKeys(tableName);
  const hasChildren = RECORD_TABLE_NAMES.flatMap(listOwnerKeys).some(
    key => key.tableName === tableName,
  );
  const localOnlyRowsByKey = new Map(
    getNaturalKey &&
      idMatches
        .filter(match => match.incomingRows.length === 0)
        .map(({ row }) => [getNaturalKey(row), row]),
  );

  const hasDeletedId = (row: Row): boolean => listRowIds(row).some(id => deletedIds.has(id));

  function isDeleted({ row, localRows }: RowMatch<Row>): boolean {
    if (localRows.length > 0 || deletions.length === 0) {
      return false;
    }
    if (!getNaturalKey) {
      return hasDeletedId(row);
    }
    const successor = localOnlyRowsByKey.get(getNaturalKey(row));
    if (successor) {
      // A row joins its successor, except for an old child row: its values are the deleted data.
      const isOld = row.updatedAt <= getRecreationStamp(tableName, successor);
      return hasDeletedId(row) && ownerKeys.length > 0 && isOld;
    }
    const variants = listAliasVariants(tableName, row, tables);
    return hasDeletedId(row) || variants.some(variant => deletedKeys.has(getNaturalKey(variant)));
  }

  function isBeforeCutoff({ row, localRows }: RowMatch<Row>): boolean {
    return (
      localRows.length === 0 &&
      ownerKeys.some(({ fieldName, tableName: parentTableName }) => {
        const parentId = Reflect.get(row, fieldName) as string;
        const cutoff = tables[parentTableName].childCutoffs.get(parentId);
        return cutoff !== undefined && isOldChild(tableName, row, fieldName, cutoff);
      })
    );
  }

  function isRecreated({ localRows, incomingRows }: RowMatch<Row>): boolean {
    return hasChildren && localRows.length > 0 && incomingRows.some(hasDeletedId);
  }

  return { isDeleted, isBeforeCutoff, isRecreated };
}
