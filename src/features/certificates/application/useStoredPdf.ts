import { useEffect, useState } from 'react';

import { isNotFoundError, SLOW_RESPONSE_MS } from '../../../core/api/httpClient';
import { useCatalog } from '../../offers/application/CatalogProvider';
import { useChartList, useRevalidationCount } from '../../offers/application/useCatalogResources';
import { useStoredFiles } from '../../offers/application/useStoredFiles';
import { FileWriteError } from '../../offers/domain/fileWriteError';
import type { RequestError, Resource } from '../../offers/domain/resourceState';

interface StoredPdfResource extends Resource<string> {
  /** True if the download succeeded and the file could not be stored. */
  hasWriteError: boolean;
}

function getRequestError(cause: unknown): RequestError {
  return isNotFoundError(cause) ? 'notFound' : 'unreachable';
}

/** Downloads the PDF unless it is stored. `data` is its name in the file cache. */
export function useStoredPdf(pdfUrl: string): StoredPdfResource {
  const catalog = useCatalog();
  const revalidationCount = useRevalidationCount();
  const [retryCount, setRetryCount] = useState(0);
  const [fileName, setFileName] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ cause: unknown; retryCount: number } | null>(null);
  const storedFile = useStoredFiles()?.find((file) => file.name === fileName);
  // A stored PDF is never requested again, so the chart list tells whether the server is reachable.
  const chartList = useChartList();

  useEffect(() => {
    if (fileName !== null) {
      return undefined;
    }
    let isCurrent = true;
    const reportFailure = (cause?: unknown): void => {
      if (isCurrent) {
        setFailure({ cause, retryCount });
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
    return {
      ...chartList,
      data: fileName,
      fetchedAtMs: storedFile?.fetchedAtMs ?? null,
      hasWriteError: false,
    };
  }
  return {
    data: null,
    fetchedAtMs: null,
    error: failure && getRequestError(failure.cause),
    hasWriteError: failure?.cause instanceof FileWriteError,
    isRequestPending: failure?.retryCount !== retryCount,
    retry: () => setRetryCount(retryCount + 1),
  };
}
