import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StatusTone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Row } from '../layout/Layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_ICONS: Record<StatusTone, IconName> = {
  danger: 'alert-octagon',
  warning: 'clock-outline',
  neutral: 'help-circle-outline',
  success: 'check',
};

interface BadgeProps {
  label: string;
  /** A badge with a tone always has an icon, so that colour is never the only signal. */
  tone?: StatusTone;
  icon?: IconName;
}

export function Badge({ label, tone, icon = tone && TONE_ICONS[tone] }: BadgeProps): ReactNode {
  const colors = useColors();
  const backgroundColor = tone ? colors.status[tone].background : colors.inset;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
