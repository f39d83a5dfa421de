import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount } from '../../core/format/formatNumber';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import { useAnnualStatuses } from '../../features/planning/application/useAnnualStatuses';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { useIsSharedPhone } from '../../features/player/application/useHolderNames';
import { formatHolderName } from '../../features/player/domain/holder';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';

/** Renders once a night is logged or an adjustment is saved. */
export function AnnualStatusSection(): ReactNode {
  const navigation = useNavigation();
  const isSharedPhone = useIsSharedPhone();
  const statuses = useAnnualStatuses(useProgram().data);
  const hasPlay = usePlayerData(
    (data) => data.nightLogs.length + data.statusAdjustments.length > 0,
  );
  if (!hasPlay || statuses.length === 0) {
    return null;
  }
  return (
    <Section title="Annual status">
      <ListCard>
        {statuses.map(({ holderName, heldLevel, currentYear }) => (
          <ListRow
            key={holderName ?? ''}
            leading={<Tile icon="star" />}
            title={`${isSharedPhone ? `${formatHolderName(holderName)} · ` : ''}${heldLevel.name} status`}
            subtitle={`${formatCount(currentYear.totalPoints, 'point')} this program year`}
            onPress={() => navigation.navigate('AnnualStatus', { holderName })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
