import { MINUTE_MS, Refusal, repeat } from '@homeport/shared';
import type { WebSocket } from 'ws';
import { createQuota } from '../auth/quota';
import type { Relay } from '../relay';
import { answerFrame } from './answer-frame';
import { sendFrame } from './sockets';

/** Hellos and pings, beyond a device's two allowances of acts. */
const SPARE_FRAMES_PER_MINUTE = 300;

/** Serves the sockets whose device is known. */
export interface Sessions {
  start(socket: WebSocket, deviceId: string): void;
  /** Resolves once the acts under way have ended. */
  stop(): Promise<void>;
}

export function createSessions(relay: Relay): Sessions {
  const { clock, settings, feed, sockets } = relay;
  const framesPerMinute = 2 * settings.ACTS_PER_MINUTE + SPARE_FRAMES_PER_MINUTE;
  const frames = createQuota(clock, framesPerMinute, MINUTE_MS);
  const silentMinutes = new Map<WebSocket, number>();
  const answering = new Set<Promise<void>>();

  // The phone's system answers these pings even while the app's own timers are stopped.
  const stopSweeping = repeat(clock, MINUTE_MS, () => {
    for (const [socket, minutes] of silentMinutes) {
      if (minutes === 1) socket.ping();
      if (minutes > 1) socket.terminate();
      silentMinutes.set(socket, minutes + 1);
    }
  });

  /** False for a socket that is closing, or that this frame has cut off as a flood. */
  function admitFrame(socket: WebSocket, deviceId: string): boolean {
    silentMinutes.set(socket, 0);
    if (!frames.trySpend(deviceId)) socket.terminate();
    return socket.readyState === socket.OPEN;
  }

  return {
    start(socket, deviceId) {
      if (!feed.isListening()) throw new Refusal('unavailable');
      frames.spend(deviceId);
      sockets.add(deviceId, socket);
      silentMinutes.set(socket, 0);

      const onControlFrame = (): boolean => admitFrame(socket, deviceId);
      socket.on('ping', onControlFrame).on('pong', onControlFrame);
      socket.on('message', (data) => {
        if (!admitFrame(socket, deviceId)) return;
        const answer = answerFrame(socket, relay, deviceId, data.toString());
        answering.add(answer);
        void answer.then(() => answering.delete(answer));
      });
      socket.on('close', () => {
        sockets.remove(deviceId, socket);
        silentMinutes.delete(socket);
      });
      sendFrame(socket, { type: 'welcome' });
    },

    async stop() {
      stopSweeping();
      await Promise.all(answering);
    },
  };
}
