import type { CalendarDate } from '../../types/entities';
import { indexById, listIds } from '../../utils/collections';
import type { FormPhoto, PhotoEdits } from '../photos/formPhotos';
import { pickChangedFields } from '../records/stamps';
import type { DefectFields, DefectFormValues } from './defectForm';

/** What the user changed in a defect form. Applied later, it cannot undo a merge of other fields. */
export interface DefectChanges {
  fields: Partial<DefectFields>;
  addedPhotos: FormPhoto[];
  removedPhotoIds: string[];
  editsByPhotoId: Record<string, Partial<PhotoEdits>>;
}

/** Unsaved input, kept because Android can kill the app while the camera is open. */
export interface DefectDraft {
  id: string;
  craftId: string;
  /** Null for a new defect. */
  defectId: string | null;
  /** `title` and `reportedAt` start a new defect, also when `defectId` no longer exists. */
  title: string;
  reportedAt: CalendarDate;
  checkItemId?: string | null;
  changes: DefectChanges;
}

export function getDefectChanges(
  baseValues: DefectFormValues,
  { photos, ...fields }: DefectFormValues,
): DefectChanges {
  const basePhotosById = indexById(baseValues.photos);
  const photoEdits = photos
    .map(
      photo => [photo.id, pickChangedFields(photo, basePhotosById.get(photo.id) ?? photo)] as const,
    )
    .filter(([, edits]) => Object.keys(edits).length > 0);

  return {
    fields: pickChangedFields(fields, baseValues),
    addedPhotos: photos.filter(photo => !basePhotosById.has(photo.id)),
    removedPhotoIds: listIds(baseValues.photos).filter(id => !listIds(photos).includes(id)),
    editsByPhotoId: Object.fromEntries(photoEdits),
  };
}

export function hasDefectChanges(changes: DefectChanges): boolean {
  return Object.values(changes).some(collection => Object.keys(collection).length > 0);
}

export function applyDefectChanges(
  baseValues: DefectFormValues,
  changes: DefectChanges,
): DefectFormValues {
  const keptPhotos = baseValues.photos
    .filter(photo => !changes.removedPhotoIds.includes(photo.id))
    .map(photo => ({ ...photo, ...changes.editsByPhotoId[photo.id] }));
  return { ...baseValues, ...changes.fields, photos: [...keptPhotos, ...changes.addedPhotos] };
}
