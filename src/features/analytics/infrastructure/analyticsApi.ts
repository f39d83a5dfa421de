import type { AxiosInstance } from 'axios';

import { sendRequest } from '../../../core/api/httpClient';
import type { ScreenView } from '../../../core/api/types';

export async function sendScreenView(httpClient: AxiosInstance, view: ScreenView): Promise<void> {
  await sendRequest(httpClient, { method: 'POST', url: '/analytics', data: view });
}
