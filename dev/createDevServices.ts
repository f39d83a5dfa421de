import { createHttpClient } from '../src/core/api/httpClient';
import type { Services } from '../src/core/services/Services';

export interface DevConditions {
  clockOffsetMs: number;
  isOffline: boolean;
}

/** Wraps the platform's services with a shifted clock and a simulated loss of connection. */
export function createDevServices(
  services: Services,
  { clockOffsetMs, isOffline }: DevConditions,
): Services {
  const httpClient = createHttpClient(services.config.apiUrl);
  if (isOffline) {
    httpClient.interceptors.request.use(() =>
      Promise.reject(new Error('The dev menu has switched the network off.')),
    );
  }
  return { ...services, httpClient, clock: { getNow: () => new Date(Date.now() + clockOffsetMs) } };
}
