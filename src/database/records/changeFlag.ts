import { sql } from 'kysely';
import { RECORD_TABLE_NAMES } from '../../domain/records/tables';
import { executeStatements } from '../migrations/executeStatements';
import type { Database } from '../schema';

// Triggers set a flag when any statement writes a row of a record table. The flag and the triggers
// are TEMP objects: they belong to the connection and are not in the database file.

const CREATE_STATEMENTS = [
  'CREATE TEMP TABLE recordChangeFlag AS SELECT 0 AS isSet',
  ...RECORD_TABLE_NAMES.flatMap(tableName =>
    ['INSERT', 'UPDATE', 'DELETE'].map(
      event => `CREATE TEMP TRIGGER flag_${tableName}_${event} AFTER ${event} ON ${tableName}
        BEGIN UPDATE recordChangeFlag SET isSet = 1 WHERE isSet = 0; END`,
    ),
  ),
];

/** Returns whether a record was written since the flag was last cleared, and clears it. */
export async function consumeChangeFlag(transaction: Database): Promise<boolean> {
  const { rows } = await sql`SELECT 1 FROM recordChangeFlag WHERE isSet`.execute(transaction);
  if (rows.length > 0) {
    await sql`UPDATE recordChangeFlag SET isSet = 0`.execute(transaction);
  }
  return rows.length > 0;
}

/** Clears the flag, after creating it if the connection has none. */
export async function resetChangeFlag(transaction: Database): Promise<void> {
  const query = sql`SELECT 1 FROM sqlite_temp_master WHERE name = 'recordChangeFlag'`;
  if ((await query.execute(transaction)).rows.length === 0) {
    await executeStatements(transaction, CREATE_STATEMENTS);
  }
  await consumeChangeFlag(transaction);
}
