import type { ReactNode } from 'react';

import { PhaseList } from '../../components/checklist/PhaseList';
import { ResetChecklistButton } from '../../components/checklist/ResetChecklistButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/navigation/TabHeader';
import { useNow } from '../../core/dates/CurrentTimeProvider';
import { countItems, formatItemCounts } from '../../features/checklist/domain/checklistProgress';
import { CHECKLIST_PHASES } from '../../features/checklist/domain/checklistState';
import { getCurrentPhase } from '../../features/checklist/domain/currentPhase';
import { usePlayerData } from '../../features/player/application/PlayerProvider';

export function ChecklistScreen(): ReactNode {
  const now = useNow();
  const currentPhase = usePlayerData((data) => getCurrentPhase(data, now));
  const checklist = usePlayerData((data) => data.checklist);
  const counts = countItems(checklist, CHECKLIST_PHASES);

  return (
    <Screen
      header={
        <TabHeader
          title="Checklist"
          subtitle={formatItemCounts(counts)}
          actions={counts.doneCount > 0 && <ResetChecklistButton />}
        />
      }
    >
      {/* The tab stays mounted for days. The key makes a new phase open by itself. */}
      <PhaseList key={currentPhase} currentPhase={currentPhase} />
    </Screen>
  );
}
