import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger } from '../../core/format/formatNumber';
import { spacing } from '../../theme/metrics';
import { ShipAndSun } from '../art/SunsetArt';
import { AppText } from '../display/AppText';
import { useIsNarrowWindow } from '../layout/useWindowSizeClass';

/** The points beside the sun. The sun moves to its own line when the text needs the width. */
export function HeroPoints({ points, children }: PropsWithChildren<{ points: number }>): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.total}>
          <AppText variant="display" color="onDark">
            {formatInteger(points)}
          </AppText>
          <AppText variant="rowTitle" color="onDarkSecondary">
            {points === 1 ? 'point' : 'points'}
          </AppText>
        </View>
        {children}
      </View>
      <View style={styles.art}>
        <ShipAndSun width={isNarrowWindow ? 70 : 100} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  texts: { zIndex: 1, flexShrink: 1, paddingBottom: spacing.md },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  art: { marginLeft: 'auto', marginRight: -4 },
});
