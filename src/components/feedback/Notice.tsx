import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StatusTone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Layout';

interface NoticeProps {
  title: string;
  body?: string;
  icon: IconName;
  /** Without a tone, the notice is plain information. */
  tone?: StatusTone;
  actions?: { label: string; onPress(): void }[];
}

/** A tinted message inside a screen's content. */
export function Notice({ title, body, icon, tone, actions = [] }: NoticeProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone ? colors.status[tone].background : colors.inset;
  return (
    <Row
      gap="md"
      align="flex-start"
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} color="secondaryText" />
      <Column isFlexible>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {body ? (
          <Text tone={tone} color="secondaryText">
            {body}
          </Text>
        ) : null}
        {actions.length > 0 && (
          <Row gap="xl" isWrapping style={styles.actions}>
            {actions.map(action => (
              <Touchable key={action.label} onPress={() => action.onPress()}>
                <Text variant="label" tone={tone} style={styles.link}>
                  {action.label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, borderRadius: RADIUS.card },
  actions: { rowGap: 0, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  link: { textDecorationLine: 'underline' },
});
