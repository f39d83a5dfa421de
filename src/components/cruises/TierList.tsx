import type { ReactNode } from 'react';

import type { Tier } from '../../core/api/types';
import { formatCount, formatInteger } from '../../core/format/formatNumber';
import { formatTierCabins } from '../../features/offers/domain/offerLabels';
import { getTierProgress } from '../../features/offers/domain/tierProgress';
import { Icon } from '../display/Icon';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

interface TierListProps {
  tiers: Tier[];
  /** Null without a cruise. */
  points: number | null;
  goalTierCode: string | null;
  onSelect: (tier: Tier) => void;
}

export function TierList({ tiers, points, goalTierCode, onSelect }: TierListProps): ReactNode {
  const progress = points === null ? null : getTierProgress(tiers, points);

  const getMarker = (tier: Tier): { text: string; element: ReactNode } | null => {
    if (tier === progress?.currentTier) {
      return { text: 'your tier', element: <Pill tone="solid" label="You" /> };
    }
    if (tier.minPoints <= (points ?? -1)) {
      return { text: 'reached', element: <Icon name="checkmark-circle" color="success" /> };
    }
    const text = `${formatInteger(tier.minPoints - (points ?? 0))} to go`;
    if (tier.code === goalTierCode) {
      return {
        text: `your goal, ${text}`,
        element: <Pill tone="success" icon="flag" label="Goal" />,
      };
    }
    return tier === progress?.nextTier ? { text, element: <Pill label={text} /> } : null;
  };

  return (
    <ListCard>
      {tiers.map((tier) => {
        const marker = getMarker(tier);
        const isCurrent = tier === progress?.currentTier;
        const reachedTone = isCurrent ? 'solid' : 'accent';
        const title = formatCount(tier.minPoints, 'point');
        return (
          <ListRow
            key={tier.code}
            aria-label={[tier.name, title, formatTierCabins(tier), marker?.text]
              .filter(Boolean)
              .join(', ')}
            title={title}
            subtitle={formatTierCabins(tier)}
            leading={
              <Tile
                text={tier.code}
                tone={tier.minPoints <= (points ?? -1) ? reachedTone : 'neutral'}
              />
            }
            trailing={marker?.element}
            isHighlighted={isCurrent}
            onPress={() => onSelect(tier)}
          />
        );
      })}
    </ListCard>
  );
}
