import type { ReactNode } from 'react';

import type { SailingDetails } from '../../core/api/types';
import { formatFullDate } from '../../core/dates/formatDate';
import { formatCount } from '../../core/format/formatNumber';
import { getArrivalDate } from '../../features/cruises/domain/cruiseDates';
import { formatFacetValue } from '../../features/sailings/domain/sailingLabels';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

export function SailingFacts({ sailing }: { sailing: SailingDetails }): ReactNode {
  return (
    <ListCard>
      <ListRow
        leading={<Tile icon="calendar" />}
        title={formatFullDate(sailing.sailDate)}
        subtitle={`${formatCount(sailing.nights, 'night')}, until ${formatFullDate(getArrivalDate(sailing))}`}
      />
      <ListRow
        leading={<Tile icon="boat" />}
        title={sailing.ship}
        subtitle={`${formatFacetValue('shipClass', sailing.shipClass)} · Up to ${formatCount(sailing.maxGuests, 'guest')} a cabin`}
      />
      <ListRow
        leading={<Tile icon="location" />}
        title={sailing.departurePort ? `From ${sailing.departurePort}` : 'Port not listed'}
        subtitle={sailing.region}
      />
    </ListCard>
  );
}
