import { Act, CLOSE_CODES, parseFrame, PhoneFrame } from '@homeport/shared';
import type { WebSocket } from 'ws';
import { performAct } from '../acts/perform-act';
import { refusalOf } from '../refusal-of';
import type { Relay } from '../relay';
import { sendFrame } from './sockets';

export async function answerFrame(
  socket: WebSocket,
  relay: Relay,
  deviceId: string,
  text: string,
): Promise<void> {
  const frame = parseFrame(PhoneFrame, text);
  if (frame?.type === 'ping') return sendFrame(socket, { type: 'pong' });
  if (frame?.type !== 'act') return socket.close(CLOSE_CODES.badFrame, 'Unreadable frame.');

  const { ref } = frame;
  try {
    await performAct(relay, deviceId, Act.parse(frame.act));
    sendFrame(socket, { type: 'answer', ref });
  } catch (error) {
    sendFrame(socket, { type: 'answer', ref, refusal: refusalOf(error, relay.log).toBody() });
  }
}
