import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsingHeader } from '../../components/CollapsingHeader';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../types/routes';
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
