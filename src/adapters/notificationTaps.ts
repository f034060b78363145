import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { EventSource, KeyValueStorage, Logger, NotificationData } from '../types/platform';
import { createEventQueue } from './eventQueue';

const LAST_TAP_KEY = 'lastNotificationTap';

/** Must run at the entry point, because Notifee drops the events that precede its handlers. */
export function createNotificationTaps(
  preferences: KeyValueStorage,
  logger: Logger,
): EventSource<NotificationData> {
  const queue = createEventQueue<NotificationData>();
  const handledIds = new Set<string>();

  // Android can report one tap both as an event and as the initial notification, and can repeat
  // the initial notification at a later launch.
  async function handleTap({ id = '', data = {} }: Notification): Promise<void> {
    if (handledIds.has(id)) {
      return;
    }
    handledIds.add(id);
    if ((await preferences.getItem(LAST_TAP_KEY)) !== id) {
      queue.emit(data as NotificationData);
      await preferences.setItem(LAST_TAP_KEY, id);
    }
  }

  function logError(error: unknown): void {
    logger.logError('notificationTap', error);
  }

  async function handleEvent({ type, detail: { notification } }: Event): Promise<void> {
    if (type === EventType.PRESS && notification) {
      await handleTap(notification).catch(logError);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return {
    subscribe(listener) {
      // Android reads it from the activity, which does not exist yet at the entry point. iOS reports
      // a cold tap as an event.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => initial && handleTap(initial.notification))
          .catch(logError);
      }
      return queue.subscribe(listener);
    },
  };
}
