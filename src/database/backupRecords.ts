import { sql } from 'kysely';
import type { DeviceData } from '../domain/backup/backupFormat';
import { buildRecordSet, type RecordChanges } from '../domain/backup/recordSets';
import {
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type Settings,
  type StampedRecord,
} from '../types/entities';
import { listIds, splitIntoChunks } from '../utils/collections';
import { eraseSchema, MAX_STATEMENT_ROW_COUNT } from './records';
import type { Database } from './schema';
import { getSettings } from './settingsRepository';

/** These tables have a unique key that includes `craftId`. */
const UNIQUE_KEY_TABLE_NAMES = ['gearEntries', 'inspectionSchedules'] as const;

export async function readDeviceData(
  database: Database,
): Promise<DeviceData & { settings: Settings }> {
  const records = buildRecordSet(() => []);
  for (const tableName of RECORD_TABLE_NAMES) {
    const rows = await database.selectFrom(tableName).selectAll().execute();
    Object.assign(records, { [tableName]: rows });
  }
  return {
    records,
    deletedIds: await database.selectFrom('deletedIds').selectAll().execute(),
    settings: await getSettings(database),
  };
}

async function deleteRows(
  transaction: Database,
  tableName: RecordTableName,
  ids: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(ids, MAX_STATEMENT_ROW_COUNT)) {
    await transaction.deleteFrom(tableName).where('id', 'in', chunk).execute();
  }
}

/** Updates existing rows in place, because `INSERT OR REPLACE` would delete their children. */
async function upsertRows(
  transaction: Database,
  tableName: RecordTableName,
  rows: readonly StampedRecord[],
): Promise<void> {
  for (const chunk of splitIntoChunks<object>(rows, MAX_STATEMENT_ROW_COUNT)) {
    const assignments = Object.keys(chunk[0])
      .filter(column => column !== 'id')
      .map(column => [column, sql.ref(`excluded.${column}`)]);
    await eraseSchema(transaction)
      .insertInto<string>(tableName)
      .values(chunk)
      .onConflict(conflict => conflict.column('id').doUpdateSet(Object.fromEntries(assignments)))
      .execute();
  }
}

/**
 * Makes the unique keys of the rows `ids` available to other rows, without deleting the rows. Each
 * must be updated or deleted before the transaction commits.
 */
async function releaseUniqueKeys(
  transaction: Database,
  tableName: (typeof UNIQUE_KEY_TABLE_NAMES)[number],
  ids: readonly string[],
): Promise<void> {
  await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
  for (const chunk of splitIntoChunks(ids, MAX_STATEMENT_ROW_COUNT)) {
    await transaction
      .updateTable(tableName)
      .set({ craftId: sql`'released:' || id` })
      .where('id', 'in', chunk)
      .execute();
  }
}

/** Writes rows as they are, without stamping them or recording deleted ids. */
export async function writeRecordChanges(
  transaction: Database,
  { changedRows, removedIds }: RecordChanges,
): Promise<void> {
  // A changed row can take the unique key that another row still holds.
  for (const tableName of UNIQUE_KEY_TABLE_NAMES) {
    const ids = [...removedIds[tableName], ...listIds(changedRows[tableName])];
    await releaseUniqueKeys(transaction, tableName, ids);
  }
  for (const tableName of RECORD_TABLE_NAMES) {
    await upsertRows(transaction, tableName, changedRows[tableName]);
  }
  // Deletes come last: by now no remaining row refers to a removed parent, so none cascades away.
  for (const tableName of RECORD_TABLE_NAMES) {
    await deleteRows(transaction, tableName, removedIds[tableName]);
  }
}
