import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../../components/controls/OverflowMenu';

export function HomeMenu({ vesselKey }: { vesselKey: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OverflowMenu
      label={t('home.menu')}
      items={[
        {
          label: t('checklists.title'),
          icon: 'clipboard-text-outline',
          onPress: () => navigation.navigate('Checklists'),
        },
        {
          label: t('backup.title'),
          icon: 'backup-restore',
          onPress: () => navigation.navigate('Backup'),
        },
        {
          label: t('settings.title'),
          icon: 'cog-outline',
          onPress: () => navigation.navigate('Settings'),
        },
        ...(vesselKey === undefined
          ? []
          : [
              {
                label: t('craft.renameVessel.action'),
                icon: 'ferry' as const,
                onPress: () => navigation.navigate('RenameVessel', { vesselKey }),
              },
            ]),
      ]}
    />
  );
}
