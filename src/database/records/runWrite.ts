import type { Instant } from '../../types/entities';
import type { Clock } from '../../types/platform';
import type { Database } from '../schema';
import { consumeChangeFlag, resetChangeFlag } from './changeFlag';

/** The first parameter of every repository function that changes records. */
export interface WriteContext {
  transaction: Database;
  now: Instant;
}

/** Also discards the undo snapshot, so that Undo can never drop later work. */
export async function markRecordsChanged({ transaction, now }: WriteContext): Promise<void> {
  await transaction.deleteFrom('undoSnapshots').execute();
  await transaction.updateTable('backupState').set({ lastChangeAt: now }).execute();
}

/**
 * Runs `write` in one transaction, which marks the records as changed if a row of a record table
 * was written. Drafts, settings and other device-local rows are not records.
 */
export function runWrite<Result>(
  { database, clock }: { database: Database; clock: Clock },
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const context = { transaction, now: clock.getNow() };
    await resetChangeFlag(transaction);
    const result = await write(context);
    if (await consumeChangeFlag(transaction)) {
      await markRecordsChanged(context);
    }
    return result;
  });
}
