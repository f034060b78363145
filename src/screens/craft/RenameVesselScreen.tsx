import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { buildVesselRenameSchema } from '../../domain/craft/craftForm';
import { getVesselKey, listVesselCraftNames } from '../../domain/craft/vessels';
import { useAllCraft, useRenameVessel } from '../../hooks/useCraft';
import { useShowVessel } from '../../hooks/useShowVessel';
import type { Craft } from '../../types/entities';
import type { ScreenProps } from '../routes';
import { SingleFieldForm } from '../shared/SingleFieldForm';

interface RenameVesselFormProps {
  vesselKey: string;
  allCraft: Craft[];
}

function RenameVesselForm({ vesselKey, allCraft }: RenameVesselFormProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const renameVessel = useRenameVessel();
  const showVessel = useShowVessel();

  /** The name of another vessel joins the two, which a second rename cannot undo. */
  async function confirmJoin(vesselName: string): Promise<boolean> {
    const count = listVesselCraftNames(allCraft, vesselName).length;
    if (count === 0 || getVesselKey({ vesselName }) === vesselKey) {
      return true;
    }
    return requestConfirmation({
      title: t('craft.renameVessel.joinQuestion', { vesselName }),
      body: t('craft.renameVessel.joinBody', { count }),
      confirmLabel: t('craft.renameVessel.join'),
    });
  }

  async function saveName(vesselName: string): Promise<void> {
    await renameVessel(vesselKey, vesselName);
    showVessel(getVesselKey({ vesselName }));
  }

  return (
    <SingleFieldForm
      label={t('craft.form.vesselName')}
      schema={buildVesselRenameSchema(allCraft, vesselKey)}
      initialText={allCraft.find(craft => getVesselKey(craft) === vesselKey)?.vesselName ?? ''}
      confirmSave={confirmJoin}
      onSave={saveName}
    />
  );
}

export function RenameVesselScreen({ route }: ScreenProps<'RenameVessel'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('craft.renameVessel.action')} backIcon="close">
      <QueryView query={useAllCraft()}>
        {allCraft => <RenameVesselForm vesselKey={route.params.vesselKey} allCraft={allCraft} />}
      </QueryView>
    </Screen>
  );
}
