import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { listRoundCraftIds, type RoundData } from '../../domain/rounds/round';
import { useRoundData, useRoundDraft } from '../../hooks/useRound';
import type { ScreenProps } from '../routes';
import { BoatStep } from './BoatStep';
import { SummaryStep } from './SummaryStep';

function RoundSteps({ vesselKey, data }: { vesselKey: string; data: RoundData }): ReactNode {
  const draft = useRoundDraft(data.round);
  const { round } = draft;
  const boat = round.boats.at(round.currentIndex);
  return boat ? (
    <BoatStep key={boat.craftId} data={{ ...data, round }} draft={draft} />
  ) : (
    <SummaryStep vesselKey={vesselKey} craftList={data.craftList} draft={draft} />
  );
}

/** One route for all boats and the summary, so that leaving it never steps back through the boats. */
export function RoundScreen({ route }: ScreenProps<'Round'>): ReactNode {
  const { t } = useTranslation();
  const { vesselKey } = route.params;
  const query = useRoundData(vesselKey);
  if (query.data) {
    // A screen above this one can replace the round, or merge or delete its craft.
    const { round } = query.data;
    const key = [round.startedAt, ...listRoundCraftIds(round)].join();
    return <RoundSteps key={key} vesselKey={vesselKey} data={query.data} />;
  }
  return (
    <Screen title={t('inspections.round.title')} backIcon="close">
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="format-list-checks"
            title={t('inspections.round.endedTitle')}
            body={t('inspections.round.endedBody')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
