import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { QueryView } from '../../components/feedback/QueryView';
import type { TextFieldProps } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { vesselNameSchema } from '../../domain/craft/craftForm';
import { expiryWarnDaysSchema } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { Settings } from '../../types/entities';
import { SingleFieldForm } from '../shared/SingleFieldForm';

interface SettingFormProps<Key extends keyof Settings> extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'inputMode'
> {
  title: string;
  settingKey: Key;
  schema: z.ZodType<Settings[Key], string>;
}

function SettingForm<Key extends keyof Settings>({
  title,
  settingKey,
  ...formProps
}: SettingFormProps<Key>): ReactNode {
  const updateSettings = useUpdateSettings();
  return (
    <Screen title={title} backIcon="close">
      <QueryView query={useSettings()}>
        {settings => (
          <SingleFieldForm
            initialText={String(settings[settingKey])}
            onSave={value => updateSettings({ [settingKey]: value })}
            {...formProps}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function ExpiryWarningScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingForm
      settingKey="expiryWarnDays"
      schema={expiryWarnDaysSchema}
      title={t('settings.expiryWarning')}
      label={t('settings.expiryWarnDays')}
      hint={t('settings.expiryWarnHint')}
      inputMode="numeric"
    />
  );
}

export function DefaultVesselScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingForm
      settingKey="defaultVessel"
      schema={vesselNameSchema}
      title={t('settings.defaultVessel')}
      label={t('craft.form.vesselName')}
      hint={t('settings.defaultVesselHint')}
    />
  );
}
