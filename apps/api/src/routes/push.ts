import { PushRegistration } from '@homeport/shared';
import type { Api, Relay } from '../relay';

export function pushRoutes(api: Api, { pushSender }: Relay): void {
  api.post('/v1/push-token', { schema: { body: PushRegistration } }, async ({ deviceId, body }) => {
    await pushSender?.register({ deviceId, value: body.token });
    return { hasGateway: pushSender !== null };
  });
}
