import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { QueryView } from '../../components/feedback/QueryView';
import { ListCard } from '../../components/layout/Card';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { GroupedList } from '../../components/lists/GroupedList';
import { LinkRow } from '../../components/lists/ListRow';
import type { CraftOverview } from '../../domain/craft/craftOverview';
import { buildDueList } from '../../domain/inspections/dueList';
import { useVesselOverview } from '../../hooks/useCraft';
import { getCraftLabels } from '../../i18n/format';
import { ContinueRoundCard } from '../rounds/ContinueRoundCard';
import type { ScreenProps } from '../routes';
import { DueInspectionRow } from './DueInspectionRow';

function DueList({
  vesselKey,
  overviews,
}: {
  vesselKey: string;
  overviews: CraftOverview[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const craftLabels = getCraftLabels(overviews.map(({ craft }) => craft));
  return (
    <GroupedList
      sections={buildDueList(overviews).map(({ group, rows }) => ({
        title: t(`inspections.due.groups.${group}`),
        rows,
      }))}
      header={
        <>
          <ContinueRoundCard vesselKey={vesselKey} />
          <ListCard>
            <LinkRow
              icon="calendar-sync-outline"
              title={t('inspections.schedules.title')}
              onPress={() => navigation.navigate('Schedules', { vesselKey })}
            />
          </ListCard>
        </>
      }
      getKey={({ craft, inspection }) => craft.id + inspection.kind}
      renderRow={row => <DueInspectionRow {...row} craftLabel={craftLabels.get(row.craft.id)} />}
    />
  );
}

export function InspectionsDueScreen({
  navigation,
  route,
}: ScreenProps<'InspectionsDue'>): ReactNode {
  const { t } = useTranslation();
  const { vesselKey } = route.params;
  return (
    <Screen title={t('inspections.due.title')}>
      <QueryView query={useVesselOverview(vesselKey)}>
        {overviews => <DueList vesselKey={vesselKey} overviews={overviews} />}
      </QueryView>
      <ScreenFooter>
        <EqualColumns minColumnWidth={165}>
          <Button
            variant="outlined"
            icon="check"
            label={t('inspections.done')}
            onPress={() => navigation.navigate('NewInspection', { vesselKey })}
          />
          <Button
            icon="play"
            label={t('inspections.round.new')}
            onPress={() => navigation.navigate('NewRound', { vesselKey })}
          />
        </EqualColumns>
      </ScreenFooter>
    </Screen>
  );
}
