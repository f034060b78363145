import { Mutex } from 'async-mutex';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { AppError } from '../../domain/errors';
import type { SqlConnection } from '../../types/platform';
import { decodeRows, encodeParameter } from './codec';

// nitro-sqlite reports no result codes, only SQLite's messages.
const DISK_FULL_MESSAGE = 'database or disk is full';
const NO_TRANSACTION_MESSAGE = 'no transaction is active';
const DAMAGE_MESSAGES = [
  'database disk image is malformed',
  'file is not a database',
  'malformed database schema',
  'malformed JSON',
  'unsupported file format',
];

/** SQLite's default of 2 MB is smaller than one year of a cruise ship's rows. */
const PAGE_CACHE_KB = 32_768;

function hasMessage(error: unknown, message: string): boolean {
  return error instanceof Error && error.message.includes(message);
}

function isDamageError(error: unknown): boolean {
  // A `SyntaxError` comes from `decodeRows`, for a JSON column whose bytes have changed.
  return (
    error instanceof SyntaxError || DAMAGE_MESSAGES.some(message => hasMessage(error, message))
  );
}

function createConnection(sqlConnection: SqlConnection, onDamaged: () => void): DatabaseConnection {
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      try {
        const rows = await sqlConnection.execute(sql, parameters.map(encodeParameter));
        return { rows: decodeRows(rows) as Row[] };
      } catch (error) {
        if (hasMessage(error, DISK_FULL_MESSAGE)) {
          throw new AppError('STORAGE_FULL', 'SQL write failed: SQLITE_FULL', { cause: error });
        }
        if (isDamageError(error)) {
          onDamaged();
          throw new AppError('DATABASE_DAMAGED', 'SQL failed: SQLITE_CORRUPT', { cause: error });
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
 * `onDamaged` is called for each statement that rejects with DATABASE_DAMAGED.
 */
export function createDriver(sqlConnection: SqlConnection, onDamaged: () => void): Driver {
  const connection = createConnection(sqlConnection, onDamaged);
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
    // `closeSqlConnection` closes the connection.
    async destroy() {},
  };
}
