import type { DefectChanges } from '../../domain/defects/defectChanges';
import type { FormPhoto } from '../../domain/photos/formPhotos';
import type { Photo } from '../../types/entities';
import { getNextCreationMs } from '../defects/creationOrder';
import { createRecords, deleteRecord, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

export function listPhotos(database: Database, defectId: string): Promise<Photo[]> {
  return database
    .selectFrom('photos')
    .selectAll()
    .where('defectId', '=', defectId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Appends `photos` to the defect's photos, in their order. */
export async function addPhotos(
  context: WriteContext,
  defectId: string,
  photos: readonly FormPhoto[],
): Promise<void> {
  const firstCreatedMs = await getNextCreationMs(context, 'photos', defectId);
  const rows = photos.map((photo, index) => ({
    ...photo,
    defectId,
    createdAt: new Date(firstCreatedMs + index).toISOString(),
  }));
  await createRecords(context, 'photos', rows);
}

export async function applyPhotoChanges(
  context: WriteContext,
  defectId: string,
  changes: DefectChanges,
): Promise<void> {
  for (const photoId of changes.removedPhotoIds) {
    await deleteRecord(context, 'photos', photoId);
  }
  for (const [photoId, edits] of Object.entries(changes.editsByPhotoId)) {
    await updateRecord(context, 'photos', photoId, edits);
  }
  await addPhotos(context, defectId, changes.addedPhotos);
}
