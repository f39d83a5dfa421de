import type { ReactNode } from 'react';

import { useHolderNames, useIsSharedPhone } from '../../features/player/application/useHolderNames';
import { useSetting } from '../../features/settings/application/useSetting';
import { Tile } from '../display/Tile';
import { useDialog } from '../feedback/Dialog';
import { SwitchRow } from '../inputs/SwitchRow';

export function SharedPhoneRow(): ReactNode {
  const showDialog = useDialog();
  const holderNames = useHolderNames();
  const [, setIsSharedPhone] = useSetting('isSharedPhone');

  const changeIsSharedPhone = (isSharedPhone: boolean): void => {
    if (!isSharedPhone && holderNames.length > 0) {
      void showDialog({
        icon: 'people',
        title: 'Another player is still here',
        message: `Some cruises or certificates belong to ${holderNames.join(' and ')}. Delete those, or clear the name on them, then turn this off.`,
        actions: [],
        dismissLabel: 'OK',
      });
    } else {
      void setIsSharedPhone(isSharedPhone);
    }
  };

  return (
    <SwitchRow
      title="Two players on this phone"
      subtitle="Separate points and certificates"
      leading={<Tile icon="people" />}
      value={useIsSharedPhone()}
      onChange={changeIsSharedPhone}
    />
  );
}
