import type { Settings } from '../types/entities';
import type { Database } from './schema';

export function getSettings(database: Database): Promise<Settings> {
  return database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  await database.updateTable('settings').set(changes).execute();
}
