import type { DefectStatus, Photo } from '../../types/entities';
import type { Size } from '../../types/geometry';
import { listIds } from '../../utils/collections';

export const MAX_PHOTO_COUNT = 10;
export const MAX_CAPTION_LENGTH = 200;
const MAX_REPORT_PHOTO_COUNT = 2;

/** The fields that the photo viewer edits. */
export type PhotoEdits = Pick<Photo, 'caption' | 'markup' | 'isInReport'>;

/** What is needed to draw a photo with its mark-up. */
export type PhotoImage = Pick<Photo, 'fileName' | 'width' | 'height' | 'markup'>;

/** A photo in the defect form. Its file is stored, but it may not have a row yet. */
export type FormPhoto = Pick<Photo, 'id'> & PhotoImage & PhotoEdits;

/**
 * Returns the photos that the user chose for the report. Without a choice, an active defect prints
 * its first photos, and a completed one its first and its last.
 */
export function selectReportPhotos<Row extends Pick<Photo, 'isInReport'>>(
  photos: readonly Row[],
  status: DefectStatus = 'ACTIVE',
): Row[] {
  const chosenPhotos = photos.filter(photo => photo.isInReport);
  if (chosenPhotos.length > 0) {
    // A merge can leave more than MAX_REPORT_PHOTO_COUNT photos chosen.
    return chosenPhotos.slice(0, MAX_REPORT_PHOTO_COUNT);
  }
  return status === 'COMPLETED'
    ? photos.filter((_photo, index) => index === 0 || index === photos.length - 1)
    : photos.slice(0, MAX_REPORT_PHOTO_COUNT);
}

/**
 * Deselects the photo `photoId` for the report, or selects it. In a full selection it replaces the
 * later photo, so that a "before" photo stays when an "after" photo is chosen.
 */
export function toggleReportPhoto(photos: readonly FormPhoto[], photoId: string): FormPhoto[] {
  const printedIds = listIds(selectReportPhotos(photos));
  const chosenIds = printedIds.includes(photoId)
    ? printedIds.filter(id => id !== photoId)
    : [...printedIds.slice(0, MAX_REPORT_PHOTO_COUNT - 1), photoId];
  return photos.map(photo => ({ ...photo, isInReport: chosenIds.includes(photo.id) }));
}

/** Returns the largest size with the aspect ratio of `image` that fits inside `bounds`. */
export function fitInside(image: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}
