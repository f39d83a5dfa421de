import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { showToast } from '../components/feedback/Toast';
import { useServices } from '../core/services/ServicesContext';
import { listNightDates } from '../features/cruises/domain/cruiseDates';
import { usePlayerStore } from '../features/player/application/PlayerProvider';
import type { PlayerData } from '../features/player/domain/playerData';
import { reminderTargetSchema, type ReminderTarget } from '../features/reminders/domain/reminder';
import { openScreen } from './openScreen';
import { navigationRef, type TabParamList } from './routes';

function openTab(screen: keyof TabParamList): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
}

function openTarget({ topic, refId, date }: ReminderTarget, data: PlayerData): void {
  const cruise = data.cruises.find(({ id }) => id === refId);
  if (data.certificates.some(({ id }) => id === refId)) {
    openScreen('CertificateDetail', { certificateId: refId });
  } else if (!cruise) {
    showToast({ kind: 'info', message: 'That reminder was for something you’ve since deleted.' });
  } else if (topic === 'nightlyLog' && listNightDates(cruise).includes(date)) {
    openScreen('LogNight', { cruiseId: refId, date });
  } else if (topic === 'lastNight') {
    openTab('Checklist');
  } else if (topic === 'missingCertificate') {
    openScreen('CertificateForm', { cruiseId: refId });
  } else {
    openScreen('CruiseDetail', { cruiseId: refId });
  }
}

/** Opens the screen that a tapped notification is about, also if the tap launched the app. */
export function useReminderTaps(): void {
  const { notifier } = useServices();
  const playerStore = usePlayerStore();

  useEffect(
    () =>
      notifier.subscribeToTaps((payload) => {
        const { data: target } = reminderTargetSchema.safeParse(payload);
        if (target) {
          openTarget(target, playerStore.getState().data);
        }
      }),
    [notifier, playerStore],
  );
}
