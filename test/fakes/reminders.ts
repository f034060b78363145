/** A request changes `status` only from NOT_REQUESTED, because the system prompt appears once. */
export function createFakeNotificationPermission() {
  const permission = {
    status: 'GRANTED',
    settingsOpenCount: 0,
    getStatus: async () => permission.status,
    async requestPermission() {
      if (permission.status === 'NOT_REQUESTED') {
        permission.status = 'GRANTED';
      }
      return permission.status;
    },
    async openSystemSettings() {
      permission.settingsOpenCount += 1;
    },
  };
  return permission;
}

/** Records the pending notifications. Like Notifee, it rejects a time that is not in the future. */
export function createFakeReminderScheduler(clock, permission) {
  const scheduler = {
    pendingReminders: [],
    async schedule(id, fireAt, title, body, data) {
      if (permission.status !== 'GRANTED') {
        return;
      }
      if (fireAt <= clock.getNow()) {
        throw new Error(`Trigger timestamp must be in the future: fireAt=${fireAt}`);
      }
      await scheduler.cancel(id);
      scheduler.pendingReminders.push({ id, fireAt, title, body, data });
    },
    async cancel(id) {
      scheduler.pendingReminders = scheduler.pendingReminders.filter(
        reminder => reminder.id !== id,
      );
    },
    listPendingIds: async () => scheduler.pendingReminders.map(({ id }) => id),
    /** Shows the notifications whose time has come, as a device that is switched on does. */
    deliverDueReminders() {
      scheduler.pendingReminders = scheduler.pendingReminders.filter(
        ({ fireAt }) => fireAt > clock.getNow(),
      );
    },
    async cancelAll() {
      scheduler.pendingReminders = [];
    },
  };
  return scheduler;
}
