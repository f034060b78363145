import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../components/controls/Button';
import { Dialog } from '../components/feedback/Dialog';
import { SPACING } from '../theme/tokens';
import type { DateTimePickerProps } from '../types/platform';
import { buildNativePickerOptions, formatPickerValue } from './pickerValue';

/** The native view ignores a `width` style, so a narrower dialog scales it. */
const WHEEL_WIDTH = 320;

/** The native view has no buttons and reports only changes, so the dialog confirms the value. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { dark: isDark } = useTheme();
  const [value, setValue] = useState(props.value);
  const [availableWidth, setAvailableWidth] = useState(WHEEL_WIDTH);

  return (
    <Dialog
      title={props.title}
      onCancel={props.onCancel}
      action={<Button label={t('common.done')} onPress={() => props.onConfirm(value)} />}
    >
      <View
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
        style={styles.wheelFrame}
      >
        <NativeDateTimePicker
          {...buildNativePickerOptions({ ...props, value })}
          display="spinner"
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setValue(formatPickerValue(date, props))}
          style={{ transform: [{ scale: Math.min(1, availableWidth / WHEEL_WIDTH) }] }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The wheel has its own side insets, so it extends into the dialog's padding.
  wheelFrame: { alignItems: 'center', marginHorizontal: -SPACING.lg },
});
