import { NitroSQLite, open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlConnection } from '../types/platform';
import { DATA_DIRECTORY_NAME } from './dataDirectory';

// `location` is relative to the directory that blob-util calls DocumentDir.
const OPEN_OPTIONS = { name: 'davit.sqlite', location: DATA_DIRECTORY_NAME };

function openNativeConnection(): NitroSQLiteConnection {
  try {
    return open(OPEN_OPTIONS);
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection outlives a JavaScript reload.
    NitroSQLite.native.close(OPEN_OPTIONS.name);
    return open(OPEN_OPTIONS);
  }
}

/**
 * All calls of the returned function share one native connection, because nitro-sqlite allows no
 * second one and startup repeats after Retry and when Android recreates the activity.
 */
export function createSqlConnectionOpener(): () => Promise<SqlConnection> {
  let sharedConnection: NitroSQLiteConnection | undefined;
  return async () => {
    sharedConnection ??= openNativeConnection();
    const { executeAsync } = sharedConnection;
    return {
      execute: async (sql, parameters) => (await executeAsync(sql, parameters)).rows._array,
    };
  };
}
