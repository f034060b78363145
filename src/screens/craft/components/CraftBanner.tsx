import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from '../../../components/content/Text';
import { CraftMark } from '../../../components/craft/CraftMark';
import { EqualColumns } from '../../../components/layout/EqualColumns';
import { Column, Row } from '../../../components/layout/Layout';
import { useSidePadding } from '../../../components/layout/ScreenContent';
import type { CraftOverview } from '../../../domain/craft/craftOverview';
import { listCraftStates, type CraftState } from '../../../domain/craft/craftStates';
import { describeCraft } from '../../../i18n/format';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../../theme/tokens';
import { CraftStateBadge } from './CraftStateBadge';

const MIN_WIDTH_FOR_MARK = 360;
const MAX_DISPLAY_NAME_LENGTH = 24;

/** Omits the gear and the other defects, which the tabs beneath the banner show. */
function listBannerStates(overview: CraftOverview): CraftState[] {
  const states = listCraftStates(overview);
  const dueStates = states.filter(({ kind }) => kind === 'OVERDUE' || kind === 'DUE_SOON');
  const onTimeState: CraftState = { kind: 'ON_TIME', inspection: overview.routineInspection };
  return [
    ...states.filter(({ kind }) => kind === 'CRITICAL'),
    ...(dueStates.length > 0 ? dueStates : [onTimeState]),
  ];
}

/** `children` are the banner's buttons, which move beside the text on a wide screen. */
export function CraftBanner({
  overview,
  children,
}: PropsWithChildren<{ overview: CraftOverview }>): ReactNode {
  const colors = useColors();
  const sidePadding = useSidePadding();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= SIZE.twoColumnMinWidth * fontScale;
  const { craft } = overview;

  return (
    <Column
      gap="lg"
      style={[
        styles.banner,
        isWide && styles.wideBanner,
        sidePadding,
        { backgroundColor: colors.page },
      ]}
    >
      <Row isFlexible={isWide} style={styles.summary}>
        <Column isFlexible>
          <Text
            role="heading"
            variant={craft.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
          >
            {craft.name}
          </Text>
          <Text color="secondaryText">{describeCraft(craft)}</Text>
          <Row isWrapping style={styles.badges}>
            {listBannerStates(overview).map((state, index) => (
              <CraftStateBadge key={index} state={state} craft={craft} wording="bannerStates" />
            ))}
          </Row>
        </Column>
        {width >= MIN_WIDTH_FOR_MARK * fontScale && (
          <CraftMark type={craft.type} width={104} background="page" />
        )}
      </Row>
      <Column style={isWide && styles.wideButtons}>
        <EqualColumns minColumnWidth={175}>{children}</EqualColumns>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Only the buttons take touches, so that a drag elsewhere scrolls the list beneath the banner.
  banner: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.dialog,
    borderBottomRightRadius: RADIUS.dialog,
    pointerEvents: 'box-none',
  },
  summary: { pointerEvents: 'none' },
  wideBanner: { flexDirection: 'row', alignItems: 'center' },
  wideButtons: { width: '33%' },
  badges: { marginTop: SPACING.sm },
});
