import { useEffect, useState } from 'react';

import { isNotFoundError } from '../../../core/api/httpClient';
import type { Sailing } from '../../../core/api/types';
import { useServices } from '../../../core/services/ServicesContext';
import {
  useRevalidationCount,
  useStoredBundles,
} from '../../offers/application/useCatalogResources';
import { useStoredBundleCodes, useStoredFiles } from '../../offers/application/useStoredFiles';
import {
  INITIAL_RESOURCE_STATE,
  type Resource,
  type ResourceState,
} from '../../offers/domain/resourceState';
import { getBundleFileName } from '../../offers/domain/storedFileName';
import { usePlayerStore } from '../../player/application/PlayerProvider';
import { createSnapshot, findSavedSailing } from '../domain/savedSailingUpdates';
import { fetchSailing } from '../infrastructure/sailingApi';

type StoredSailing = Pick<ResourceState<Sailing>, 'data' | 'fetchedAtMs'>;

function useStoredSailing(sailingId: string): StoredSailing {
  const playerStore = usePlayerStore();
  // Read once, so that the sailing stays on screen if the player removes it from Saved.
  const [savedSailing] = useState(() => findSavedSailing(playerStore.getState().data, sailingId));
  const storedFiles = useStoredFiles();
  const storedBundleCodes = useStoredBundleCodes();
  const bundles = useStoredBundles(savedSailing ? [] : storedBundleCodes);

  if (savedSailing) {
    return { data: savedSailing.snapshot, fetchedAtMs: Date.parse(savedSailing.savedAt) };
  }
  for (const bundle of bundles) {
    const sailing = bundle.sailingsById.get(sailingId);
    if (sailing) {
      const file = storedFiles?.find(({ name }) => name === getBundleFileName(bundle.code));
      return { data: createSnapshot(sailing, bundles), fetchedAtMs: file?.fetchedAtMs ?? null };
    }
  }
  return { data: null, fetchedAtMs: null };
}

/** The phone's copy at once, then the server's. Remount the caller when `sailingId` changes. */
export function useSharedSailing(sailingId: string): Resource<Sailing> {
  const { httpClient, clock } = useServices();
  const storedSailing = useStoredSailing(sailingId);
  const revalidationCount = useRevalidationCount();
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState<ResourceState<Sailing>>(INITIAL_RESOURCE_STATE);

  useEffect(() => {
    const abortController = new AbortController();
    let isCurrentRequest = true;
    const finishRequest = (changes: Partial<ResourceState<Sailing>>): void => {
      if (isCurrentRequest) {
        setState((previousState) => ({ ...previousState, ...changes, isRequestPending: false }));
      }
    };
    fetchSailing(httpClient, sailingId, abortController).then(
      (data) => finishRequest({ data, fetchedAtMs: clock.getNow().getTime(), error: null }),
      (error) => finishRequest({ error: isNotFoundError(error) ? 'notFound' : 'unreachable' }),
    );
    return () => {
      isCurrentRequest = false;
      abortController.abort();
    };
  }, [httpClient, clock, sailingId, revalidationCount, retryCount]);

  const retry = (): void => {
    setState({ ...state, isRequestPending: true });
    setRetryCount(retryCount + 1);
  };
  return { ...state, ...(state.data ? null : storedSailing), retry };
}
