import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { InlineEmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { GroupedList } from '../../components/lists/GroupedList';
import { getVesselKey } from '../../domain/craft/vessels';
import type { InspectionHistoryData } from '../../domain/inspections/inspectionViews';
import { joinSameDayRecords } from '../../domain/inspections/sameDayRecords';
import { formatDate } from '../../domain/time/dates';
import { useInspectionHistory } from '../../hooks/useInspections';
import { groupBy } from '../../utils/collections';
import type { ScreenProps } from '../routes';
import { HistoryRow } from './HistoryRow';

function InspectionHistory({ craft, records, defects }: InspectionHistoryData): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entriesByMonth = groupBy(joinSameDayRecords(records), entry =>
    formatDate(entry.inspectedAt, 'monthYear'),
  );
  const defectsByDate = groupBy(defects, defect => defect.reportedAt);
  return (
    <>
      <CraftStrip craft={craft} />
      <GroupedList
        sections={Array.from(entriesByMonth, ([title, rows]) => ({ title, rows }))}
        getKey={entry => entry.id}
        renderRow={entry => (
          <HistoryRow
            craft={craft}
            entry={entry}
            defects={defectsByDate.get(entry.inspectedAt) ?? []}
          />
        )}
        emptyState={
          <InlineEmptyState
            icon="history"
            title={t('inspections.history.emptyTitle')}
            body={t('inspections.history.emptyBody')}
          />
        }
      />
      <ScreenFooter>
        <Button
          icon="check"
          label={t('inspections.done')}
          onPress={() =>
            navigation.navigate('NewInspection', {
              vesselKey: getVesselKey(craft),
              craftId: craft.id,
            })
          }
        />
      </ScreenFooter>
    </>
  );
}

export function InspectionHistoryScreen({ route }: ScreenProps<'InspectionHistory'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('inspections.history.title')}>
      <QueryView query={useInspectionHistory(route.params.craftId)}>
        {data => <InspectionHistory {...data} />}
      </QueryView>
    </Screen>
  );
}
