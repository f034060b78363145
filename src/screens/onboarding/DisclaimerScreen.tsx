import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Layout';
import { LightStatusBar, ScreenFrame } from '../../components/layout/Screen';
import { useSidePadding } from '../../components/layout/ScreenContent';
import { ListRow } from '../../components/lists/ListRow';
import { useAction } from '../../hooks/useAction';
import { useUpdateSettings } from '../../hooks/useSettings';
import { BannerTheme, useColors } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { SupportToolNotice } from '../shared/SupportToolNotice';
import { DavitIllustration } from './DavitIllustration';

function StatusBarBackground(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().top, backgroundColor: useColors().page }} />;
}

export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sidePadding = useSidePadding();
  const updateSettings = useUpdateSettings();
  const { runTask, isPending } = useAction();

  return (
    <ScreenFrame>
      <LightStatusBar />
      <BannerTheme>
        <StatusBarBackground />
      </BannerTheme>
      <ScrollView
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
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
          {/* The button follows the notice, so a short screen cannot show it without the notice. */}
          <View style={styles.action}>
            <Button
              label={t('onboarding.accept')}
              isBusy={isPending}
              onPress={() => runTask(() => updateSettings({ disclaimerAccepted: true }))}
            />
          </View>
        </Column>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: 'auto', paddingTop: SPACING.sm },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZE.contentMaxWidth,
    alignSelf: 'center',
    paddingVertical: SPACING.lg,
  },
  features: { paddingHorizontal: SPACING.sm },
});
