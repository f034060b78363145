import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { Menu } from 'react-native-paper';
import { useColors } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Layout';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface OverflowMenuProps {
  label: string;
  items: { label: string; icon: IconName; onPress(): void }[];
}

export function OverflowMenu({ label, items }: OverflowMenuProps): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  // Paper's own listener does not consume the event, so Android would also leave the screen.
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  const anchor = <IconButton icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />;
  // A Paper menu that mounts closed takes the focus and ignores taps for 250 ms.
  if (!isOpen) {
    return anchor;
  }
  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      anchorPosition="bottom"
      // Edge-to-edge measurements already include the status bar.
      statusBarHeight={0}
      anchor={anchor}
      contentStyle={[styles.menu, { borderColor: colors.controlBorder }]}
    >
      {items.map(item => (
        <Touchable
          key={item.label}
          role="menuitem"
          onPress={() => {
            setIsOpen(false);
            item.onPress();
          }}
          style={styles.item}
        >
          <Row gap="md">
            <Icon name={item.icon} color="accent" />
            <Text variant="action">{item.label}</Text>
          </Row>
        </Touchable>
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderWidth: 1 },
  item: { minWidth: 200, paddingHorizontal: SPACING.lg },
});
