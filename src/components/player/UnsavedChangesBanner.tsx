import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayerState } from '../../features/player/application/PlayerProvider';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { Banner } from '../feedback/Banner';
import { useBottomInset } from '../layout/useContentPadding';

/** Stays below every screen from a failed write until a write succeeds. */
export function UnsavedChangesBanner(): ReactNode {
  const hasUnsavedChanges = usePlayerState((state) => state.hasUnsavedChanges);
  const saveData = usePlayerState((state) => state.saveData);
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  if (!hasUnsavedChanges) {
    return null;
  }
  return (
    <View
      role="alert"
      style={{
        paddingHorizontal: spacing.screen,
        paddingBottom: bottomInset,
        backgroundColor: colors.background,
      }}
    >
      <Banner
        tone="error"
        icon="alert-circle"
        title="Your last change isn’t saved"
        message="Free up some space on this phone, then retry before you close the app."
        action={{ label: 'Retry', onPress: () => void saveData() }}
      />
    </View>
  );
}
