import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { UnsavedChangesBanner } from '../../components/player/UnsavedChangesBanner';
import { useTheme } from '../../theme/ThemeProvider';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Screen header={<TabHeader title="Tierline" />}>
        <EmptyState
          icon="help-buoy"
          title="Something went wrong"
          message="Your cruises, logs and certificates are safe on this phone. If this keeps happening, check for an update."
        >
          <Button label="Restart Tierline" icon="refresh" onPress={onRestart} />
        </EmptyState>
      </Screen>
      <UnsavedChangesBanner />
    </>
  );
}
