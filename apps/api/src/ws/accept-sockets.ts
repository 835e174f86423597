import { CLOSE_CODES, MAX_BODY_BYTES, MINUTE_MS, repeat, SOCKET_PATH } from '@homeport/shared';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Api, Relay } from '../relay';
import { awaitHello } from './handshake';

const SWEEP_INTERVAL_MS = MINUTE_MS;

export function acceptSockets(api: Api, relay: Relay): void {
  const server = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_BODY_BYTES,
  });
  const unanswered = new WeakSet<WebSocket>();

  api.server.on('upgrade', (request, stream, head) => {
    server.handleUpgrade(request, stream, head, (socket) => {
      // `ws` closes the socket itself after an oversized or malformed frame.
      socket.on('error', (error) => relay.log.debug({ error }, 'socket failed'));
      socket.on('pong', () => unanswered.delete(socket));
      awaitHello(socket, relay);
    });
  });

  // The phone's system answers these pings even while the app's own timers are stopped.
  const stopSweeping = repeat(relay.clock, SWEEP_INTERVAL_MS, () => {
    for (const socket of server.clients) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  });

  api.addHook('preClose', async () => {
    stopSweeping();
    server.close();
    for (const socket of server.clients) {
      socket.close(CLOSE_CODES.goingAway, 'The server is restarting.');
      socket.terminate();
    }
  });
}
