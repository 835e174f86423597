import { Act, MINUTE_MS } from '@homeport/shared';
import { performAct } from '../acts/perform-act';
import type { Api, Relay } from '../relay';

/** The outbox's way in when it has no socket, as in a background task. */
export function actRoutes(api: Api, relay: Relay): void {
  // Counted apart from other requests, so that a family's long catch-up cannot hold back an SOS.
  const config = { rateLimit: { max: relay.settings.REQUESTS_PER_MINUTE, timeWindow: MINUTE_MS } };

  api.post('/v1/acts', { config, schema: { body: Act } }, async (request, reply) => {
    await performAct(relay, request.deviceId, request.body);
    return reply.code(204).send();
  });
}
