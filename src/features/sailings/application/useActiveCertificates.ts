import { useShallow } from 'zustand/react/shallow';

import { useToday } from '../../../core/dates/CurrentTimeProvider';
import { filterActiveCertificates, type Certificate } from '../../certificates/domain/certificate';
import { useChartList, useStoredBundles } from '../../offers/application/useCatalogResources';
import type { Bundle } from '../../offers/domain/bundle';
import { getBundleCode } from '../../offers/domain/offerCode';
import { usePlayerData } from '../../player/application/PlayerProvider';

export function useActiveCertificates(): Certificate[] {
  const today = useToday();
  return usePlayerData(useShallow((data) => filterActiveCertificates(data.certificates, today)));
}

/** Sends no bundle request, because the app prefetches the bundle of each active certificate. */
export function useCertificateBundles(activeCertificates: Certificate[]): Bundle[] {
  const charts = useChartList().data ?? [];
  return useStoredBundles(
    activeCertificates.map(({ offerCode }) => getBundleCode(offerCode, charts)),
  );
}
