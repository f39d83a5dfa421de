import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { formatDateRange } from '../../core/dates/formatDate';
import { formatCount, formatInteger } from '../../core/format/formatNumber';
import { formatCruiseDates } from '../../features/cruises/domain/cruiseLabels';
import type { YearSummary } from '../../features/planning/domain/annualStatus';
import type { HolderName } from '../../features/player/domain/holder';
import { RegionThumbnail } from '../art/RegionArt';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';
import { AdjustmentSheet } from './AdjustmentSheet';

interface StatusYearSectionProps {
  title: string;
  year: YearSummary;
  holderName: HolderName;
}

export function StatusYearSection({ title, year, holderName }: StatusYearSectionProps): ReactNode {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { contributions, adjustmentPoints, totalPoints, level } = year;
  return (
    <Section title={title}>
      <ListCard>
        <ListRow
          title={formatCount(totalPoints, 'point')}
          subtitle={formatDateRange(year.startDate, year.endDate)}
          trailing={level.minPoints > 0 && <Pill tone="accent" icon="star" label={level.name} />}
        />
        {contributions.map(({ cruise, points, isSplit }) => (
          <ListRow
            key={cruise.id}
            leading={!isNarrowWindow && <RegionThumbnail region={cruise.region} size={42} />}
            title={cruise.shipName}
            subtitle={formatCruiseDates(cruise) + (isSplit ? ' · Split at the reset' : '')}
            trailing={<TrailingPoints points={points} />}
            onPress={() => navigation.navigate('CruiseDetail', { cruiseId: cruise.id })}
          />
        ))}
        <ListRow
          aria-label={`${title}, play you didn’t log: ${formatCount(adjustmentPoints, 'point')}`}
          leading={!isNarrowWindow && <Tile icon="create" />}
          title="Play you didn’t log"
          trailing={<TrailingPoints points={adjustmentPoints} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <AdjustmentSheet
          year={year}
          holderName={holderName}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

function TrailingPoints({ points }: { points: number }): ReactNode {
  return (
    <>
      <AppText variant="rowTitle" isTabular maxFontSizeMultiplier={1.3}>
        {formatInteger(points)}
      </AppText>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </>
  );
}
