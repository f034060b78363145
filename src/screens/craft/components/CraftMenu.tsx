import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';
import { getVesselKey } from '../../../domain/craft/vessels';
import type { Craft } from '../../../types/entities';

export function CraftMenu({ craft }: { craft: Craft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const craftId = craft.id;
  const vesselKey = getVesselKey(craft);
  return (
    <OverflowMenu
      label={t('home.menu')}
      items={[
        {
          label: t('inspections.round.new'),
          icon: 'play',
          onPress: () => navigation.navigate('NewRound', { vesselKey, craftId }),
        },
        {
          label: t('inspections.history.title'),
          icon: 'history',
          onPress: () => navigation.navigate('InspectionHistory', { craftId }),
        },
        {
          label: t('gear.starter.title'),
          icon: 'playlist-plus',
          onPress: () => navigation.navigate('StarterList', { vesselKey }),
        },
        {
          label: t('craft.copy.action'),
          icon: 'content-copy',
          onPress: () => navigation.navigate('CopyCraft', { craftId }),
        },
      ]}
    />
  );
}
