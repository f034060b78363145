import type { Instant } from '../types/entities';
import type { Clock } from '../types/platform';
import type { Database } from './schema';

/** The first parameter of every repository function that changes records. */
export interface WriteContext {
  transaction: Database;
  now: Instant;
}

/**
 * Runs `write` in one transaction, which also marks the records as changed and discards the undo
 * snapshot, so that Undo can never drop later work.
 */
export function runWrite<Result>(
  { database, clock }: { database: Database; clock: Clock },
  write: (context: WriteContext) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const now = clock.getNow();
    await transaction.deleteFrom('undoSnapshots').execute();
    await transaction.updateTable('backupState').set({ lastChangeAt: now }).execute();
    return write({ transaction, now });
  });
}
