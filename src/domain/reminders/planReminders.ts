import type { CalendarDate, InspectionKind, Instant, Settings } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { addDays, countDaysBetween } from '../time/dates';
import { formatTime, toInstant, toLocalDate } from '../time/localTime';

/** iOS keeps at most 64 pending notifications, and Notifee documents 50 on Android. */
const MAX_REMINDER_DAY_COUNT = 48;
const REPEAT_INTERVAL_DAYS = 7;
const REPEAT_COUNT = 4;

/** `targetId` is the id of the craft or of the gear entry. */
export type ReminderTarget = { targetId: string; craftLabel: string; dueAt: CalendarDate } & (
  { kind: 'INSPECTION'; inspectionKind: InspectionKind } | { kind: 'GEAR_EXPIRY'; itemName: string }
);

/** The one notification of all targets that have a reminder on `date`. */
export interface ReminderDay {
  date: CalendarDate;
  fireAt: Instant;
  targets: ReminderTarget[];
}

export interface ReminderPlan {
  days: ReminderDay[];
  /** When the first day that did not fit would fire, or null if all days fit. */
  overflowAt: Instant | null;
}

interface ReminderOptions extends Pick<
  Settings,
  'reminderHour' | 'reminderMinute' | 'expiryWarnDays'
> {
  now: Instant;
  timeZone: string;
}

/**
 * Repeats are planned even before `dueAt` has passed, because the app may not run again until then.
 * Recording the inspection or changing the date rebuilds the plan and removes them.
 */
function listRepeatDates(dueAt: CalendarDate, firstDate: CalendarDate): CalendarDate[] {
  const firstRepeat = Math.max(
    1,
    Math.ceil(countDaysBetween(dueAt, firstDate) / REPEAT_INTERVAL_DAYS),
  );
  return Array.from({ length: REPEAT_COUNT }, (_, index) =>
    addDays(dueAt, (firstRepeat + index) * REPEAT_INTERVAL_DAYS),
  );
}

function listReminderDates(
  { kind, dueAt }: ReminderTarget,
  firstDate: CalendarDate,
  expiryWarnDays: number,
): CalendarDate[] {
  const warningDates = kind === 'GEAR_EXPIRY' ? [addDays(dueAt, -expiryWarnDays)] : [];
  return [...warningDates, dueAt, ...listRepeatDates(dueAt, firstDate)].filter(
    date => date >= firstDate,
  );
}

export function planReminders(
  targets: readonly ReminderTarget[],
  { reminderHour, reminderMinute, expiryWarnDays, now, timeZone }: ReminderOptions,
): ReminderPlan {
  const getFireAt = (date: CalendarDate): Instant =>
    toInstant(date, formatTime(reminderHour, reminderMinute), timeZone);
  const today = toLocalDate(now, timeZone);
  const firstDate = getFireAt(today) > now ? today : addDays(today, 1);

  // Targets of one kind and due date share their reminder dates.
  const targetGroups = Array.from(groupBy(targets, ({ kind, dueAt }) => kind + dueAt).values());
  const reminders = targetGroups.flatMap(group =>
    listReminderDates(group[0], firstDate, expiryWarnDays).map(date => ({ date, group })),
  );
  const remindersByDate = groupBy(reminders, ({ date }) => date);
  const dates = Array.from(remindersByDate.keys()).sort();
  const overflowDate = dates.at(MAX_REMINDER_DAY_COUNT);

  return {
    days: dates.slice(0, MAX_REMINDER_DAY_COUNT).map(date => ({
      date,
      fireAt: getFireAt(date),
      targets: (remindersByDate.get(date) ?? []).flatMap(({ group }) => group),
    })),
    overflowAt: overflowDate ? getFireAt(overflowDate) : null,
  };
}
