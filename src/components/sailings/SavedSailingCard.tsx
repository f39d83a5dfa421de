import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Sailing } from '../../core/api/types';
import { formatSailingName } from '../../features/sailings/domain/sailingLabels';
import type { SavedSailing } from '../../features/sailings/domain/savedSailing';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Pill } from '../display/Pill';
import { IconButton } from '../inputs/IconButton';
import { ShareButton } from './SailingActions';
import { SailingCard } from './SailingCard';

const REMOVE_SWIPE_DISTANCE = 96;
const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove from Saved' }];

interface SavedSailingCardProps {
  savedSailing: SavedSailing;
  isDeparted: boolean;
  /** The offer code of the active certificate to use, if one covers the sailing. */
  coveringCode: string | null;
  onOpen: (sailing: Sailing) => void;
  onRemove: (savedSailing: SavedSailing) => void;
}

function StatusPill({
  savedSailing,
  isDeparted,
  coveringCode,
}: Omit<SavedSailingCardProps, 'onOpen' | 'onRemove'>): ReactNode {
  if (isDeparted) {
    return <Pill tone="warning" icon="time" label="Departed" />;
  }
  return coveringCode === null ? (
    <Pill icon="location" label={savedSailing.snapshot.region} />
  ) : (
    <Pill tone="success" icon="ticket" label={`Covered by ${coveringCode}`} />
  );
}

export const SavedSailingCard = memo(function SavedSailingCard({
  onOpen,
  onRemove,
  ...statusProps
}: SavedSailingCardProps): ReactNode {
  const styles = useStyles();
  const { savedSailing, isDeparted } = statusProps;
  const sailing = savedSailing.snapshot;
  const removeSailing = (): void => onRemove(savedSailing);

  const renderSwipeAction = (): ReactNode => (
    <View aria-hidden style={styles.swipeAction}>
      <Icon name="trash" size={22} color="error" />
      <AppText variant="label" color="error" maxFontSizeMultiplier={1.3}>
        Remove
      </AppText>
    </View>
  );

  return (
    // FlashList reuses this component for another sailing, which must not inherit the swipe offset.
    <ReanimatedSwipeable
      key={sailing.id}
      rightThreshold={REMOVE_SWIPE_DISTANCE}
      containerStyle={styles.swipeContainer}
      renderRightActions={renderSwipeAction}
      onSwipeableOpen={removeSailing}
    >
      <SailingCard
        sailing={sailing}
        isMuted={isDeparted}
        pills={<StatusPill {...statusProps} />}
        actions={
          <>
            <ShareButton sailing={sailing} variant="plain" />
            <IconButton
              icon="heart"
              color="accent"
              variant="plain"
              label={`Remove ${formatSailingName(sailing)} from Saved`}
              onPress={removeSailing}
            />
          </>
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeSailing}
        onPress={() => onOpen(sailing)}
      />
    </ReanimatedSwipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  swipeContainer: { overflow: 'visible' },
  swipeAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    paddingRight: spacing.screen,
    backgroundColor: colors.errorTint,
    borderRadius: radii.card,
  },
}));
