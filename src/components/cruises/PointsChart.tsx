import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { formatInteger } from '../../core/format/formatNumber';
import type { NightPoints } from '../../features/cruises/domain/pointsSeries';
import { useTheme } from '../../theme/ThemeProvider';
import { fontFamilies } from '../../theme/typography';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';

const HEIGHT = 118;
const MARGIN = { top: 8, right: 62, bottom: 20, left: 10 };
const LABEL_HEIGHT = 13;
const MAX_NIGHT_LABEL_COUNT = 10;

export interface Threshold {
  label: string;
  points: number;
  isGoal?: boolean;
}

interface PointsChartProps {
  nights: number;
  series: NightPoints[];
  /** Most important first: a threshold that would overlap an earlier one is omitted. */
  thresholds: Threshold[];
}

export function PointsChart({ nights, series, thresholds }: PointsChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const lastNight = series.at(-1);
  if (!lastNight) {
    return null;
  }
  const description = [
    ...series.map(({ nightNumber, points }) => `Night ${nightNumber}: ${formatInteger(points)}`),
    ...thresholds.map(({ label, points }) => `${label}: ${formatInteger(points)}`),
  ].join('. ');

  return (
    <Card>
      <Row isSpaceBetween isWrapping>
        <AppText role="heading" variant="rowTitle">
          Points by night
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatInteger(lastNight.points / lastNight.nightNumber)} a night
        </AppText>
      </Row>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Plot nights={nights} series={series} thresholds={thresholds} width={width} />
        )}
      </View>
    </Card>
  );
}

function Plot({
  nights,
  series,
  thresholds,
  width,
}: PointsChartProps & { width: number }): ReactNode {
  const { colors } = useTheme();
  const plotRight = width - MARGIN.right;
  const baseline = HEIGHT - MARGIN.bottom;
  const maxPoints = Math.max(1, ...[...series, ...thresholds].map(({ points }) => points));
  const getX = (nightNumber: number): number =>
    MARGIN.left +
    (plotRight - 2 * MARGIN.left) * (nights === 1 ? 0.5 : (nightNumber - 1) / (nights - 1));
  const getY = (points: number): number =>
    baseline - ((baseline - MARGIN.top) * points) / maxPoints;

  const markers = series.map(({ nightNumber, points }) => ({
    x: getX(nightNumber),
    y: getY(points),
  }));
  const linePath = `M${markers.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const visibleThresholds = thresholds.filter((threshold, index) =>
    thresholds
      .slice(0, index)
      .every((earlier) => Math.abs(getY(earlier.points) - getY(threshold.points)) >= LABEL_HEIGHT),
  );
  const labelStep = Math.ceil(nights / MAX_NIGHT_LABEL_COUNT);
  const labeledNights = Array.from(
    { length: Math.ceil(nights / labelStep) },
    (_, index) => 1 + index * labelStep,
  );
  const labelProps = { fontFamily: fontFamilies.medium, fontSize: 11, fill: colors.textSecondary };

  return (
    <Svg width={width} height={HEIGHT}>
      <Line x1={0} x2={plotRight} y1={baseline} y2={baseline} stroke={colors.border} />
      {visibleThresholds.map(({ label, points, isGoal }) => (
        <G key={label}>
          <Line
            x1={0}
            x2={plotRight}
            y1={getY(points)}
            y2={getY(points)}
            stroke={isGoal ? colors.success : colors.controlBorder}
            strokeDasharray="3 4"
            opacity={isGoal ? 1 : 0.6}
          />
          <SvgText
            {...labelProps}
            {...(isGoal && { fill: colors.success, fontFamily: fontFamilies.bold })}
            x={plotRight + 8}
            y={getY(points) + 4}
          >
            {label}
          </SvgText>
        </G>
      ))}
      <Path d={`${linePath}V${baseline}H${markers[0]?.x}z`} fill={colors.accentTint} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {markers.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={labelStep > 1 ? 2.5 : 4}
          fill={colors.card}
          stroke={colors.accent}
          strokeWidth={2}
        />
      ))}
      {labeledNights.map((nightNumber) => (
        <SvgText
          key={nightNumber}
          {...labelProps}
          x={getX(nightNumber)}
          y={HEIGHT - 3}
          textAnchor="middle"
        >
          {nightNumber}
        </SvgText>
      ))}
    </Svg>
  );
}
