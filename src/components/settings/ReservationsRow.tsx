import { useState, type ReactNode } from 'react';

import { useReservationsNumber } from '../../features/certificates/application/useReservationsNumber';
import type { ReservationsContact } from '../../features/certificates/domain/reservationsNumber';
import { useSetting } from '../../features/settings/application/useSetting';
import {
  MAX_PHONE_LENGTH,
  parseReservationsPhone,
} from '../../features/settings/domain/reservationsPhone';
import { AppText } from '../display/AppText';
import { Tile } from '../display/Tile';
import { Sheet } from '../feedback/Sheet';
import { showToast } from '../feedback/Toast';
import { Button } from '../inputs/Button';
import { TextField } from '../inputs/TextField';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

function formatContactDetails({ isCustom, region, hours }: ReservationsContact): string {
  return isCustom ? 'Your own number' : [region, hours].filter(Boolean).join('\n');
}

export function ReservationsRow(): ReactNode {
  const contact = useReservationsNumber();
  const [customPhone, setCustomPhone] = useSetting('reservationsPhone');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Null until the player types. It outlives the sheet, so that a stray tap loses no text.
  const [draftText, setDraftText] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const text = draftText ?? customPhone;

  const changeDraftText = (changedText: string | null): void => {
    setDraftText(changedText);
    setError(null);
  };

  const savePhone = async (phone: string): Promise<void> => {
    setIsSheetOpen(false);
    changeDraftText(null);
    if (await setCustomPhone(phone)) {
      showToast({ message: phone === '' ? 'Using the program’s number' : 'Number saved' });
    }
  };

  const submitText = (): void => {
    const phone = text.trim() === '' ? '' : parseReservationsPhone(text);
    if (phone === null) {
      setError('Enter the full number in digits, like +1 800 555 0100.');
    } else {
      void savePhone(phone);
    }
  };

  return (
    <>
      <ListRow
        title="Reservations number"
        subtitle={
          contact
            ? `${contact.phone} · ${formatContactDetails(contact)}`
            : 'Connect to load it, or enter your own'
        }
        leading={<Tile icon="call" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Reservations number"
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label="Save" onPress={submitText} />}
        >
          {contact && (
            <Card>
              <AppText variant="title" selectable>
                {contact.phone}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatContactDetails(contact)}
              </AppText>
              {contact.isCustom && (
                <Button
                  label="Use the program’s number"
                  variant="secondary"
                  onPress={() => savePhone('')}
                />
              )}
            </Card>
          )}
          <TextField
            label="Your own number"
            hint="Such as your casino host’s. “Call reservations” will dial it instead."
            error={error}
            icon="call-outline"
            inputMode="tel"
            maxLength={MAX_PHONE_LENGTH}
            value={text}
            onChangeText={changeDraftText}
            onSubmitEditing={submitText}
          />
        </Sheet>
      )}
    </>
  );
}
