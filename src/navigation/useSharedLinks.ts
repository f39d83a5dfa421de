import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';

import { usePlayerStore } from '../features/player/application/PlayerProvider';
import { parseShareLink } from '../features/sailings/domain/shareLink';
import { openScreen } from './openScreen';
import { navigationRef } from './routes';

// A player store lasts one launch, while this hook mounts again after each crash recovery.
const storesWithInitialUrlRead = new WeakSet<object>();

function openLink(url: string | null): void {
  const sailingId = url ? parseShareLink(url) : null;
  if (sailingId !== null && navigationRef.isReady()) {
    openScreen('SharedSailing', { sailingId }, 'navigate');
  }
}

/** React Navigation's `linking` is not used, because it drops an initial URL that takes over 150 ms. */
export function useSharedLinks(): void {
  const playerStore = usePlayerStore();
  useEffect(() => {
    if (!storesWithInitialUrlRead.has(playerStore)) {
      storesWithInitialUrlRead.add(playerStore);
      void getInitialURL().then(openLink);
    }
    const subscription = addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [playerStore]);
}
