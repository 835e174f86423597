import { finished } from 'node:stream';
import { MAX_REQUESTS_IN_FLIGHT } from '@homeport/shared';
import type { Api, Relay } from '../relay';
import { createSlots } from './quota';

/** No device fills the queue for the database, or memory with replies that it never reads. */
export function limitInFlight(api: Api, { clock }: Relay): void {
  const inFlight = createSlots(clock, MAX_REQUESTS_IN_FLIGHT);
  api.addHook('preParsing', async ({ deviceId }, reply) => {
    inFlight.spend(deviceId);
    finished(reply.raw, () => inFlight.refund(deviceId));
  });
}
