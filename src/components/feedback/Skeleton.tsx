import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { ListCard } from '../layout/Card';
import { Row } from '../layout/Row';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius = radii.pill,
}: SkeletonProps): ReactNode {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.fill }}
    />
  );
}

/** The loading state of a `ListCard`. */
export function SkeletonList({
  rowCount,
  tileSize = 42,
}: {
  rowCount: number;
  tileSize?: number;
}): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Row key={rowIndex} style={{ gap: spacing.lg, padding: spacing.lg }}>
            <Skeleton width={tileSize} height={tileSize} radius={radii.tile} />
            <View style={{ flex: 1, gap: spacing.sm }}>
              <Skeleton width="50%" height={13} />
              <Skeleton width="75%" height={11} />
            </View>
          </Row>
        ))}
      </ListCard>
    </View>
  );
}
