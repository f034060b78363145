import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Layout';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 7000;
const ACTION_DURATION_MS = 10_000;
const DOUBLE_TAP_INTERVAL_MS = 500;

export interface ToastAction {
  label: string;
  onPress(): void;
}

function showSuccessCard(title: string, actions: ToastAction[], visibilityTime: number): void {
  Toast.show({ type: 'success', text1: title, props: { actions }, visibilityTime });
}

export function showSuccessToast(title: string, actions: ToastAction[] = []): void {
  /** The toast stays briefly, so that the second tap of a double tap cannot press what it covers. */
  function runAction({ onPress }: ToastAction): void {
    const inertActions = actions.map(action => ({ ...action, onPress: noop }));
    showSuccessCard(title, inertActions, DOUBLE_TAP_INTERVAL_MS);
    onPress();
  }

  showSuccessCard(
    title,
    actions.map(action => ({ ...action, onPress: () => runAction(action) })),
    actions.length > 0 ? ACTION_DURATION_MS : SUCCESS_DURATION_MS,
  );
  AccessibilityInfo.announceForAccessibility(title);
}

export function showErrorToast(error: unknown): void {
  const { title, hint } = getErrorMessage(error);
  Toast.show({ type: 'error', text1: title, text2: hint, visibilityTime: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(title);
}

function ToastButton({ label, onPress }: ToastAction): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="label" color="card" style={styles.buttonLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ToastCardProps {
  isError: boolean;
  title?: string;
  hint?: string;
  actions?: ToastAction[];
}

function ToastCard({ isError, title, hint, actions = [] }: ToastCardProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isError ? colors.status.danger.text : colors.text;
  return (
    <Row isWrapping justify="flex-end" style={[styles.card, { backgroundColor }]}>
      <Row gap="md" style={styles.message}>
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
      {actions.length > 0 && (
        <Row isWrapping gap="md" justify="flex-end" style={styles.actions}>
          {actions.map(action => (
            <ToastButton key={action.label} {...action} />
          ))}
        </Row>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1, props }) =>
    isVisible && <ToastCard isError={false} title={text1} actions={props.actions} />,
  error: ({ isVisible, text1, text2 }) =>
    isVisible && <ToastCard isError title={text1} hint={text2} />,
};

/** Shows toasts above the keyboard, the FAB and the footer, so that they never cover the main action. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // Large text stacks the buttons of a footer.
  const { fontScale } = useWindowDimensions();
  // The library's own `avoidKeyboard` works on iOS only.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <View style={[styles.area, styles.passThrough]}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          avoidKeyboard={false}
          bottomOffset={insets.bottom + SIZE.fabClearance * Math.max(1, fontScale) - SPACING.md}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  area: { flex: 1 },
  card: {
    maxWidth: SIZE.dialogMaxWidth,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    rowGap: 0,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  text: { flexShrink: 1 },
  actions: { flexShrink: 1, rowGap: 0 },
  button: { alignItems: 'center' },
  buttonLabel: { textDecorationLine: 'underline' },
});
