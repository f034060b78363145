import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { Button } from '../../src/components/controls/Button';
import { Dialog } from '../../src/components/feedback/Dialog';
import { FONT_FAMILY, RADIUS, SPACING } from '../../src/theme/tokens';
import type { DateTimePickerProps } from '../../src/types/platform';

const MINIMUM_DATE = '1900-01-01';

export function DateTimePicker({
  mode,
  title,
  value,
  maximumDate = '2100-12-31',
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { dark: isDark, colors } = useTheme();
  // A native picker cannot produce an incomplete or out-of-range value.
  const [validValue, setValidValue] = useState(value);

  return (
    <Dialog
      title={title}
      onCancel={onCancel}
      action={
        <Button
          label={t('common.done')}
          isDisabled={validValue === ''}
          onPress={() => onConfirm(validValue)}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={mode === 'date' ? MINIMUM_DATE : undefined}
        max={mode === 'date' ? maximumDate : undefined}
        onChange={({ target }) => setValidValue(target.validity.valid ? target.value : '')}
        style={{
          padding: SPACING.md,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADIUS.field,
          background: 'none',
          font: `16px ${FONT_FAMILY.regular}`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Dialog>
  );
}
