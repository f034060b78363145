import { createEventQueue } from '../../src/adapters/eventQueue';
import type { Instant } from '../../src/types/entities';
import type {
  NotificationData,
  NotificationPermission,
  PermissionStatus,
  ReminderScheduler,
} from '../../src/types/platform';
import { DEVICE_CONDITIONS } from './deviceConditions';

const pendingReminders = new Map<
  string,
  { fireAt: Instant; title: string; body: string; data: NotificationData }
>();

export const notificationTaps = createEventQueue<NotificationData>();

// `console.table([...pendingReminders.values()])` in the browser console lists them, and
// `tapReminder()` taps the first.
Object.assign(window, {
  pendingReminders,
  tapReminder: (index = 0) => notificationTaps.emit([...pendingReminders.values()][index].data),
});

async function getStatus(): Promise<PermissionStatus> {
  return DEVICE_CONDITIONS.isNotificationDenied ? 'DENIED' : 'GRANTED';
}

export const notificationPermission: NotificationPermission = {
  getStatus,
  requestPermission: getStatus,
  openSystemSettings: async () => alert('On a phone, the system settings open here.'),
};

export const reminderScheduler: ReminderScheduler = {
  async schedule(id, fireAt, title, body, data = {}) {
    if (DEVICE_CONDITIONS.isNotificationDenied) {
      return;
    }
    if (DEVICE_CONDITIONS.isSchedulerFailing || Date.parse(fireAt) <= Date.now()) {
      throw new Error(`Cannot schedule the notification: fireAt=${fireAt}`);
    }
    pendingReminders.set(id, { fireAt, title, body, data });
  },
  async cancel(id) {
    pendingReminders.delete(id);
  },
  cancelAll: async () => pendingReminders.clear(),
  listPendingIds: async () => [...pendingReminders.keys()],
};
