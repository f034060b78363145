import type { DateTimePickerProps } from '../types/platform';

// The native pickers work with instants. Both sides use UTC, because after a time zone change
// Hermes keeps the previous offset while the picker uses the new one, which can shift the day.

type PickerState = Pick<DateTimePickerProps, 'mode' | 'value' | 'maximumDate'>;

interface NativePickerOptions {
  mode: PickerState['mode'];
  value: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

function toUtcDate(date: string, time = '12:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function buildNativePickerOptions({
  mode,
  value,
  maximumDate,
}: PickerState): NativePickerOptions {
  return {
    mode,
    value: mode === 'date' ? toUtcDate(value) : toUtcDate('2000-01-01', value),
    maximumDate: maximumDate ? toUtcDate(maximumDate) : undefined,
    timeZoneName: 'UTC',
  };
}

/** Returns `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export function formatPickerValue(pickedDate: Date, { mode, maximumDate }: PickerState): string {
  const [date, time] = pickedDate.toISOString().split('T');
  if (mode === 'time') {
    return time.slice(0, 5);
  }
  // Android's calendar reads the limit in the device's time zone, so it can offer one day too many.
  return maximumDate && date > maximumDate ? maximumDate : date;
}
