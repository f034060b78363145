import { sql } from 'kysely';
import { AppError } from '../../domain/errors';
import type { RecordCounts } from '../../domain/recovery/recoveryViews';
import type { Database } from '../schema';

// These statements also run on a database of an earlier format, before its migration.

/**
 * `integrity_check` does not read the values on a zeroed overflow page. `encodeParameter` never
 * stores a NUL character, so one in any text column proves damage.
 */
async function assertNoZeroedText(database: Database): Promise<void> {
  const { rows: tables } = await sql<{ tableName: string; columnNames: string }>`
    SELECT tables.name AS tableName, group_concat(columns.name) AS columnNames
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.type = 'TEXT'
    GROUP BY tables.name
  `.execute(database);
  for (const { tableName, columnNames } of tables) {
    const conditions = columnNames
      .split(',')
      .map(columnName => sql`instr(CAST(${sql.ref(columnName)} AS BLOB), x'00')`);
    const { rows } = await sql`
      SELECT 1 FROM ${sql.table(tableName)} WHERE ${sql.join(conditions, sql` OR `)} LIMIT 1
    `.execute(database);
    if (rows.length > 0) {
      throw new AppError('DATABASE_DAMAGED', `Text contains NUL: tableName=${tableName}`);
    }
  }
}

/** Reads the whole file, and rejects with DATABASE_DAMAGED if any part of it is damaged. */
export async function assertIntegrity(database: Database): Promise<void> {
  const { rows } = await sql<{ integrity_check: string }>`PRAGMA integrity_check(1)`.execute(
    database,
  );
  if (rows[0].integrity_check !== 'ok') {
    throw new AppError('DATABASE_DAMAGED', `Integrity check failed: ${rows[0].integrity_check}`);
  }
  await assertNoZeroedText(database);
}

export async function countRecords(database: Database): Promise<RecordCounts> {
  const { rows } = await sql<RecordCounts>`
    SELECT
      (SELECT count(*) FROM craft) AS craftCount,
      (SELECT count(*) FROM defects) AS defectCount,
      (SELECT count(*) FROM checklistDocs) AS checklistCount
  `.execute(database);
  return rows[0];
}

/** No file may exist at `targetPath`. */
export async function copyDatabase(database: Database, targetPath: string): Promise<void> {
  await sql`VACUUM INTO ${targetPath}`.execute(database);
}
