import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../types/platform';
import { logger } from './logger';
import { buildNativePickerOptions, formatPickerValue } from './pickerValue';

/** Opens the system dialog once. The library's own component reopens it whenever a handler changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const [options] = useState(() => buildNativePickerOptions(props));
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(formatPickerValue(date, props)),
  );
  const cancelPicker = useEffectEvent(() => props.onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...options,
      // The app displays times in 24-hour format.
      is24Hour: true,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicker(),
      onError(error) {
        logger.logError('openDateTimePicker', error);
        cancelPicker();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(options.mode).catch(error =>
        logger.logError('dismissDateTimePicker', error),
      );
    };
  }, [options]);

  return null;
}
