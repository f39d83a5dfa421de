import { memo, type ReactNode } from 'react';

import type { SailingDetails } from '../../core/api/types';
import type { Bundle } from '../../features/offers/domain/bundle';
import type { Listing } from '../../features/sailings/domain/listing';
import { createSnapshot } from '../../features/sailings/domain/savedSailingUpdates';
import { RewardPills } from './RewardPills';
import { SaveButton, ShareButton } from './SailingActions';
import { SailingCard } from './SailingCard';

interface ListingCardProps {
  listing: Listing;
  bundle: Bundle;
  caption: string | undefined;
  onOpen: (sailing: SailingDetails) => void;
}

export const ListingCard = memo(function ListingCard({
  listing: { sailing, reward },
  bundle,
  caption,
  onOpen,
}: ListingCardProps): ReactNode {
  return (
    <SailingCard
      sailing={sailing}
      caption={caption}
      pills={<RewardPills reward={reward} />}
      actions={
        <>
          <ShareButton sailing={sailing} variant="plain" />
          <SaveButton sailing={createSnapshot(sailing, [bundle])} variant="plain" />
        </>
      }
      onPress={() => onOpen(sailing)}
    />
  );
});
