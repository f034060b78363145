import { limitAsync } from 'es-toolkit';
import type {
  FileSystem,
  PlatformServices,
  ResizedImage,
  ResizeOptions,
} from '../../types/platform';
import type { AppServices } from '../appServices';
import { getPhotoPath, getThumbnailDirectory } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';

type ThumbnailSize = 'STANDARD' | 'SMALLEST';

interface ThumbnailProfile {
  maxSizeBytes: number;
  /** Tried in order. A byte limit is needed because JPEG quality differs between encoders. */
  attempts: ResizeOptions[];
}

/** A stored photo takes at most 10 MB when it is decoded. */
const MAX_CONCURRENT_ENCODE_COUNT = 4;

const THUMBNAIL_PROFILES: Record<ThumbnailSize, ThumbnailProfile> = {
  STANDARD: {
    maxSizeBytes: 15_500,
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

function getThumbnailPath(fileSystem: FileSystem, fileName: string, size: ThumbnailSize): string {
  const { maxSizeBytes } = THUMBNAIL_PROFILES[size];
  return `${getThumbnailDirectory(fileSystem)}/${fileName}/${maxSizeBytes}.jpg`;
}

/** The caller holds `storedFileMutex`. Returns null if the thumbnail and the photo are missing. */
async function writeThumbnail(
  services: PlatformServices,
  fileName: string,
  size: ThumbnailSize,
): Promise<string | null> {
  const { fileSystem, deviceInfo } = services;
  const profile = THUMBNAIL_PROFILES[size];
  const photoPath = getPhotoPath(fileSystem, fileName);
  const thumbnailPath = getThumbnailPath(fileSystem, fileName, size);
  if (await fileSystem.exists(thumbnailPath)) {
    return thumbnailPath;
  }
  if (!(await fileSystem.exists(photoPath))) {
    return null;
  }
  await runWithFreeStorage(deviceInfo, profile.maxSizeBytes, async () => {
    const image = await encodeThumbnail(services, photoPath, profile);
    await fileSystem.createDirectory(`${getThumbnailDirectory(fileSystem)}/${fileName}`);
    await fileSystem.moveFile(image.path, thumbnailPath);
  });
  return thumbnailPath;
}

/**
 * Returns the path of the cached thumbnail of the stored photo `fileName`, and encodes it first if
 * the cache lacks it. Returns null if the photo file is missing.
 */
export async function ensureThumbnail(
  services: AppServices,
  fileName: string,
): Promise<string | null> {
  const thumbnailPath = getThumbnailPath(services.fileSystem, fileName, 'STANDARD');
  return (await services.fileSystem.exists(thumbnailPath))
    ? thumbnailPath
    : services.storedFileMutex.runExclusive(() => writeThumbnail(services, fileName, 'STANDARD'));
}

/** `ensureThumbnail` for several distinct photos, of which each can fail by itself. */
export function ensureThumbnails(
  services: AppServices,
  fileNames: readonly string[],
  size: ThumbnailSize,
): Promise<PromiseSettledResult<string | null>[]> {
  const writeWithLimit = limitAsync(writeThumbnail, MAX_CONCURRENT_ENCODE_COUNT);
  return services.storedFileMutex.runExclusive(() =>
    Promise.allSettled(fileNames.map(fileName => writeWithLimit(services, fileName, size))),
  );
}
