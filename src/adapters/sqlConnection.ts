import { Mutex } from 'async-mutex';
import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import { DATABASE_FILE_NAME } from '../constants/database';
import type { PlatformServices, SqlConnection } from '../types/platform';
import { DATA_DIRECTORY_NAME } from './dataDirectory';

type SqlConnections = Pick<PlatformServices, 'openSqlConnection' | 'closeSqlConnection'>;

interface ClosableConnection extends SqlConnection {
  close(): Promise<void>;
}

function openNativeConnection(fileName: string): NitroSQLiteConnection {
  // `location` is relative to the directory that blob-util calls DocumentDir.
  const options = { name: fileName, location: DATA_DIRECTORY_NAME };
  try {
    return open(options);
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(fileName);
    return open(options);
  }
}

function openConnection(fileName: string): ClosableConnection {
  const nativeConnection = openNativeConnection(fileName);
  // The native `close` throws while a statement is queued.
  const mutex = new Mutex();
  let isClosed = false;
  return {
    execute: (sql, parameters) =>
      mutex.runExclusive(async () => {
        // nitro-sqlite finds a connection by name, so it would use the file that replaced this one.
        if (isClosed) {
          throw new Error(`SQL connection is closed: fileName=${fileName}`);
        }
        return (await nativeConnection.executeAsync(sql, parameters)).rows._array;
      }),
    close: () =>
      mutex.runExclusive(() => {
        isClosed = true;
        nativeConnection.close();
      }),
  };
}

/**
 * All callers share one native connection to each file, because nitro-sqlite allows no second one
 * and startup repeats after Retry and when Android recreates the activity.
 */
export function createSqlConnections(): SqlConnections {
  const connections = new Map<string, ClosableConnection>();
  return {
    async openSqlConnection(fileName = DATABASE_FILE_NAME) {
      const connection = connections.get(fileName) ?? openConnection(fileName);
      connections.set(fileName, connection);
      return connection;
    },
    async closeSqlConnection(fileName = DATABASE_FILE_NAME) {
      const connection = connections.get(fileName);
      connections.delete(fileName);
      await connection?.close();
    },
  };
}
