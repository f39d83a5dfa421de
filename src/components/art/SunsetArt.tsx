import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { heroColors } from '../../theme/colors';
import { SHIP_BODY_PATH, SHIP_WINDOW_STROKE, SHIP_WINDOWS_PATH } from './shipPaths';

/** The ship before the sun. It occupies the sun's box, and the halo extends beyond it. */
export function ShipAndSun({ width }: { width: number }): ReactNode {
  const gradientId = useId();
  const scale = width / 100;
  return (
    <View aria-hidden style={{ width, height: 62 * scale }}>
      <View style={{ position: 'absolute', left: -50 * scale, top: -46 * scale }}>
        <Svg width={200 * scale} height={124 * scale} viewBox="0 0 200 124">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={heroColors.sun[0]} />
              <Stop offset={1} stopColor={heroColors.sun[1]} />
            </LinearGradient>
          </Defs>
          <Circle cx={100} cy={94} r={90} fill={heroColors.sun[1]} opacity={0.16} />
          <Circle cx={100} cy={94} r={49} fill={`url(#${gradientId})`} />
          <G transform="translate(54 66) scale(0.9)">
            <Path d={SHIP_BODY_PATH} fill={heroColors.sea} />
            <Path d={SHIP_WINDOWS_PATH} stroke={heroColors.sun[0]} {...SHIP_WINDOW_STROKE} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

/** The sea's upper edge, stretched to the parent's width. */
export function SeaEdge(): ReactNode {
  return (
    <Svg width="100%" height={12} viewBox="0 0 360 12" preserveAspectRatio="none">
      <Path d="M0 5Q30-2 60 4T120 4T180 4T240 4T300 4T360 4V12H0z" fill={heroColors.sea} />
    </Svg>
  );
}

const STAR_POSITIONS = [
  ['11%', '22%', 1.6],
  ['42%', '16%', 1.6],
  ['59%', '33%', 1.1],
  ['31%', '44%', 1.1],
  ['20%', '68%', 1],
  ['84%', '14%', 1.2],
] as const;

export function Stars(): ReactNode {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        {STAR_POSITIONS.map(([cx, cy, radius]) => (
          <Circle key={cx} cx={cx} cy={cy} r={radius} fill="white" opacity={0.75} />
        ))}
      </Svg>
    </View>
  );
}
