import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../../components/lists/ListRow';
import { formatTime } from '../../../domain/time/localTime';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useUpdateSettings } from '../../../hooks/useSettings';
import type { Settings } from '../../../types/entities';

export function ReminderTimeRow({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const updateSettings = useUpdateSettings();
  const { runTask } = useAction();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('settings.reminderTime');
  const time = formatTime(settings.reminderHour, settings.reminderMinute);

  function saveTime(value: string): void {
    const [reminderHour, reminderMinute] = value.split(':').map(Number);
    setIsPickerOpen(false);
    void runTask(() => updateSettings({ reminderHour, reminderMinute }));
  }

  return (
    <>
      <LinkRow
        icon="bell-outline"
        title={title}
        subtitle={time}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          value={time}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
