import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ConfirmProvider } from './src/components/feedback/ConfirmProvider';
import { DialogBackground } from './src/components/feedback/Dialog';
import { ErrorState } from './src/components/feedback/ErrorState';
import { ToastHost } from './src/components/feedback/Toast';
import { hasErrorCode } from './src/domain/errors';
import { createQueryClient } from './src/hooks/queryClient';
import { LocalDayProvider } from './src/hooks/useLocalDay';
import { useMaintenance } from './src/hooks/useRecovery';
import { RemindersProvider } from './src/hooks/useReminders';
import { ServicesContext } from './src/hooks/useServices';
import { useStartup, type StartupResult } from './src/hooks/useStartup';
import { StoresContext } from './src/hooks/useStores';
import { i18n } from './src/i18n/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { RecoveryScreen } from './src/screens/recovery/RecoveryScreen';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';
import { ThemeProvider } from './src/theme/ThemeProvider';
import type { Appearance, PlatformServices } from './src/types/platform';

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <QueryProvider key={launchCount} services={services}>
          <Startup services={services} onRestart={() => setLaunchCount(launchCount + 1)} />
        </QueryProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

function QueryProvider({ services, children }: PropsWithChildren<AppProps>): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.logger));
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function Startup({ services, onRestart }: AppProps & { onRestart(): void }): ReactNode {
  const [isDamageReported, setIsDamageReported] = useState(false);
  const reportDamage = (): void => setIsDamageReported(true);
  const { data, error, refetch } = useStartup(services, reportDamage);

  if (isDamageReported || hasErrorCode(error, 'DATABASE_DAMAGED')) {
    return (
      <ThemedRoot appearance={data?.stores.preferences.getState().appearance ?? 'SYSTEM'}>
        <DialogHost services={services}>
          <RecoveryScreen platform={services} onRecovered={onRestart} />
        </DialogHost>
      </ThemedRoot>
    );
  }
  if (data) {
    return <StartedApp {...data} onDatabaseDamaged={reportDamage} />;
  }
  return (
    <ThemedRoot appearance="SYSTEM">
      {error && <ErrorState error={error} onRetry={refetch} />}
    </ThemedRoot>
  );
}

function DialogHost({ services, children }: PropsWithChildren<AppProps>): ReactNode {
  return (
    <DialogBackground>
      <ConfirmProvider onConfirm={() => services.haptics.triggerFeedback('warning')}>
        {children}
      </ConfirmProvider>
    </DialogBackground>
  );
}

/** Renders nothing. It is a component because `useMaintenance` needs the providers. */
function Maintenance({ onDatabaseDamaged }: { onDatabaseDamaged(): void }): ReactNode {
  useMaintenance(onDatabaseDamaged);
  return null;
}

function StartedApp({
  services,
  stores,
  onDatabaseDamaged,
}: StartupResult & { onDatabaseDamaged(): void }): ReactNode {
  const appearance = useStore(stores.preferences, preferences => preferences.appearance);

  useEffect(() => services.applyAppearance(appearance), [services, appearance]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <LocalDayProvider>
          <Maintenance onDatabaseDamaged={onDatabaseDamaged} />
          <ThemedRoot appearance={appearance}>
            <ErrorBoundary
              fallbackRender={({ error, resetErrorBoundary }) => (
                <ErrorState error={error} onRetry={resetErrorBoundary} />
              )}
              onError={error => services.logger.logError('render', error)}
            >
              <DialogHost services={services}>
                <RemindersProvider>
                  <AppNavigator />
                </RemindersProvider>
              </DialogHost>
            </ErrorBoundary>
            <ToastHost />
          </ThemedRoot>
        </LocalDayProvider>
      </StoresContext>
    </ServicesContext>
  );
}

function ThemedRoot({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>): ReactNode {
  const isSystemDark = useColorScheme() === 'dark';
  const isDark = appearance === 'SYSTEM' ? isSystemDark : appearance === 'DARK';
  const backgroundColor = (isDark ? DARK_COLORS : LIGHT_COLORS).page;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeProvider isDark={isDark}>{children}</ThemeProvider>
    </GestureHandlerRootView>
  );
}
