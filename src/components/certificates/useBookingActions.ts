import type { SailingDetails } from '../../core/api/types';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatDate } from '../../core/dates/formatDate';
import type { Certificate } from '../../features/certificates/domain/certificate';
import {
  markBooked,
  undoBooking,
  updateCertificate,
} from '../../features/certificates/domain/certificateUpdates';
import { useAddSailingAsCruise } from '../../features/cruises/application/useAddSailingAsCruise';
import { findCruiseForSailing } from '../../features/cruises/domain/sailingMatch';
import {
  usePlayerData,
  usePlayerStore,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import { getGuestCount } from '../../features/sailings/domain/guestCount';
import { useDialog } from '../feedback/Dialog';
import { playSuccessHaptic } from '../feedback/haptics';
import { showToast } from '../feedback/Toast';

const DEFAULT_GUEST_COUNT = 2;

interface BookingActions {
  /** Marks the certificate booked, then offers to add `sailing` as a cruise. */
  recordBooking: (sailing: SailingDetails | null) => Promise<void>;
  revertBooking: () => Promise<void>;
  canAddCruise: (sailing: SailingDetails) => boolean;
  addCruise: (sailing: SailingDetails) => Promise<void>;
}

export function useBookingActions(certificate: Certificate): BookingActions {
  const today = useToday();
  const showDialog = useDialog();
  const updateData = useUpdatePlayerData();
  const store = usePlayerStore();
  const addSailingAsCruise = useAddSailingAsCruise();
  const cruises = usePlayerData((data) => data.cruises);
  const guestCount = getGuestCount(cruises, certificate.cruiseId) ?? DEFAULT_GUEST_COUNT;
  const { id, holderName, bookedAt, bookedSailing, checkInReminderAt } = certificate;

  const canAddCruise = (sailing: SailingDetails): boolean =>
    !findCruiseForSailing(cruises, sailing, holderName);

  const addCruise = async (sailing: SailingDetails): Promise<void> => {
    const guests = Math.min(guestCount, sailing.maxGuests);
    await addSailingAsCruise(sailing, { guests, holderName });
    if (!store.getState().hasUnsavedChanges) {
      showToast({ message: `${sailing.ship} added to your cruises` });
    }
  };

  /** Restores the booking fields as they were when the action began. */
  const undoAction = {
    label: 'Undo',
    onPress: () =>
      void updateData((data) =>
        updateCertificate(data, id, { bookedAt, bookedSailing, checkInReminderAt }),
      ),
  };

  const recordBooking = async (sailing: SailingDetails | null): Promise<void> => {
    if (!(await updateData((data) => markBooked(data, id, sailing, today)))) {
      return;
    }
    playSuccessHaptic();
    if (!sailing || !canAddCruise(sailing)) {
      showToast({ message: 'Marked as booked', action: undoAction });
      return;
    }
    const shouldAddCruise = await showDialog({
      icon: 'checkmark-circle',
      tone: 'success',
      title: 'Booked. Add it to your cruises?',
      message: `${sailing.ship} sails on ${formatDate(sailing.sailDate)}. Add it to preview its tiers and log your points onboard.`,
      actions: [{ value: true, label: 'Add cruise' }],
      dismissLabel: 'Not now',
    });
    if (shouldAddCruise) {
      await addCruise(sailing);
    }
  };

  const revertBooking = async (): Promise<void> => {
    if (await updateData((data) => undoBooking(data, id))) {
      showToast({ kind: 'info', message: 'No longer marked as booked', action: undoAction });
    }
  };

  return { recordBooking, revertBooking, canAddCruise, addCruise };
}
