import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { EqualColumns } from '../layout/EqualColumns';

const MAX_HEIGHT_RATIO = 0.85;

const OpenCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

interface DialogProps {
  title: string;
  onCancel(): void;
  /** Whether a tap outside the dialog and Android's back button cancel it. Defaults to true. */
  isDismissable?: boolean;
  cancelLabel?: string;
  /** The button beside Cancel. */
  action?: ReactNode;
}

/** Rendered inside the portal, so that it takes the app's colours and not those of its caller. */
function DialogWindow({
  title,
  onCancel,
  isDismissable,
  cancelLabel,
  action,
  children,
}: PropsWithChildren<DialogProps>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const window = useWindowDimensions();
  // A wider dialog needs less of a landscape window's height.
  const maxWidth = window.width > window.height ? SIZE.contentMaxWidth : SIZE.dialogMaxWidth;
  const width = Math.min(maxWidth, window.width - 2 * SPACING.lg);

  return (
    <Modal
      visible
      dismissable={isDismissable}
      onDismiss={onCancel}
      overlayAccessibilityLabel={t('common.closeDialog')}
      contentContainerStyle={[styles.window, { width, backgroundColor: colors.card }]}
    >
      <View
        role="dialog"
        aria-label={title}
        style={{ maxHeight: window.height * MAX_HEIGHT_RATIO }}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <EqualColumns minColumnWidth={130}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
            />
            {action}
          </EqualColumns>
        </View>
      </View>
    </Modal>
  );
}

/** A modal dialog that is open while it is mounted. Text input belongs in a route, not here. */
export function Dialog(props: PropsWithChildren<DialogProps>): ReactNode {
  const setOpenCount = use(OpenCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, [setOpenCount]);

  return (
    <Portal>
      <DialogWindow {...props} />
    </Portal>
  );
}

/** Hides `children` from screen readers while a dialog inside them is open. */
export function DialogBackground({ children }: PropsWithChildren): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <View aria-hidden={openCount > 0} collapsable={false} style={styles.background}>
        {children}
      </View>
    </OpenCountContext>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
  window: { alignSelf: 'center', borderRadius: RADIUS.dialog },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingBottom: SPACING.sm },
  buttons: { padding: SPACING.xl, paddingTop: SPACING.sm },
});
