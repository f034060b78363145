import { sql } from 'kysely';
import type { Database } from '../schema';

/** Takes a list, because nitro-sqlite runs only the first statement of a string. */
export async function executeStatements(
  transaction: Database,
  statements: readonly string[],
): Promise<void> {
  for (const statement of statements) {
    await sql.raw(statement).execute(transaction);
  }
}
