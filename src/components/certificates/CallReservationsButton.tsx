import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { useReservationsNumber } from '../../features/certificates/application/useReservationsNumber';
import { toDialerUrl } from '../../features/certificates/domain/reservationsNumber';
import { useDialog } from '../feedback/Dialog';
import { Button, type ButtonVariant } from '../inputs/Button';
import { copyText } from './copyText';

export function CallReservationsButton({ variant }: { variant?: ButtonVariant }): ReactNode {
  const navigation = useNavigation();
  const showDialog = useDialog();
  const number = useReservationsNumber();

  const explainMissingNumber = async (): Promise<void> => {
    const shouldOpenSettings = await showDialog({
      icon: 'call',
      title: 'No number on this phone yet',
      message:
        'Connect once to load the reservations number, or enter the one on your certificate in Settings.',
      actions: [{ value: true, label: 'Go to Settings' }],
      dismissLabel: 'Close',
    });
    if (shouldOpenSettings) {
      navigation.navigate('Tabs', { screen: 'Settings' }, { pop: true });
    }
  };

  const dialNumber = async (phone: string): Promise<void> => {
    // `canOpenURL` is unreliable for `tel:`, so the attempt is the check.
    try {
      await openURL(toDialerUrl(phone));
    } catch {
      const shouldCopy = await showDialog({
        icon: 'call',
        title: 'The call didn’t start',
        message: `You can reach reservations at ${phone} from any phone.`,
        actions: [{ value: true, label: 'Copy number' }],
        dismissLabel: 'Close',
      });
      if (shouldCopy) {
        await copyText(phone);
      }
    }
  };

  return (
    <Button
      label="Call reservations"
      icon="call"
      variant={variant}
      onPress={() => void (number ? dialNumber(number.phone) : explainMissingNumber())}
    />
  );
}
