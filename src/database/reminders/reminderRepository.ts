import type { ScheduledReminder } from '../../types/entities';
import { createId } from '../../utils/ids';
import { insertRows } from '../records/records';
import type { Database } from '../schema';

/** The rows are derived from the records, so replacing them keeps the undo snapshot. */
export async function replaceScheduledReminders(
  database: Database,
  reminders: readonly Omit<ScheduledReminder, 'id'>[],
): Promise<void> {
  const rows = reminders.map(reminder => ({ id: createId(), ...reminder }));
  await database.transaction().execute(async transaction => {
    await transaction.deleteFrom('scheduledReminders').execute();
    await insertRows(transaction, 'scheduledReminders', rows);
  });
}
