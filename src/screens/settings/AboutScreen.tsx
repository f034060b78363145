import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Caption, Text } from '../../components/content/Text';
import { CraftMark } from '../../components/craft/CraftMark';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Layout';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { SupportToolNotice } from '../shared/SupportToolNotice';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <Screen title={t('settings.about')}>
      <ScreenContent>
        <Column gap="xs" align="center" style={styles.identity}>
          <CraftMark type="LIFEBOAT" width={120} background="page" />
          <Text variant="display">{t('common.appName')}</Text>
          <Text color="secondaryText" align="center">
            {t('onboarding.subtitle')}
          </Text>
          <Caption>{t('settings.version', { version: deviceInfo.getAppVersion() })}</Caption>
        </Column>
        <SupportToolNotice />
        <Card title={t('settings.privacyTitle')}>
          <Text color="secondaryText">{t('settings.privacyBody')}</Text>
        </Card>
        <Card title={t('settings.onlyBackupTitle')}>
          <Text color="secondaryText">{t('settings.onlyBackupBody')}</Text>
        </Card>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.md },
});
