import type { ReactNode } from 'react';

import { toCalendarDate } from '../../core/dates/calendarDate';
import { useToday } from '../../core/dates/CurrentTimeProvider';
import { formatNearbyDate } from '../../core/dates/formatDate';
import type { Resource } from '../../features/offers/domain/resourceState';
import { Banner } from '../feedback/Banner';

/** Renders only if `resource` shows a stored copy that the server could not confirm. */
export function SavedCopyBanner({ resource }: { resource: Resource<unknown> }): ReactNode {
  const today = useToday();
  const { data, error, fetchedAtMs, isRequestPending, retry } = resource;
  if (data === null || error === null || fetchedAtMs === null) {
    return null;
  }
  return (
    <Banner
      icon="cloud-offline"
      title={`Saved copy from ${formatNearbyDate(toCalendarDate(new Date(fetchedAtMs)), today)}`}
      action={{ label: isRequestPending ? 'Trying…' : 'Retry', onPress: retry }}
    />
  );
}
