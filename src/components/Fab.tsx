import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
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
      style={[styles.fab, position, { backgroundColor: colors.accent }]}
    >
      <Row>
        <Icon name={icon} color="onAccent" />
        <Text variant="action" color="onAccent">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    padding: SPACING.lg,
    paddingRight: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.dialog,
    boxShadow: SHADOW.floating,
  },
});
