import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EqualColumns } from '../../components/EqualColumns';
import { GroupedList } from '../../components/GroupedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenContent';
import type { CraftOverview } from '../../domain/craftOverview';
import { buildDueList } from '../../domain/dueList';
import { useVesselOverview } from '../../hooks/useCraft';
import { getCraftLabels } from '../../i18n/format';
import type { ScreenProps } from '../../types/routes';
import { DueInspectionRow } from './DueInspectionRow';

function DueList({ overviews }: { overviews: CraftOverview[] }): ReactNode {
  const { t } = useTranslation();
  const craftLabels = getCraftLabels(overviews.map(({ craft }) => craft));
  return (
    <GroupedList
      sections={buildDueList(overviews).map(({ group, rows }) => ({
        title: t(`inspections.due.groups.${group}`),
        rows,
      }))}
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
        {overviews => <DueList overviews={overviews} />}
      </QueryView>
      <ScreenFooter>
        <EqualColumns minColumnWidth={175}>
          <Button
            variant="outlined"
            icon="calendar-sync-outline"
            label={t('inspections.schedules.title')}
            onPress={() => navigation.navigate('Schedules', { vesselKey })}
          />
          <Button
            icon="check"
            label={t('inspections.done')}
            onPress={() => navigation.navigate('NewInspection', { vesselKey })}
          />
        </EqualColumns>
      </ScreenFooter>
    </Screen>
  );
}
