import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, ProgressBar } from 'react-native-paper';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Text } from '../content/Text';
import { Column } from '../layout/Layout';

const BAR_HEIGHT = 6;

interface ProgressViewProps {
  /** Names the current step. */
  title: string;
  detail?: string;
  /** From 0 to 1, where the progress is known. */
  fraction?: number;
}

/** Fills the screen during a long operation. */
export function ProgressView({ title, detail, fraction }: ProgressViewProps): ReactNode {
  const colors = useColors();
  return (
    <Column
      isFlexible
      gap="md"
      align="center"
      justify="center"
      aria-live="polite"
      style={styles.container}
    >
      <ActivityIndicator size="large" aria-label={title} />
      <Text variant="title" align="center">
        {title}
      </Text>
      {detail ? (
        <Text color="secondaryText" align="center">
          {detail}
        </Text>
      ) : null}
      {fraction !== undefined && (
        <View aria-hidden style={styles.barContainer}>
          <ProgressBar
            animatedValue={fraction}
            style={[styles.bar, { backgroundColor: colors.divider }]}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.xl },
  barContainer: { width: 220 },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
});
