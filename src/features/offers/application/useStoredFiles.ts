import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { StoredFile } from '../domain/eviction';
import { parseBundleFileName } from '../domain/storedFileName';
import { useCatalog } from './CatalogProvider';

/** Null until the directory has been listed. */
export function useStoredFiles(): StoredFile[] | null {
  return useStore(useCatalog().store, (state) => state.storedFiles);
}

export function useStoredBundleCodes(): string[] {
  return useStore(
    useCatalog().store,
    useShallow((state) =>
      (state.storedFiles ?? []).flatMap((file) => parseBundleFileName(file.name) ?? []),
    ),
  );
}
