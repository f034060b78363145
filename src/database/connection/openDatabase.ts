import { noop } from 'es-toolkit';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { SqlConnection } from '../../types/platform';
import { migrateDatabase } from '../migrations/migrate';
import type { Database, Schema } from '../schema';
import { createDriver } from './driver';

/** Returns a handle without running a statement. The file may have any version. */
export function connectDatabase(sqlConnection: SqlConnection, onDamaged = noop): Database {
  return new Kysely<Schema>({
    dialect: {
      createDriver: () => createDriver(sqlConnection, onDamaged),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
    },
  });
}

export async function openDatabase(sqlConnection: SqlConnection): Promise<Database> {
  const database = connectDatabase(sqlConnection);
  await migrateDatabase(database);
  return database;
}
