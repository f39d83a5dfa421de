import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHolderLabel } from '../../features/player/application/useHolderNames';
import type { Coverage } from '../../features/sailings/domain/coverage';
import {
  BONUS_CONDITION_TEXT,
  formatGuestCoverage,
  formatRewardSummary,
  formatRewardTitle,
  formatTradeOff,
  GUARANTEE_CABIN_TEXT,
  listBonusTexts,
} from '../../features/sailings/domain/rewardLabels';
import { spacing } from '../../theme/metrics';
import { useCopyOfferCode } from '../certificates/useCopyOfferCode';
import { Note } from '../display/Note';
import { Tile } from '../display/Tile';
import { Banner } from '../feedback/Banner';
import { IconButton } from '../inputs/IconButton';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

interface OfferAdviceCardProps {
  coverage: Coverage;
  guestCount: number | null;
  onMarkBooked: () => void;
}

export function OfferAdviceCard({
  coverage,
  guestCount,
  onMarkBooked,
}: OfferAdviceCardProps): ReactNode {
  const copyOfferCode = useCopyOfferCode();
  const { certificate, listing, isLowerTier, alternative } = coverage;
  const { offer, reward } = listing;
  const holderLabel = useHolderLabel(certificate.holderName);
  const bonusTexts = listBonusTexts(reward);

  return (
    <ListCard>
      <ListRow
        isHighlighted
        leading={<Tile icon="call" tone="solid" />}
        title={`Ask for ${offer.code}`}
        subtitle={formatRewardSummary(reward)}
        trailing={
          <IconButton
            icon="copy-outline"
            label={`Copy ${offer.code}`}
            variant="plain"
            onPress={() => copyOfferCode(offer.code)}
          />
        }
      />
      <View style={styles.terms}>
        {isLowerTier && (
          <Banner
            icon="alert-circle"
            title="Confirm with reservations"
            message={`This is a lower tier than your certificate, ${certificate.offerCode}.`}
          />
        )}
        {holderLabel !== null && <Note icon="person-outline" text={`Holder: ${holderLabel}`} />}
        <Note icon="people-outline" text={formatGuestCoverage(reward, guestCount)} />
        {reward.isGuaranteeCabin && reward.coveredGuestCount > 0 && (
          <Note icon="bed-outline" text={`${GUARANTEE_CABIN_TEXT}.`} />
        )}
        {bonusTexts.length > 0 && (
          <Note icon="gift-outline" text={`${bonusTexts.join(' and ')}. ${BONUS_CONDITION_TEXT}`} />
        )}
      </View>
      {alternative && (
        <ListRow
          leading={<Tile icon="swap-horizontal" tone="neutral" />}
          title={`Alternative: ${formatRewardTitle(alternative.reward)} with ${alternative.offer.code}`}
          subtitle={[
            formatTradeOff(reward, alternative.reward),
            'Confirm this lower tier with reservations.',
          ]
            .filter(Boolean)
            .join(' ')}
        />
      )}
      <ListRow
        aria-label="Mark booked"
        leading={<Tile icon="checkmark-circle" />}
        title="Mark booked"
        subtitle="Stops the deadline reminders"
        onPress={onMarkBooked}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm, padding: spacing.lg },
});
