import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { showSuccessToast } from '../../../components/feedback/Toast';
import { formatDate } from '../../../domain/time/dates';
import { toLocalDate } from '../../../domain/time/localTime';
import { useAction } from '../../../hooks/useAction';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { useCorrectStoredStamps, useFutureStamp } from '../../../hooks/useRecovery';
import type { CalendarDate } from '../../../types/entities';

/** Asks before it corrects stamps that lie ahead, because this device's clock can be the wrong one. */
export function ClockNotice(): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useLocalDay();
  const futureStamp = useFutureStamp();
  const correctStoredStamps = useCorrectStoredStamps();
  const { runTask } = useAction();
  const [deniedDate, setDeniedDate] = useState<CalendarDate | null>(null);

  async function correctStamps(): Promise<void> {
    await correctStoredStamps();
    showSuccessToast(t('recovery.clock.corrected'));
  }

  if (futureStamp === null) {
    return null;
  }
  if (deniedDate === today) {
    return (
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        title={t('recovery.clock.wrongTitle')}
        body={t('recovery.clock.wrongBody')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      title={t('recovery.clock.title', { today: formatDate(today) })}
      body={t('recovery.clock.body', { date: formatDate(toLocalDate(futureStamp, timeZone)) })}
      actions={[
        { label: t('recovery.clock.confirm'), onPress: () => runTask(correctStamps) },
        { label: t('recovery.clock.deny'), onPress: () => setDeniedDate(today) },
      ]}
    />
  );
}
