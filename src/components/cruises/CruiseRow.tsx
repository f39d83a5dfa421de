import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useNow, useToday } from '../../core/dates/CurrentTimeProvider';
import { formatCount, formatInteger } from '../../core/format/formatNumber';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { getCruiseStatus } from '../../features/cruises/domain/cruiseDates';
import { formatCruiseDates, formatCruiseTiming } from '../../features/cruises/domain/cruiseLabels';
import { useHolderLabel } from '../../features/player/application/useHolderNames';
import { RegionThumbnail } from '../art/RegionArt';
import { Pill } from '../display/Pill';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

export function CruiseRow({ cruise, points }: { cruise: Cruise; points: number }): ReactNode {
  const navigation = useNavigation();
  const status = getCruiseStatus(cruise, useToday());
  const timing = formatCruiseTiming(cruise, useNow());
  const holderLabel = useHolderLabel(cruise.holderName);
  const subtitle = [formatCruiseDates(cruise), holderLabel].filter(Boolean).join(' · ');

  return (
    <ListCard>
      <ListRow
        aria-label={`${cruise.shipName}, ${subtitle}, ${timing}, ${formatCount(points, 'point')}`}
        title={cruise.shipName}
        subtitle={subtitle}
        leading={<RegionThumbnail region={cruise.region} size={52} />}
        trailing={
          status === 'upcoming' ? (
            <Pill label={timing} />
          ) : (
            <Pill tone="accent" label={`${formatInteger(points)} pts`} />
          )
        }
        onPress={() => navigation.navigate('CruiseDetail', { cruiseId: cruise.id })}
      />
    </ListCard>
  );
}
