import { Mutex } from 'async-mutex';
import { openDatabase } from '../database/connection/openDatabase';
import type { PlatformServices } from '../types/platform';
import type { AppServices } from './appServices';
import { syncDeviceId } from './storage/deviceId';
import { prepareDirectories } from './storage/directories';
import { deleteOrphanedFiles } from './storage/orphanedFiles';

/** Prepares storage and opens the database. Runs at each launch, before the first screen. */
export async function startAppServices(platform: PlatformServices): Promise<AppServices> {
  await platform.prepareStorage();
  await prepareDirectories(platform.fileSystem);
  const database = await openDatabase(await platform.openSqlConnection());
  const services = {
    ...platform,
    database,
    storedFileMutex: new Mutex(),
    reminderMutex: new Mutex(),
  };
  await syncDeviceId(services);
  void deleteOrphanedFiles(services);
  return services;
}
