import { listCraftInspectionData } from '../../database/craftOverviewQueries';
import { listCraft } from '../../database/craftRepository';
import { listGearLines } from '../../database/gearLineQueries';
import { replaceScheduledReminders } from '../../database/reminderRepository';
import type { Database } from '../../database/schema';
import { getSettings } from '../../database/settingsRepository';
import { getRoutineInspection, listScheduledInspections } from '../../domain/dueInspections';
import { getLocalDay, type LocalDay } from '../../domain/localTime';
import { planReminders, type ReminderPlan, type ReminderTarget } from '../../domain/planReminders';
import { getCraftLabels } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import type { Instant } from '../../types/entities';
import type { PermissionStatus } from '../../types/platform';
import { listIds } from '../../utils/collections';
import type { AppServices } from '../appServices';
import { getNotificationText, type NotificationText } from './notificationText';

const OVERFLOW_NOTIFICATION_ID = 'overflow';
const EMPTY_PLAN: ReminderPlan = { days: [], overflowAt: null };

async function listReminderTargets(
  database: Database,
  localDay: LocalDay,
): Promise<ReminderTarget[]> {
  const craftList = await listCraft(database);
  const craftLabels = getCraftLabels(craftList);
  const targets: ReminderTarget[] = [];

  for (const data of await listCraftInspectionData(database, craftList)) {
    const targetId = data.craft.id;
    const craftLabel = craftLabels.get(targetId) ?? '';
    for (const inspection of [
      getRoutineInspection(data.craft, localDay),
      ...listScheduledInspections(data, localDay.today),
    ]) {
      if (inspection.state !== 'NO_RECORD') {
        targets.push({
          kind: 'INSPECTION',
          targetId,
          craftLabel,
          dueAt: inspection.dueAt,
          inspectionKind: inspection.kind,
        });
      }
    }
  }
  for (const { id, craftId, name, expiresAt } of await listGearLines(
    database,
    listIds(craftList),
  )) {
    if (expiresAt !== null) {
      targets.push({
        kind: 'GEAR_EXPIRY',
        targetId: id,
        craftLabel: craftLabels.get(craftId) ?? '',
        dueAt: expiresAt,
        itemName: name,
      });
    }
  }
  return targets;
}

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
 * one at a time, and one that is aborted while it waits is skipped.
 */
export function rebuildReminders(
  services: AppServices,
  signal?: AbortSignal,
): Promise<PermissionStatus> {
  return services.reminderMutex.runExclusive(async () => {
    const status = await services.notificationPermission.getStatus();
    if (signal?.aborted) {
      return status;
    }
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
