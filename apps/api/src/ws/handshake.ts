import type { Duplex } from 'node:stream';
import { CLOSE_CODES, parseFrame, PhoneFrame, SECOND_MS } from '@homeport/shared';
import pLimit from 'p-limit';
import type { RawData, WebSocket } from 'ws';
import { requireDeviceId } from '../auth/tokens';
import { refusalOf } from '../refusal-of';
import type { Relay } from '../relay';
import type { Sessions } from './sessions';

const HELLO_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_HELLO_BYTES = 1024;
/** When every phone reconnects at once, they leave the database to those who are connected. */
const LOOKUPS_AT_ONCE = 2;

/** The token comes in the first frame, because a URL ends up in proxies' logs. */
export function createHandshake(
  relay: Relay,
  sessions: Sessions,
): (socket: WebSocket, stream: Duplex) => void {
  const inTurn = pLimit(LOOKUPS_AT_ONCE);

  async function greet(socket: WebSocket, data: RawData, endProbation: () => void): Promise<void> {
    const isOpen = (): boolean => socket.readyState === socket.OPEN;
    if (!isOpen()) return;
    const frame = parseFrame(PhoneFrame, data.toString());
    if (frame?.type !== 'hello') {
      return socket.close(CLOSE_CODES.badFrame, 'The first frame must be a hello.');
    }

    try {
      const deviceId = await requireDeviceId(relay.db, frame.token);
      if (!isOpen()) return;
      sessions.start(socket, deviceId);
      endProbation();
    } catch (error) {
      const { code, message } = refusalOf(error, relay.log);
      socket.close(CLOSE_CODES[code === 'unauthorized' ? code : 'unavailable'], message);
    }
  }

  return (socket, stream) => {
    const endProbation = startProbation(relay, stream);
    socket.once('message', (data) => void inTurn(greet, socket, data, endProbation));
  };
}

/** Until it is welcomed, a socket gets a few seconds and a few bytes. */
function startProbation({ clock }: Relay, stream: Duplex): () => void {
  const cancelTimeout = clock.after(HELLO_TIMEOUT_MS, () => stream.destroy());
  let bytes = 0;

  function count(chunk: Buffer): void {
    bytes += chunk.length;
    if (bytes > MAX_HELLO_BYTES) stream.destroy();
  }

  function end(): void {
    cancelTimeout();
    stream.off('data', count).off('close', end);
  }

  stream.on('data', count).on('close', end);
  return end;
}
