import { Refusal, type Clock } from '@homeport/shared';

export interface Quota {
  /** Refuses once `key` has used up this window's allowance. */
  spend(key: string): void;
  refund(key: string): void;
}

/** Counts in fixed windows, with no timer or promise for each key: it is on the path of every point. */
export function createQuota(clock: Clock, allowance: number, windowMs: number): Quota {
  const spent = new Map<string, number>();
  let windowEndsAt = 0;

  return {
    spend(key) {
      const now = clock.now();
      if (now >= windowEndsAt) {
        spent.clear();
        windowEndsAt = now + windowMs;
      }
      const count = spent.get(key) ?? 0;
      if (count >= allowance) throw new Refusal('rate_limited');
      spent.set(key, count + 1);
    },

    refund(key) {
      const count = spent.get(key);
      if (count) spent.set(key, count - 1);
    },
  };
}
