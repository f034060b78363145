import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Screen } from '../../components/layout/Screen';
import { deviceNameSchema } from '../../domain/backup/backupForms';
import { useDeviceName, useRenameDevice } from '../../hooks/useBackup';
import { SingleFieldForm } from '../shared/SingleFieldForm';

export function DeviceNameFormScreen(): ReactNode {
  const { t } = useTranslation();
  const renameDevice = useRenameDevice();
  return (
    <Screen title={t('backup.deviceName.title')} backIcon="close">
      <QueryView query={useDeviceName()}>
        {deviceName => (
          <SingleFieldForm
            label={t('common.name')}
            hint={t('backup.deviceName.hint')}
            schema={deviceNameSchema}
            initialText={deviceName}
            onSave={renameDevice}
          />
        )}
      </QueryView>
    </Screen>
  );
}
