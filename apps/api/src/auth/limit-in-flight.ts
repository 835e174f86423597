import { finished } from 'node:stream';
import { MAX_REQUESTS_IN_FLIGHT, MINUTE_MS } from '@homeport/shared';
import type { Api, Relay } from '../relay';
import { createQuota } from './quota';

/** No device fills the queue for the database, or memory with replies that it never reads. */
export function limitInFlight(api: Api, { clock }: Relay): void {
  const inFlight = createQuota(clock, MAX_REQUESTS_IN_FLIGHT, MINUTE_MS);
  api.addHook('preParsing', async ({ deviceId }, reply) => {
    inFlight.spend(deviceId);
    finished(reply.raw, () => inFlight.refund(deviceId));
  });
}
