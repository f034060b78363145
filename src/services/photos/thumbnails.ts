import type { PlatformServices, ResizedImage, ResizeOptions } from '../../types/platform';
import type { AppServices } from '../appServices';
import { getPhotoPath, getThumbnailDirectory } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';

type ThumbnailSize = 'STANDARD' | 'SMALLEST';

interface ThumbnailProfile {
  maxSizeBytes: number;
  /** Tried in order. A byte limit is needed because JPEG quality differs between encoders. */
  attempts: ResizeOptions[];
}

const THUMBNAIL_PROFILES: Record<ThumbnailSize, ThumbnailProfile> = {
  STANDARD: {
    maxSizeBytes: 16_000,
    attempts: [
      { maxEdgePx: 480, quality: 60 },
      { maxEdgePx: 480, quality: 50 },
      { maxEdgePx: 480, quality: 40 },
      { maxEdgePx: 420, quality: 40 },
      { maxEdgePx: 360, quality: 40 },
    ],
  },
  SMALLEST: {
    maxSizeBytes: 8_000,
    attempts: [
      { maxEdgePx: 360, quality: 50 },
      { maxEdgePx: 360, quality: 40 },
      { maxEdgePx: 300, quality: 40 },
      { maxEdgePx: 260, quality: 35 },
      { maxEdgePx: 220, quality: 30 },
    ],
  },
};

/** Returns the first attempt within `maxSizeBytes`, or else the last attempt. */
async function encodeThumbnail(
  { fileSystem, imageResizer }: PlatformServices,
  photoPath: string,
  { maxSizeBytes, attempts: [firstAttempt, ...laterAttempts] }: ThumbnailProfile,
): Promise<ResizedImage> {
  let image = await imageResizer.resizeImage(photoPath, firstAttempt);
  for (const attempt of laterAttempts) {
    if (image.sizeBytes <= maxSizeBytes) {
      break;
    }
    await fileSystem.deletePath(image.path);
    image = await imageResizer.resizeImage(photoPath, attempt);
  }
  return image;
}

/**
 * Returns the path of the cached thumbnail of the stored photo `fileName`, and encodes it first if
 * the cache lacks it. Returns null if the photo file is missing.
 */
export async function ensureThumbnail(
  services: AppServices,
  fileName: string,
  size: ThumbnailSize = 'STANDARD',
): Promise<string | null> {
  const { fileSystem, deviceInfo, storedFileMutex } = services;
  const profile = THUMBNAIL_PROFILES[size];
  const photoPath = getPhotoPath(fileSystem, fileName);
  const directory = `${getThumbnailDirectory(fileSystem)}/${fileName}`;
  const thumbnailPath = `${directory}/${profile.maxSizeBytes}.jpg`;

  if (await fileSystem.exists(thumbnailPath)) {
    return thumbnailPath;
  }
  // The mutex also decodes one photo at a time, which limits memory use.
  return storedFileMutex.runExclusive(async () => {
    if (!(await fileSystem.exists(photoPath))) {
      return null;
    }
    // Another caller may have written the file while this one waited for the mutex.
    if (!(await fileSystem.exists(thumbnailPath))) {
      await runWithFreeStorage(deviceInfo, profile.maxSizeBytes, async () => {
        const image = await encodeThumbnail(services, photoPath, profile);
        await fileSystem.createDirectory(directory);
        await fileSystem.moveFile(image.path, thumbnailPath);
      });
    }
    return thumbnailPath;
  });
}
