import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/layout/Layout';
import { LightStatusBar, Screen } from '../../../components/layout/Screen';
import { ScreenFooter, useSidePadding } from '../../../components/layout/ScreenContent';
import { ViewerTheme } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** True while another screen covers this one, and for `DOUBLE_TAP_INTERVAL_MS` after it closes. */
function useWasJustCovered(): boolean {
  const isFocused = useIsFocused();
  const [wasCovered, setWasCovered] = useState(false);
  if (!isFocused && !wasCovered) {
    setWasCovered(true);
  }

  useEffect(() => {
    if (isFocused) {
      const timer = setTimeout(() => setWasCovered(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocused]);

  return wasCovered;
}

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
  // The second tap of a double tap on the closing screen's button would press a control here.
  const guardedControls = (
    <Column gap="md" style={useWasJustCovered() && styles.inert}>
      {controls}
    </Column>
  );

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
              {guardedControls}
            </ScrollView>
          )}
        </Row>
        {!isLandscape && <ScreenFooter>{guardedControls}</ScreenFooter>}
      </Screen>
    </ViewerTheme>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  sidePanel: { flexGrow: 0, width: 260 },
  sidePanelContent: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
