import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/metrics';

/** The distance from the window's bottom edge to a footer button or the tab bar. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Padding for scrolling content that keeps its end above the tab bar and the home indicator. */
export function useContentPadding(): { paddingHorizontal: number; paddingBottom: number } {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.screen,
    paddingBottom: useBottomInset() + (isInTab ? sizes.tabBar : 0) + spacing.screen,
  };
}
