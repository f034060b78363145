import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Text } from '../../components/content/Text';
import { CraftMark, CraftMarkPaths } from '../../components/craft/CraftMark';
import { Column } from '../../components/layout/Layout';
import { ILLUSTRATION_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

const DRAWING_HEIGHT = 190;
const MIN_HEIGHT_FOR_DRAWING = 720;
const SEA_HEIGHT = 60;
const WAVE_LENGTH = 50;

/** A lifeboat that hangs from its davit above the sea, with the app's name. */
export function DavitIllustration(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  // A short screen needs its height for the notice and the button.
  const isCompact = height < MIN_HEIGHT_FOR_DRAWING;
  const waves = `t${WAVE_LENGTH} 0`.repeat(Math.ceil(width / WAVE_LENGTH));

  return (
    <Column align="center" style={[styles.banner, { backgroundColor: colors.page }]}>
      {/* x = 0 is the centre of the screen, so the arm reaches the left edge at any width. */}
      {isCompact ? (
        <CraftMark type="LIFEBOAT" width={96} background="page" />
      ) : (
        <Svg
          aria-hidden
          width={width}
          height={DRAWING_HEIGHT}
          viewBox={`${-width / 2} 0 ${width} ${DRAWING_HEIGHT}`}
        >
          <Path d="M-70 20v100M76 20v100" stroke={ILLUSTRATION_COLORS.fall} strokeWidth={2} />
          <Path
            d={`M94 20H-126l-90 45H${-width}`}
            fill="none"
            stroke={ILLUSTRATION_COLORS.davit}
            strokeWidth={14}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <G transform="translate(-100 66) scale(2.1)">
            <CraftMarkPaths type="LIFEBOAT" background="page" />
          </G>
        </Svg>
      )}
      <Text role="heading" variant="display">
        {t('common.appName')}
      </Text>
      <Text variant="input" color="secondaryText" align="center">
        {t('onboarding.subtitle')}
      </Text>
      <Svg aria-hidden width={width} height={SEA_HEIGHT}>
        <Path
          d={`M0 30q${WAVE_LENGTH / 2}-14 ${WAVE_LENGTH} 0${waves}V${SEA_HEIGHT}H0z`}
          fill={ILLUSTRATION_COLORS.sea}
        />
      </Svg>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingTop: SPACING.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: RADIUS.dialog,
    borderBottomRightRadius: RADIUS.dialog,
  },
});
