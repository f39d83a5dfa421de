import type { ReactNode } from 'react';

import { useDialog } from '../../components/feedback/Dialog';
import { EmptyState } from '../../components/feedback/EmptyState';
import { showToast } from '../../components/feedback/Toast';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { useServices } from '../../core/services/ServicesContext';
import { usePlayerState } from '../../features/player/application/PlayerProvider';

const RECOVERY_TEXTS = {
  readFailed: {
    title: 'We couldn’t open your cruises',
    message:
      'This phone’s storage didn’t answer. Nothing has been changed. Try again, or restart your phone.',
  },
  damaged: {
    title: 'Your saved data can’t be read',
    message:
      'We haven’t changed it. Save a copy first. After starting fresh, you can restore a backup file in Settings.',
  },
  newerVersion: {
    title: 'Update Tierline to continue',
    message:
      'Your cruises were saved by a newer version of the app. They are untouched, and will open after you update.',
  },
};

export function RecoveryScreen(): ReactNode {
  const { shareSheet } = useServices();
  const showDialog = useDialog();
  const { loadStatus, unreadableText, loadData, resetUnreadableData } = usePlayerState(
    (state) => state,
  );
  if (loadStatus === 'loading' || loadStatus === 'ready') {
    return null;
  }

  const reportFailure = (): void =>
    showToast({ kind: 'error', message: 'That didn’t work. Nothing has been changed.' });

  const confirmReset = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      icon: 'warning',
      tone: 'error',
      title: 'Start fresh?',
      message: 'Tierline will open with no cruises, certificates or saved sailings.',
      actions: [{ value: true, label: 'Start with no data', variant: 'destructive' }],
    });
    if (isConfirmed) {
      await resetUnreadableData();
    }
  };

  return (
    <Screen header={<TabHeader title="Tierline" />}>
      <EmptyState icon="help-buoy" {...RECOVERY_TEXTS[loadStatus]}>
        <Button label="Try again" icon="refresh" onPress={loadData} />
        {unreadableText !== null && (
          <Button
            label="Save a copy"
            icon="share-outline"
            variant="secondary"
            onPress={() =>
              shareSheet
                .shareJsonFile('tierline-recovery.json', unreadableText)
                .catch(reportFailure)
            }
          />
        )}
        {loadStatus === 'damaged' && (
          <Button
            label="Start fresh"
            variant="destructive"
            onPress={() => confirmReset().catch(reportFailure)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
