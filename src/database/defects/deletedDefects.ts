import type { Defect, DefectUpdate, Photo } from '../../types/entities';
import { listPhotos } from '../photos/photoRepository';
import { deleteRecord, getRecord, insertRows } from '../records/records';
import type { WriteContext } from '../records/runWrite';

/** A defect with all its child rows. */
export interface DefectRecords {
  defect: Defect;
  photos: Photo[];
  updates: DefectUpdate[];
}

/** Returns the deleted rows. */
export async function deleteDefectRecords(
  context: WriteContext,
  defectId: string,
): Promise<DefectRecords> {
  const { transaction } = context;
  const records = {
    defect: await getRecord(transaction, 'defects', defectId),
    photos: await listPhotos(transaction, defectId),
    updates: await transaction
      .selectFrom('defectUpdates')
      .selectAll()
      .where('defectId', '=', defectId)
      .execute(),
  };
  await deleteRecord(context, 'defects', defectId);
  return records;
}

/** Keeps the stamps, so a merge sees no trace of the deletion. */
export async function reinsertDefectRecords(
  { transaction }: WriteContext,
  { defect, photos, updates }: DefectRecords,
): Promise<void> {
  await insertRows(transaction, 'defects', [defect]);
  await insertRows(transaction, 'photos', photos);
  await insertRows(transaction, 'defectUpdates', updates);
  await transaction
    .deleteFrom('deletedIds')
    .where('tableName', '=', 'defects')
    .where('id', '=', defect.id)
    .execute();
}
