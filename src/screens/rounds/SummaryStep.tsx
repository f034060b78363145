import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Caption, Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { QueryView } from '../../components/feedback/QueryView';
import { Card } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { isRoundComplete, listRoundCraftIds, type VesselRound } from '../../domain/rounds/round';
import { formatDate } from '../../domain/time/dates';
import { useAction } from '../../hooks/useAction';
import { useEndRound, useRoundSummary, type RoundDraft } from '../../hooks/useRound';
import { joinDetails } from '../../i18n/format';
import { describeInspectionKinds } from '../../i18n/inspectionText';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { Craft } from '../../types/entities';
import { FindingsCard } from './components/FindingsCard';
import { buildLogbookText } from './logbookText';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const MARK_SIZE = 80;

function SummaryHeading({
  round,
  craftList,
  inspectedCount,
}: VesselRound & { inspectedCount: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const tone = inspectedCount > 0 ? 'success' : 'neutral';
  return (
    <Column align="center" gap="xs" style={styles.heading}>
      <View style={[styles.mark, { backgroundColor: colors.status[tone].background }]}>
        <Icon name={inspectedCount > 0 ? 'check-all' : 'cancel'} size="xl" tone={tone} />
      </View>
      <Text role="heading" variant="headline" align="center">
        {t('inspections.round.summary.inspectedCount', {
          inspectedCount,
          boatCount: round.boats.length,
        })}
      </Text>
      <Text color="secondaryText" align="center">
        {joinDetails([
          describeInspectionKinds(round.inspectionKinds, craftList),
          formatDate(round.inspectedAt),
          round.inspectorName,
        ])}
      </Text>
    </Column>
  );
}

interface SummaryStepProps {
  vesselKey: string;
  craftList: Craft[];
  draft: RoundDraft;
}

/** Done ends the round. Any other exit ends it only if every boat is saved. */
export function SummaryStep({ vesselKey, craftList, draft }: SummaryStepProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endRound = useEndRound();
  const { runTask, isPending } = useAction();
  const isGuarded = useDoubleTapGuard();
  const { round } = draft;
  const craftIds = listRoundCraftIds(round);
  const summaryQuery = useRoundSummary(round);

  const handleRemove = useEffectEvent(() => {
    if (isRoundComplete(round)) {
      void runTask(() => endRound(round.id));
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleRemove()), [navigation]);

  function openBoat(currentIndex: number): void {
    draft.setRound(previous => ({ ...previous, currentIndex }));
  }

  function openReport(): void {
    const period = { startDate: round.inspectedAt, endDate: round.inspectedAt };
    navigation.navigate('ReportOptions', { vesselKey, craftIds, period });
  }

  async function endAndClose(): Promise<void> {
    await endRound(round.id);
    navigation.goBack();
  }

  const menu = (
    <OverflowMenu
      label={t('inspections.round.boat.menu')}
      items={[
        {
          label: t('inspections.round.boat.previous'),
          icon: 'arrow-left',
          onPress: () => openBoat(craftIds.length - 1),
        },
      ]}
    />
  );
  const footer = (
    <EqualColumns minColumnWidth={165}>
      <Button
        variant="outlined"
        icon="file-document-outline"
        label={t('inspections.round.summary.report')}
        onPress={openReport}
      />
      <Button
        label={t('common.done')}
        isBusy={isPending}
        isDisabled={isGuarded}
        onPress={() => runTask(endAndClose)}
      />
    </EqualColumns>
  );
  return (
    <Screen title={t('inspections.round.summary.title')} backIcon="close" actions={menu}>
      <QueryView query={summaryQuery}>
        {summary => (
          <ScreenContent footer={footer}>
            <SummaryHeading
              round={round}
              craftList={craftList.filter(({ id }) => craftIds.includes(id))}
              inspectedCount={summary.inspectedCraftIds.length}
            />
            {summary.findings.length > 0 && (
              <FindingsCard
                findings={summary.findings}
                craftList={craftList}
                onOpenBoat={craftId => openBoat(craftIds.indexOf(craftId))}
              />
            )}
            <Card title={t('inspections.round.logbook.title')}>
              <Text selectable>{buildLogbookText({ round, craftList }, summary)}</Text>
              <Caption>{t('inspections.round.logbook.notice')}</Caption>
            </Card>
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACING.sm },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
