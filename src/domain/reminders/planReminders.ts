import type { CalendarDate, Instant, Settings } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { addDays, countDaysBetween } from '../time/dates';
import { formatTime, toInstant, toLocalDate } from '../time/localTime';
import type { ReminderTarget } from './reminderTargets';

/** iOS keeps at most 64 pending notifications, and Notifee documents 50 on Android. */
const MAX_REMINDER_DAY_COUNT = 48;
const REPEAT_INTERVAL_DAYS = 7;
const REPEAT_COUNT = 4;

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

interface ReminderOptions extends Pick<Settings, 'reminderHour' | 'reminderMinute'> {
  now: Instant;
  timeZone: string;
  /** The date of each target's latest delivered reminder, by `targetKey`. */
  deliveredDates: ReadonlyMap<string, CalendarDate>;
}

/**
 * Returns the warning date, the due date and the weekly repeats around `firstDate`. Repeats are
 * planned even before `dueAt` has passed, because the app may not run again until then.
 */
function listRegularDates(
  { dueAt, noticeDayCount }: ReminderTarget,
  firstDate: CalendarDate,
): CalendarDate[] {
  const pastRepeatCount = Math.max(
    0,
    Math.ceil(countDaysBetween(dueAt, firstDate) / REPEAT_INTERVAL_DAYS) - 1,
  );
  const repeatDates = Array.from({ length: REPEAT_COUNT + 1 }, (_, index) =>
    addDays(dueAt, (pastRepeatCount + index) * REPEAT_INTERVAL_DAYS),
  );
  return noticeDayCount > 0 ? [addDays(dueAt, -noticeDayCount), ...repeatDates] : repeatDates;
}

/** A regular date that has passed without a delivery is made up for once, on `firstDate`. */
function listReminderDates(
  target: ReminderTarget,
  firstDate: CalendarDate,
  deliveredDate = '',
): CalendarDate[] {
  const regularDates = listRegularDates(target, firstDate);
  const isMissed = regularDates.some(date => date < firstDate && date > deliveredDate);
  const comingDates = regularDates.filter(date => date >= firstDate && date !== deliveredDate);
  return isMissed && comingDates[0] !== firstDate ? [firstDate, ...comingDates] : comingDates;
}

export function planReminders(
  targets: readonly ReminderTarget[],
  { reminderHour, reminderMinute, now, timeZone, deliveredDates }: ReminderOptions,
): ReminderPlan {
  const getFireAt = (date: CalendarDate): Instant =>
    toInstant(date, formatTime(reminderHour, reminderMinute), timeZone);
  const today = toLocalDate(now, timeZone);
  const firstDate = getFireAt(today) > now ? today : addDays(today, 1);

  // Date arithmetic is slow on Hermes, so targets with equal inputs share their dates.
  const targetGroups = groupBy(
    targets,
    ({ dueAt, noticeDayCount, targetKey }) =>
      `${dueAt}/${noticeDayCount}/${deliveredDates.get(targetKey)}`,
  );
  const reminders = Array.from(targetGroups.values()).flatMap(group =>
    listReminderDates(group[0], firstDate, deliveredDates.get(group[0].targetKey)).map(date => ({
      date,
      group,
    })),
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
