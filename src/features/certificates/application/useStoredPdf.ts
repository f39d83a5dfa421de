import { useEffect, useState } from 'react';

import { isNotFoundError, SLOW_RESPONSE_MS } from '../../../core/api/httpClient';
import { useCatalog } from '../../offers/application/CatalogProvider';
import { useChartList, useRevalidationCount } from '../../offers/application/useCatalogResources';
import { useStoredFiles } from '../../offers/application/useStoredFiles';
import type { RequestError, Resource } from '../../offers/domain/resourceState';

/** Downloads the PDF unless it is stored. `data` is its name in the file cache. */
export function useStoredPdf(pdfUrl: string): Resource<string> {
  const catalog = useCatalog();
  const revalidationCount = useRevalidationCount();
  const [retryCount, setRetryCount] = useState(0);
  const [fileName, setFileName] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ error: RequestError; retryCount: number } | null>(null);
  const storedFile = useStoredFiles()?.find((file) => file.name === fileName);
  // A stored PDF is never requested again, so the chart list tells whether the server is reachable.
  const chartList = useChartList();

  useEffect(() => {
    if (fileName !== null) {
      return undefined;
    }
    let isCurrent = true;
    const reportFailure = (error?: unknown): void => {
      if (isCurrent) {
        setFailure({ error: isNotFoundError(error) ? 'notFound' : 'unreachable', retryCount });
      }
    };
    // The download continues after the timer, and the PDF appears if it completes.
    const slowResponseTimer = setTimeout(reportFailure, SLOW_RESPONSE_MS);
    void catalog
      .storePdf(pdfUrl)
      .then(setFileName, reportFailure)
      .finally(() => clearTimeout(slowResponseTimer));
    return () => {
      isCurrent = false;
      clearTimeout(slowResponseTimer);
    };
  }, [catalog, pdfUrl, fileName, retryCount, revalidationCount]);

  if (fileName !== null) {
    return { ...chartList, data: fileName, fetchedAtMs: storedFile?.fetchedAtMs ?? null };
  }
  return {
    data: null,
    fetchedAtMs: null,
    error: failure?.error ?? null,
    isRequestPending: failure?.retryCount !== retryCount,
    retry: () => setRetryCount(retryCount + 1),
  };
}
