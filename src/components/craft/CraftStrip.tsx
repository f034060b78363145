import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../i18n/format';
import { useColors } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import type { Craft } from '../../types/entities';
import { Caption, Text } from '../content/Text';
import { useShouldHideBars } from '../forms/keyboard';
import { Row } from '../layout/Layout';
import { useSidePadding } from '../layout/ScreenContent';
import { CraftMark } from './CraftMark';

/** Names the craft that a nested screen belongs to. `detail` replaces the vessel's name. */
export function CraftStrip({ craft, detail }: { craft: Craft; detail?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const sidePadding = useSidePadding();
  if (useShouldHideBars()) {
    return null;
  }
  return (
    <Row style={[styles.strip, sidePadding, { backgroundColor: colors.inset }]}>
      <CraftMark type={craft.type} width={28} background="inset" />
      <Row isFlexible>
        <Text variant="captionStrong" numberOfLines={1}>
          {craft.name}
        </Text>
        <Caption numberOfLines={1} style={styles.details}>
          {joinDetails([t(`craft.sides.${craft.side}`), detail ?? craft.vesselName])}
        </Caption>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACING.sm },
  details: { flex: 1 },
});
