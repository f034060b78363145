import { once } from 'es-toolkit';
import type { RecordTableName, StampedRecord } from '../../types/entities';
import { indexById } from '../../utils/collections';
import { getFieldStamp } from '../records/stamps';
import { listForeignKeys } from '../records/tables';
import type { MergedTables } from './mergedTables';

/**
 * Returns a function that points the foreign keys of a row at the merged parents. An excluded parent
 * counts as deleted: the result is empty if the row would be deleted with it.
 */
export function createParentRemapper<Row extends StampedRecord>(
  tableName: RecordTableName,
  localRows: readonly Row[],
  tables: MergedTables,
): (row: Row) => Row[] {
  const foreignKeys = listForeignKeys(tableName);
  const getLocalRowsById = once(() => indexById(localRows));

  /** Drops a move to an excluded parent, with its stamp, and keeps the other edits of `row`. */
  function revertMove(row: Row, localRow: Row, fieldName: string): Row {
    const stamp = getFieldStamp(tableName, localRow, fieldName);
    return {
      ...row,
      [fieldName]: Reflect.get(localRow, fieldName),
      fieldUpdatedAt: { ...row.fieldUpdatedAt, [fieldName]: stamp },
    };
  }

  return function remapParents(sourceRow: Row): Row[] {
    let row = sourceRow;
    for (const { fieldName, tableName: parentTableName, onDelete } of foreignKeys) {
      const parentId = Reflect.get(row, fieldName) as string;
      const mergedId = tables[parentTableName].rowsById.get(parentId)?.id ?? null;
      if (mergedId === null && onDelete === 'CASCADE') {
        const localRow = getLocalRowsById().get(row.id);
        const isMoved = localRow && Reflect.get(localRow, fieldName) !== parentId;
        return isMoved ? remapParents(revertMove(sourceRow, localRow, fieldName)) : [];
      }
      row = mergedId === parentId ? row : { ...row, [fieldName]: mergedId };
    }
    return [row];
  };
}
