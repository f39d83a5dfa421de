import type { ReactNode } from 'react';

import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { Icon } from '../display/Icon';
import { useContentPadding } from '../layout/useContentPadding';
import { ScalePressable } from './ScalePressable';

export const FAB_SIZE = 56;

export function FloatingActionButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { paddingBottom } = useContentPadding();
  return (
    <ScalePressable
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom: paddingBottom - spacing.xs }]}
    >
      <Icon name="add" size={28} color="onAccent" />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.pill,
    boxShadow: shadows.accent,
  },
}));
