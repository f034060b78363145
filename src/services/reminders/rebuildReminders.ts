import { listCraft } from '../../database/craft/craftRepository';
import { replaceScheduledReminders } from '../../database/reminders/reminderRepository';
import { getSettings } from '../../database/settingsRepository';
import { planReminders, type ReminderPlan } from '../../domain/reminders/planReminders';
import { getLocalDay } from '../../domain/time/localTime';
import { t } from '../../i18n/i18n';
import type { Instant } from '../../types/entities';
import type { PermissionStatus } from '../../types/platform';
import type { AppServices } from '../appServices';
import { getNotificationText, type NotificationText } from './notificationText';
import { listReminderTargets } from './reminderTargets';

const OVERFLOW_NOTIFICATION_ID = 'overflow';
const EMPTY_PLAN: ReminderPlan = { days: [], overflowAt: null };

export async function loadReminderPlan({ database, clock }: AppServices): Promise<ReminderPlan> {
  const localDay = getLocalDay(clock);
  const targets = await listReminderTargets(database, localDay);
  return planReminders(targets, {
    ...(await getSettings(database)),
    now: clock.getNow(),
    timeZone: localDay.timeZone,
  });
}

async function scheduleNotification(
  { clock, reminderScheduler }: AppServices,
  id: string,
  fireAt: Instant,
  { title, body }: NotificationText,
): Promise<void> {
  // The reminder time can pass between planning and scheduling.
  if (fireAt > clock.getNow()) {
    await reminderScheduler.schedule(id, fireAt, title, body);
  }
}

/**
 * Replaces all pending notifications, and returns the permission status that it found. Rebuilds run
 * one at a time.
 */
export function rebuildReminders(services: AppServices): Promise<PermissionStatus> {
  return services.reminderMutex.runExclusive(async () => {
    const status = await services.notificationPermission.getStatus();
    const { days, overflowAt } =
      status === 'GRANTED' ? await loadReminderPlan(services) : EMPTY_PLAN;
    await services.reminderScheduler.cancelAll();
    for (const day of days) {
      await scheduleNotification(services, day.date, day.fireAt, getNotificationText(day));
    }
    if (overflowAt !== null) {
      await scheduleNotification(services, OVERFLOW_NOTIFICATION_ID, overflowAt, {
        title: t('reminders.overflowTitle'),
        body: t('reminders.overflowBody'),
      });
    }
    const reminders = days.flatMap(({ date, fireAt, targets }) =>
      targets.map(({ kind, targetId }) => ({ kind, targetId, fireAt, osNotificationId: date })),
    );
    await replaceScheduledReminders(services.database, reminders);
    return status;
  });
}

/** Shows the system's permission prompt once, as soon as there is a craft to remind about. */
export async function requestReminderPermission({
  database,
  notificationPermission,
}: AppServices): Promise<void> {
  if (
    (await notificationPermission.getStatus()) === 'NOT_REQUESTED' &&
    (await listCraft(database)).length > 0
  ) {
    await notificationPermission.requestPermission();
  }
}
