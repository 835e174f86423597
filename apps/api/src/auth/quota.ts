import { HOUR_MS, Refusal, type Clock } from '@homeport/shared';

export interface Quota {
  /** False once `key` has used up this window's allowance. */
  trySpend(key: string): boolean;
  /** Refuses where `trySpend` gives false. */
  spend(key: string): void;
  refund(key: string): void;
}

/** Counts in fixed windows, with no timer or promise for each key: it is on the path of every point. */
export function createQuota(clock: Clock, allowance: number, windowMs: number): Quota {
  const spent = new Map<string, number>();
  let windowEndsAt = 0;

  function trySpend(key: string): boolean {
    const now = clock.now();
    if (now >= windowEndsAt) {
      spent.clear();
      windowEndsAt = now + windowMs;
    }
    const count = spent.get(key) ?? 0;
    if (count < allowance) spent.set(key, count + 1);
    return count < allowance;
  }

  return {
    trySpend,

    spend(key) {
      if (!trySpend(key)) throw new Refusal('rate_limited');
    },

    refund(key) {
      const count = spent.get(key) ?? 0;
      if (count > 1) spent.set(key, count - 1);
      else spent.delete(key);
    },
  };
}

/** A quota of work under way, freed by a refund. Should one go missing, the next hour frees it. */
export function createSlots(clock: Clock, allowance: number): Quota {
  return createQuota(clock, allowance, HOUR_MS);
}
