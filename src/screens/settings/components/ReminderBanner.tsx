import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/feedback/Notice';
import { useAction } from '../../../hooks/useAction';
import { useReminders } from '../../../hooks/useReminders';
import { useServices } from '../../../hooks/useServices';
import { getErrorMessage } from '../../../i18n/errorMessages';

/** Says why no reminders will arrive, or renders nothing. */
export function ReminderBanner(): ReactNode {
  const { t } = useTranslation();
  const { notificationPermission } = useServices();
  const { outcomeStore, rebuildNow } = useReminders();
  const { status, error } = useStore(outcomeStore);
  const { runTask } = useAction();

  async function requestPermission(): Promise<void> {
    await notificationPermission.requestPermission();
    await rebuildNow();
  }

  if (error) {
    return (
      <Notice
        tone="danger"
        icon="bell-alert-outline"
        title={t('settings.remindersFailedTitle')}
        body={getErrorMessage(error).hint}
        actions={[{ label: t('common.retry'), onPress: rebuildNow }]}
      />
    );
  }
  if (status === undefined || status === 'GRANTED') {
    return null;
  }
  // iOS lists an app's notification settings only after the app has asked once.
  const action =
    status === 'DENIED'
      ? {
          label: t('common.openSystemSettings'),
          onPress: () => runTask(() => notificationPermission.openSystemSettings()),
        }
      : { label: t('settings.allowNotifications'), onPress: () => runTask(requestPermission) };
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('settings.remindersOffTitle')}
      body={t('settings.remindersOffBody')}
      actions={[action]}
    />
  );
}
