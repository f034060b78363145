import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Card } from '../layout/Card';
import { useSidePadding } from '../layout/ScreenContent';

/** Most queries finish within this time, so that no placeholder flashes. */
const APPEARANCE_DELAY_MS = 200;
const CARD_COUNT = 3;
const LINE_WIDTHS = ['55%', '85%', '35%'] as const;

/** Grey cards that stand for content that is loading. */
export function Placeholder(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const sidePadding = useSidePadding();
  const opacity = useSharedValue(0);

  useEffect(() => {
    opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, sidePadding, { opacity }]}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.line, { width, backgroundColor: colors.inset }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingVertical: SPACING.lg },
  line: { height: SPACING.lg, borderRadius: RADIUS.field },
});
