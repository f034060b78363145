import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Icon, type IconName } from '../../../components/content/Icon';
import { Caption, Text } from '../../../components/content/Text';
import { CraftMark } from '../../../components/craft/CraftMark';
import { TouchableCard } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Layout';
import type { CraftOverview } from '../../../domain/craft/craftOverview';
import { listCraftStates, listDatedInspections } from '../../../domain/craft/craftStates';
import { formatCompactDate } from '../../../domain/time/dates';
import { useLocalDay } from '../../../hooks/useLocalDay';
import { joinDetails } from '../../../i18n/format';
import { useColors } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { CraftStateBadge } from './CraftStateBadge';

interface CraftCardProps {
  overview: CraftOverview;
}

function Metric({
  icon,
  value,
  label,
}: {
  icon: IconName;
  value: string | number;
  label: string;
}): ReactNode {
  return (
    <Column style={styles.metric}>
      <Row gap="xs">
        <Icon name={icon} size="sm" color="secondaryText" />
        <Text variant="label">{value}</Text>
      </Row>
      <Caption>{label}</Caption>
    </Column>
  );
}

export const CraftCard = memo(function CraftCard({ overview }: CraftCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { today } = useLocalDay();
  const { fontScale } = useWindowDimensions();
  const { craft, gearCounts } = overview;
  const [worstState, ...otherStates] = listCraftStates(overview);

  return (
    <TouchableCard onPress={() => navigation.navigate('CraftDetail', { craftId: craft.id })}>
      <Row gap="md">
        <View style={[styles.mark, { backgroundColor: colors.accentTint }]}>
          <CraftMark type={craft.type} width={48} background="accentTint" />
        </View>
        <Column isFlexible style={styles.identity}>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="heading">{craft.name}</Text>
            <CraftStateBadge state={worstState} craft={craft} />
          </Row>
          <Text color="secondaryText">
            {joinDetails([t(`craft.types.${craft.type}`), t(`craft.sides.${craft.side}`)])}
          </Text>
        </Column>
      </Row>
      <Divider bold />
      <Row justify="space-between" align="flex-start" isWrapping={fontScale > 1}>
        <Metric
          icon="wrench-outline"
          value={overview.activeDefectCount}
          label={t('home.activeDefects')}
        />
        <Metric
          icon="calendar-outline"
          value={formatCompactDate(listDatedInspections(overview)[0].dueAt, today)}
          label={t('home.nextInspection')}
        />
        <Metric
          icon="lifebuoy"
          value={gearCounts.expiredCount + gearCounts.dueCount}
          label={t('home.gearExpiredOrDue')}
        />
      </Row>
      {otherStates.length > 0 && (
        <Row isWrapping>
          {otherStates.map((state, index) => (
            <CraftStateBadge key={index} state={state} craft={craft} />
          ))}
        </Row>
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  metric: { flexShrink: 1 },
  identity: { gap: 2 },
  mark: {
    paddingHorizontal: SPACING.sm - 2,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.field,
  },
});
