import { useLocales } from 'expo-localization';

import { useProgram } from '../../offers/application/useCatalogResources';
import { usePlayerData } from '../../player/application/PlayerProvider';
import { selectReservationsNumber, type ReservationsContact } from '../domain/reservationsNumber';

/** Null if the player has no number of their own and the program has not been downloaded. */
export function useReservationsNumber(): ReservationsContact | null {
  const customPhone = usePlayerData((data) => data.settings.reservationsPhone);
  const program = useProgram().data;
  const [locale] = useLocales();
  return selectReservationsNumber(customPhone, program, locale.regionCode);
}
