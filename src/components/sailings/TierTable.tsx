import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SailingDetails, Tier } from '../../core/api/types';
import { formatCount, formatInteger } from '../../core/format/formatNumber';
import type { Certificate } from '../../features/certificates/domain/certificate';
import type { Bundle } from '../../features/offers/domain/bundle';
import { getOfferAdvice } from '../../features/sailings/domain/coverage';
import {
  BONUS_CONDITION_TEXT,
  formatFareNote,
  formatOutcomeTitle,
  formatRewardTerms,
  listBonusTexts,
} from '../../features/sailings/domain/rewardLabels';
import {
  getTierOutcome,
  isReward,
  type TierOutcome,
} from '../../features/sailings/domain/tierOutcome';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Note } from '../display/Note';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { Row } from '../layout/Row';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';
import { PhraseText } from './PhraseText';

interface TierTableProps {
  sailing: SailingDetails;
  bundle: Bundle;
  /** Their tiers are marked. */
  certificates: Certificate[];
  guestCount: number | null;
}

interface TierRowProps {
  tier: Tier;
  outcome: TierOutcome;
  /** Set if a certificate holds the tier. */
  holderLabel: string | undefined;
  /** The subtitle of a tier that does not list the sailing. */
  hint: string | undefined;
}

/** Not a `ListRow`, whose trailing column would leave the terms too little width. */
function TierRow({ tier, outcome, holderLabel, hint }: TierRowProps): ReactNode {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const title = formatOutcomeTitle(outcome);
  const subtitle = isReward(outcome) ? formatRewardTerms(outcome) : hint;
  const pointsText = formatCount(tier.minPoints, 'point');
  return (
    <Row
      accessible
      role="group"
      aria-label={[tier.name, pointsText, title, subtitle, holderLabel].filter(Boolean).join(', ')}
      style={[styles.row, holderLabel !== undefined && styles.highlighted]}
    >
      <Tile text={tier.code} tone={holderLabel ? 'solid' : 'neutral'} />
      <View aria-hidden style={styles.texts}>
        <Row isSpaceBetween isWrapping style={styles.titleLine}>
          <AppText variant="rowTitle" color={isReward(outcome) ? 'text' : 'textSecondary'}>
            {title}
          </AppText>
          {holderLabel ? (
            <Pill tone="solid" label={holderLabel} />
          ) : (
            <AppText variant="label" color="textSecondary">
              {isNarrowWindow ? `${formatInteger(tier.minPoints)} pts` : pointsText}
            </AppText>
          )}
        </Row>
        {subtitle ? <PhraseText text={subtitle} /> : null}
      </View>
    </Row>
  );
}

export function TierTable({
  sailing,
  bundle,
  certificates,
  guestCount,
}: TierTableProps): ReactNode {
  const rows = (bundle.chart?.tiers ?? []).map((tier): TierRowProps => {
    const certificate = certificates.find(({ offerCode }) => offerCode === tier.offerCode);
    const outcome = getTierOutcome(bundle, tier, sailing.id);
    const advice =
      certificate && outcome === 'notOffered' && getOfferAdvice(bundle, tier.offerCode, sailing);
    return {
      tier,
      outcome,
      holderLabel: certificate && (certificate.holderName ?? 'Yours'),
      hint: advice ? `Ask for ${advice.listing.offer.code}` : undefined,
    };
  });
  const hasBonus = rows.some(
    ({ outcome }) => isReward(outcome) && listBonusTexts(outcome).length > 0,
  );

  return (
    <>
      <ListCard>
        {rows.map((row) => (
          <TierRow key={row.tier.code} {...row} />
        ))}
      </ListCard>
      <Note icon="people-outline" text={formatFareNote(guestCount)} />
      {hasBonus && <Note icon="gift-outline" text={BONUS_CONDITION_TEXT} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.lg, paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  highlighted: { backgroundColor: colors.accentTint },
  texts: { flex: 1, gap: 1 },
  titleLine: { rowGap: 0 },
}));
