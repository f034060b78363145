import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { SectionHeading } from '../../components/layout/SectionHeading';
import { LinkRow } from '../../components/lists/ListRow';
import { useDepartments } from '../../hooks/useDepartments';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { ScreenProps } from '../routes';
import { AppearanceRow } from './components/AppearanceRow';
import { ReminderBanner } from './components/ReminderBanner';
import { ReminderTimeRow } from './components/ReminderTimeRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const { data: departments = [] } = useDepartments();
  const departmentNames = departments.map(({ name }) => name).join(', ');

  return (
    <Screen title={t('settings.title')}>
      <QueryView query={useSettings()}>
        {settings => (
          <ScreenContent>
            <ReminderBanner />
            <SectionHeading title={t('settings.reminders')} />
            <ListCard>
              <ReminderTimeRow settings={settings} />
              <LinkRow
                icon="clock-alert-outline"
                title={t('settings.expiryWarning')}
                subtitle={t('settings.daysBefore', { count: settings.expiryWarnDays })}
                onPress={() => navigation.navigate('ExpiryWarning')}
              />
            </ListCard>
            <SectionHeading title={t('settings.onBoard')} />
            <ListCard>
              <LinkRow
                icon="ferry"
                title={t('settings.defaultVessel')}
                subtitle={settings.defaultVessel || t('settings.notSet')}
                onPress={() => navigation.navigate('DefaultVessel')}
              />
              <LinkRow
                icon="account-group-outline"
                title={t('departments.title')}
                subtitle={departmentNames}
                onPress={() => navigation.navigate('Departments')}
              />
              <LinkRow
                icon="format-list-checks"
                title={t('inspections.checks.title')}
                subtitle={t('settings.checksHint')}
                onPress={() => navigation.navigate('CheckItems')}
              />
            </ListCard>
            <SectionHeading title={t('settings.app')} />
            <ListCard>
              <AppearanceRow />
              <LinkRow
                icon="information-outline"
                title={t('settings.about')}
                subtitle={t('settings.aboutHint', { version: deviceInfo.getAppVersion() })}
                onPress={() => navigation.navigate('About')}
              />
            </ListCard>
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}
