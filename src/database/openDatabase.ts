import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { SqlConnection } from '../types/platform';
import { createDriver } from './driver';
import { migrateDatabase } from './migrate';
import type { Database, Schema } from './schema';

export async function openDatabase(sqlConnection: SqlConnection): Promise<Database> {
  const database = new Kysely<Schema>({
    dialect: {
      createDriver: () => createDriver(sqlConnection),
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
    },
  });
  await migrateDatabase(database);
  return database;
}
