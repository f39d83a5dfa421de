import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChecklistItem } from '../../features/checklist/domain/checklistItems';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { ChoiceMark } from '../inputs/ChoiceRow';
import { IconButton } from '../inputs/IconButton';
import { ScalePressable } from '../inputs/ScalePressable';
import type { LinkAction } from './useChecklistLinks';

interface ChecklistItemRowProps {
  item: ChecklistItem;
  isDone: boolean;
  linkAction: LinkAction | null;
  onToggle: () => void;
}

export function ChecklistItemRow({
  item,
  isDone,
  linkAction,
  onToggle,
}: ChecklistItemRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ScalePressable
        role="checkbox"
        aria-checked={isDone}
        label={`${item.title}. ${item.detail}`}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <View style={styles.mark}>
          <ChoiceMark role="checkbox" isChecked={isDone} />
        </View>
        <View style={styles.texts}>
          <AppText variant="rowTitle" style={styles.title}>
            {item.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {item.detail}
          </AppText>
        </View>
      </ScalePressable>
      {linkAction && (
        <View style={styles.link}>
          <IconButton {...linkAction} icon="arrow-forward" variant="plain" color="accentText" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  // As wide as the phase's tile, so that the titles line up.
  mark: { width: 42, alignItems: 'center' },
  texts: { flex: 1, gap: 1 },
  title: { fontSize: 14 },
  // Centers the arrow below the phase's chevron.
  link: { marginRight: -13 },
}));
