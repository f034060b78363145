import { sql } from 'kysely';
import {
  correctFutureStamps,
  getLatestValidStamp,
  INSTANT_FIELD_NAMES,
} from '../../domain/records/futureStamps';
import { getFields, RECORD_TABLE_NAMES } from '../../domain/records/tables';
import type { Instant, RecordTableName } from '../../types/entities';
import { readDeviceData } from '../backup/backupRecords';
import { upsertRows } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

/** Omits the JSON columns, which are slow to scan: `updatedAt` is the latest of their stamps. */
function listInstantColumns(tableName: RecordTableName): string[] {
  const fieldNames = INSTANT_FIELD_NAMES[tableName].filter(
    fieldName => getFields(tableName)[fieldName].storage === 'SCALAR',
  );
  return ['updatedAt', ...fieldNames];
}

async function listLatestInstants(
  database: Database,
  tableName: string,
  columns: readonly string[],
): Promise<(Instant | null)[]> {
  const maximums = columns.map(column => sql`max(${sql.ref(column)}) AS ${sql.ref(column)}`);
  const { rows } = await sql<Record<string, Instant | null>>`
    SELECT ${sql.join(maximums)} FROM ${sql.table(tableName)}
  `.execute(database);
  return Object.values(rows[0]);
}

/** Returns the latest stored instant if it is over a day after `now`, and otherwise null. */
export async function findStoredFutureStamp(
  database: Database,
  now: Instant,
): Promise<Instant | null> {
  const instants = await listLatestInstants(database, 'backupState', ['lastFullExportAt']);
  // One statement for each table lets a screen's queries run in between.
  for (const tableName of RECORD_TABLE_NAMES) {
    instants.push(
      ...(await listLatestInstants(database, tableName, listInstantColumns(tableName))),
    );
  }
  const latestValidStamp = getLatestValidStamp(now);
  const futureStamps = instants.filter(instant => instant !== null && instant > latestValidStamp);
  return futureStamps.sort().at(-1) ?? null;
}

/** Call it only after the user has confirmed that `now` is correct. */
export async function correctStoredStamps({ transaction, now }: WriteContext): Promise<void> {
  const { records } = await readDeviceData(transaction);
  const correctedRecords = await correctFutureStamps(records, now);
  for (const tableName of RECORD_TABLE_NAMES) {
    const changedRows = correctedRecords[tableName].filter(
      (row, index) => row !== records[tableName][index],
    );
    await upsertRows(transaction, tableName, changedRows);
  }
  // The true time of that export is unknown, and `now` would silence the export prompt.
  await transaction
    .updateTable('backupState')
    .set({ lastFullExportAt: null })
    .where('lastFullExportAt', '>', getLatestValidStamp(now))
    .execute();
}
