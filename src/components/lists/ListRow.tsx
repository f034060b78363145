import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../content/Icon';
import { Caption, Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Layout';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function ListRow({ title, subtitle, icon, trailing }: ListRowProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} color="accent" />}
      <Column isFlexible style={styles.text}>
        <Text variant="label">{title}</Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {trailing}
    </Row>
  );
}

/** A row that opens something. `trailing` replaces its chevron. */
export function LinkRow({
  onPress,
  trailing,
  ...props
}: ListRowProps & { onPress(): void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <ListRow
        {...props}
        trailing={trailing ?? <Icon name="chevron-right" color="secondaryText" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  text: { gap: 2, paddingVertical: SPACING.md },
});
