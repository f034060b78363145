import type { Mutex } from 'async-mutex';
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
