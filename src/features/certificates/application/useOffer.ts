import { useEffect } from 'react';

import { useOfferBundle } from '../../offers/application/useCatalogResources';
import type { Bundle, IndexedOffer } from '../../offers/domain/bundle';
import type { Resource } from '../../offers/domain/resourceState';
import { useUpdatePlayerData } from '../../player/application/PlayerProvider';
import type { Certificate } from '../domain/certificate';
import { updateCertificate } from '../domain/certificateUpdates';

export interface OfferLookup {
  bundle: Resource<Bundle>;
  /** Null while the code is unresolved. */
  offer: IndexedOffer | null;
}

export function useOffer(offerCode: string): OfferLookup {
  const bundle = useOfferBundle(offerCode);
  return { bundle, offer: bundle.data?.offersByCode.get(offerCode) ?? null };
}

/** Also stores the month and the tier of a code that resolves only after it was saved. */
export function useCertificateOffer({ id, offerCode, tierCode }: Certificate): OfferLookup {
  const lookup = useOffer(offerCode);
  const updateData = useUpdatePlayerData();
  const { offer } = lookup;

  useEffect(() => {
    if (tierCode === null && offer?.tierCode) {
      const changes = { month: offer.month, tierCode: offer.tierCode };
      void updateData((data) => updateCertificate(data, id, changes));
    }
  }, [id, tierCode, offer, updateData]);

  return lookup;
}
