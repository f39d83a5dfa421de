import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHolderLabel } from '../../features/player/application/useHolderNames';
import type { Coverage } from '../../features/sailings/domain/coverage';
import { isCabinReward } from '../../features/sailings/domain/reward';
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
import { copyText } from '../certificates/copyText';
import { Note } from '../display/Note';
import { Tile } from '../display/Tile';
import { Banner } from '../feedback/Banner';
import { IconButton } from '../inputs/IconButton';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';

interface OfferAdviceCardProps {
  coverage: Coverage;
  /** False if the certificate's own list is missing or partial, and may have the sailing. */
  isVerified: boolean;
  guestCount: number | null;
  onMarkBooked: () => void;
}

export function OfferAdviceCard({
  coverage,
  isVerified,
  guestCount,
  onMarkBooked,
}: OfferAdviceCardProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  const { certificate, listing, isLowerTier, alternative } = coverage;
  const { offer, reward } = listing;
  const holderLabel = useHolderLabel(certificate.holderName);
  const bonusTexts = listBonusTexts(reward);

  return (
    <ListCard>
      <ListRow
        isHighlighted
        leading={!isNarrowWindow && <Tile icon="call" tone="solid" />}
        title={`Ask for ${offer.code}`}
        subtitle={formatRewardSummary(reward)}
        trailing={
          <IconButton
            icon="copy-outline"
            label={`Copy ${offer.code}`}
            variant="plain"
            onPress={() => void copyText(offer.code)}
          />
        }
      />
      <View style={styles.terms}>
        {isLowerTier && (
          <Banner
            icon="alert-circle"
            title="Confirm with reservations"
            message={
              isVerified
                ? `This is a lower tier than your certificate, ${certificate.offerCode}.`
                : `Ask about ${certificate.offerCode} first. Its full list isn’t available, and ${offer.code} is a lower tier.`
            }
          />
        )}
        {holderLabel !== null && <Note icon="person-outline" text={`Holder: ${holderLabel}`} />}
        <Note icon="people-outline" text={formatGuestCoverage(reward, guestCount)} />
        {reward.isGuaranteeCabin && isCabinReward(reward) && (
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
