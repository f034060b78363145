import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { FormScrollView } from '../forms/FormScrollView';
import { useIsTyping, useShouldHideBars } from '../forms/keyboard';
import { Column } from './Layout';

/** Returns the side margins of a screen, including the safe area in landscape. */
export function useSidePadding(margin: number = SPACING.lg): {
  paddingLeft: number;
  paddingRight: number;
} {
  const insets = useSafeAreaInsets();
  return { paddingLeft: insets.left + margin, paddingRight: insets.right + margin };
}

/** A centred column of limited width inside the screen's margins. */
export function ContentColumn({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={useSidePadding()}>
      <Column gap="md" style={styles.column}>
        {children}
      </Column>
    </View>
  );
}

/** Holds a screen's main action at the bottom edge, or above the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(useIsTyping() ? 0 : insets.bottom + SPACING.xs, SPACING.md);
  if (useShouldHideBars()) {
    return null;
  }
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      <ContentColumn>{children}</ContentColumn>
    </View>
  );
}

/** Scrolls a column of cards above an optional fixed footer. */
export function ScreenContent({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);
  return (
    <>
      <FormScrollView>
        <View style={[styles.content, { paddingBottom }]}>
          <ContentColumn>{children}</ContentColumn>
        </View>
      </FormScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  column: { width: '100%', maxWidth: SIZE.contentMaxWidth, alignSelf: 'center' },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
