import type { SailingEffect } from '../../features/planning/domain/tierComparison';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../display/Icon';

export const SAILING_EFFECT_STYLES: Record<
  SailingEffect,
  { label: string; tone: Tone; icon: IconName }
> = {
  added: { label: 'Added', tone: 'success', icon: 'add' },
  upgraded: { label: 'Upgraded', tone: 'success', icon: 'arrow-up' },
  downgraded: { label: 'Downgraded', tone: 'warning', icon: 'arrow-down' },
  dropped: { label: 'Dropped', tone: 'warning', icon: 'remove' },
  kept: { label: 'Same cabin', tone: 'neutral', icon: 'bed' },
  notOffered: { label: 'On neither list', tone: 'neutral', icon: 'close' },
  unknown: { label: 'Not known yet', tone: 'neutral', icon: 'help' },
};
