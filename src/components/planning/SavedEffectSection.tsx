import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatDate } from '../../core/dates/formatDate';
import { formatOutcome, NO_TIER_NAME } from '../../features/planning/domain/comparisonLabels';
import { compareSailings, type TierPair } from '../../features/planning/domain/tierComparison';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { formatSailingTitle } from '../../features/sailings/domain/sailingLabels';
import { spacing } from '../../theme/metrics';
import { RegionThumbnail } from '../art/RegionArt';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { useIsLargeText } from '../layout/useWindowSizeClass';
import { LabeledLine } from './LabeledLine';
import { SAILING_EFFECT_STYLES } from './sailingEffects';

export function SavedEffectSection({ pair }: { pair: TierPair }): ReactNode {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const sailings = usePlayerData((data) => data.savedSailings).map(({ snapshot }) => snapshot);
  const comparisons = compareSailings(pair, sailings, today);
  return (
    <Section title="Your saved sailings">
      <ListCard>
        {comparisons.length === 0 && (
          <ListRow
            leading={<Tile icon="heart-outline" tone="neutral" />}
            title="None to compare"
            subtitle="Save a sailing to see here what each tier books on it."
          />
        )}
        {comparisons.map(({ sailing, currentOutcome, higherOutcome, effect }) => (
          <View key={sailing.id} accessible>
            <ListRow
              leading={!isLargeText && <RegionThumbnail region={sailing.region} size={42} />}
              title={formatSailingTitle(sailing)}
              subtitle={`${sailing.ship} · ${formatDate(sailing.sailDate)}`}
            />
            <View style={styles.details}>
              <Row>
                <Pill {...SAILING_EFFECT_STYLES[effect]} />
              </Row>
              {effect !== 'notOffered' && (
                <>
                  <LabeledLine
                    label={pair.currentTier?.name ?? NO_TIER_NAME}
                    text={formatOutcome(currentOutcome)}
                  />
                  <LabeledLine label={pair.higherTier.name} text={formatOutcome(higherOutcome)} />
                </>
              )}
            </View>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs, paddingHorizontal: spacing.card, paddingBottom: spacing.card },
});
