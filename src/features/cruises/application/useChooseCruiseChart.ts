import type { OfferChartSummary } from '../../../core/api/types';
import { useUpdatePlayerData } from '../../player/application/PlayerProvider';
import { updateCruise } from '../domain/cruiseUpdates';

/** A null chart restores the automatic choice. */
export function useChooseCruiseChart(): (
  cruiseId: string,
  chart: OfferChartSummary | null,
) => Promise<boolean> {
  const updateData = useUpdatePlayerData();
  return (cruiseId, chart) =>
    updateData((data) =>
      updateCruise(data, cruiseId, {
        chosenChart: chart && { month: chart.month, series: chart.series },
      }),
    );
}
