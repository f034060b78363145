import { hasErrorCode } from '../domain/errors';
import type { FormPhoto } from '../domain/photos';
import type { ResizeOptions } from '../types/platform';
import { createId } from '../utils/ids';
import type { AppServices } from './appServices';
import { getPhotoPath } from './directories';
import { runWithFreeStorage } from './freeStorage';

const STORED_PHOTO_OPTIONS: ResizeOptions = { maxEdgePx: 1600, quality: 70 };
const MAX_STORED_PHOTO_BYTES = 2 * 1024 * 1024;

async function storePhoto(
  { deviceInfo, fileSystem, imageResizer }: AppServices,
  sourcePath: string,
): Promise<FormPhoto> {
  const id = createId();
  const fileName = `${id}.jpg`;
  return runWithFreeStorage(deviceInfo, MAX_STORED_PHOTO_BYTES, async () => {
    const { path, width, height } = await imageResizer.resizeImage(
      sourcePath,
      STORED_PHOTO_OPTIONS,
    );
    await fileSystem.moveFile(path, getPhotoPath(fileSystem, fileName));
    return { id, fileName, width, height, caption: null, markup: [], isInReport: false };
  });
}

export interface SkippedPhotoCounts {
  unreadableCount: number;
  excessCount: number;
}

/**
 * Stores up to `maxCount` of the picked files, one at a time, and deletes the picked files.
 * `referencePhoto` must save a row, such as the draft, that refers to the stored file.
 */
export async function importPhotos(
  services: AppServices,
  sourcePaths: readonly string[],
  maxCount: number,
  referencePhoto: (photo: FormPhoto) => Promise<void>,
): Promise<SkippedPhotoCounts> {
  let storedCount = 0;
  let unreadableCount = 0;
  for (const sourcePath of sourcePaths) {
    try {
      if (storedCount < maxCount) {
        await services.storedFileMutex.runExclusive(async () =>
          referencePhoto(await storePhoto(services, sourcePath)),
        );
        storedCount += 1;
      }
    } catch (error) {
      if (hasErrorCode(error, 'STORAGE_FULL')) {
        throw error;
      }
      unreadableCount += 1;
    }
    await services.fileSystem.deletePath(sourcePath);
  }
  return { unreadableCount, excessCount: sourcePaths.length - storedCount - unreadableCount };
}
