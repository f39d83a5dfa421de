import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** `handler` returns true if it consumed the press, which then does not reach the navigator. */
export function useAndroidBack(handler: () => boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  }, [handler]);
}
