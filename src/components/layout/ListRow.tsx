import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useIsLargeText } from './useWindowSizeClass';

interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. Must not be a control if the row is pressable. */
  trailing?: ReactNode;
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  isHighlighted,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, isHighlighted && styles.highlighted];
  const defaultTrailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  );
  const trailingContent = trailing === undefined ? defaultTrailing : trailing;
  const content = (
    <>
      {leading}
      <View style={[styles.body, isLargeText && styles.wrappingBody]}>
        <View style={[styles.texts, isLargeText && styles.wideTexts]}>
          <AppText variant="rowTitle" color={titleColor}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailingContent ? (
          <View style={[styles.trailing, !isLargeText && styles.limitedTrailing]}>
            {trailingContent}
          </View>
        ) : null}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={onPress}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.fill },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.lg },
  // An icon or a switch still fits beside `wideTexts`. Anything wider wraps below it.
  wrappingBody: { flexWrap: 'wrap', rowGap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  wideTexts: { flexBasis: '66%' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    flexWrap: 'wrap',
    maxWidth: '100%',
  },
  limitedTrailing: { maxWidth: '64%' },
}));
