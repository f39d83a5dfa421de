import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount, formatInteger } from '../../core/format/formatNumber';
import { formatTierProgress, getTierProgress } from '../../features/offers/domain/tierProgress';
import { NO_TIER_NAME } from '../../features/planning/domain/comparisonLabels';
import type { TierPair } from '../../features/planning/domain/tierComparison';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { HeroProgressBar } from '../cruises/HeroProgressBar';
import { SunsetCard } from '../cruises/SunsetCard';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { ScalePressable } from '../inputs/ScalePressable';
import { Row } from '../layout/Row';

interface ComparisonHeroProps {
  pair: TierPair;
  points: number;
  onChooseTier: () => void;
}

export function ComparisonHero({ pair, points, onChooseTier }: ComparisonHeroProps): ReactNode {
  const styles = useStyles();
  const { currentTier, higherTier } = pair;
  const progress = getTierProgress(currentTier ? [currentTier, higherTier] : [higherTier], points);
  const tierRow = (
    <Row style={styles.tiers}>
      <View accessible style={styles.column}>
        <TierColumn label="You have" name={currentTier?.name ?? NO_TIER_NAME} points={points} />
      </View>
      <Icon name="arrow-forward" size={18} color="onDarkSecondary" />
      <ScalePressable
        label={`Compare with: ${higherTier.name}`}
        onPress={onChooseTier}
        style={[styles.column, styles.picker]}
      >
        <TierColumn label="Compare" name={higherTier.name} points={higherTier.minPoints} />
        <View style={styles.chevron}>
          <Icon name="chevron-down" size={16} color="onDark" />
        </View>
      </ScalePressable>
    </Row>
  );
  return (
    <SunsetCard sky={tierRow}>
      <HeroProgressBar
        fraction={progress.fraction}
        text={formatTierProgress(progress)}
        thresholdText={formatInteger(higherTier.minPoints)}
      />
    </SunsetCard>
  );
}

function TierColumn(props: { label: string; name: string; points: number }): ReactNode {
  return (
    <>
      <AppText variant="sectionLabel" color="onDarkSecondary" maxFontSizeMultiplier={1.1}>
        {props.label}
      </AppText>
      <AppText variant="title" color="onDark" maxFontSizeMultiplier={1.2}>
        {props.name}
      </AppText>
      <AppText variant="caption" color="onDarkSecondary" maxFontSizeMultiplier={1.4}>
        {formatCount(props.points, 'point')}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiers: { paddingBottom: spacing.screen },
  column: { flex: 1, gap: 2, paddingVertical: spacing.lg },
  picker: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.onDarkFill,
    borderRadius: radii.button,
  },
  chevron: { position: 'absolute', top: spacing.lg, right: spacing.sm },
}));
