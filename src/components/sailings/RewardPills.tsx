import type { ReactNode } from 'react';

import type { Reward } from '../../core/api/types';
import { formatCoveredFares, formatRewardTitle } from '../../features/sailings/domain/rewardLabels';
import { Pill } from '../display/Pill';

export function RewardPills({ reward }: { reward: Reward }): ReactNode {
  const { coveredGuestCount } = reward;
  return (
    <>
      <Pill
        tone="accent"
        icon={coveredGuestCount > 0 ? 'bed' : 'pricetag'}
        label={formatRewardTitle(reward)}
      />
      <Pill
        tone={coveredGuestCount >= 2 ? 'success' : 'neutral'}
        label={formatCoveredFares(reward)}
      />
    </>
  );
}
