import type { Sailing, SailingDetails } from '../../../core/api/types';
import type { Certificate } from '../../certificates/domain/certificate';
import { isListComplete, type Bundle } from '../../offers/domain/bundle';
import { findListings, listOffersAtOrBelow, type Listing } from './listing';
import { getRewardCabinRank } from './reward';

interface OfferAdvice {
  /** The offer to ask for. */
  listing: Listing;
  /** True if only a lower tier lists the sailing, which reservations must confirm. */
  isLowerTier: boolean;
  /** A lower tier that has a better cabin than `listing`. */
  alternative: Listing | null;
}

/** What one certificate books on one sailing. */
export interface Coverage extends OfferAdvice {
  certificate: Certificate;
  bundle: Bundle;
}

function compareCabins(first: Listing, second: Listing): number {
  return getRewardCabinRank(second.reward) - getRewardCabinRank(first.reward);
}

function compareFares(first: Listing, second: Listing): number {
  return second.reward.coveredGuestCount - first.reward.coveredGuestCount;
}

/** Returns null if neither the offer nor a lower tier of its chart lists the sailing. */
export function getOfferAdvice(
  bundle: Bundle,
  offerCode: string,
  sailing: SailingDetails,
): OfferAdvice | null {
  const [listing, ...lowerListings] = findListings(listOffersAtOrBelow(bundle, offerCode), sailing);
  if (!listing) {
    return null;
  }
  const [alternative = null] = lowerListings
    .filter((lowerListing) => compareCabins(lowerListing, listing) < 0)
    .sort((first, second) => compareCabins(first, second) || compareFares(first, second));
  return { listing, isLowerTier: listing.offer.code !== offerCode, alternative };
}

function findOfferBundle(bundles: Bundle[], offerCode: string): Bundle | undefined {
  return bundles.find((bundle) => bundle.offersByCode.has(offerCode));
}

/** The one to use is first: the most covered fares, then the best cabin, then the soonest deadline. */
export function listCoverages(
  activeCertificates: Certificate[],
  bundles: Bundle[],
  sailing: SailingDetails,
): Coverage[] {
  return activeCertificates
    .flatMap((certificate) => {
      const bundle = findOfferBundle(bundles, certificate.offerCode);
      const advice = bundle && getOfferAdvice(bundle, certificate.offerCode, sailing);
      return bundle && advice ? [{ ...advice, certificate, bundle }] : [];
    })
    .sort(
      (first, second) =>
        compareFares(first.listing, second.listing) ||
        compareCabins(first.listing, second.listing) ||
        first.certificate.bookBy.localeCompare(second.certificate.bookBy),
    );
}

/** The certificates that may cover the sailing, because their lists are missing or partial. */
export function listUnverifiedCertificates(
  activeCertificates: Certificate[],
  bundles: Bundle[],
  sailing: SailingDetails,
): Certificate[] {
  return activeCertificates.filter(({ offerCode }) => {
    const offer = findOfferBundle(bundles, offerCode)?.offersByCode.get(offerCode);
    return !offer || !(isListComplete(offer) || offer.rewardsBySailingId.has(sailing.id));
  });
}

/** For a certificate whose bundle is not on the phone, the snapshot's own offer codes decide. */
export function findCoveringCertificate(
  activeCertificates: Certificate[],
  bundles: Bundle[],
  snapshot: Sailing,
): Certificate | null {
  return (
    listCoverages(activeCertificates, bundles, snapshot)[0]?.certificate ??
    activeCertificates.find(
      ({ offerCode }) =>
        !findOfferBundle(bundles, offerCode) && snapshot.offerCodes.includes(offerCode),
    ) ??
    null
  );
}
