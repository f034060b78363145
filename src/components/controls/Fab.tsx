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
}

/** The floating action button. Its parent must reach the bottom and right edges of the screen. */
export function Fab({ label, onPress, icon = 'plus' }: FabProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const position = { right: insets.right + SPACING.lg, bottom: insets.bottom + SPACING.lg };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, position, { backgroundColor: colors.accent }]}
    >
      <Row style={styles.content}>
        <Icon name={icon} color="onAccent" />
        <Text variant="action" color="onAccent">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 2,
    padding: SPACING.lg,
    borderRadius: RADIUS.dialog,
    boxShadow: SHADOW.floating,
  },
  content: { paddingRight: SPACING.xs },
});
