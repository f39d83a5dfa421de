import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { ShipField } from '../../components/cruises/ShipField';
import { useCruiseFormActions } from '../../components/cruises/useCruiseFormActions';
import { Note } from '../../components/display/Note';
import { Button } from '../../components/inputs/Button';
import { DateField } from '../../components/inputs/DateTimeFields';
import { Stepper } from '../../components/inputs/Stepper';
import { ListCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { useDiscardGuard } from '../../components/navigation/useDiscardGuard';
import { HolderField } from '../../components/player/HolderField';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatWeekdayDate } from '../../core/dates/formatDate';
import { useCruise } from '../../features/cruises/application/useCruise';
import {
  MAX_GUESTS,
  MAX_NIGHTS,
  MIN_GUESTS,
  MIN_NIGHTS,
} from '../../features/cruises/domain/cruise';
import { getArrivalDate, isOverlapping } from '../../features/cruises/domain/cruiseDates';
import {
  getInitialFormValues,
  parseCruiseForm,
  type CruiseFormValues,
} from '../../features/cruises/domain/cruiseForm';
import { useShips } from '../../features/offers/application/useCatalogResources';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { useIsSharedPhone } from '../../features/player/application/useHolderNames';
import type { StackScreenProps } from '../../navigation/routes';

export function CruiseFormScreen({ route, navigation }: StackScreenProps<'CruiseForm'>): ReactNode {
  const today = useToday();
  const cruise = useCruise(route.params?.cruiseId);
  const cruises = usePlayerData((data) => data.cruises);
  const ships = useShips().data ?? [];
  const isSharedPhone = useIsSharedPhone();
  const { saveCruise, confirmAndDeleteCruise } = useCruiseFormActions(cruise);
  const [initialValues] = useState(() => getInitialFormValues(cruise, today));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeaving = useDiscardGuard(!shallow(values, initialValues));

  const updateValues = (changes: Partial<CruiseFormValues>): void =>
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  const draft = parseCruiseForm(values, ships);
  // Two cruises on one ship at one time mean two players.
  const hasCompanionCruise = cruises.some(
    (other) =>
      other !== cruise && other.shipName === draft?.shipName && isOverlapping(other, values),
  );

  const submitForm = async (): Promise<void> => {
    setIsSubmitted(true);
    const cruiseId = draft && navigation.isFocused() && (await saveCruise(draft));
    if (!cruiseId) {
      return;
    }
    allowLeaving();
    if (cruise) {
      navigation.goBack();
    } else {
      navigation.replace('CruiseDetail', { cruiseId });
    }
  };

  const requestDeletion = async (): Promise<void> => {
    if (cruise && (await confirmAndDeleteCruise(cruise))) {
      allowLeaving();
      navigation.popToTop();
    }
  };

  return (
    <Screen
      header={<StackHeader title={route.params?.cruiseId ? 'Edit Cruise' : 'Add Cruise'} />}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      <ShipField
        ships={ships}
        value={values.shipName}
        error={isSubmitted && !draft ? 'Enter your ship’s name.' : null}
        onChange={(shipName) => updateValues({ shipName })}
      />
      <DateField
        label="Sail date"
        value={values.sailDate}
        onChange={(sailDate) => updateValues({ sailDate })}
      />
      <ListCard>
        <ListRow
          title="Nights"
          subtitle={`Back ${formatWeekdayDate(getArrivalDate(values))}`}
          trailing={
            <Stepper
              unit="nights"
              value={values.nights}
              min={MIN_NIGHTS}
              max={MAX_NIGHTS}
              onChange={(nights) => updateValues({ nights })}
            />
          }
        />
        <ListRow
          title="Guests"
          subtitle="In your cabin"
          trailing={
            <Stepper
              unit="guests"
              value={values.guests}
              min={MIN_GUESTS}
              max={MAX_GUESTS}
              onChange={(guests) => updateValues({ guests })}
            />
          }
        />
      </ListCard>
      {(isSharedPhone || hasCompanionCruise) && (
        <HolderField
          label="Whose points are these?"
          hint="Each player has their own log, tier and reminders."
          value={values.holderText}
          onChange={(holderText) => updateValues({ holderText })}
        />
      )}
      <Note
        icon="cloud-download-outline"
        text="With a connection, the tier chart and its sailings are saved to this phone, so they work at sea."
      />
      {cruise && (
        <Button
          label="Delete cruise"
          icon="trash-outline"
          variant="destructive"
          onPress={requestDeletion}
        />
      )}
    </Screen>
  );
}
