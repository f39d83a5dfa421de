import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Button } from '../../components/inputs/Button';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { SavedCopyBanner } from '../../components/offers/SavedCopyBanner';
import { ChartFallback } from '../../components/sailings/ChartFallback';
import { ChartPicker } from '../../components/sailings/ChartPicker';
import { THUMBNAIL_SIZE } from '../../components/sailings/SailingCard';
import { SailingResults } from '../../components/sailings/SailingResults';
import { SortButton } from '../../components/sailings/SortButton';
import type { SailingDetails } from '../../core/api/types';
import { toCalendarMonth } from '../../core/dates/calendarDate';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { usePlayerData } from '../../features/player/application/PlayerProvider';
import { useChartBundle } from '../../features/sailings/application/useChartBundle';
import { useSailingSearch } from '../../features/sailings/application/useSailingSearch';
import { getGuestCount } from '../../features/sailings/domain/guestCount';
import { indexChartSailings } from '../../features/sailings/domain/sailingIndex';
import { formatOfferTier, formatResultCount } from '../../features/sailings/domain/sailingLabels';

export function FindScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const guestCount = usePlayerData((data) => getGuestCount(data.cruises));
  const [chosenChartCode, setChosenChartCode] = useState<string | null>(null);
  const chartBundle = useChartBundle(toCalendarMonth(today), chosenChartCode);
  const { chart } = chartBundle;
  const bundle = chartBundle.bundle.data;
  const entries = useMemo(() => (bundle ? indexChartSailings(bundle, today) : []), [bundle, today]);
  const search = useSailingSearch(entries);

  const openSailing = useCallback(
    (sailing: SailingDetails) =>
      navigation.navigate('SailingDetail', { sailing, bundleCode: chosenChartCode ?? undefined }),
    [navigation, chosenChartCode],
  );

  const header = (
    <TabHeader
      title="Find"
      subtitle={
        chart && entries.length > 0
          ? `Chart ${chart.code} · ${formatResultCount(search.results.length, entries.length)}`
          : undefined
      }
      actions={
        <>
          {chart && <ChartPicker chart={chart} isCompact onSelect={setChosenChartCode} />}
          {entries.length > 0 && <SortButton search={search} />}
        </>
      }
    />
  );

  if (!bundle) {
    return (
      <Screen header={header}>
        <ChartFallback chartBundle={chartBundle} tileSize={THUMBNAIL_SIZE} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <SailingResults
        search={search}
        bundle={bundle}
        guestCount={guestCount}
        emptyState={
          <EmptyState
            icon="boat"
            title="No upcoming sailings"
            message="This chart’s lists aren’t available yet, or their sailings have departed. Choose another chart above."
          >
            <Button
              label="Check again"
              isLoading={chartBundle.bundle.isRequestPending}
              onPress={chartBundle.bundle.retry}
            />
          </EmptyState>
        }
        getCaption={({ offer }) => `From ${formatOfferTier(offer)}`}
        onOpen={openSailing}
      >
        <SavedCopyBanner resource={chartBundle.bundle} />
      </SailingResults>
    </Screen>
  );
}
