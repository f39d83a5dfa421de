import { useEffect } from 'react';

import { useReportScreenView } from '../features/analytics/application/useReportScreenView';
import { navigationRef } from './routes';

/** Reports the name of each screen that gains focus, and never its parameters. */
export function useScreenViewReporting(): void {
  const reportScreenView = useReportScreenView();

  useEffect(() => {
    let reportedRouteKey: string | undefined;
    const reportCurrentRoute = (): void => {
      const route = navigationRef.getCurrentRoute();
      if (route && route.key !== reportedRouteKey) {
        reportedRouteKey = route.key;
        reportScreenView(route.name);
      }
    };
    reportCurrentRoute();
    return navigationRef.addListener('state', reportCurrentRoute);
  }, [reportScreenView]);
}
