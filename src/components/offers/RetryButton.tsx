import type { ReactNode } from 'react';

import type { Resource } from '../../features/offers/domain/resourceState';
import { Button } from '../inputs/Button';

interface RetryButtonProps {
  resource: Resource<unknown>;
  label?: string;
}

export function RetryButton({ resource, label = 'Retry' }: RetryButtonProps): ReactNode {
  return (
    <Button
      label={label}
      icon="refresh"
      isLoading={resource.isRequestPending}
      onPress={resource.retry}
    />
  );
}
