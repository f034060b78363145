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

/**
 * Stores the picked files one at a time, deletes them, and returns how many could not be decoded.
 * `referencePhoto` must save a row, such as the draft, that refers to the stored file.
 */
export function importPhotos(
  services: AppServices,
  sourcePaths: readonly string[],
  referencePhoto: (photo: FormPhoto) => Promise<void>,
): Promise<{ unreadableCount: number }> {
  return services.storedFileMutex.runExclusive(async () => {
    let unreadableCount = 0;
    for (const sourcePath of sourcePaths) {
      try {
        await referencePhoto(await storePhoto(services, sourcePath));
      } catch (error) {
        if (hasErrorCode(error, 'STORAGE_FULL')) {
          throw error;
        }
        unreadableCount += 1;
      }
      await services.fileSystem.deletePath(sourcePath);
    }
    return { unreadableCount };
  });
}
