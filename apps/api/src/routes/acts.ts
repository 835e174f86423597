import { Act } from '@homeport/shared';
import { performAct } from '../acts/perform-act';
import type { Api, Relay } from '../relay';

/** The outbox's way in when it has no socket, as in a background task. */
export function actRoutes(api: Api, relay: Relay): void {
  api.post('/v1/acts', { schema: { body: Act } }, async (request, reply) => {
    await performAct(relay, request.deviceId, request.body);
    return reply.code(204).send();
  });
}
