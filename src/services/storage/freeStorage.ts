import { AppError } from '../../domain/errors';
import type { DeviceInfo } from '../../types/platform';

/** File writes leave this much free, so that SQLite can still write its journal. */
const RESERVED_BYTES = 5 * 1024 * 1024;

/** Rejects with STORAGE_FULL unless `requiredBytes` fit or the free space is unknown. */
async function assertFreeStorage(deviceInfo: DeviceInfo, requiredBytes: number): Promise<void> {
  const freeBytes = await deviceInfo.getFreeStorageBytes();
  if (freeBytes !== null && freeBytes < requiredBytes + RESERVED_BYTES) {
    throw new AppError(
      'STORAGE_FULL',
      `Insufficient storage: requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`,
    );
  }
}

/**
 * Checks the free space before `writeFiles` and again if it fails, because the file libraries have
 * no error code for a full disk.
 */
export async function runWithFreeStorage<Result>(
  deviceInfo: DeviceInfo,
  requiredBytes: number,
  writeFiles: () => Promise<Result>,
): Promise<Result> {
  await assertFreeStorage(deviceInfo, requiredBytes);
  try {
    return await writeFiles();
  } catch (error) {
    await assertFreeStorage(deviceInfo, 0);
    throw error;
  }
}
