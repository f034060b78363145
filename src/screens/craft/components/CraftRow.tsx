import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { CraftMark } from '../../../components/craft/CraftMark';
import { Column, Row } from '../../../components/layout/Layout';
import type { CraftOverview } from '../../../domain/craft/craftOverview';
import { listCraftStates, listDatedInspections } from '../../../domain/craft/craftStates';
import { formatCompactDate } from '../../../domain/time/dates';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme/tokens';
import { CraftStateBadge } from './CraftStateBadge';

/** Below this width the mark would make the row's two lines wrap. */
const MIN_WIDTH_FOR_MARK = 360;

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size="xs" color="secondaryText" />
      <Caption>{text}</Caption>
    </Row>
  );
}

/** The facts of a `CraftCard` in two lines, for a vessel with many craft. */
export const CraftRow = memo(function CraftRow({
  overview,
}: {
  overview: CraftOverview;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useLocalDay();
  const { width } = useWindowDimensions();
  const { craft, activeDefectCount, gearCounts } = overview;

  return (
    <Touchable onPress={() => navigation.navigate('CraftDetail', { craftId: craft.id })}>
      <Row gap="md" style={styles.row}>
        {width >= MIN_WIDTH_FOR_MARK && (
          <CraftMark type={craft.type} width={36} background="card" />
        )}
        <Column isFlexible style={styles.lines}>
          <Row gap="xs" justify="space-between" isWrapping>
            <Row gap="sm" align="baseline" isWrapping style={styles.identity}>
              <Text variant="heading">{craft.name}</Text>
              <Caption>
                {joinDetails([t(`craft.types.${craft.type}`), t(`craft.sides.${craft.side}`)])}
              </Caption>
            </Row>
            <CraftStateBadge state={listCraftStates(overview)[0]} craft={craft} />
          </Row>
          <Row gap="md" isWrapping style={styles.facts}>
            <Fact
              icon="wrench-outline"
              text={t('common.defectCount', { count: activeDefectCount })}
            />
            <Fact
              icon="calendar-outline"
              text={formatCompactDate(listDatedInspections(overview)[0].dueAt, today)}
            />
            {gearCounts.attentionCount > 0 && (
              <Fact
                icon="lifebuoy"
                text={t('home.gearToCheckCount', { count: gearCounts.attentionCount })}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + 2 },
  lines: { gap: 2 },
  identity: { flexShrink: 1, rowGap: 0 },
  facts: { rowGap: 0 },
});
