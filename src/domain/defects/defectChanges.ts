import { unionBy } from 'es-toolkit';
import type { CalendarDate, Defect } from '../../types/entities';
import { indexById, listIds } from '../../utils/collections';
import type { FormPhoto, PhotoEdits } from '../photos/formPhotos';
import { pickChangedFields } from '../records/stamps';
import type { DefectFields, DefectFormValues } from './defectForm';
import type { UpdateFormValues } from './updateForm';

/** What the user changed in a defect form. Applied later, it cannot undo a merge of other fields. */
export interface DefectChanges {
  fields: Partial<DefectFields>;
  addedPhotos: FormPhoto[];
  removedPhotoIds: string[];
  editsByPhotoId: Record<string, Partial<PhotoEdits>>;
  /** The text that `fields.notes` replaces. A draft of format 1 lacks it. */
  baseNotes?: string;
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
  /** Present in the draft of an update, whose `changes` hold only its photo. */
  update?: UpdateFormValues;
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
    baseNotes: fields.notes === baseValues.notes ? undefined : baseValues.notes,
  };
}

export function hasDefectChanges(changes: DefectChanges): boolean {
  const { fields, addedPhotos, removedPhotoIds, editsByPhotoId } = changes;
  return [fields, addedPhotos, removedPhotoIds, editsByPhotoId].some(
    collection => Object.keys(collection).length > 0,
  );
}

/** Keeps both texts unless the edit is known to have started from `storedNotes`. */
function applyNotesChange(storedNotes: string, { fields, baseNotes }: DefectChanges): string {
  const { notes = storedNotes } = fields;
  if (baseNotes === storedNotes || notes.includes(storedNotes)) {
    return notes;
  }
  return [notes, storedNotes].filter(Boolean).join('\n\n');
}

/** `baseValues` can be newer than the values that `changes` were measured against. */
export function applyDefectChanges(
  baseValues: DefectFormValues,
  changes: DefectChanges,
): DefectFormValues {
  const keptPhotos = baseValues.photos
    .filter(photo => !changes.removedPhotoIds.includes(photo.id))
    .map(photo => ({ ...photo, ...changes.editsByPhotoId[photo.id] }));
  return {
    ...baseValues,
    ...changes.fields,
    notes: applyNotesChange(baseValues.notes, changes),
    photos: unionBy(keptPhotos, changes.addedPhotos, photo => photo.id),
  };
}

/** Returns the draft of an update to `defect`, without its id. */
export function buildUpdateDraft(
  { id: defectId, craftId, title, reportedAt }: Defect,
  update: UpdateFormValues,
): Omit<DefectDraft, 'id'> {
  const addedPhotos = update.photo ? [update.photo] : [];
  const changes = { fields: {}, addedPhotos, removedPhotoIds: [], editsByPhotoId: {} };
  return { craftId, defectId, title, reportedAt, changes, update };
}
