import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Layout';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;

export function showSuccessToast(title: string): void {
  Toast.show({ type: 'success', text1: title, visibilityTime: SUCCESS_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(title);
}

export function showErrorToast(error: unknown): void {
  const { title, hint } = getErrorMessage(error);
  Toast.show({ type: 'error', text1: title, text2: hint, visibilityTime: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(title);
}

function ToastCard({
  isError,
  title,
  hint,
}: {
  isError: boolean;
  title?: string;
  hint?: string;
}): ReactNode {
  const colors = useColors();
  const backgroundColor = isError ? colors.status.danger.text : colors.text;
  return (
    <Row gap="md" style={[styles.card, { backgroundColor }]}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color="card" />
      <Column style={styles.text}>
        <Text variant="label" color="card">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color="card">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <ToastCard isError={false} title={text1} />,
  error: ({ isVisible, text1, text2 }) =>
    isVisible && <ToastCard isError title={text1} hint={text2} />,
};

/** Shows toasts above the FAB and the footer, so that they never cover the main action. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + SIZE.fabClearance - SPACING.md}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: SIZE.dialogMaxWidth,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  text: { flexShrink: 1 },
});
