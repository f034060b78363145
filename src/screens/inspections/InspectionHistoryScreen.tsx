import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/content/Badge';
import { Button } from '../../components/controls/Button';
import { CraftStrip } from '../../components/craft/CraftStrip';
import { InlineEmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { GroupedList } from '../../components/lists/GroupedList';
import { LinkRow } from '../../components/lists/ListRow';
import { getVesselKey } from '../../domain/craft/vessels';
import type { InspectionLogEntry } from '../../domain/inspections/dueInspections';
import { formatDate } from '../../domain/time/dates';
import { useInspectionHistory } from '../../hooks/useInspections';
import { joinDetails } from '../../i18n/format';
import { describeInspectionKinds } from '../../i18n/inspectionText';
import type { Craft } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import type { ScreenProps } from '../routes';

function HistoryRow({ record }: { record: InspectionLogEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      title={joinDetails([
        formatDate(record.inspectedAt),
        describeInspectionKinds(record.inspectionKinds),
      ])}
      subtitle={joinDetails([record.inspectorName, record.notes])}
      trailing={
        record.isSkipped ? <Badge tone="danger" label={t('inspections.notDone')} /> : undefined
      }
      onPress={() => navigation.navigate('EditInspection', { recordId: record.id })}
    />
  );
}

function InspectionHistory({
  craft,
  records,
}: {
  craft: Craft;
  records: InspectionLogEntry[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordsByMonth = groupBy(records, record => formatDate(record.inspectedAt, 'monthYear'));
  return (
    <>
      <CraftStrip craft={craft} />
      <GroupedList
        sections={Array.from(recordsByMonth, ([title, rows]) => ({ title, rows }))}
        getKey={record => record.id}
        renderRow={record => <HistoryRow record={record} />}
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
