import type { Craft, Photo, RecordTableName } from '../../types/entities';
import { countWhere, listIds } from '../../utils/collections';
import { listRowIds } from '../records/recordSets';
import { RECORD_TABLE_NAMES } from '../records/tables';
import { sortByName } from '../text/names';
import type { MergeInput } from './mergeAnswers';
import type { MergedTables } from './mergedTables';
import type { RecordLabel, RecordReader } from './recordLabels';
import { getRecreationStamp, isOldChild } from './recreatedRecords';

/** The tables whose deletions a user can follow. Their rows have no aliases. */
const FOLLOWED_TABLE_NAMES = ['defects', 'photos'] as const;

export interface DeletedCraft {
  craft: Craft;
  /** Counts only the defects that the answer decides on. */
  activeDefectCount: number;
  /** True if the user has since added a craft of the same name, so only its records are in question. */
  isRecreated: boolean;
}

export interface RemoteDeletion extends RecordLabel {
  photo?: Photo;
}

export interface DeletionSummary {
  /** Craft in the file that were deleted on this device. */
  deletedCraft: DeletedCraft[];
  /** The other records in the file that were deleted on this device. */
  deletedRecords: RecordLabel[];
  /** Defects and photos on this device that the other device has deleted. */
  remoteDeletions: RemoteDeletion[];
  /** The ids of all records that the merge leaves out, apart from the children of such a record. */
  excludedIds: string[];
}

function listDeletedCraft(
  { localData, incomingData }: MergeInput,
  tables: MergedTables,
): DeletedCraft[] {
  const { deletedRows, recreatedRows } = tables.craft;
  return sortByName([...deletedRows, ...recreatedRows]).map(craft => {
    const craftIds = listRowIds(craft);
    const successor = localData.records.craft.find(({ id }) => craftIds.includes(id));
    const activeDefectCount = countWhere(
      incomingData.records.defects,
      defect =>
        defect.status === 'ACTIVE' &&
        craftIds.includes(defect.craftId) &&
        (!successor ||
          isOldChild('defects', defect, 'craftId', getRecreationStamp('craft', successor))),
    );
    return { craft, activeDefectCount, isRecreated: successor !== undefined };
  });
}

function listRemoteDeletions(
  { incomingData }: MergeInput,
  tables: MergedTables,
  { getLabel }: RecordReader,
): RemoteDeletion[] {
  const deletedIds = new Set(listIds(incomingData.deletedIds));
  return FOLLOWED_TABLE_NAMES.flatMap(tableName =>
    tables[tableName].matches
      .filter(({ row, incomingRows }) => incomingRows.length === 0 && deletedIds.has(row.id))
      .map(({ row }) => ({
        ...getLabel(tableName, row),
        photo: tables.photos.rowsById.get(row.id),
      })),
  );
}

export function summarizeDeletions(
  input: MergeInput,
  tables: MergedTables,
  mergedReader: RecordReader,
): DeletionSummary {
  function listDeletedRecords(tableName: RecordTableName): RecordLabel[] {
    const { deletedRows, recreatedRows } = tables[tableName];
    return [...deletedRows, ...recreatedRows].map(row => mergedReader.getLabel(tableName, row));
  }
  return {
    deletedCraft: listDeletedCraft(input, tables),
    deletedRecords: RECORD_TABLE_NAMES.filter(name => name !== 'craft').flatMap(listDeletedRecords),
    remoteDeletions: listRemoteDeletions(input, tables, mergedReader),
    excludedIds: RECORD_TABLE_NAMES.flatMap(tableName => listIds(tables[tableName].excludedRows)),
  };
}
