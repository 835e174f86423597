import type { Api, Relay } from '../relay';
import { requireDeviceId } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    deviceId: string;
  }
}

/** Every route in this scope answers 401 unless the request carries a device's token. */
export function requireToken(api: Api, { db }: Relay): void {
  api.decorateRequest('deviceId', '');
  // Before the body is read, and after the rate limit has had its say.
  api.addHook('preParsing', async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.deviceId = await requireDeviceId(db, token);
  });
}
