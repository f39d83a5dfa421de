import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useChooseCruiseChart } from '../../features/cruises/application/useChooseCruiseChart';
import { useCruiseLogs } from '../../features/cruises/application/useCruise';
import { getOwnChartKey } from '../../features/cruises/domain/chartSelection';
import type { Cruise } from '../../features/cruises/domain/cruise';
import { getPoints } from '../../features/cruises/domain/points';
import { useBundle, useProgram } from '../../features/offers/application/useCatalogResources';
import { getTierProgress } from '../../features/offers/domain/tierProgress';
import { Banner } from '../feedback/Banner';
import { Button } from '../inputs/Button';
import { TierChartLayout } from './TierChartLayout';

/** The chart whose code the player scanned, which may not be the cruise's. */
export function ScannedTierChart({
  chartCode,
  cruise,
}: {
  chartCode: string;
  cruise: Cruise | null;
}): ReactNode {
  const navigation = useNavigation();
  const bundle = useBundle(chartCode);
  const program = useProgram().data;
  const points = getPoints(useCruiseLogs(cruise?.id));
  const chooseChart = useChooseCruiseChart();

  const chart = bundle.data?.chart;
  const ownChartKey = cruise && program && getOwnChartKey(cruise, program);
  const earnedTier = getTierProgress(chart?.tiers ?? [], points).currentTier;
  const cruiseId = cruise?.id;

  const addCertificate = (): void =>
    earnedTier
      ? navigation.navigate('CertificateDetail', { offerCode: earnedTier.offerCode, cruiseId })
      : navigation.navigate('CertificateForm', { offerCode: chartCode, cruiseId });

  return (
    <TierChartLayout
      bundle={bundle}
      cruiseId={cruiseId}
      points={cruise && points}
      footer={<Button label="Add certificate" icon="ticket" onPress={addCertificate} />}
    >
      {chart &&
        ownChartKey &&
        (ownChartKey.month !== chart.month || ownChartKey.series !== chart.series) && (
          <Banner
            icon="swap-horizontal"
            title="Not your cruise’s chart"
            message={`Use this one for ${cruise.shipName}?`}
            action={{ label: 'Switch', onPress: () => void chooseChart(cruise.id, chart) }}
          />
        )}
    </TierChartLayout>
  );
}
