import { CLOSE_CODES, parseFrame, PhoneFrame, SECOND_MS } from '@homeport/shared';
import type { RawData, WebSocket } from 'ws';
import { requireDeviceId } from '../auth/tokens';
import { refusalOf } from '../refusal-of';
import type { Relay } from '../relay';
import { answerFrame } from './answer-frame';
import { sendFrame } from './sockets';

const HELLO_TIMEOUT_MS = 10 * SECOND_MS;

/** The token comes in the first frame, because a URL ends up in proxies' logs. */
export function awaitHello(socket: WebSocket, relay: Relay): void {
  const cancelTimeout = relay.clock.after(HELLO_TIMEOUT_MS, () => socket.terminate());
  socket.once('close', cancelTimeout);
  socket.once('message', (data) => {
    cancelTimeout();
    socket.off('close', cancelTimeout);
    void greet(socket, relay, data);
  });
}

async function greet(socket: WebSocket, relay: Relay, data: RawData): Promise<void> {
  const frame = parseFrame(PhoneFrame, data.toString());
  if (frame?.type !== 'hello') {
    socket.close(CLOSE_CODES.badFrame, 'The first frame must be a hello.');
    return;
  }

  try {
    const deviceId = await requireDeviceId(relay.db, frame.token);
    if (socket.readyState !== socket.OPEN) return;
    relay.sockets.add(deviceId, socket);
    socket.on('message', (next) => void answerFrame(socket, relay, deviceId, next.toString()));
    sendFrame(socket, { type: 'welcome' });
  } catch (error) {
    const { code, message } = refusalOf(error, relay.log);
    socket.close(CLOSE_CODES[code === 'unauthorized' ? code : 'unavailable'], message);
  }
}
