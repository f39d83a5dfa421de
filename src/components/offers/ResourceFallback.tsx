import type { ReactNode } from 'react';

import type { Resource } from '../../features/offers/domain/resourceState';
import { EmptyState } from '../feedback/EmptyState';
import { SkeletonList } from '../feedback/Skeleton';
import { RetryButton } from './RetryButton';

const ERROR_CONTENT = {
  unreachable: {
    icon: 'cloud-offline',
    title: 'Connect to load this offer.',
    message:
      'We can’t reach Tierline, and there is no copy on this phone yet. Once loaded, it works without a connection.',
  },
  notFound: {
    icon: 'document-text',
    title: 'This offer isn’t listed yet',
    message:
      'Its sailings appear here as soon as the list is published. Check the code, or try again later.',
  },
} as const;

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  skeleton?: ReactNode;
}

/** What a screen shows while `resource.data` is null: a skeleton, or the cause and Retry. */
export function ResourceFallback({
  resource,
  skeleton = <SkeletonList rowCount={6} />,
}: ResourceFallbackProps): ReactNode {
  if (resource.error === null) {
    return skeleton;
  }
  return (
    <EmptyState {...ERROR_CONTENT[resource.error]}>
      <RetryButton resource={resource} />
    </EmptyState>
  );
}
