import { getSettings, updateSettings } from '../../database/settingsRepository';
import { createId } from '../../utils/ids';
import type { AppServices } from '../appServices';

const DEVICE_ID_KEY = 'deviceId';

/** Returns the id in encrypted storage, after storing `fallbackId` there if it holds none. */
async function loadDeviceId(
  { encryptedStorage, logger }: AppServices,
  fallbackId: string,
): Promise<string> {
  try {
    const storedId = await encryptedStorage.getItem(DEVICE_ID_KEY);
    if (storedId) {
      return storedId;
    }
    await encryptedStorage.setItem(DEVICE_ID_KEY, fallbackId);
  } catch (error) {
    // A keystore failure must not prevent the launch.
    logger.logError('loadDeviceId', error);
  }
  return fallbackId;
}

/** Copies `deviceId` from encrypted storage, which is its source, to the settings row. */
export async function syncDeviceId(services: AppServices): Promise<void> {
  const settings = await getSettings(services.database);
  const deviceId = await loadDeviceId(services, settings.deviceId || createId());
  if (deviceId !== settings.deviceId) {
    await updateSettings(services.database, { deviceId });
  }
}
