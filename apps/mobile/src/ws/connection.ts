import {
  parseFrame,
  PING_INTERVAL_MS,
  Refusal,
  RelayFrame,
  repeat,
  SECOND_MS,
  SOCKET_PATH,
  type Act,
  type Cancel,
  type CircleEvent,
  type Clock,
  type PhoneFrame,
} from '@homeport/shared';
import { OfflineError } from '../core/errors';
import type { Network } from '../ports/network';

const ANSWER_TIMEOUT_MS = 8 * SECOND_MS;

export interface ConnectionListener {
  onWelcome(): void;
  onEvent(event: CircleEvent): void;
  /** Called once, however the connection ends. */
  onEnd(closeCode: number | undefined): void;
}

export interface Connection {
  /** Resolves on the server's acknowledgement. */
  send(act: Act): Promise<void>;
  ping(): void;
  close(): void;
}

/** One socket, from its hello to its end. A link that stops answering counts as ended. */
export function connect(
  { network, clock }: { network: Network; clock: Clock },
  token: string,
  listener: ConnectionListener,
): Connection {
  const unanswered = new Map<number, (failure?: Error) => void>();
  let lastRef = 0;
  let hasEnded = false;
  let cancelTimeout: Cancel | undefined = clock.after(ANSWER_TIMEOUT_MS, end);
  let stopPinging: Cancel | undefined;

  const socket = network.openSocket(network.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH, {
    onOpen: () => ask({ type: 'hello', token }),
    onText: (text) => hear(parseFrame(RelayFrame, text)),
    onClose: end,
  });

  function expectAnswer(): void {
    cancelTimeout ??= clock.after(ANSWER_TIMEOUT_MS, end);
  }

  function ask(frame: PhoneFrame): void {
    if (hasEnded) return;
    expectAnswer();
    socket.send(JSON.stringify(frame));
  }

  function hear(frame: RelayFrame | undefined): void {
    if (hasEnded || !frame) return;
    cancelTimeout?.();
    cancelTimeout = undefined;

    switch (frame.type) {
      case 'welcome':
        stopPinging = repeat(clock, PING_INTERVAL_MS, () => ask({ type: 'ping' }));
        listener.onWelcome();
        break;
      case 'pong':
        break;
      case 'answer':
        unanswered.get(frame.ref)?.(
          frame.refusal && new Refusal(frame.refusal.code, frame.refusal.message),
        );
        break;
      default:
        listener.onEvent(frame);
    }
  }

  function end(closeCode?: number): void {
    if (hasEnded) return;
    hasEnded = true;
    cancelTimeout?.();
    stopPinging?.();
    socket.close();
    listener.onEnd(closeCode);
    for (const settle of unanswered.values()) settle(new OfflineError());
  }

  function send(act: Act): Promise<void> {
    return new Promise((resolve, reject) => {
      const ref = ++lastRef;
      // Other frames prove that the link is alive, but not that this act will be answered.
      const cancelOwnTimeout = clock.after(ANSWER_TIMEOUT_MS, end);
      unanswered.set(ref, (failure) => {
        unanswered.delete(ref);
        cancelOwnTimeout();
        if (failure) reject(failure);
        else resolve();
      });
      socket.send(JSON.stringify({ type: 'act', ref, act } satisfies PhoneFrame));
    });
  }

  return { send, ping: () => ask({ type: 'ping' }), close: () => end() };
}
