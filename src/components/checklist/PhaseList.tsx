import { useState, type ReactNode } from 'react';

import {
  CHECKLIST_PHASES,
  type ChecklistPhase,
} from '../../features/checklist/domain/checklistState';
import { PhaseCard } from './PhaseCard';
import { useChecklistLinks } from './useChecklistLinks';

/** Mounts with only `currentPhase` expanded. */
export function PhaseList({ currentPhase }: { currentPhase: ChecklistPhase }): ReactNode {
  const linkActions = useChecklistLinks();
  const [isExpandedByPhase, setIsExpandedByPhase] = useState({ [currentPhase]: true });

  return CHECKLIST_PHASES.map((phase) => (
    <PhaseCard
      key={phase}
      phase={phase}
      isCurrent={phase === currentPhase}
      isExpanded={isExpandedByPhase[phase] ?? false}
      linkActions={linkActions}
      onToggleExpanded={() =>
        setIsExpandedByPhase({ ...isExpandedByPhase, [phase]: !isExpandedByPhase[phase] })
      }
    />
  ));
}
