import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/controls/OverflowMenu';
import { CollapsingHeader } from '../../components/layout/CollapsingHeader';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../routes';
import { GearMatrixView } from './components/GearMatrixView';

export function GearMatrixScreen({
  navigation,
  route: { params },
}: ScreenProps<'GearMatrix'>): ReactNode {
  const { t } = useTranslation();
  const starterItem = {
    icon: 'playlist-plus',
    label: t('gear.starter.title'),
    onPress: () => navigation.navigate('StarterList', params),
  } as const;
  return (
    <Screen
      title={t('gear.title')}
      actions={<OverflowMenu label={t('home.menu')} items={[starterItem]} />}
    >
      <CollapsingHeader>
        <GearMatrixView vesselKey={params.vesselKey} />
      </CollapsingHeader>
    </Screen>
  );
}
