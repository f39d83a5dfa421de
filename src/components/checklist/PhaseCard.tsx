import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  CHECKLIST_ITEMS,
  type ChecklistLink,
} from '../../features/checklist/domain/checklistItems';
import {
  countItems,
  formatItemCounts,
  isItemDone,
  toggleItem,
} from '../../features/checklist/domain/checklistProgress';
import type { ChecklistPhase } from '../../features/checklist/domain/checklistState';
import {
  usePlayerData,
  useUpdatePlayerData,
} from '../../features/player/application/PlayerProvider';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../display/Icon';
import { Pill } from '../display/Pill';
import { Tile } from '../display/Tile';
import { playSelectionHaptic } from '../feedback/haptics';
import { Card } from '../layout/Card';
import { FadeIn } from '../layout/FadeIn';
import { ListRow } from '../layout/ListRow';
import { ChecklistItemRow } from './ChecklistItemRow';
import type { LinkAction } from './useChecklistLinks';

const PHASE_LABELS: Record<ChecklistPhase, { title: string; icon: IconName }> = {
  start: { title: 'Getting started', icon: 'flag' },
  play: { title: 'While you play', icon: 'dice' },
  redeem: { title: 'Redeeming', icon: 'ticket' },
  cashout: { title: 'Cashing out', icon: 'wallet' },
};

interface PhaseCardProps {
  phase: ChecklistPhase;
  isCurrent: boolean;
  isExpanded: boolean;
  linkActions: Record<ChecklistLink, LinkAction | null>;
  onToggleExpanded: () => void;
}

export function PhaseCard({
  phase,
  isCurrent,
  isExpanded,
  linkActions,
  onToggleExpanded,
}: PhaseCardProps): ReactNode {
  const styles = useStyles();
  const checklist = usePlayerData((data) => data.checklist);
  const updateData = useUpdatePlayerData();
  const { title, icon } = PHASE_LABELS[phase];

  return (
    <Card style={[styles.card, isCurrent && styles.currentCard]}>
      <ListRow
        aria-expanded={isExpanded}
        title={title}
        subtitle={formatItemCounts(countItems(checklist, [phase]))}
        leading={
          <View style={styles.tile}>
            <Tile icon={icon} tone={isCurrent ? 'solid' : 'neutral'} />
          </View>
        }
        trailing={
          <>
            {isCurrent && <Pill label="Now" tone="accent" />}
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textSecondary"
            />
          </>
        }
        onPress={onToggleExpanded}
      />
      {isExpanded && (
        <FadeIn>
          {CHECKLIST_ITEMS[phase].map((item) => (
            <ChecklistItemRow
              key={item.id}
              item={item}
              isDone={isItemDone(checklist, item.id)}
              linkAction={item.link ? linkActions[item.link] : null}
              onToggle={() => {
                playSelectionHaptic();
                void updateData((data) => toggleItem(data, phase, item.id));
              }}
            />
          ))}
        </FadeIn>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  currentCard: { borderColor: colors.accentBorder },
  tile: { paddingVertical: 4 },
}));
