import type { CalendarDate, ScheduledReminder } from '../../types/entities';

/** What a notification is about. A key is absent where its reminders differ. */
export interface ReminderSubject {
  kind?: ScheduledReminder['kind'];
  vesselKey?: string;
  craftId?: string;
  gearItemId?: string;
  defectId?: string;
}

/** One date to remind of. `targetId` is the id of the craft, the gear entry or the defect. */
export interface ReminderTarget extends Pick<ScheduledReminder, 'kind' | 'targetId' | 'targetKey'> {
  dueAt: CalendarDate;
  /** How many days before `dueAt` the warning comes. 0 gives none. */
  noticeDayCount: number;
  /** The inspection, item or defect in the user's words. */
  name: string;
  craftLabel: string;
  subject: ReminderSubject;
}

/** Returns the part of the subject that all `targets` share. */
export function getCommonSubject(targets: readonly ReminderTarget[]): Record<string, string> {
  const entries = Object.entries(targets[0].subject).filter(([key, value]) =>
    targets.every(({ subject }) => Reflect.get(subject, key) === value),
  );
  return Object.fromEntries(entries);
}
