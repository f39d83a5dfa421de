import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, shadows, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeProvider';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A card of `ListRow`s with a divider between each two. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={typeof child === 'object' && 'key' in child ? child.key : index}
          style={index > 0 && styles.divided}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.card, gap: spacing.md },
  clipped: { overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
