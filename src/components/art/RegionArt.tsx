import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { radii } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getRegionScene } from './regionScenes';

/** The margin above the subject is for the status bar. */
const BANNER_BOUNDS = { x: -190, y: -20, width: 490, height: 120 };
const BANNER_VIEW_BOX = Object.values(BANNER_BOUNDS).join(' ');

const DUSK_COLOR = '#12246B';

const BACK_WAVE = `M-200 76q12.5-4 25 0${'t25 0'.repeat(19)}V100H-200z`;
const FRONT_WAVE = `M-212 87q12.5-4 25 0${'t25 0'.repeat(20)}V100H-212z`;
const CLOUDS =
  'M-40 52a4 4 0 0 1 2-8 7 7 0 0 1 13-2 5 5 0 0 1 4 10zM128 50a3 3 0 0 1 1-6 6 6 0 0 1 11-1 4 4 0 0 1 3 7zM-140 30a5 5 0 0 1 2-10 8 8 0 0 1 15-2 6 6 0 0 1 5 12zM200 28a5 5 0 0 1 2-10 8 8 0 0 1 15-2 6 6 0 0 1 5 12z';

interface RegionProps {
  region: string | null;
}

function Scene({ region, hasClouds }: RegionProps & { hasClouds?: boolean }): ReactNode {
  const { sky, sea, sun, layers } = getRegionScene(region);
  // A browser resolves an id in the whole document, and paints nothing from a hidden screen's gradient.
  const skyId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={75}>
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={1} stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect {...BANNER_BOUNDS} fill={`url(#${skyId})`} />
      <Circle {...sun} />
      {hasClouds && <Path d={CLOUDS} fill="#FFFFFF" opacity={0.65} />}
      {layers.map((layer, index) => (
        <Path key={index} {...layer} strokeLinecap="round" strokeLinejoin="round" />
      ))}
      <Path d={BACK_WAVE} fill={sea[0]} />
      <Path d={FRONT_WAVE} fill={sea[1]} />
    </>
  );
}

export const RegionThumbnail = memo(function RegionThumbnail({
  region,
  size,
}: RegionProps & { size: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Scene region={region} />
      </Svg>
    </View>
  );
});

export function RegionBanner({ region, height }: RegionProps & { height: number }): ReactNode {
  const { colorScheme } = useTheme();
  const scrimId = useId();
  return (
    <View aria-hidden style={[styles.banner, { height }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={BANNER_VIEW_BOX}
        preserveAspectRatio="xMidYMax slice"
      >
        <Scene region={region} hasClouds />
        {/* The dark theme's status bar is white, and needs a darker sky. */}
        {colorScheme === 'dark' && (
          <>
            <Defs>
              <LinearGradient id={scrimId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={DUSK_COLOR} stopOpacity={0.8} />
                <Stop offset={0.75} stopColor={DUSK_COLOR} stopOpacity={0.05} />
              </LinearGradient>
            </Defs>
            <Rect {...BANNER_BOUNDS} fill={`url(#${scrimId})`} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.tile, overflow: 'hidden' },
  banner: { width: '100%', overflow: 'hidden' },
});
