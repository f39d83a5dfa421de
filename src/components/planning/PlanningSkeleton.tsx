import type { ReactNode } from 'react';

import { radii } from '../../theme/metrics';
import { Skeleton, SkeletonList } from '../feedback/Skeleton';

export function PlanningSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={190} radius={radii.hero} />
      <SkeletonList rowCount={4} />
    </>
  );
}
