import { useState, type ReactNode } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { Chip } from '../../components/inputs/Chip';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/navigation/StackHeader';
import { RetryButton } from '../../components/offers/RetryButton';
import { PlanningSkeleton } from '../../components/planning/PlanningSkeleton';
import { StatusHero } from '../../components/planning/StatusHero';
import { StatusLevelSection } from '../../components/planning/StatusLevelSection';
import { StatusYearSection } from '../../components/planning/StatusYearSection';
import { useProgram } from '../../features/offers/application/useCatalogResources';
import { useAnnualStatuses } from '../../features/planning/application/useAnnualStatuses';
import { formatHolderName, isSameHolder } from '../../features/player/domain/holder';
import type { StackScreenProps } from '../../navigation/routes';

export function AnnualStatusScreen({ route }: StackScreenProps<'AnnualStatus'>): ReactNode {
  const program = useProgram();
  const statuses = useAnnualStatuses(program.data);
  const [selectedHolderName, setSelectedHolderName] = useState(route.params?.holderName ?? null);
  const status =
    statuses.find(({ holderName }) => isSameHolder(holderName, selectedHolderName)) ?? statuses[0];

  const fallback = program.error ? (
    <EmptyState
      icon="cloud-offline"
      title="Connect to see your status"
      message="The status levels aren’t on this phone yet. Once loaded, they work without a connection."
    >
      <RetryButton resource={program} />
    </EmptyState>
  ) : (
    <PlanningSkeleton />
  );

  return (
    <Screen header={<StackHeader title="Annual Status" subtitle="Points across all cruises" />}>
      {statuses.length > 1 && (
        <Row isWrapping role="radiogroup" aria-label="Whose status">
          {statuses.map(({ holderName }) => (
            <Chip
              key={holderName ?? ''}
              role="radio"
              icon="person"
              label={formatHolderName(holderName)}
              isSelected={holderName === status?.holderName}
              onPress={() => setSelectedHolderName(holderName)}
            />
          ))}
        </Row>
      )}
      {status && program.data ? (
        <>
          <StatusHero status={status} />
          <StatusYearSection
            title="This program year"
            year={status.currentYear}
            holderName={status.holderName}
          />
          <StatusYearSection
            title="Last program year"
            year={status.previousYear}
            holderName={status.holderName}
          />
          <StatusLevelSection levels={program.data.statusLevels} heldLevel={status.heldLevel} />
        </>
      ) : (
        fallback
      )}
    </Screen>
  );
}
