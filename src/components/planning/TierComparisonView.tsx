import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatCount } from '../../core/format/formatNumber';
import type { Cruise } from '../../features/cruises/domain/cruise';
import type { Bundle } from '../../features/offers/domain/bundle';
import { formatTierCabins } from '../../features/offers/domain/offerLabels';
import {
  compareTiers,
  listHigherTiers,
  listIncompleteTiers,
  selectTierPair,
} from '../../features/planning/domain/tierComparison';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { Button } from '../inputs/Button';
import { OptionSheet } from '../inputs/OptionSheet';
import { ComparisonHero } from './ComparisonHero';
import { RewardSection } from './RewardSection';
import { SailingCountSection } from './SailingCountSection';
import { SavedEffectSection } from './SavedEffectSection';
import { TierGoalAction } from './TierGoalAction';
import { WagerSection } from './WagerSection';

interface TierComparisonViewProps {
  cruise: Cruise;
  bundle: Bundle;
  points: number;
}

export function TierComparisonView({ cruise, bundle, points }: TierComparisonViewProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [chosenTierCode, setChosenTierCode] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pair = useMemo(
    () => selectTierPair(bundle, points, chosenTierCode),
    [bundle, points, chosenTierCode],
  );
  const comparison = useMemo(() => pair && compareTiers(pair, today), [pair, today]);
  if (!pair) {
    return (
      <EmptyState
        icon="ribbon"
        title="Top tier"
        message={`With ${formatCount(points, 'point')}, there is no higher tier on this chart to compare.`}
      >
        <Button
          label="Back to your cruise"
          variant="secondary"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }

  const { higherTier } = pair;
  return (
    <>
      <ComparisonHero pair={pair} points={points} onChooseTier={() => setIsPickerOpen(true)} />
      <WagerSection points={higherTier.minPoints - points} />
      {comparison ? (
        <>
          <SailingCountSection comparison={comparison} />
          <RewardSection pair={pair} comparison={comparison} guestCount={cruise.guests} />
        </>
      ) : (
        <Banner
          icon="document-text"
          title="List not available"
          message={`We don’t have the full list for ${listIncompleteTiers(pair)
            .map((tier) => tier.name)
            .join(' or ')} yet, so the sailings can’t be counted.`}
        />
      )}
      <SavedEffectSection pair={pair} />
      <TierGoalAction cruiseId={cruise.id} offerCode={higherTier.offerCode} />
      {isPickerOpen && (
        <OptionSheet
          title="Compare with"
          options={listHigherTiers(bundle, points).map((tier) => ({
            value: tier.code,
            title: `${tier.name} · ${formatCount(tier.minPoints, 'point')}`,
            subtitle: formatTierCabins(tier),
          }))}
          value={higherTier.code}
          onSelect={setChosenTierCode}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
