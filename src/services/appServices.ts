import { Mutex } from 'async-mutex';
import type { Database } from '../database/schema';
import type { PlatformServices } from '../types/platform';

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

export function createAppServices(platform: PlatformServices, database: Database): AppServices {
  return { ...platform, database, storedFileMutex: new Mutex(), reminderMutex: new Mutex() };
}
