import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CraftStrip } from '../../components/CraftStrip';
import { InlineEmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { LinkRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenContent';
import { formatDate } from '../../domain/dates';
import type { LogRecord } from '../../domain/reportModel';
import { getVesselKey } from '../../domain/vessels';
import { useInspectionHistory } from '../../hooks/useInspections';
import { describeInspectionKinds } from '../../i18n/descriptions';
import { joinDetails } from '../../i18n/format';
import type { Craft } from '../../types/entities';
import type { ScreenProps } from '../../types/routes';
import { groupBy } from '../../utils/collections';

function HistoryRow({ record }: { record: LogRecord }): ReactNode {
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

function InspectionHistory({ craft, records }: { craft: Craft; records: LogRecord[] }): ReactNode {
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
