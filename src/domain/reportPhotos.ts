import type { Photo } from '../types/entities';

export const MAX_REPORT_PHOTO_COUNT = 2;

/** Returns the photos that the user chose for the report, or else the first ones of `photos`. */
export function selectReportPhotos<Row extends Pick<Photo, 'isInReport'>>(
  photos: readonly Row[],
): Row[] {
  const chosenPhotos = photos.filter(photo => photo.isInReport);
  // A merge can leave more than MAX_REPORT_PHOTO_COUNT photos chosen.
  return (chosenPhotos.length > 0 ? chosenPhotos : photos).slice(0, MAX_REPORT_PHOTO_COUNT);
}
