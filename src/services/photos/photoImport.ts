import type { FormPhoto } from '../../domain/photos/formPhotos';
import type { ResizeOptions } from '../../types/platform';
import { createId } from '../../utils/ids';
import type { AppServices } from '../appServices';
import { getPhotoPath } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';
import { skipDamagedPhoto } from './skipDamagedPhoto';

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
  try {
    for (const sourcePath of sourcePaths) {
      if (storedCount === maxCount) {
        break;
      }
      await services.storedFileMutex.runExclusive(async () => {
        const photo = await storePhoto(services, sourcePath).catch(error =>
          skipDamagedPhoto(services.logger, error),
        );
        if (photo) {
          storedCount += 1;
          await referencePhoto(photo);
        } else {
          unreadableCount += 1;
        }
      });
    }
  } finally {
    await Promise.all(sourcePaths.map(path => services.fileSystem.deletePath(path)));
  }
  return { unreadableCount, excessCount: sourcePaths.length - storedCount - unreadableCount };
}
