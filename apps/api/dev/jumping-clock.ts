import { systemClock, type Cancel, type Clock } from '@homeport/shared';

export interface JumpingClock extends Clock {
  /** Skips ahead. Each overdue timer then fires once, as on a phone that has been asleep. */
  jump(ms: number): void;
  /** Cancels every timer. */
  stop(): void;
}

interface Timer {
  dueTs: number;
  task: () => void;
  cancelWait?: Cancel;
}

/** Runs at real speed, so that retries and heartbeats work, and lets a test skip the waiting. */
export function createJumpingClock(startTs: number): JumpingClock {
  const timers = new Set<Timer>();
  let offsetMs = startTs - systemClock.now();
  const now = (): number => systemClock.now() + offsetMs;

  function remove(timer: Timer): boolean {
    timer.cancelWait?.();
    return timers.delete(timer);
  }

  function fire(timer: Timer): void {
    if (remove(timer)) timer.task();
  }

  function wait(timer: Timer): void {
    timer.cancelWait?.();
    timer.cancelWait = systemClock.after(Math.max(0, timer.dueTs - now()), () => fire(timer));
  }

  return {
    now,
    stop: () => timers.forEach(remove),

    after(delayMs, task) {
      const timer = { dueTs: now() + delayMs, task };
      timers.add(timer);
      wait(timer);
      return () => remove(timer);
    },

    jump(ms) {
      offsetMs += ms;
      const overdue = [...timers].filter((timer) => timer.dueTs <= now());
      overdue.sort((a, b) => a.dueTs - b.dueTs).forEach(fire);
      timers.forEach(wait);
    },
  };
}
