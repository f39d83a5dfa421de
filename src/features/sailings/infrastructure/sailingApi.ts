import type { AxiosInstance } from 'axios';

import { sendRequest, SLOW_RESPONSE_MS } from '../../../core/api/httpClient';
import type { Sailing } from '../../../core/api/types';
import { sailingSchema } from '../../offers/domain/catalogSchemas';

/** Rejects if the body is not a sailing, such as a captive portal's page. */
export async function fetchSailing(
  httpClient: AxiosInstance,
  sailingId: string,
  abortController: AbortController,
): Promise<Sailing> {
  const url = `/sailings/${encodeURIComponent(sailingId)}`;
  const response = await sendRequest(httpClient, { url }, SLOW_RESPONSE_MS, abortController);
  return sailingSchema.parse(response.data);
}
