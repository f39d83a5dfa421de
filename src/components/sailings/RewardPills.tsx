import type { ReactNode } from 'react';

import type { Reward } from '../../core/api/types';
import { isCabinReward, isTwoFareReward } from '../../features/sailings/domain/reward';
import {
  formatCoveredFares,
  formatFareCount,
  formatRewardTitle,
} from '../../features/sailings/domain/rewardLabels';
import { Pill } from '../display/Pill';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';

export function RewardPills({ reward }: { reward: Reward }): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <>
      <Pill
        tone="accent"
        icon={isCabinReward(reward) ? 'bed' : 'pricetag'}
        label={formatRewardTitle(reward)}
      />
      <Pill
        tone={isTwoFareReward(reward) ? 'success' : 'neutral'}
        label={isNarrowWindow ? formatFareCount(reward) : formatCoveredFares(reward)}
      />
    </>
  );
}
