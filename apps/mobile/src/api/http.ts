import { Refusal, RefusalBody, SECOND_MS } from '@homeport/shared';
import axios, { type AxiosRequestConfig } from 'axios';
import { OfflineError } from '../core/errors';
import type { Network } from '../ports/network';

const TIMEOUT_MS = 15 * SECOND_MS;

/** Sends a request with no token. Fails with a `Refusal` or an `OfflineError`. */
export type Http = (request: AxiosRequestConfig) => Promise<unknown>;

export function createHttp(network: Network): Http {
  const client = axios.create({
    baseURL: network.serverUrl,
    adapter: network.sendRequest,
    timeout: TIMEOUT_MS,
    validateStatus: () => true,
  });

  return async (request) => {
    const response = await client.request(request).catch(() => {
      throw new OfflineError();
    });
    if (response.status >= 300) throw refusalIn(response.status, response.data);
    // Our server never answers with text. A page means that a Wi-Fi login caught the request.
    if (typeof response.data === 'string' && response.data !== '') throw new OfflineError();
    return response.data;
  };
}

/** Only our server's own word counts as a refusal. A proxy's or a hotel Wi-Fi's error will pass. */
function refusalIn(status: number, data: unknown): Refusal {
  const { data: body } = RefusalBody.safeParse(data);
  if (body) return new Refusal(body.code, body.message);
  return new Refusal(status === 413 ? 'too_large' : 'unavailable');
}
