import { useState, type ReactNode } from 'react';

import { LogNightSheet } from '../../components/cruises/LogNightSheet';
import { Tile } from '../../components/display/Tile';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SheetFrame } from '../../components/feedback/Sheet';
import { Button } from '../../components/inputs/Button';
import { ListCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useNow } from '../../core/dates/CurrentTimeProvider';
import { useCruise } from '../../features/cruises/application/useCruise';
import { listCurrentCruises } from '../../features/cruises/domain/cruiseDates';
import { formatCruiseDates } from '../../features/cruises/domain/cruiseLabels';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { formatHolderName } from '../../features/player/domain/holder';
import type { StackScreenProps } from '../../navigation/routes';

export function LogNightScreen({ route, navigation }: StackScreenProps<'LogNight'>): ReactNode {
  const cruises = usePlayerData((data) => data.cruises);
  const currentCruises = listCurrentCruises(cruises, useNow());
  // Fixed on opening, so that the cruise cannot change at noon while a total is being typed.
  const [onlyCruiseId] = useState(currentCruises.length === 1 ? currentCruises[0]?.id : undefined);
  const cruise = useCruise(route.params?.cruiseId ?? onlyCruiseId);

  const closeSheet = (): void => {
    // A second tap during the closing animation must not also close the screen below.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  if (cruise) {
    const date = route.params?.date;
    return (
      <LogNightSheet
        key={`${cruise.id} ${date}`}
        cruise={cruise}
        initialDate={date}
        onClose={closeSheet}
      />
    );
  }
  if (currentCruises.length === 0) {
    return (
      <SheetFrame title="Log Night" onClose={closeSheet}>
        <EmptyState
          icon="moon"
          title="No cruise tonight"
          message="Add the cruise you’re on, or open a past cruise to log its points."
        >
          <Button
            label="Add a cruise"
            icon="add"
            onPress={() => navigation.replace('CruiseForm')}
          />
        </EmptyState>
      </SheetFrame>
    );
  }
  return (
    <SheetFrame title="Whose total is it?" onClose={closeSheet}>
      <ListCard>
        {currentCruises.map((currentCruise) => (
          <ListRow
            key={currentCruise.id}
            leading={<Tile icon="person" />}
            title={formatHolderName(currentCruise.holderName)}
            subtitle={`${currentCruise.shipName}\n${formatCruiseDates(currentCruise)}`}
            onPress={() => navigation.setParams({ cruiseId: currentCruise.id })}
          />
        ))}
      </ListCard>
    </SheetFrame>
  );
}
