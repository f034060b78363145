import type { Instant } from '../../src/types/entities';
import type {
  NotificationPermission,
  PermissionStatus,
  ReminderScheduler,
} from '../../src/types/platform';
import { DEVICE_CONDITIONS } from './deviceConditions';

const pendingReminders = new Map<string, { fireAt: Instant; title: string; body: string }>();

// `console.table([...pendingReminders.values()])` in the browser console lists them.
Object.assign(window, { pendingReminders });

async function getStatus(): Promise<PermissionStatus> {
  return DEVICE_CONDITIONS.isNotificationDenied ? 'DENIED' : 'GRANTED';
}

export const notificationPermission: NotificationPermission = {
  getStatus,
  requestPermission: getStatus,
  openSystemSettings: async () => alert('On a phone, the system settings open here.'),
};

export const reminderScheduler: ReminderScheduler = {
  async schedule(id, fireAt, title, body) {
    if (DEVICE_CONDITIONS.isNotificationDenied) {
      return;
    }
    if (DEVICE_CONDITIONS.isSchedulerFailing || Date.parse(fireAt) <= Date.now()) {
      throw new Error(`Cannot schedule the notification: fireAt=${fireAt}`);
    }
    pendingReminders.set(id, { fireAt, title, body });
  },
  async cancel(id) {
    pendingReminders.delete(id);
  },
  cancelAll: async () => pendingReminders.clear(),
};
