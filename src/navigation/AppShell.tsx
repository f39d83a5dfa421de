import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState, type ReactNode } from 'react';

import { ConfettiHost } from '../components/feedback/Confetti';
import { DialogProvider } from '../components/feedback/Dialog';
import { OverlayHost } from '../components/feedback/Overlay';
import { ToastHost } from '../components/feedback/Toast';
import { UnsavedChangesBanner } from '../components/player/UnsavedChangesBanner';
import { usePlayerState } from '../features/player/application/PlayerProvider';
import { RecoveryScreen } from '../screens/player/RecoveryScreen';
import { useTheme } from '../theme/ThemeProvider';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';
import { navigationRef } from './routes';

/** The navigator, or the recovery screen, with the layers that are drawn above it. */
export function AppShell(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const isPlayerDataReady = usePlayerState((state) => state.loadStatus === 'ready');
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsNavigationReady(true)}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <OverlayHost>
        <DialogProvider>
          {isPlayerDataReady ? <RootNavigator /> : <RecoveryScreen />}
          {isNavigationReady && <BackgroundTasks />}
          <UnsavedChangesBanner />
        </DialogProvider>
      </OverlayHost>
      <ConfettiHost />
      <ToastHost />
    </NavigationContainer>
  );
}
