import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Text } from '../../components/content/Text';
import { Button } from '../../components/controls/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ProgressView } from '../../components/feedback/ProgressView';
import { Column } from '../../components/layout/Layout';
import type { RecoveryOptions } from '../../domain/recovery/recoveryViews';
import { getLocalDay } from '../../domain/time/localTime';
import { useRecoveryOptions } from '../../hooks/useRecovery';
import { useColors } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { PlatformServices } from '../../types/platform';
import { BackupProgressView } from '../backup/components/BackupProgressView';
import { AutomaticCopyCard } from './components/AutomaticCopyCard';
import { RecoveryLayout } from './components/RecoveryLayout';
import { useRecoveryActions } from './useRecoveryActions';

interface RecoveryScreenProps {
  platform: PlatformServices;
  /** Called once a sound database has replaced the damaged one. */
  onRecovered(): void;
}

function RecoveryChoices({
  platform,
  onRecovered,
  options: { copy, storedPhotoCount },
}: RecoveryScreenProps & { options: RecoveryOptions }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const actions = useRecoveryActions(platform, onRecovered);
  if (actions.progress) {
    return <BackupProgressView progress={actions.progress} />;
  }
  return (
    <RecoveryLayout
      actions={
        <>
          <ErrorNotice error={actions.error} />
          {copy && <Button label={t('recovery.useCopy')} onPress={() => actions.applyCopy(copy)} />}
          <Button
            variant={copy ? 'outlined' : 'filled'}
            label={t('recovery.restoreFile')}
            onPress={actions.restoreFile}
          />
          <Button
            variant="text"
            label={t('recovery.startEmpty')}
            onPress={() => actions.startEmpty(copy !== null)}
          />
        </>
      }
    >
      <Column gap="sm" align="center">
        <View style={[styles.picture, { backgroundColor: colors.status.warning.background }]}>
          <Icon name="database-alert-outline" size="xl" tone="warning" />
        </View>
        <Text role="heading" variant="headline" align="center">
          {t('recovery.title')}
        </Text>
        <Text color="secondaryText" align="center" style={styles.body}>
          {t('recovery.body', { count: storedPhotoCount })}
        </Text>
      </Column>
      <AutomaticCopyCard copy={copy} localDay={getLocalDay(platform.clock)} />
    </RecoveryLayout>
  );
}

/** Replaces the whole app while the database is damaged, so it uses no record query. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { data: options, error, refetch } = useRecoveryOptions(props.platform);
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return options ? (
    <RecoveryChoices {...props} options={options} />
  ) : (
    <ProgressView title={t('recovery.checking')} />
  );
}

const styles = StyleSheet.create({
  body: { maxWidth: 320 },
  picture: { padding: SPACING.xl, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
});
