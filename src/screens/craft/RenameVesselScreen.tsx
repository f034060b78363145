import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { buildVesselRenameSchema } from '../../domain/craft/craftForm';
import { getVesselKey } from '../../domain/craft/vessels';
import { useAllCraft, useRenameVessel } from '../../hooks/useCraft';
import { useShowVessel } from '../../hooks/useShowVessel';
import type { ScreenProps } from '../routes';
import { SingleFieldForm } from '../shared/SingleFieldForm';

export function RenameVesselScreen({ route }: ScreenProps<'RenameVessel'>): ReactNode {
  const { t } = useTranslation();
  const { vesselKey } = route.params;
  const renameVessel = useRenameVessel();
  const showVessel = useShowVessel();

  async function saveName(vesselName: string): Promise<void> {
    await renameVessel(vesselKey, vesselName);
    showVessel(getVesselKey({ vesselName }));
  }

  return (
    <Screen title={t('craft.renameVessel.action')} backIcon="close">
      <QueryView query={useAllCraft()}>
        {allCraft => (
          <SingleFieldForm
            label={t('craft.form.vesselName')}
            schema={buildVesselRenameSchema(allCraft, vesselKey)}
            initialText={
              allCraft.find(craft => getVesselKey(craft) === vesselKey)?.vesselName ?? ''
            }
            onSave={saveName}
          />
        )}
      </QueryView>
    </Screen>
  );
}
