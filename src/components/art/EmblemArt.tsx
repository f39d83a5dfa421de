import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';
import { Icon, type IconName } from '../display/Icon';

/** The empty states' illustration: an icon inside the sun, above waves. */
export function EmblemArt({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  const waveProps = {
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: 3.5,
    strokeLinecap: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={180} height={150} viewBox="0 0 180 150">
        <Circle cx={90} cy={62} r={60} fill={colors.accentTint} />
        <Circle cx={90} cy={62} r={42} fill={colors.accent} />
        <Circle cx={17} cy={34} r={3} fill={colors.accentBorder} />
        <Circle cx={164} cy={22} r={4} fill={colors.accentBorder} />
        <Circle cx={170} cy={76} r={2.5} fill={colors.accentBorder} />
        <Path d="M30 128q10-8 20 0t20 0 20 0 20 0 20 0 20 0" {...waveProps} opacity={0.55} />
        <Path d="M60 141q7.5-6 15 0t15 0 15 0 15 0" {...waveProps} opacity={0.3} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={38} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: 180, height: 150, marginBottom: 4 },
  icon: {
    position: 'absolute',
    top: 0,
    width: 180,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
