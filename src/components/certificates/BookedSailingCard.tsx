import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { SailingDetails } from '../../core/api/types';
import type { Certificate } from '../../features/certificates/domain/certificate';
import { formatCruiseDates } from '../../features/cruises/domain/cruiseLabels';
import { formatSailingTitle } from '../../features/sailings/domain/sailingLabels';
import { RegionThumbnail } from '../art/RegionArt';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { useIsLargeText } from '../layout/useWindowSizeClass';
import { useBookingActions } from './useBookingActions';

interface BookedSailingCardProps {
  certificate: Certificate;
  sailing: SailingDetails;
  bundleCode: string | undefined;
}

export function BookedSailingCard({
  certificate,
  sailing,
  bundleCode,
}: BookedSailingCardProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { canAddCruise, addCruise } = useBookingActions(certificate);
  return (
    <ListCard>
      <ListRow
        title={formatSailingTitle(sailing)}
        subtitle={`${sailing.ship}\n${formatCruiseDates(sailing)}`}
        leading={!isLargeText && <RegionThumbnail region={sailing.region} size={42} />}
        onPress={() =>
          navigation.navigate('SailingDetail', {
            sailing,
            bundleCode,
            certificateId: certificate.id,
          })
        }
      />
      {canAddCruise(sailing) && (
        <ListRow
          title="Add to my cruises"
          subtitle="Preview its tiers and log it onboard"
          leading={<Tile icon="add-circle" />}
          trailing={null}
          onPress={() => void addCruise(sailing)}
        />
      )}
    </ListCard>
  );
}
