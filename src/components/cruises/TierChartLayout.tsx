import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { useProgram } from '../../features/offers/application/useCatalogResources';
import type { Bundle } from '../../features/offers/domain/bundle';
import { formatChartName } from '../../features/offers/domain/chartLabels';
import type { Resource } from '../../features/offers/domain/resourceState';
import { Note } from '../display/Note';
import { SkeletonList } from '../feedback/Skeleton';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../navigation/StackHeader';
import { ResourceFallback } from '../offers/ResourceFallback';
import { SavedCopyBanner } from '../offers/SavedCopyBanner';
import { TierChartPdfButton } from './TierChartPdfButton';
import { TierList } from './TierList';
import { TierStandingBanner } from './TierStandingBanner';

interface TierChartLayoutProps {
  bundle: Resource<Bundle>;
  cruiseId?: string;
  points: number | null;
  goalTierCode?: string;
  /** Replaces the loading and error states while there is no chart. */
  emptyState?: ReactNode;
  footer?: ReactNode;
}

/** The Tier Chart screen in all of its states. `children` appear above the tiers. */
export function TierChartLayout({
  bundle,
  cruiseId,
  points,
  goalTierCode,
  emptyState,
  footer,
  children,
}: PropsWithChildren<TierChartLayoutProps>): ReactNode {
  const navigation = useNavigation();
  const program = useProgram().data;
  const chart = bundle.data?.chart ?? null;

  return (
    <Screen
      header={
        <StackHeader
          title="Tier Chart"
          subtitle={chart ? formatChartName(chart, program) : undefined}
          actions={<TierChartPdfButton chart={chart} />}
        />
      }
      footer={footer}
    >
      <SavedCopyBanner resource={bundle} />
      {chart && points !== null && points > 0 && (
        <TierStandingBanner tiers={chart.tiers} points={points} />
      )}
      {children}
      {chart ? (
        <>
          <TierList
            tiers={chart.tiers}
            points={points}
            goalTierCode={goalTierCode ?? null}
            onSelect={({ offerCode }) =>
              navigation.navigate('BrowseSailings', { offerCode, cruiseId })
            }
          />
          <Note text="The cabin depends on the sailing. Tap a tier to see its sailings." />
        </>
      ) : (
        (emptyState ?? (
          <ResourceFallback resource={bundle} skeleton={<SkeletonList rowCount={10} />} />
        ))
      )}
    </Screen>
  );
}
