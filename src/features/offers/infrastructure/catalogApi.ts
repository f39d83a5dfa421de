import type { AxiosInstance } from 'axios';

import { sendRequest } from '../../../core/api/httpClient';

/** Screens stop waiting much earlier, but a download that finishes on a slow link is still stored. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

const PDF_SIGNATURE = '%PDF';

export interface TextResponse {
  text: string;
  etag: string | null;
}

/** Resolves to null if the server confirms that `etag` is current. */
export async function fetchTextIfModified(
  httpClient: AxiosInstance,
  path: string,
  etag: string | null,
  signal: AbortSignal,
): Promise<TextResponse | null> {
  // A second controller, so that the timeout does not abort the caller's `signal`.
  const abortController = new AbortController();
  signal.addEventListener('abort', () => abortController.abort());
  const response = await sendRequest<string>(
    httpClient,
    {
      url: path,
      responseType: 'text',
      headers: etag === null ? {} : { 'If-None-Match': etag },
      validateStatus: (status) => status === 200 || (status === 304 && etag !== null),
    },
    DOWNLOAD_TIMEOUT_MS,
    abortController,
  );
  if (response.status === 304) {
    return null;
  }
  const responseEtag: unknown = response.headers.etag;
  return { text: response.data, etag: typeof responseEtag === 'string' ? responseEtag : null };
}

export async function fetchPdf(
  httpClient: AxiosInstance,
  pdfUrl: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const response = await sendRequest<ArrayBuffer>(
    httpClient,
    { url: pdfUrl, responseType: 'arraybuffer' },
    DOWNLOAD_TIMEOUT_MS,
  );
  const bytes = new Uint8Array(response.data);
  if (new TextDecoder().decode(bytes.subarray(0, PDF_SIGNATURE.length)) !== PDF_SIGNATURE) {
    throw new Error(`The response from ${pdfUrl} does not start with ${PDF_SIGNATURE}.`);
  }
  return bytes;
}
