import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { LightStatusBar, ScreenFrame } from '../../components/Screen';
import { ScreenFooter, useSidePadding } from '../../components/ScreenContent';
import { useAction } from '../../hooks/useAction';
import { useUpdateSettings } from '../../hooks/useSettings';
import { BannerTheme } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { SupportToolNotice } from '../shared/SupportToolNotice';
import { DavitIllustration } from './DavitIllustration';

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const sidePadding = useSidePadding();
  const updateSettings = useUpdateSettings();
  const { runTask, isPending } = useAction();

  return (
    <ScreenFrame>
      <LightStatusBar />
      <ScrollView bounces={false}>
        <BannerTheme>
          <DavitIllustration />
        </BannerTheme>
        <Column gap="md" style={[styles.content, sidePadding]}>
          <Column style={styles.features}>
            <ListRow
              icon="airplane-check"
              title={t('onboarding.offlineTitle')}
              subtitle={t('onboarding.offlineBody')}
            />
            <Divider bold />
            <ListRow
              icon="cellphone-lock"
              title={t('onboarding.privateTitle')}
              subtitle={t('onboarding.privateBody')}
            />
          </Column>
          <SupportToolNotice />
        </Column>
      </ScrollView>
      <ScreenFooter>
        <Button
          label={t('onboarding.accept')}
          isBusy={isPending}
          onPress={() => runTask(() => updateSettings({ disclaimerAccepted: true }))}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    alignSelf: 'center',
    paddingVertical: SPACING.lg,
  },
  features: { paddingHorizontal: SPACING.sm },
});
