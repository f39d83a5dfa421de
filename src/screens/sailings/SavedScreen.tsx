import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { showToast } from '../../components/feedback/Toast';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { CardList } from '../../components/sailings/CardList';
import { SavedSailingCard } from '../../components/sailings/SavedSailingCard';
import type { Sailing } from '../../core/api/types';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatCount } from '../../core/format/formatNumber';
import {
  usePlayerData,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import {
  useActiveCertificates,
  useCertificateBundles,
} from '../../features/sailings/application/useActiveCertificates';
import { findCoveringCertificate } from '../../features/sailings/domain/coverage';
import { hasDeparted } from '../../features/sailings/domain/listing';
import { formatSailingName } from '../../features/sailings/domain/sailingLabels';
import type { SavedSailing } from '../../features/sailings/domain/savedSailing';
import {
  addSavedSailing,
  removeSavedSailing,
  sortSavedSailings,
} from '../../features/sailings/domain/savedSailingUpdates';

export function SavedScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const updateData = useUpdatePlayerData();
  const savedSailings = usePlayerData((data) => data.savedSailings);
  const certificates = useActiveCertificates();
  const bundles = useCertificateBundles(certificates);
  const sortedSailings = useMemo(
    () => sortSavedSailings(savedSailings, today),
    [savedSailings, today],
  );

  const openSailing = useCallback(
    (sailing: Sailing) => navigation.navigate('SailingDetail', { sailing }),
    [navigation],
  );

  const removeSailing = useCallback(
    async (savedSailing: SavedSailing) => {
      const undoRemoval = (): void =>
        void updateData((data) => addSavedSailing(data, savedSailing));
      if (await updateData((data) => removeSavedSailing(data, savedSailing.sailingId))) {
        showToast({
          message: `Removed ${formatSailingName(savedSailing.snapshot)}`,
          action: { label: 'Undo', onPress: undoRemoval },
        });
      }
    },
    [updateData],
  );

  if (savedSailings.length === 0) {
    return (
      <Screen header={<TabHeader title="Saved" />}>
        <EmptyState
          icon="heart"
          title="No saved sailings yet"
          message="Tap the heart on a sailing to keep it here. Saved sailings open without a connection."
        >
          <Button
            label="Find a sailing"
            icon="search"
            onPress={() => navigation.navigate('Tabs', { screen: 'Find' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const subtitle = `${formatCount(savedSailings.length, 'sailing')} · Swipe left to remove`;
  return (
    <Screen header={<TabHeader title="Saved" subtitle={subtitle} />} isScrollable={false}>
      <CardList
        data={sortedSailings}
        keyExtractor={({ sailingId }) => sailingId}
        renderItem={({ item }) => (
          <SavedSailingCard
            savedSailing={item}
            isDeparted={hasDeparted(item.snapshot, today)}
            coveringCode={
              findCoveringCertificate(certificates, bundles, item.snapshot)?.offerCode ?? null
            }
            onOpen={openSailing}
            onRemove={removeSailing}
          />
        )}
      />
    </Screen>
  );
}
