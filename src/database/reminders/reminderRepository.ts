import type { CalendarDate, Defect, Instant, ScheduledReminder } from '../../types/entities';
import { insertRows } from '../records/records';
import type { Database } from '../schema';

/** Returns the reminders whose time has come, the earliest first. */
export function listPastReminders(database: Database, now: Instant): Promise<ScheduledReminder[]> {
  return database
    .selectFrom('scheduledReminders')
    .selectAll()
    .where('fireAt', '<=', now)
    .orderBy('fireAt')
    .execute();
}

/** The rows are derived from the records, so replacing them keeps the undo snapshot. */
export function replaceScheduledReminders(
  database: Database,
  reminders: readonly ScheduledReminder[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    await transaction.deleteFrom('scheduledReminders').execute();
    await insertRows(transaction, 'scheduledReminders', reminders);
  });
}

/** Returns the active defects that have a Fix by date. */
export function listDatedDefects(
  database: Database,
): Promise<(Pick<Defect, 'id' | 'craftId' | 'title'> & { dueAt: CalendarDate })[]> {
  return database
    .selectFrom('defects')
    .select(['id', 'craftId', 'title', 'dueAt'])
    .where('dueAt', 'is not', null)
    .where('status', '=', 'ACTIVE')
    .$narrowType<{ dueAt: CalendarDate }>()
    .execute();
}
