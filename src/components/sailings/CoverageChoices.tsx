import type { ReactNode } from 'react';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatNearbyDate } from '../../core/dates/formatDate';
import { useIsSharedPhone } from '../../features/player/application/useHolderNames';
import { formatHolderName } from '../../features/player/domain/holder';
import type { Coverage } from '../../features/sailings/domain/coverage';
import { formatRewardSummary } from '../../features/sailings/domain/rewardLabels';
import { Pill } from '../display/Pill';
import { ChoiceRow } from '../inputs/ChoiceRow';
import { ListCard } from '../layout/Card';
import { Section } from '../layout/Section';

interface CoverageChoicesProps {
  /** The one to use is first. */
  coverages: Coverage[];
  selectedCoverage: Coverage;
  onSelect: (certificateId: string) => void;
}

export function CoverageChoices({
  coverages,
  selectedCoverage,
  onSelect,
}: CoverageChoicesProps): ReactNode {
  const today = useToday();
  const isSharedPhone = useIsSharedPhone();

  const renderChoice = (coverage: Coverage, index: number): ReactNode => {
    const { certificate, listing, isLowerTier } = coverage;
    const holderSuffix = isSharedPhone ? ` · ${formatHolderName(certificate.holderName)}` : '';
    const tierSuffix = isLowerTier ? ` · As ${listing.offer.code}` : '';
    return (
      <ChoiceRow
        key={certificate.id}
        role="radio"
        title={certificate.offerCode + holderSuffix}
        subtitle={`${formatRewardSummary(listing.reward)}\nBook by ${formatNearbyDate(certificate.bookBy, today)}${tierSuffix}`}
        trailing={index === 0 && <Pill tone="success" label="Best" />}
        isChecked={coverage === selectedCoverage}
        onPress={() => onSelect(certificate.id)}
      />
    );
  };

  return (
    <Section title={`${coverages.length} certificates cover it`}>
      <ListCard>{coverages.map(renderChoice)}</ListCard>
    </Section>
  );
}
