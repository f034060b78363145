import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/layout/Layout';
import { LightStatusBar, Screen } from '../../../components/layout/Screen';
import { ScreenFooter, useSidePadding } from '../../../components/layout/ScreenContent';
import { ViewerTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

interface PhotoScreenProps {
  title: string;
  actions: ReactNode;
  controls: ReactNode;
}

/** A black screen with `controls` below the photo, or beside it in landscape. */
export function PhotoScreen({
  title,
  actions,
  controls,
  children,
}: PropsWithChildren<PhotoScreenProps>): ReactNode {
  const { width, height } = useWindowDimensions();
  const sidePadding = useSidePadding(0);
  const isLandscape = width > height;
  return (
    <ViewerTheme>
      <LightStatusBar />
      <Screen title={title} backIcon="close" actions={actions}>
        <Row isFlexible align="stretch" style={sidePadding}>
          <Column isFlexible>{children}</Column>
          {isLandscape && (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.sidePanel}
              contentContainerStyle={styles.sidePanelContent}
            >
              {controls}
            </ScrollView>
          )}
        </Row>
        {!isLandscape && <ScreenFooter>{controls}</ScreenFooter>}
      </Screen>
    </ViewerTheme>
  );
}

const styles = StyleSheet.create({
  sidePanel: { flexGrow: 0, width: 260 },
  sidePanelContent: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
