import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import { CLOSE_CODES, MAX_BODY_BYTES, MINUTE_MS, SOCKET_PATH } from '@homeport/shared';
import { WebSocketServer } from 'ws';
import { createQuota } from '../auth/quota';
import type { Api, Relay } from '../relay';
import { createHandshake } from './handshake';
import { createSessions } from './sessions';

export function acceptSockets(api: Api, relay: Relay): void {
  const { clock, log, settings } = relay;
  const isTrusted = proxyAddr.compile(settings.TRUSTED_PROXIES);
  const openings = createQuota(clock, settings.REQUESTS_PER_MINUTE, MINUTE_MS);
  const sessions = createSessions(relay);
  const awaitHello = createHandshake(relay, sessions);
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_BODY_BYTES,
  });

  // `ws` closes the socket itself after an oversized or malformed frame.
  const onError = (error: Error): void => log.debug({ error }, 'socket failed');

  api.server.on('upgrade', (request, stream, head) => {
    const address = request.socket.remoteAddress && normalizeIP(proxyAddr(request, isTrusted));
    if (!address || !openings.trySpend(address)) return stream.destroy();
    server.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', onError);
      awaitHello(socket, stream);
    });
  });

  api.addHook('preClose', async () => {
    server.close();
    for (const socket of server.clients) {
      socket.close(CLOSE_CODES.goingAway, 'The server is restarting.');
      socket.terminate();
    }
    await sessions.stop();
  });
}
