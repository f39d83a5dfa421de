import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { OfferChartSummary, Program, Ship } from '../../../core/api/types';
import type { Bundle } from '../domain/bundle';
import { getBundleCode } from '../domain/offerCode';
import { INITIAL_RESOURCE_STATE, type Resource } from '../domain/resourceState';
import {
  chartListResource,
  getBundleResource,
  programResource,
  shipListResource,
  type CatalogResource,
} from '../infrastructure/catalogResources';
import { selectResourceState } from './Catalog';
import { useCatalog } from './CatalogProvider';

export function useRevalidationCount(): number {
  return useStore(useCatalog().store, (state) => state.revalidationCount);
}

function useResource<Data>(resource: CatalogResource<Data> | null): Resource<Data> {
  const catalog = useCatalog();
  const revalidationCount = useRevalidationCount();
  const state = useStore(catalog.store, (catalogState) =>
    resource ? selectResourceState(catalogState, resource) : INITIAL_RESOURCE_STATE,
  );

  useEffect(() => {
    if (resource) {
      void catalog.loadResource(resource);
    }
  }, [catalog, resource, revalidationCount]);

  return useMemo(
    () => ({ ...state, retry: () => void (resource && catalog.retryResource(resource)) }),
    [catalog, resource, state],
  );
}

export function useProgram(): Resource<Program> {
  return useResource(programResource);
}

export function useShips(): Resource<Ship[]> {
  return useResource(shipListResource);
}

/** Newest first. */
export function useChartList(): Resource<OfferChartSummary[]> {
  return useResource(chartListResource);
}

/** With a null code, the resource stays in its initial state. */
export function useBundle(bundleCode: string | null): Resource<Bundle> {
  return useResource(
    useMemo(() => (bundleCode === null ? null : getBundleResource(bundleCode)), [bundleCode]),
  );
}

/** The bundle that holds an offer. Until the chart list is known, this has that request's state. */
export function useOfferBundle(offerCode: string | null): Resource<Bundle> {
  const chartList = useChartList();
  const bundle = useBundle(
    offerCode !== null && chartList.data ? getBundleCode(offerCode, chartList.data) : null,
  );
  return chartList.data ? bundle : { ...chartList, data: null };
}

/** The bundles of `bundleCodes` that are on the phone. Sends no request. */
export function useStoredBundles(bundleCodes: string[]): Bundle[] {
  const catalog = useCatalog();
  const joinedCodes = [...new Set(bundleCodes)].join();
  const resources = useMemo(
    () => joinedCodes.split(',').filter(Boolean).map(getBundleResource),
    [joinedCodes],
  );

  useEffect(() => {
    resources.forEach((resource) => void catalog.readStoredResource(resource));
  }, [catalog, resources]);

  return useStore(
    catalog.store,
    useShallow((state) =>
      resources.flatMap((resource) => selectResourceState(state, resource).data ?? []),
    ),
  );
}
