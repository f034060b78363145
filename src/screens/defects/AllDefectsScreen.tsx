import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab } from '../../components/controls/Fab';
import { TabBar } from '../../components/controls/TabBar';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { listOccupiedSides } from '../../domain/craft/craftForm';
import { getVesselTotals } from '../../domain/craft/craftOverview';
import { useVesselOverview } from '../../hooks/useCraft';
import { createDefectFilterStore } from '../../store/defectFilterStore';
import type { DefectStatus } from '../../types/entities';
import type { ScreenProps } from '../routes';
import { DefectFilterChips } from './components/DefectFilterChips';
import { DefectList } from './components/DefectList';

export function AllDefectsScreen({ navigation, route }: ScreenProps<'AllDefects'>): ReactNode {
  const { t } = useTranslation();
  const { vesselKey } = route.params;
  const [status, setStatus] = useState<DefectStatus>('ACTIVE');
  const [filterStore] = useState(createDefectFilterStore);

  function openReportOptions(): void {
    navigation.navigate('ReportOptions', {
      vesselKey,
      workList: { status, filter: filterStore.getState() },
    });
  }

  return (
    <Screen title={t('defects.allTitle')}>
      <QueryView query={useVesselOverview(vesselKey)}>
        {overviews => {
          const craftList = overviews.map(({ craft }) => craft);
          return (
            <>
              <TabBar<DefectStatus>
                value={status}
                onChange={setStatus}
                segments={[
                  {
                    value: 'ACTIVE',
                    label: t('defects.tabs.ACTIVE'),
                    count: getVesselTotals(overviews).activeDefectCount,
                  },
                  { value: 'COMPLETED', label: t('defects.tabs.COMPLETED') },
                ]}
              />
              <DefectList
                key={status}
                craftList={craftList}
                status={status}
                filterStore={filterStore}
              >
                <DefectFilterChips filterStore={filterStore} sides={listOccupiedSides(craftList)} />
              </DefectList>
            </>
          );
        }}
      </QueryView>
      <Fab icon="file-document-outline" label={t('reports.generate')} onPress={openReportOptions} />
    </Screen>
  );
}
