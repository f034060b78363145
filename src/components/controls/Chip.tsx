import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useColors } from '../../theme/ThemeProvider';
import { ICON_SIZE, SIZE, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Layout';
import { Touchable } from './Touchable';

/** The space between a chip and the edge of its taller touch target. */
const TOUCH_INSET = (SIZE.touchTarget - SIZE.chipHeight) / 2;

interface ChipProps {
  label: string;
  onPress(): void;
  /** A selected checkbox chip also shows a check mark. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  accessibleName?: string;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected,
  icon,
  accessibleName = label,
}: ChipProps): ReactNode {
  const colors = useColors();
  const iconName = role === 'checkbox' && isSelected ? 'check' : icon;
  const colorStyle = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.card, borderColor: colors.controlBorder };

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.chip,
          role === 'checkbox' && (isSelected ? styles.checked : styles.unchecked),
          colorStyle,
        ]}
      >
        {iconName && <Icon name={iconName} size="xs" color={isSelected ? 'card' : 'accent'} />}
        <Text variant="label" color={isSelected ? 'card' : 'text'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Row isWrapping style={styles.group}>
      {children}
    </Row>
  );
}

/** Keeps chips on one line, which scrolls into the margins of the screen. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', borderRadius: SIZE.touchTarget / 2, paddingVertical: TOUCH_INSET },
  chip: {
    minHeight: SIZE.chipHeight,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: SIZE.chipHeight / 2,
  },
  // The two states have one width, so that checking a chip does not move the chips after it.
  checked: { paddingHorizontal: SPACING.sm + 1 },
  unchecked: { paddingHorizontal: SPACING.sm + 1 + (ICON_SIZE.xs + SPACING.xs) / 2 },
  group: { maxWidth: '100%', rowGap: 0, marginVertical: -TOUCH_INSET },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -TOUCH_INSET,
  },
  scrollerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
