import { useState, type ReactNode } from 'react';

import type { SailingDetails } from '../../core/api/types';
import type { Certificate } from '../../features/certificates/domain/certificate';
import { AppText } from '../display/AppText';
import { Sheet } from '../feedback/Sheet';
import { Button } from '../inputs/Button';
import { ListCard } from '../layout/Card';
import { BookedSailingPicker, SailingChoiceRow } from './BookedSailingPicker';
import { useBookingActions } from './useBookingActions';

interface MarkBookedSheetProps {
  certificate: Certificate;
  /** Without it, the player can choose one of the offer's sailings. */
  sailing?: SailingDetails;
  onClose: () => void;
}

export function MarkBookedSheet({
  certificate,
  sailing,
  onClose,
}: MarkBookedSheetProps): ReactNode {
  const [selectedSailing, setSelectedSailing] = useState(sailing ?? null);
  const { recordBooking } = useBookingActions(certificate);
  const submitBooking = (): void => {
    onClose();
    void recordBooking(selectedSailing);
  };

  return (
    <Sheet
      title="Mark booked"
      onClose={onClose}
      footer={<Button label="Mark as booked" icon="checkmark-circle" onPress={submitBooking} />}
    >
      <AppText color="textSecondary">
        {`This stops the deadline reminders for ${certificate.offerCode}. You can undo it at any time.`}
      </AppText>
      {selectedSailing ? (
        <ListCard>
          <SailingChoiceRow
            sailing={selectedSailing}
            isChecked
            onPress={() => setSelectedSailing(null)}
          />
        </ListCard>
      ) : (
        <BookedSailingPicker offerCode={certificate.offerCode} onSelect={setSelectedSailing} />
      )}
    </Sheet>
  );
}
