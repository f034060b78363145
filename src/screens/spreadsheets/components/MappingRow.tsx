import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { Column, Row } from '../../../components/layout/Layout';
import { SPACING } from '../../../theme/tokens';

const LABEL_WIDTH = 100;
const MIN_VALUE_WIDTH = 110;

interface MappingRowProps {
  label: string;
  value: string;
  samples?: string;
  valueColor?: 'text' | 'secondaryText' | 'accent';
  onPress(): void;
}

/** Shows where in the sheet a value comes from. Large text puts the label on a line of its own. */
export function MappingRow({
  label,
  value,
  samples,
  valueColor = 'text',
  onPress,
}: MappingRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      accessibilityHint={samples}
      onPress={() => onPress()}
    >
      <Row gap="md" style={styles.row}>
        <Row isFlexible isWrapping style={styles.text}>
          <Text variant="label" style={{ width: LABEL_WIDTH * fontScale }}>
            {label}
          </Text>
          <Column style={[styles.value, { flexBasis: MIN_VALUE_WIDTH * fontScale }]}>
            <Text color={valueColor}>{value}</Text>
            {samples ? <Caption numberOfLines={1}>{samples}</Caption> : null}
          </Column>
        </Row>
        <Icon name="chevron-right" color="secondaryText" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.sm },
  text: { rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
