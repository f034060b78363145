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
import { createQueryClient } from './src/hooks/queryClient';
import { LocalDayProvider } from './src/hooks/useLocalDay';
import { RemindersProvider } from './src/hooks/useReminders';
import { ServicesContext } from './src/hooks/useServices';
import { useStartup, type StartupResult } from './src/hooks/useStartup';
import { StoresContext } from './src/hooks/useStores';
import { i18n } from './src/i18n/i18n';
import { AppNavigator } from './src/navigation/AppNavigator';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';
import { ThemeProvider } from './src/theme/ThemeProvider';
import type { Appearance, PlatformServices } from './src/types/platform';

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.logger));
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <Startup services={services} />
        </QueryClientProvider>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}

function Startup({ services }: AppProps): ReactNode {
  const { data, error, refetch } = useStartup(services);
  if (data) {
    return <StartedApp {...data} />;
  }
  return (
    <ThemedRoot appearance="SYSTEM">
      {error && <ErrorState error={error} onRetry={refetch} />}
    </ThemedRoot>
  );
}

function StartedApp({ services, stores }: StartupResult): ReactNode {
  const appearance = useStore(stores.preferences, preferences => preferences.appearance);

  useEffect(() => services.applyAppearance(appearance), [services, appearance]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <LocalDayProvider>
          <ThemedRoot appearance={appearance}>
            <ErrorBoundary
              fallbackRender={({ error, resetErrorBoundary }) => (
                <ErrorState error={error} onRetry={resetErrorBoundary} />
              )}
              onError={error => services.logger.logError('render', error)}
            >
              <DialogBackground>
                <ConfirmProvider onConfirm={() => services.haptics.triggerFeedback('warning')}>
                  <RemindersProvider>
                    <AppNavigator />
                  </RemindersProvider>
                </ConfirmProvider>
              </DialogBackground>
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
