import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { deviceNameFormSchema } from '../../domain/backup/backupForms';
import { useDeviceName, useRenameDevice } from '../../hooks/useBackup';
import { useFormScreen } from '../../hooks/useFormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FormContent } from '../shared/FormContent';

function DeviceNameForm({ deviceName }: { deviceName: string }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(deviceNameFormSchema, { deviceName });
  const formScreen = useFormScreen(form.formState.isDirty);
  const renameDevice = useRenameDevice();

  const submitForm = form.handleSubmit(async input => {
    await renameDevice(input.deviceName);
    formScreen.closeScreen(t('backup.deviceName.saved'));
  });

  return (
    <FormContent formScreen={formScreen} onSubmit={submitForm}>
      <Card>
        <FormTextField
          form={form}
          name="deviceName"
          label={t('common.name')}
          placeholder={t('backup.deviceName.placeholder')}
          hint={t('backup.deviceName.hint')}
          autoFocus
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => formScreen.runTask(submitForm)}
        />
      </Card>
    </FormContent>
  );
}

export function DeviceNameFormScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.deviceName.title')} backIcon="close">
      <QueryView query={useDeviceName()}>
        {deviceName => <DeviceNameForm deviceName={deviceName} />}
      </QueryView>
    </Screen>
  );
}
