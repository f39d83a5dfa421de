import { useState, type ReactNode } from 'react';

import type { SailingDetails } from '../../core/api/types';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import type { Bundle } from '../../features/offers/domain/bundle';
import {
  getGoalCabinType,
  listGoalCabinTypes,
  listGoalCruises,
} from '../../features/planning/domain/goalResolution';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { Tile } from '../display/Tile';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { CabinGoalSheet } from './CabinGoalSheet';
import { GoalCruiseSheet } from './GoalCruiseSheet';

interface SailingGoalActionProps {
  sailing: SailingDetails;
  /** The bundle in which the player sees the sailing. */
  bundle: Bundle;
  cruiseId?: string;
}

type SheetState = { kind: 'cruise' } | { kind: 'cabin'; cruiseId: string } | null;

/** Renders only if a cruise of the player's could earn a cabin on `sailing`. */
export function SailingGoalAction({
  sailing,
  bundle,
  cruiseId,
}: SailingGoalActionProps): ReactNode {
  const today = useToday();
  const allCruises = usePlayerData((data) => data.cruises);
  const [sheet, setSheet] = useState<SheetState>(null);

  const goalCruises = listGoalCruises(allCruises, sailing, today);
  const requestedCruise = goalCruises.find(({ id }) => id === cruiseId);
  const cruises = requestedCruise ? [requestedCruise] : goalCruises;
  const cabinTypes = listGoalCabinTypes(bundle, sailing.id);
  const [firstCruise] = cruises;
  if (!firstCruise || cabinTypes.length === 0) {
    return null;
  }

  const cruiseWithGoal = cruises.find(({ goal }) => getGoalCabinType(goal, sailing.id));
  const goalCabinType = getGoalCabinType(cruiseWithGoal?.goal ?? null, sailing.id);
  const namedCruise = cruiseWithGoal ?? (cruises.length === 1 ? firstCruise : null);
  const sheetCruise = sheet?.kind === 'cabin' && cruises.find(({ id }) => id === sheet.cruiseId);
  const openCabinSheet = (id: string): void => setSheet({ kind: 'cabin', cruiseId: id });
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Tile icon="flag" tone={goalCabinType ? 'solid' : 'accent'} />}
          title={goalCabinType ? `Your goal: ${goalCabinType}` : 'Set a cabin as your goal'}
          subtitle={
            namedCruise ? `For your ${namedCruise.shipName} cruise` : 'For one of your cruises'
          }
          onPress={() =>
            cruises.length > 1 ? setSheet({ kind: 'cruise' }) : openCabinSheet(firstCruise.id)
          }
        />
      </ListCard>
      {sheet?.kind === 'cruise' && (
        <GoalCruiseSheet cruises={cruises} onSelect={openCabinSheet} onClose={closeSheet} />
      )}
      {sheetCruise && (
        <CabinGoalSheet
          cruise={sheetCruise}
          sailing={sailing}
          knownCabinTypes={cabinTypes}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
