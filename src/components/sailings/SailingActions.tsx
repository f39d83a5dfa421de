import type { ReactNode } from 'react';

import type { Sailing, SailingDetails } from '../../core/api/types';
import { useServices } from '../../core/services/ServicesContext';
import { useSavedSailing } from '../../features/sailings/application/useSavedSailing';
import { formatSailingName } from '../../features/sailings/domain/sailingLabels';
import { buildShareLink } from '../../features/sailings/domain/shareLink';
import { playSelectionHaptic } from '../feedback/haptics';
import { showToast } from '../feedback/Toast';
import { IconButton } from '../inputs/IconButton';

interface SailingActionProps<SailingType> {
  sailing: SailingType;
  variant?: 'outlined' | 'plain';
}

export function ShareButton({ sailing, variant }: SailingActionProps<SailingDetails>): ReactNode {
  const { config, shareSheet } = useServices();
  const shareSailing = (): void => {
    shareSheet
      .shareMessage(buildShareLink(config.apiUrl, sailing.id))
      .catch(() => showToast({ kind: 'error', message: 'Sharing didn’t open. Try again.' }));
  };
  return (
    <IconButton
      icon="share-outline"
      label={`Share ${formatSailingName(sailing)}`}
      variant={variant}
      onPress={shareSailing}
    />
  );
}

export function SaveButton({ sailing, variant }: SailingActionProps<Sailing>): ReactNode {
  const { isSaved, toggleSaved } = useSavedSailing(sailing.id);
  const name = formatSailingName(sailing);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'accent' : 'text'}
      label={isSaved ? `Remove ${name} from Saved` : `Save ${name}`}
      variant={variant}
      onPress={() => {
        playSelectionHaptic();
        void toggleSaved(sailing);
      }}
    />
  );
}
