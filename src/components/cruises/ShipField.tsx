import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Ship } from '../../core/api/types';
import { MAX_SHIP_NAME_LENGTH } from '../../features/cruises/domain/cruise';
import { findShip, searchShips } from '../../features/cruises/domain/shipSearch';
import { IconButton } from '../inputs/IconButton';
import { OptionSheet } from '../inputs/OptionSheet';
import { TextField } from '../inputs/TextField';
import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

const MAX_SUGGESTION_COUNT = 3;

interface ShipFieldProps {
  /** Empty while the catalog is unavailable; any typed name is accepted. */
  ships: Ship[];
  value: string;
  error: string | null;
  onChange: (shipName: string) => void;
}

export function ShipField({ ships, value, error, onChange }: ShipFieldProps): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const suggestions = findShip(ships, value)
    ? []
    : searchShips(ships, value).slice(0, MAX_SUGGESTION_COUNT);

  const selectShip = (shipName: string): void => {
    Keyboard.dismiss();
    onChange(shipName);
  };

  return (
    <>
      <TextField
        label="Ship"
        icon="boat-outline"
        placeholder="Type your ship’s name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_SHIP_NAME_LENGTH}
        value={value}
        error={error}
        onChangeText={onChange}
        trailing={
          ships.length > 0 && (
            <IconButton
              icon="list"
              label="Choose from all ships"
              variant="plain"
              color="accentText"
              onPress={() => setIsListOpen(true)}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.map((ship) => (
            <ListRow
              key={ship.id}
              title={ship.name}
              subtitle={`${ship.shipClass} class`}
              onPress={() => selectShip(ship.name)}
            />
          ))}
        </ListCard>
      )}
      {isListOpen && (
        <OptionSheet
          title="Choose your ship"
          options={ships.map((ship) => ({
            value: ship.name,
            title: ship.name,
            subtitle: `${ship.shipClass} class`,
          }))}
          value={value}
          onSelect={selectShip}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
