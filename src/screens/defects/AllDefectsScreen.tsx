import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { TabBar } from '../../components/controls/TabBar';
import { CraftChoiceDialog } from '../../components/craft/CraftChoiceDialog';
import { QueryView } from '../../components/feedback/QueryView';
import { EqualColumns } from '../../components/layout/EqualColumns';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenContent';
import { listOccupiedSides } from '../../domain/craft/craftForm';
import { useVesselCraft } from '../../hooks/useCraft';
import { useDefectTabs } from '../../hooks/useDefectTabs';
import type { Craft, DefectStatus } from '../../types/entities';
import type { ScreenProps } from '../routes';
import { DefectFilterChips } from './components/DefectFilterChips';
import { DefectList } from './components/DefectList';

interface VesselDefectsProps {
  vesselKey: string;
  craftList: Craft[];
}

function VesselDefects({ vesselKey, craftList }: VesselDefectsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<DefectStatus>('ACTIVE');
  const [isChoosingCraft, setIsChoosingCraft] = useState(false);
  const { filterStore, segments } = useDefectTabs(craftList, setStatus);

  function openReportOptions(): void {
    navigation.navigate('ReportOptions', {
      vesselKey,
      workList: { status, filter: filterStore.getState() },
    });
  }

  function openDefectForm(craftId: string): void {
    setIsChoosingCraft(false);
    navigation.navigate('DefectForm', { craftId });
  }

  function addDefect(): void {
    if (craftList.length === 1) {
      openDefectForm(craftList[0].id);
    } else {
      setIsChoosingCraft(true);
    }
  }

  return (
    <>
      <TabBar<DefectStatus> value={status} onChange={setStatus} segments={segments} />
      <DefectList key={status} craftList={craftList} status={status} filterStore={filterStore}>
        <DefectFilterChips filterStore={filterStore} sides={listOccupiedSides(craftList)} />
      </DefectList>
      <ScreenFooter>
        <EqualColumns>
          <Button variant="outlined" icon="plus" label={t('defects.add')} onPress={addDefect} />
          <Button label={t('reports.generate')} onPress={openReportOptions} />
        </EqualColumns>
      </ScreenFooter>
      {isChoosingCraft && (
        <CraftChoiceDialog
          title={t('defects.chooseCraft')}
          craftList={craftList}
          onChoose={openDefectForm}
          onCancel={() => setIsChoosingCraft(false)}
        />
      )}
    </>
  );
}

export function AllDefectsScreen({ route }: ScreenProps<'AllDefects'>): ReactNode {
  const { t } = useTranslation();
  const { vesselKey } = route.params;
  return (
    <Screen title={t('defects.allTitle')}>
      <QueryView query={useVesselCraft(vesselKey)}>
        {craftList => <VesselDefects vesselKey={vesselKey} craftList={craftList} />}
      </QueryView>
    </Screen>
  );
}
