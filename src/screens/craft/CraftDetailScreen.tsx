import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Fab } from '../../components/controls/Fab';
import { IconButton } from '../../components/controls/IconButton';
import { TabBar } from '../../components/controls/TabBar';
import { QueryView } from '../../components/feedback/QueryView';
import { CollapsingHeader } from '../../components/layout/CollapsingHeader';
import { LightStatusBar, ScreenFrame, ScreenHeader } from '../../components/layout/Screen';
import type { CraftOverview } from '../../domain/craft/craftOverview';
import { getVesselKey } from '../../domain/craft/vessels';
import { useCraftOverview } from '../../hooks/useCraft';
import { useDefectTabs } from '../../hooks/useDefectTabs';
import { BannerTheme } from '../../theme/ThemeProvider';
import type { DefectStatus } from '../../types/entities';
import { DefectList } from '../defects/components/DefectList';
import { GearMatrixView } from '../gear/components/GearMatrixView';
import type { ScreenProps } from '../routes';
import { CraftBanner } from './components/CraftBanner';
import { CraftMenu } from './components/CraftMenu';

type Tab = DefectStatus | 'GEAR';

interface CraftDetailProps {
  overview: CraftOverview;
  onCollapsedChange(isCollapsed: boolean): void;
}

function CraftDetail({ overview, onCollapsedChange }: CraftDetailProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<Tab>('ACTIVE');
  const { craft } = overview;
  const { filterStore, segments } = useDefectTabs([craft], setTab);
  const craftParams = { vesselKey: getVesselKey(craft), craftId: craft.id };

  const banner = (
    <BannerTheme>
      <CraftBanner overview={overview}>
        <Button
          icon="check"
          label={t('inspections.done')}
          onPress={() => navigation.navigate('NewInspection', craftParams)}
        />
        <Button
          variant="outlined"
          icon="file-document-outline"
          label={t('reports.generate')}
          onPress={() => navigation.navigate('ReportOptions', craftParams)}
        />
      </CraftBanner>
    </BannerTheme>
  );
  const tabBar = (
    <TabBar<Tab>
      value={tab}
      onChange={setTab}
      segments={[...segments, { value: 'GEAR', label: t('gear.title') }]}
    />
  );

  return (
    <CollapsingHeader
      // The gear table needs the whole height.
      banner={tab === 'GEAR' ? undefined : banner}
      pinned={tabBar}
      onCollapsedChange={onCollapsedChange}
    >
      {tab === 'GEAR' ? (
        <GearMatrixView {...craftParams} />
      ) : (
        <>
          <DefectList key={tab} craftList={[craft]} status={tab} filterStore={filterStore} />
          <Fab
            label={t('defects.add')}
            onPress={() => navigation.navigate('DefectForm', { craftId: craft.id })}
          />
        </>
      )}
    </CollapsingHeader>
  );
}

export function CraftDetailScreen({ navigation, route }: ScreenProps<'CraftDetail'>): ReactNode {
  const { t } = useTranslation();
  const { craftId } = route.params;
  const query = useCraftOverview(craftId);
  const [isBannerCollapsed, setIsBannerCollapsed] = useState(false);
  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('craft.edit')}
        onPress={() => navigation.navigate('CraftForm', { craftId })}
      />
      {query.data && <CraftMenu craft={query.data.craft} />}
    </>
  );

  return (
    <ScreenFrame>
      <LightStatusBar />
      <BannerTheme>
        <ScreenHeader
          title={isBannerCollapsed ? query.data?.craft.name : undefined}
          actions={actions}
        />
      </BannerTheme>
      <QueryView query={query}>
        {overview => <CraftDetail overview={overview} onCollapsedChange={setIsBannerCollapsed} />}
      </QueryView>
    </ScreenFrame>
  );
}
