import { useWindowDimensions } from 'react-native';

/** True on the smallest phones, and when large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < 350;
}

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
