import { Mutex } from 'async-mutex';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { AppError } from '../../domain/errors';
import type { SqlConnection } from '../../types/platform';
import { decodeRows, encodeParameter } from './codec';

// nitro-sqlite reports no result codes, only SQLite's messages.
const DISK_FULL_MESSAGE = 'database or disk is full';
const NO_TRANSACTION_MESSAGE = 'no transaction is active';

/** SQLite's default of 2 MB is smaller than one year of a cruise ship's rows. */
const PAGE_CACHE_KB = 32_768;

function hasMessage(error: unknown, message: string): boolean {
  return error instanceof Error && error.message.includes(message);
}

function createConnection(sqlConnection: SqlConnection): DatabaseConnection {
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      try {
        const rows = await sqlConnection.execute(sql, parameters.map(encodeParameter));
        return { rows: decodeRows(rows) as Row[] };
      } catch (error) {
        if (hasMessage(error, DISK_FULL_MESSAGE)) {
          throw new AppError('STORAGE_FULL', 'SQL write failed: SQLITE_FULL', { cause: error });
        }
        throw error;
      }
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streamQuery');
    },
  };
}

/**
 * A Kysely driver over a single connection. The mutex keeps other statements out of an open
 * transaction, so code inside a transaction must use that transaction: the outer handle deadlocks.
 */
export function createDriver(sqlConnection: SqlConnection): Driver {
  const connection = createConnection(sqlConnection);
  const mutex = new Mutex();

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    async init() {
      await executeStatement('PRAGMA foreign_keys = ON');
      // nitro-sqlite sets no temporary directory on Android, where large sorts would fail.
      await executeStatement('PRAGMA temp_store = MEMORY');
      await executeStatement(`PRAGMA cache_size = -${PAGE_CACHE_KB}`);
    },
    async acquireConnection() {
      await mutex.acquire();
      return connection;
    },
    async releaseConnection() {
      mutex.release();
    },
    beginTransaction: () => executeStatement('BEGIN IMMEDIATE'),
    commitTransaction: () => executeStatement('COMMIT'),
    async rollbackTransaction() {
      try {
        await executeStatement('ROLLBACK');
      } catch (error) {
        // After SQLITE_FULL, SQLite has already rolled back. Kysely rethrows the original error.
        if (!hasMessage(error, NO_TRANSACTION_MESSAGE)) {
          throw error;
        }
      }
    },
    // The connection stays open for the lifetime of the process.
    async destroy() {},
  };
}
