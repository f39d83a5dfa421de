import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT_ASSETS } from './components/display/Icon';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { CurrentTimeProvider } from './core/dates/CurrentTimeProvider';
import type { Services } from './core/services/Services';
import { ServicesContext, useServices } from './core/services/ServicesContext';
import { CatalogProvider } from './features/offers/application/CatalogProvider';
import {
  PlayerProvider,
  usePlayerData,
  usePlayerState,
} from './features/player/application/PlayerProvider';
import { ReminderProvider } from './features/reminders/application/ReminderProvider';
import { AppShell } from './navigation/AppShell';
import { CrashScreen } from './screens/player/CrashScreen';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <CurrentTimeProvider>
            <PlayerProvider>
              <CatalogProvider>
                <ReminderProvider>
                  <StartupGate />
                </ReminderProvider>
              </CatalogProvider>
            </PlayerProvider>
          </CurrentTimeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen until fonts and player data are read. It waits for no request. */
function StartupGate(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isPlayerDataLoading = usePlayerState((state) => state.loadStatus === 'loading');
  const themePreference = usePlayerData((data) => data.settings.theme);
  const { setNativeColorScheme } = useServices();
  const isReady = (areFontsLoaded || fontError !== null) && !isPlayerDataLoading;

  useEffect(
    () => setNativeColorScheme(themePreference === 'system' ? 'unspecified' : themePreference),
    [setNativeColorScheme, themePreference],
  );

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return (
    isReady && (
      <ThemeProvider preference={themePreference}>
        <ErrorBoundary renderFallback={(onRestart) => <CrashScreen onRestart={onRestart} />}>
          <AppShell />
        </ErrorBoundary>
      </ThemeProvider>
    )
  );
}
