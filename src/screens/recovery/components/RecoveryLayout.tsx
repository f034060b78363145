import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../components/layout/Layout';
import { ContentColumn } from '../../../components/layout/ScreenContent';
import { SPACING } from '../../../theme/tokens';

/** Centres `children` above `actions`. Both scroll, because large text leaves no room for a footer. */
export function RecoveryLayout({
  actions,
  children,
}: PropsWithChildren<{ actions: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.sm }]}
      >
        <Column justify="center" style={styles.message}>
          <ContentColumn>
            <Column gap="xl">{children}</Column>
          </ContentColumn>
        </Column>
        <ContentColumn>{actions}</ContentColumn>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1 },
  message: { flexGrow: 1, paddingVertical: SPACING.xl },
});
