import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Layout';
import { Touchable } from './Touchable';

interface FabProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** An icon button beside the main one. */
  secondaryAction?: { label: string; icon: IconName; onPress(): void };
}

/** The floating action button. Its parent must reach the bottom and right edges of the screen. */
export function Fab({ label, onPress, icon = 'plus', secondaryAction }: FabProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const position = { right: insets.right + SPACING.lg, bottom: insets.bottom + SPACING.lg };
  return (
    <Row gap="md" align="stretch" style={[styles.container, position]}>
      {secondaryAction && (
        <Touchable
          aria-label={secondaryAction.label}
          onPress={() => secondaryAction.onPress()}
          style={[styles.button, { backgroundColor: colors.accentTint }]}
        >
          <Icon name={secondaryAction.icon} color="accent" />
        </Touchable>
      )}
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: colors.accent }]}
      >
        <Row style={styles.content}>
          <Icon name={icon} color="onAccent" />
          <Text variant="action" color="onAccent">
            {label}
          </Text>
        </Row>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', zIndex: 2, pointerEvents: 'box-none' },
  button: { padding: SPACING.lg, borderRadius: RADIUS.dialog, boxShadow: SHADOW.floating },
  content: { paddingRight: SPACING.xs },
});
