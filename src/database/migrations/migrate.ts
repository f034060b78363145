import { sql } from 'kysely';
import { AppError } from '../../domain/errors';
import type { Database } from '../schema';
import { initialMigration } from './001-initial';
import { migrateToFormat2 } from './002-format-2';
import { executeStatements } from './executeStatements';

export type Migration = (transaction: Database) => Promise<void>;

/** The migration at index n upgrades `user_version` from n to n + 1. */
export const MIGRATIONS: readonly Migration[] = [
  transaction => executeStatements(transaction, initialMigration),
  migrateToFormat2,
];

async function assertForeignKeys(transaction: Database): Promise<void> {
  const { rows } = await sql<{ table: string }>`PRAGMA foreign_key_check`.execute(transaction);
  if (rows.length > 0) {
    throw new Error(`Migration left rows without a parent: tableName=${rows[0].table}`);
  }
}

/** Returns 0 for a new or empty file. */
export async function getStoredVersion(database: Database): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  return rows[0].user_version;
}

/** Runs the pending `migrations` in one transaction. */
export async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  const storedVersion = await getStoredVersion(database);
  const supportedVersion = migrations.length;
  if (storedVersion > supportedVersion) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `Database is newer than the app: storedVersion=${storedVersion}, supportedVersion=${supportedVersion}`,
    );
  }
  if (storedVersion === supportedVersion) {
    return;
  }
  // Dropping a table to rebuild it would cascade to its children. The pragma has no effect inside
  // a transaction.
  await sql`PRAGMA foreign_keys = OFF`.execute(database);
  try {
    await database.transaction().execute(async transaction => {
      for (const runMigration of migrations.slice(storedVersion)) {
        await runMigration(transaction);
      }
      // The snapshot's rows have the columns of the earlier format.
      await transaction.deleteFrom('undoSnapshots').execute();
      await assertForeignKeys(transaction);
      await sql`PRAGMA user_version = ${sql.lit(supportedVersion)}`.execute(transaction);
    });
  } finally {
    await sql`PRAGMA foreign_keys = ON`.execute(database);
  }
}
