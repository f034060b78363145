import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsingHeader } from '../../components/layout/CollapsingHeader';
import { Screen } from '../../components/layout/Screen';
import type { ScreenProps } from '../routes';
import { GearMatrixView } from './components/GearMatrixView';

export function GearMatrixScreen({ route }: ScreenProps<'GearMatrix'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('gear.title')}>
      <CollapsingHeader>
        <GearMatrixView vesselKey={route.params.vesselKey} />
      </CollapsingHeader>
    </Screen>
  );
}
