import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/ThemeProvider';
import { SIZE, SPACING } from '../theme/tokens';
import { Column } from './Layout';

/** Returns the side margins of a screen, including the safe area in landscape. */
export function useSidePadding(margin: number = SPACING.lg): {
  paddingLeft: number;
  paddingRight: number;
} {
  const insets = useSafeAreaInsets();
  return { paddingLeft: insets.left + margin, paddingRight: insets.right + margin };
}

/** Holds a screen's main action at the bottom edge, or above the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const sidePadding = useSidePadding();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <View
      style={[
        styles.footer,
        sidePadding,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      <Column gap="sm" style={styles.column}>
        {children}
      </Column>
    </View>
  );
}

/** Scrolls a column of cards above an optional fixed footer. */
export function ScreenContent({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const sidePadding = useSidePadding();
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, sidePadding, { paddingBottom }]}
      >
        <Column gap="md" style={styles.column}>
          {children}
        </Column>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  column: { width: '100%', maxWidth: SIZE.contentMaxWidth, alignSelf: 'center' },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
