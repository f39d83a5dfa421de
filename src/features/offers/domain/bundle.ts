import type {
  BundleOffer,
  OfferBundle,
  OfferChart,
  Reward,
  SailingDetails,
} from '../../../core/api/types';

export interface IndexedOffer extends BundleOffer {
  rewardsBySailingId: ReadonlyMap<string, Reward>;
}

/** An `OfferBundle` with the indexes that screens need. */
export interface Bundle {
  code: string;
  chart: OfferChart | null;
  /** From the top tier down. */
  offers: IndexedOffer[];
  offersByCode: ReadonlyMap<string, IndexedOffer>;
  /** By sail date, then id. */
  sailings: SailingDetails[];
  sailingsById: ReadonlyMap<string, SailingDetails>;
}

function indexOffer(offer: BundleOffer): IndexedOffer {
  const rewardsBySailingId = new Map<string, Reward>();
  for (const { sailingIds, ...reward } of offer.rewards) {
    for (const sailingId of sailingIds) {
      rewardsBySailingId.set(sailingId, reward);
    }
  }
  return { ...offer, rewardsBySailingId };
}

export function indexBundle(bundle: OfferBundle): Bundle {
  const offers = bundle.offers.map(indexOffer);
  return {
    ...bundle,
    offers,
    offersByCode: new Map(offers.map((offer) => [offer.code, offer])),
    sailingsById: new Map(bundle.sailings.map((sailing) => [sailing.id, sailing])),
  };
}

/** Only a complete list proves that a sailing is not offered. */
export function isListComplete(offer: BundleOffer): boolean {
  return offer.sailingCount !== null && !offer.isPartial;
}
