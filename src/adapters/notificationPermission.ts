import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { KeyValueStorage, NotificationPermission, PermissionStatus } from '../types/platform';
import { REMINDER_CHANNEL_ID } from './reminderChannel';

const REQUESTED_KEY = 'isNotificationPermissionRequested';
const FIRST_ANDROID_API_WITH_PROMPT = 33;

export function createNotificationPermission(preferences: KeyValueStorage): NotificationPermission {
  /** Android also reports DENIED before the first request. */
  async function isAndroidPromptPending(): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_ANDROID_API_WITH_PROMPT &&
      (await preferences.getItem(REQUESTED_KEY)) === null
    );
  }

  async function getStatus(): Promise<PermissionStatus> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'NOT_REQUESTED';
      case AuthorizationStatus.DENIED:
        return (await isAndroidPromptPending()) ? 'NOT_REQUESTED' : 'DENIED';
      default:
        return (await notifee.isChannelBlocked(REMINDER_CHANNEL_ID)) ? 'DENIED' : 'GRANTED';
    }
  }

  return {
    getStatus,
    async requestPermission() {
      await notifee.requestPermission();
      await preferences.setItem(REQUESTED_KEY, 'true');
      return getStatus();
    },
    // `openNotificationSettings` does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
