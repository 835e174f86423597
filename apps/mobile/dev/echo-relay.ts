import { once } from 'node:events';
import {
  Act,
  CLOSE_CODES,
  parseFrame,
  PhoneFrame,
  type RelayFrame,
  type StoredPoint,
} from '@homeport/shared';
import { WebSocketServer, type WebSocket } from 'ws';
import { z } from 'zod';

export interface EchoRelay {
  url: string;
  rows: StoredPoint[];
  /** While set, sockets stay open but nothing is answered, as on a link that has died. */
  isSilent: boolean;
  close(): void;
}

/** A small stand-in for the server's socket. It keeps points in an array and echoes them to all. */
export async function startEchoRelay(acceptedToken: string): Promise<EchoRelay> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const { port } = z.object({ port: z.number() }).parse(server.address());
  const memberId = crypto.randomUUID();
  const send = (socket: WebSocket, frame: RelayFrame): void => socket.send(JSON.stringify(frame));

  const relay: EchoRelay = {
    url: `http://127.0.0.1:${port}`,
    rows: [],
    isSilent: false,
    close() {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };

  function echo(act: Act): void {
    if (act.type !== 'location.put') return;
    const points = act.points.map((point) => ({
      ...point,
      memberId,
      receivedUs: Date.now() * 1000,
    }));
    relay.rows.push(...points);
    for (const socket of server.clients) send(socket, { ...act, points });
  }

  function answer(socket: WebSocket, frame: PhoneFrame): void {
    if (frame.type === 'ping') return send(socket, { type: 'pong' });
    if (frame.type === 'hello') {
      if (frame.token !== acceptedToken) return socket.close(CLOSE_CODES.unauthorized);
      return send(socket, { type: 'welcome' });
    }
    const { data: act } = Act.safeParse(frame.act);
    if (act) echo(act);
    const refusal = act
      ? undefined
      : ({ code: 'bad_request', message: 'Unreadable act.' } as const);
    send(socket, { type: 'answer', ref: frame.ref, refusal });
  }

  server.on('connection', (socket) =>
    socket.on('message', (data) => {
      const frame = parseFrame(PhoneFrame, data.toString());
      if (frame && !relay.isSilent) answer(socket, frame);
    }),
  );
  return relay;
}
