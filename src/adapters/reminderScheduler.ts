import notifee, { AlarmType, AndroidStyle, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from '../i18n/i18n';
import { LIGHT_COLORS } from '../theme/colors';
import type { NotificationPermission, ReminderScheduler } from '../types/platform';
import { REMINDER_CHANNEL_ID } from './reminderChannel';

/** On Android, Notifee parses the title and the body as HTML. */
function toNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function createReminderScheduler(permission: NotificationPermission): ReminderScheduler {
  return {
    async schedule(id, fireAt, title, body, data = {}) {
      if ((await permission.getStatus()) !== 'GRANTED') {
        return;
      }
      await notifee.createChannel({
        id: REMINDER_CHANNEL_ID,
        name: t('settings.reminders'),
        sound: 'default',
      });
      await notifee.createTriggerNotification(
        {
          id,
          title: toNotificationText(title),
          body: toNotificationText(body),
          data,
          android: {
            style: { type: AndroidStyle.BIGTEXT, text: toNotificationText(body) },
            channelId: REMINDER_CHANNEL_ID,
            smallIcon: 'ic_notification',
            color: LIGHT_COLORS.accent,
            sound: 'default',
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(fireAt),
          // An exact alarm needs a permission, without which Notifee drops it silently.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    // Without ids, Android wipes its database after the call has resolved, and drops new reminders.
    async cancelAll() {
      const ids = await notifee.getTriggerNotificationIds();
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications(ids);
      }
    },
    listPendingIds: () => notifee.getTriggerNotificationIds(),
  };
}
