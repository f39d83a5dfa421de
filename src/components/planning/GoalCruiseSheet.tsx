import type { ReactNode } from 'react';

import type { Cruise } from '../../features/cruises/domain/cruise';
import { formatCruiseDates } from '../../features/cruises/domain/cruiseLabels';
import { formatGoalName } from '../../features/planning/domain/goalLabels';
import { useIsSharedPhone } from '../../features/player/application/useHolderNames';
import { formatHolderName } from '../../features/player/domain/holder';
import { Tile } from '../display/Tile';
import { Sheet } from '../feedback/Sheet';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

interface GoalCruiseSheetProps {
  cruises: Cruise[];
  onSelect: (cruiseId: string) => void;
  onClose: () => void;
}

export function GoalCruiseSheet({ cruises, onSelect, onClose }: GoalCruiseSheetProps): ReactNode {
  const isSharedPhone = useIsSharedPhone();
  return (
    <Sheet title="A goal for which cruise?" onClose={onClose}>
      <ListCard>
        {cruises.map((cruise) => (
          <ListRow
            key={cruise.id}
            leading={<Tile icon="boat" />}
            title={cruise.shipName}
            subtitle={[
              isSharedPhone && formatHolderName(cruise.holderName),
              formatCruiseDates(cruise),
              cruise.goal && `Goal: ${formatGoalName(cruise.goal.target)}`,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onSelect(cruise.id)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
