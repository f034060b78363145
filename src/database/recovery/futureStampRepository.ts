import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import {
  correctFutureStamps,
  getLatestValidStamp,
  INSTANT_FIELD_NAMES,
} from '../../domain/records/futureStamps';
import { getFields, RECORD_TABLE_NAMES } from '../../domain/records/tables';
import type { Instant, RecordTableName } from '../../types/entities';
import { readDeviceData } from '../backup/backupRecords';
import { getExportState } from '../backup/backupStateRepository';
import { upsertRows } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

/** An imported row can hold a field stamp that is later than its `updatedAt`. */
async function listLatestInstants(
  database: Database,
  tableName: RecordTableName,
): Promise<(Instant | null)[]> {
  const [scalarColumns, listColumns] = partition(
    INSTANT_FIELD_NAMES[tableName],
    fieldName => getFields(tableName)[fieldName].storage === 'SCALAR',
  );
  const table = sql.table(tableName);
  const queries = [
    ...['updatedAt', ...scalarColumns].map(
      column => sql`SELECT max(${sql.ref(column)}) AS instant FROM ${table}`,
    ),
    ...['fieldUpdatedAt', ...listColumns].map(
      column => sql`SELECT max(entry.value) FROM ${table}, json_each(${sql.ref(column)}) AS entry`,
    ),
  ];
  const { rows } = await sql<{ instant: Instant | null }>`
    ${sql.join(queries, sql` UNION ALL `)}
  `.execute(database);
  return rows.map(row => row.instant);
}

/** Returns the latest stored instant if it is over a day after `now`, and otherwise null. */
export async function findStoredFutureStamp(
  database: Database,
  now: Instant,
): Promise<Instant | null> {
  const instants = [(await getExportState(database)).lastFullExportAt];
  // One statement for each table lets a screen's queries run in between.
  for (const tableName of RECORD_TABLE_NAMES) {
    instants.push(...(await listLatestInstants(database, tableName)));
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
