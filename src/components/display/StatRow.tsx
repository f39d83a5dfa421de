import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/ThemeProvider';
import { Card } from '../layout/Card';
import { AppText } from './AppText';

/** A card of two or three figures side by side. */
export function StatRow({ stats }: { stats: { value: string; label: string }[] }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <AppText variant="rowTitle" isCentered maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 4 },
  stat: { flex: 1, justifyContent: 'center', paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
