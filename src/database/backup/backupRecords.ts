import { sql } from 'kysely';
import {
  buildRecordSet,
  createValueSharer,
  type DeviceData,
  type RecordChanges,
} from '../../domain/records/recordSets';
import { RECORD_TABLE_NAMES, TABLES } from '../../domain/records/tables';
import type {
  DeletedId,
  RecordSet,
  RecordTableName,
  Settings,
  StampedRecord,
} from '../../types/entities';
import { listIds } from '../../utils/collections';
import { createYielder } from '../../utils/createYielder';
import { mapBatches } from '../../utils/mapBatches';
import { toUntypedDatabase, upsertRows } from '../records/records';
import type { Database } from '../schema';
import { getSettings } from '../settingsRepository';

/** Bounds the time for which decoding one result blocks JavaScript. */
const PAGE_ROW_COUNT = 500;

async function readTable(
  database: Database,
  tableName: RecordTableName,
  knownRows: readonly StampedRecord[],
  yieldToEventLoop: () => Promise<void>,
): Promise<StampedRecord[]> {
  const shareValues = createValueSharer(knownRows);
  const query = database
    .selectFrom(tableName)
    .selectAll()
    .orderBy(sql`rowid`)
    .limit(PAGE_ROW_COUNT);
  const rows: StampedRecord[] = [];
  let page: StampedRecord[];
  do {
    page = await query.offset(rows.length).execute();
    rows.push(...page.map(shareValues));
    await yieldToEventLoop();
  } while (page.length === PAGE_ROW_COUNT);
  return rows;
}

/** Counts the rows that this connection has written, so an equal count means an unchanged database. */
export async function countWrittenRows(database: Database): Promise<number> {
  const { rows } = await sql<{ count: number }>`SELECT total_changes() AS count`.execute(database);
  return rows[0].count;
}

export function listDeletedIds(database: Database): Promise<DeletedId[]> {
  return database.selectFrom('deletedIds').selectAll().execute();
}

/** A row that equals one in `knownRecords` shares its values, so neither may be changed in place. */
export async function readDeviceData(
  database: Database,
  knownRecords?: RecordSet,
): Promise<DeviceData & { settings: Settings }> {
  const yieldToEventLoop = createYielder();
  const records = buildRecordSet(() => []);
  for (const tableName of RECORD_TABLE_NAMES) {
    const rows = await readTable(
      database,
      tableName,
      knownRecords?.[tableName] ?? [],
      yieldToEventLoop,
    );
    Object.assign(records, { [tableName]: rows });
  }
  return {
    records,
    deletedIds: await listDeletedIds(database),
    settings: await getSettings(database),
  };
}

async function deleteRows(
  transaction: Database,
  tableName: RecordTableName,
  ids: readonly string[],
): Promise<void> {
  await mapBatches(ids, batch =>
    transaction.deleteFrom(tableName).where('id', 'in', batch).execute(),
  );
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
  await mapBatches(ids, batch =>
    toUntypedDatabase(transaction)
      .updateTable<string>(tableName)
      .set({ [uniqueColumn]: sql`'released:' || id` })
      .where('id', 'in', batch)
      .execute(),
  );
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
  // Children go before their parents, so that no single statement deletes a whole vessel.
  for (const tableName of [...RECORD_TABLE_NAMES].reverse()) {
    await deleteRows(transaction, tableName, removedIds[tableName]);
  }
}
