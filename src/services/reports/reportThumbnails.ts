import { chunk, uniq } from 'es-toolkit';
import { listPrintedPhotos, type ReportModel } from '../../domain/reports/reportModel';
import type { ReportSwitches } from '../../domain/reports/reportOptions';
import type { AppServices } from '../appServices';
import { skipDamagedPhoto } from '../photos/skipDamagedPhoto';
import { ensureThumbnails } from '../photos/thumbnails';

/** Progress is reported, and other work can use the stored files, between batches. */
const BATCH_PHOTO_COUNT = 32;

/** Both are keyed by the photo's file name. */
export interface ReportThumbnails {
  paths: Map<string, string>;
  /** MISSING: the photo file is not on this device. FAILED: it could not be resized. */
  problems: Map<string, 'MISSING' | 'FAILED'>;
}

export function createEmptyThumbnails(): ReportThumbnails {
  return { paths: new Map(), problems: new Map() };
}

/** Enters each of `fileNames` in `thumbnails`. Only a full disk rejects. */
export async function addThumbnails(
  services: AppServices,
  thumbnails: ReportThumbnails,
  fileNames: readonly string[],
  { isSmallestFile }: Pick<ReportSwitches, 'isSmallestFile'>,
): Promise<void> {
  const size = isSmallestFile ? 'SMALLEST' : 'STANDARD';
  const results = await ensureThumbnails(services, fileNames, size);
  results.forEach((result, index) => {
    if (result.status === 'rejected') {
      skipDamagedPhoto(services.logger, result.reason);
      thumbnails.problems.set(fileNames[index], 'FAILED');
    } else if (result.value === null) {
      thumbnails.problems.set(fileNames[index], 'MISSING');
    } else {
      thumbnails.paths.set(fileNames[index], result.value);
    }
  });
}

/** Prepares the photos to print, then the replacements of those with a problem, and so on. */
export async function prepareThumbnails(
  services: AppServices,
  model: ReportModel,
  onBatchStart: (fraction: number) => void,
): Promise<ReportThumbnails> {
  const thumbnails = createEmptyThumbnails();
  const { paths, problems } = thumbnails;

  function listPendingFileNames(): string[] {
    const photos = listPrintedPhotos(model, photo => !problems.has(photo.fileName));
    return uniq(photos.map(photo => photo.fileName)).filter(fileName => !paths.has(fileName));
  }

  let fileNames = listPendingFileNames();
  const photoCount = fileNames.length;
  while (fileNames.length > 0) {
    for (const batch of chunk(fileNames, BATCH_PHOTO_COUNT)) {
      onBatchStart(paths.size / photoCount);
      await addThumbnails(services, thumbnails, batch, model.request);
    }
    fileNames = listPendingFileNames();
  }
  return thumbnails;
}
