import {
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

/** After this time a screen stops waiting for a response and falls back to the stored copy. */
export const SLOW_RESPONSE_MS = 10_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({ baseURL: apiUrl });
}

/**
 * Sends a request and aborts it after `timeoutMs`. axios's own `timeout` can be an idle timeout on
 * iOS, which a response that arrives slowly never reaches.
 */
export async function sendRequest<Body = unknown>(
  httpClient: AxiosInstance,
  request: AxiosRequestConfig,
  timeoutMs: number = SLOW_RESPONSE_MS,
  abortController: AbortController = new AbortController(),
): Promise<AxiosResponse<Body>> {
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    return await httpClient.request<Body>({ ...request, signal: abortController.signal });
  } finally {
    clearTimeout(timer);
  }
}

export function isNotFoundError(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 404;
}
