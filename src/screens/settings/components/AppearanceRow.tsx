import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/content/Icon';
import { RadioRow } from '../../../components/controls/ToggleRows';
import { Dialog } from '../../../components/feedback/Dialog';
import { DividedRows } from '../../../components/layout/Card';
import { LinkRow } from '../../../components/lists/ListRow';
import { usePreference, useStores } from '../../../hooks/useStores';
import { APPEARANCES, type Appearance } from '../../../types/platform';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  SYSTEM: 'cellphone',
  LIGHT: 'white-balance-sunny',
  DARK: 'weather-night',
};

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const currentAppearance = usePreference('appearance');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function selectAppearance(appearance: Appearance): void {
    setIsDialogOpen(false);
    preferences.setState({ appearance });
  }

  return (
    <>
      <LinkRow
        icon="theme-light-dark"
        title={t('settings.appearance')}
        subtitle={t(`settings.appearances.${currentAppearance}`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog title={t('settings.appearance')} onCancel={() => setIsDialogOpen(false)}>
          <DividedRows>
            {APPEARANCES.map(appearance => (
              <RadioRow
                key={appearance}
                icon={APPEARANCE_ICONS[appearance]}
                title={t(`settings.appearances.${appearance}`)}
                value={appearance === currentAppearance}
                onChange={() => selectAppearance(appearance)}
              />
            ))}
          </DividedRows>
        </Dialog>
      )}
    </>
  );
}
