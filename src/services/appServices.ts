import { Mutex } from 'async-mutex';
import { openDatabase } from '../database/openDatabase';
import type { Database } from '../database/schema';
import type { PlatformServices } from '../types/platform';
import { syncDeviceId } from './deviceId';
import { prepareDirectories } from './directories';
import { deleteOrphanedFiles } from './orphanedFiles';

/** The device capabilities together with the state that lives as long as the app. */
export interface AppServices extends PlatformServices {
  database: Database;
  /**
   * Held from writing a stored file until a row refers to it, and by `deleteOrphanedFiles`, which
   * would otherwise delete that file.
   */
  storedFileMutex: Mutex;
  reminderMutex: Mutex;
}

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
