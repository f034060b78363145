import { without } from 'es-toolkit';
import type { DefectStatus, Photo } from '../../types/entities';
import type { Size } from '../../types/geometry';
import { listIds } from '../../utils/collections';

export const MAX_PHOTO_COUNT = 10;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_REPORT_PHOTO_COUNT = 2;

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
  status: DefectStatus,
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

function chooseReportPhotos(
  photos: readonly FormPhoto[],
  chosenIds: readonly string[],
): FormPhoto[] {
  return photos.map(photo => ({ ...photo, isInReport: chosenIds.includes(photo.id) }));
}

/**
 * Deselects the photo `photoId` for the report, or selects it. Of a full selection, the photo
 * `lastToggledId` then stays, or else the first one, which is the "before" photo.
 */
export function toggleReportPhoto(
  photos: readonly FormPhoto[],
  status: DefectStatus,
  photoId: string,
  lastToggledId: string | null,
): FormPhoto[] {
  const printedIds = listIds(selectReportPhotos(photos, status));
  if (printedIds.includes(photoId)) {
    return chooseReportPhotos(photos, without(printedIds, photoId));
  }
  const keptId = printedIds.find(id => id === lastToggledId) ?? printedIds[0];
  return chooseReportPhotos(photos, [keptId, photoId]);
}

/** Puts the photo `photoId` of `earlierPhotos` back into `photos`, with the earlier report choice. */
export function restorePhoto(
  photos: readonly FormPhoto[],
  earlierPhotos: readonly FormPhoto[],
  photoId: string,
): FormPhoto[] {
  const index = earlierPhotos.findIndex(({ id }) => id === photoId);
  return chooseReportPhotos(
    [...photos.slice(0, index), earlierPhotos[index], ...photos.slice(index)],
    listIds(earlierPhotos.filter(photo => photo.isInReport)),
  );
}

/** Returns the largest size with the aspect ratio of `image` that fits inside `bounds`. */
export function fitInside(image: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / image.width, bounds.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}
