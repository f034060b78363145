import { memoize } from 'es-toolkit';
import { listCraft } from '../../database/craft/craftRepository';
import {
  listPastReminders,
  replaceScheduledReminders,
} from '../../database/reminders/reminderRepository';
import { getSettings } from '../../database/settingsRepository';
import {
  planReminders,
  type ReminderDay,
  type ReminderPlan,
} from '../../domain/reminders/planReminders';
import { getCommonSubject } from '../../domain/reminders/reminderTargets';
import { getLocalDay, toLocalDate } from '../../domain/time/localTime';
import { t } from '../../i18n/i18n';
import type { Instant, ScheduledReminder } from '../../types/entities';
import type { NotificationData, PermissionStatus } from '../../types/platform';
import { createId } from '../../utils/ids';
import type { AppServices } from '../appServices';
import { getNotificationText, type NotificationText } from './notificationText';
import { listReminderTargets } from './reminderTargets';

interface LoadedPlan extends ReminderPlan {
  /** The latest delivered reminder of each target, which later rebuilds need too. */
  deliveredReminders: ScheduledReminder[];
}

const EMPTY_PLAN: LoadedPlan = { days: [], overflowAt: null, deliveredReminders: [] };

export async function loadReminderPlan({
  database,
  clock,
  reminderScheduler,
}: AppServices): Promise<LoadedPlan> {
  const localDay = getLocalDay(clock);
  const settings = await getSettings(database);
  const targets = await listReminderTargets(database, localDay, settings.expiryWarnDays);

  const now = clock.getNow();
  const pendingIds = await reminderScheduler.listPendingIds();
  const pastReminders = (await listPastReminders(database, now)).filter(
    ({ osNotificationId }) => !pendingIds.includes(osNotificationId),
  );
  const latestByKey = new Map(pastReminders.map(reminder => [reminder.targetKey, reminder]));
  const deliveredReminders = targets.flatMap(({ targetKey }) => latestByKey.get(targetKey) ?? []);
  const getDate = memoize((fireAt: Instant) => toLocalDate(fireAt, localDay.timeZone));
  const deliveredDates = new Map(
    deliveredReminders.map(({ targetKey, fireAt }) => [targetKey, getDate(fireAt)]),
  );
  return {
    ...planReminders(targets, { ...settings, ...localDay, now, deliveredDates }),
    deliveredReminders,
  };
}

/** Returns the id of the notification, or null if its time has passed since it was planned. */
async function scheduleNotification(
  { clock, reminderScheduler }: AppServices,
  fireAt: Instant,
  { title, body }: NotificationText,
  data?: NotificationData,
): Promise<string | null> {
  if (fireAt <= clock.getNow()) {
    return null;
  }
  const id = createId();
  await reminderScheduler.schedule(id, fireAt, title, body, data);
  return id;
}

async function scheduleDay(services: AppServices, day: ReminderDay): Promise<ScheduledReminder[]> {
  const { fireAt, targets } = day;
  const osNotificationId = await scheduleNotification(
    services,
    fireAt,
    getNotificationText(day),
    getCommonSubject(targets),
  );
  return osNotificationId === null
    ? []
    : targets.map(({ kind, targetId, targetKey }, index) => ({
        id: `${osNotificationId}.${index}`,
        kind,
        targetId,
        targetKey,
        fireAt,
        osNotificationId,
      }));
}

/** Replaces all pending notifications, and returns the permission status that it found. */
export function rebuildReminders(services: AppServices): Promise<PermissionStatus> {
  return services.reminderMutex.runExclusive(async () => {
    const status = await services.notificationPermission.getStatus();
    const { days, overflowAt, deliveredReminders } =
      status === 'GRANTED' ? await loadReminderPlan(services) : EMPTY_PLAN;
    const reminders = [...deliveredReminders];
    try {
      await services.reminderScheduler.cancelAll();
      for (const day of days) {
        reminders.push(...(await scheduleDay(services, day)));
      }
      if (overflowAt !== null) {
        await scheduleNotification(services, overflowAt, {
          title: t('reminders.overflowTitle'),
          body: t('reminders.overflowBody'),
        });
      }
    } finally {
      // The row of a cancelled notification would later count as delivered.
      await replaceScheduledReminders(services.database, reminders);
    }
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
