import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SailingDetails } from '../../core/api/types';
import { formatCount, formatInteger } from '../../core/format/formatNumber';
import type { Certificate } from '../../features/certificates/domain/certificate';
import type { Bundle } from '../../features/offers/domain/bundle';
import { getOfferAdvice } from '../../features/sailings/domain/coverage';
import {
  BONUS_CONDITION_TEXT,
  formatFareNote,
  formatRewardTerms,
  formatRewardTitle,
  listBonusTexts,
} from '../../features/sailings/domain/rewardLabels';
import { buildTierTable, type TierTableRow } from '../../features/sailings/domain/tierTable';
import { AppText } from '../display/AppText';
import { Note } from '../display/Note';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

interface TierTableProps {
  sailing: SailingDetails;
  bundle: Bundle;
  /** Their tiers are marked. */
  certificates: Certificate[];
  guestCount: number | null;
}

interface TierRowProps {
  row: TierTableRow;
  /** Set if a certificate holds the tier. */
  holderLabel: string | undefined;
  /** The subtitle of a tier that does not list the sailing. */
  hint: string | undefined;
}

function TierRow({ row, holderLabel, hint }: TierRowProps): ReactNode {
  const { tier, reward, isListComplete } = row;
  const missingTitle = isListComplete ? 'Not offered' : 'List not available';
  const title = reward ? formatRewardTitle(reward) : missingTitle;
  const subtitle = reward ? formatRewardTerms(reward) : hint;
  const label = [tier.name, formatCount(tier.minPoints, 'point'), title, subtitle, holderLabel];
  return (
    <View accessible role="group" aria-label={label.filter(Boolean).join(', ')}>
      <ListRow
        leading={<Tile text={tier.code} tone={holderLabel ? 'solid' : 'neutral'} />}
        title={title}
        titleColor={reward ? 'text' : 'textSecondary'}
        subtitle={subtitle}
        isHighlighted={holderLabel !== undefined}
        trailing={
          holderLabel ? (
            <Pill tone="solid" label={holderLabel} />
          ) : (
            <View style={styles.points}>
              <AppText variant="captionBold" isTabular>
                {formatInteger(tier.minPoints)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                points
              </AppText>
            </View>
          )
        }
      />
    </View>
  );
}

export function TierTable({
  sailing,
  bundle,
  certificates,
  guestCount,
}: TierTableProps): ReactNode {
  const rows = buildTierTable(bundle, sailing.id);
  const hasBonus = rows.some(({ reward }) => reward && listBonusTexts(reward).length > 0);

  const renderRow = (row: TierTableRow): ReactNode => {
    const { offerCode } = row.tier;
    const certificate = certificates.find((candidate) => candidate.offerCode === offerCode);
    const advice = certificate && getOfferAdvice(bundle, offerCode, sailing);
    return (
      <TierRow
        key={offerCode}
        row={row}
        holderLabel={certificate && (certificate.holderName ?? 'Yours')}
        hint={advice ? `Ask for ${advice.listing.offer.code}` : undefined}
      />
    );
  };

  return (
    <>
      <ListCard>{rows.map(renderRow)}</ListCard>
      <Note icon="people-outline" text={formatFareNote(guestCount)} />
      {hasBonus && <Note icon="gift-outline" text={BONUS_CONDITION_TEXT} />}
    </>
  );
}

const styles = StyleSheet.create({ points: { alignItems: 'flex-end' } });
