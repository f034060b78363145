import type { DefectChanges } from '../../domain/defects/defectChanges';
import type { FormPhoto } from '../../domain/photos/formPhotos';
import type { Photo } from '../../types/entities';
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
  // `createdAt` defines the order, so it must increase even if another device's clock was ahead.
  const storedPhotos = await listPhotos(context.transaction, defectId);
  const firstCreatedMs = Math.max(
    Date.parse(context.now),
    ...storedPhotos.map(photo => Date.parse(photo.createdAt) + 1),
  );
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
