import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import {
  buildRecordSet,
  type DeviceData,
  type RecordChanges,
} from '../../domain/records/recordSets';
import { RECORD_TABLE_NAMES, TABLES } from '../../domain/records/tables';
import type { RecordTableName, Settings } from '../../types/entities';
import { listIds } from '../../utils/collections';
import { MAX_STATEMENT_ROW_COUNT, toUntypedDatabase, upsertRows } from '../records/records';
import type { Database } from '../schema';
import { getSettings } from '../settingsRepository';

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
  for (const batch of chunk(ids, MAX_STATEMENT_ROW_COUNT)) {
    await transaction.deleteFrom(tableName).where('id', 'in', batch).execute();
  }
}

/**
 * Makes the unique keys of the rows `ids` available to other rows, without deleting the rows. Each
 * must be updated or deleted before the transaction commits.
 */
async function releaseUniqueKeys(
  transaction: Database,
  tableName: RecordTableName,
  uniqueColumn: string,
  ids: readonly string[],
): Promise<void> {
  await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
  for (const batch of chunk(ids, MAX_STATEMENT_ROW_COUNT)) {
    await toUntypedDatabase(transaction)
      .updateTable<string>(tableName)
      .set({ [uniqueColumn]: sql`'released:' || id` })
      .where('id', 'in', batch)
      .execute();
  }
}

/** Writes rows as they are, without stamping them or recording deleted ids. */
export async function writeRecordChanges(
  transaction: Database,
  { changedRows, removedIds }: RecordChanges,
): Promise<void> {
  for (const tableName of RECORD_TABLE_NAMES) {
    const { uniqueFieldNames } = TABLES[tableName];
    // A changed row can take the unique key that another row still holds.
    if (uniqueFieldNames) {
      const ids = [...removedIds[tableName], ...listIds(changedRows[tableName])];
      await releaseUniqueKeys(transaction, tableName, uniqueFieldNames[0], ids);
    }
    await upsertRows(transaction, tableName, changedRows[tableName]);
  }
  // Deletes come last: by now no remaining row refers to a removed parent, so none cascades away.
  for (const tableName of RECORD_TABLE_NAMES) {
    await deleteRows(transaction, tableName, removedIds[tableName]);
  }
}
