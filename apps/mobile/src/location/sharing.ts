import { END_OF_TIME, HOUR_MS } from '@homeport/shared';
import { isMyPhoneLost, type Circle } from '../circles/circle';
import type { Connected } from '../core/create-core';
import { UserError } from '../core/errors';

export type PauseLength = '1h' | '8h' | 'untilResumed';

/** One switch for all circles. It takes effect on the phone at once, online or not. */
export interface Sharing {
  pause(length: PauseLength): void;
  resume(): void;
  /** While an emergency lasts, sharing is on and cannot be paused. */
  setEmergency(isEmergency: boolean): void;
}

/** Why sharing cannot be paused now, if it cannot. */
export function pauseBlocker(circles: Circle[], isEmergency: boolean): string | undefined {
  if (isEmergency) return "You can't pause sharing while your alert is active.";
  if (circles.some(isMyPhoneLost))
    return "You can't pause sharing while this phone is marked lost.";
  return undefined;
}

function pauseEnd(length: PauseLength, now: number): number {
  switch (length) {
    case '1h':
      return now + HOUR_MS;
    case '8h':
      return now + 8 * HOUR_MS;
    case 'untilResumed':
      return END_OF_TIME;
  }
}

export function createSharing(parts: Connected): Sharing {
  const { clock, stores, events, circles, consent, outbox } = parts;

  function tellServer(pausedUntil: number | null): void {
    outbox.add({ kind: 'pause', id: 'pause', pausedUntil });
  }

  function resume(): void {
    if (consent.store.getState().pausedUntil <= clock.now()) return;
    stores.atomically(() => {
      tellServer(null);
      consent.store.setState({ pausedUntil: clock.now(), isResumed: true });
    });
    outbox.flush();
  }

  /** A clock that is set back must not bring an ended pause back, least of all during an SOS. */
  function stayResumed(): void {
    const { isResumed, isEmergency } = consent.store.getState();
    if (isResumed || isEmergency) resume();
  }

  events.on('woke', stayResumed);
  events.on('fix', stayResumed);

  return {
    resume,

    pause(length) {
      const blocker = pauseBlocker(circles.all(), consent.store.getState().isEmergency);
      if (blocker) throw new UserError(blocker);
      const pausedUntil = pauseEnd(length, clock.now());
      stores.atomically(() => {
        consent.store.setState({ pausedUntil, isResumed: false });
        tellServer(pausedUntil);
        events.emit('paused');
      });
    },

    setEmergency(isEmergency) {
      consent.store.setState({ isEmergency });
      if (isEmergency) resume();
    },
  };
}
