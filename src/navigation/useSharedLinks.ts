import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { parseShareLink } from '../features/sailings/domain/shareLink';
import { navigationRef } from './routes';

function openLink(url: string | null): void {
  const sailingId = url ? parseShareLink(url) : null;
  if (sailingId !== null && navigationRef.isReady()) {
    navigationRef.navigate('SharedSailing', { sailingId });
  }
}

/** React Navigation's `linking` is not used, because it drops an initial URL that takes over 150 ms. */
export function useSharedLinks(): void {
  useEffect(() => {
    void getInitialURL().then(openLink);
    const subscription = addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, []);
}
