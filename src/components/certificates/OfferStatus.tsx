import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatInteger } from '../../core/format/formatNumber';
import type { OfferLookup } from '../../features/certificates/application/useOffer';
import { summarizeOffer } from '../../features/certificates/domain/offerSummary';
import { radii } from '../../theme/metrics';
import { StatRow } from '../display/StatRow';
import { Banner } from '../feedback/Banner';
import { Skeleton } from '../feedback/Skeleton';
import { SavedCopyBanner } from '../offers/SavedCopyBanner';

/** The offer's figures, or the reason why there are none. */
export function OfferStatus({ bundle, offer }: OfferLookup): ReactNode {
  const today = useToday();
  const retryAction = {
    label: bundle.isRequestPending ? 'Trying…' : 'Retry',
    onPress: bundle.retry,
  };

  if (bundle.data && offer && offer.sailingCount !== null) {
    const summary = summarizeOffer(bundle.data, offer, today);
    return (
      <>
        <SavedCopyBanner resource={bundle} />
        <StatRow
          stats={[
            {
              value: formatInteger(summary.sailingCount),
              label: summary.sailingCount === 1 ? 'sailing' : 'sailings',
            },
            { value: summary.bestCabinType ?? 'None', label: 'best cabin' },
            { value: formatInteger(summary.twoFareCount), label: 'cover 2 fares' },
          ]}
        />
      </>
    );
  }
  if (bundle.error === 'unreachable') {
    return (
      <Banner
        icon="cloud-offline"
        title="Connect to load this offer."
        message="Its sailings will appear here."
        action={retryAction}
      />
    );
  }
  if (bundle.error === 'notFound' || bundle.data) {
    return (
      <Banner
        icon="document-text"
        tone="neutral"
        title="This offer isn’t listed yet"
        message="Check the code. Its sailings appear here once the list is published."
        action={retryAction}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Skeleton height={68} radius={radii.card} />
    </View>
  );
}
