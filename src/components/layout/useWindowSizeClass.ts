import { useWindowDimensions } from 'react-native';

/** True on the smallest phones, and when large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < 350;
}

/** True if large text leaves no room for a label beside a sentence. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 270;
}

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
