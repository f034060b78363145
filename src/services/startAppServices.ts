import { connectDatabase } from '../database/connection/openDatabase';
import { getStoredVersion, migrateDatabase, MIGRATIONS } from '../database/migrations/migrate';
import { AppError } from '../domain/errors';
import type { PlatformServices } from '../types/platform';
import { createAppServices, type AppServices } from './appServices';
import { saveAutomaticCopy } from './recovery/automaticCopies';
import { hasFilesOfEarlierDatabase } from './recovery/databaseFiles';
import { syncDeviceId } from './storage/deviceId';
import { prepareDirectories } from './storage/directories';

/**
 * Prepares storage and opens the database. Runs at each launch, before the first screen, so slow
 * work belongs in `runMaintenance`. Rejects with DATABASE_DAMAGED if a recovery is needed.
 */
export async function startAppServices(
  platform: PlatformServices,
  onDatabaseDamaged?: () => void,
): Promise<AppServices> {
  await platform.prepareStorage();
  await prepareDirectories(platform.fileSystem);
  const database = connectDatabase(await platform.openSqlConnection(), onDatabaseDamaged);
  const services = createAppServices(platform, database);

  const storedVersion = await getStoredVersion(database);
  if (storedVersion === 0 && (await hasFilesOfEarlierDatabase(platform.fileSystem))) {
    throw new AppError('DATABASE_DAMAGED', 'Database is missing or empty beside stored files');
  }
  if (storedVersion > 0 && storedVersion < MIGRATIONS.length) {
    await saveAutomaticCopy(services);
  }
  await migrateDatabase(database);
  await syncDeviceId(services);
  return services;
}
