import { sql } from 'kysely';
import { AppError } from '../domain/errors';
import { initialMigration } from './migrations/001-initial';
import type { Database } from './schema';

/**
 * The migration at index n upgrades `user_version` from n to n + 1. Each is a list of single
 * statements, because nitro-sqlite runs only the first statement of a string.
 */
const MIGRATIONS: readonly (readonly string[])[] = [initialMigration];

export async function migrateDatabase(database: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const storedVersion = rows[0].user_version;
  const supportedVersion = MIGRATIONS.length;
  if (storedVersion > supportedVersion) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `Database is newer than the app: storedVersion=${storedVersion}, supportedVersion=${supportedVersion}`,
    );
  }
  if (storedVersion === supportedVersion) {
    return;
  }
  await database.transaction().execute(async transaction => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`PRAGMA user_version = ${sql.lit(supportedVersion)}`.execute(transaction);
  });
}
