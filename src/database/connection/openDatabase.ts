import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type { SqlConnection } from '../../types/platform';
import { migrateDatabase } from '../migrations/migrate';
import type { Database, Schema } from '../schema';
import { createDriver } from './driver';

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
