import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from '../content/Text';

/** Names the cards that follow it. */
export function SectionHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
});
