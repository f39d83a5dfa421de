import { useEffect } from 'react';

import type { Bundle } from '../../offers/domain/bundle';
import { useUpdatePlayerData } from '../../player/application/PlayerProvider';
import type { Cruise } from '../domain/cruise';
import { updateCruise } from '../domain/cruiseUpdates';

/** Copies the region from the matching catalog sailing, so that lists need no bundle to illustrate a cruise. */
export function useStoreCruiseRegion(
  { id, shipId, sailDate, region }: Cruise,
  bundle: Bundle | null,
): void {
  const updateData = useUpdatePlayerData();
  const catalogRegion = bundle?.sailingsById.get(`${shipId}-${sailDate}`)?.region;

  useEffect(() => {
    if (region === null && catalogRegion !== undefined) {
      void updateData((data) => updateCruise(data, id, { region: catalogRegion }));
    }
  }, [id, region, catalogRegion, updateData]);
}
