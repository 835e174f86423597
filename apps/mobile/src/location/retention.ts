import { DAY_MS, historyKeptFromTs } from '@homeport/shared';
import type { Core } from '../core/create-core';
import { isExpected } from '../core/errors';

type Deleter = (circleId: string, beforeTs: number) => void;

/** Once a day, deletes from this phone whatever is older than each circle's history. */
export interface Retention {
  /** For a feature that keeps history of its own. */
  onDelete(deleter: Deleter): void;
}

export function createRetention(core: Core): Retention {
  const { clock, stores, events, deadlines, circles, snapshots, positions } = core;
  const store = stores.saved<{ lastTs?: number }>('retention', {});
  const nextRun = deadlines.define('delete-history', run);
  const deleters: Deleter[] = [positions.history.deleteBefore, deletePins];

  function deletePins(circleId: string, beforeTs: number): void {
    const pins = positions.storeOf(circleId);
    const kept = Object.entries(pins.getState()).filter(([, pin]) => pin && pin.ts >= beforeTs);
    pins.setState(Object.fromEntries(kept), true);
  }

  async function tryRefreshing(circleId: string): Promise<boolean> {
    try {
      await snapshots.refresh(circleId);
      return true;
    } catch (error) {
      if (!isExpected(error)) throw error;
      return false;
    }
  }

  async function deleteOld(circleId: string): Promise<void> {
    const isCurrent = await tryRefreshing(circleId);
    const circle = circles.find(circleId);
    if (!circle) return;
    const now = clock.now();
    const known = circle.subscription;
    // Offline, a subscription that looks lapsed may well have been renewed.
    const subscription = known && !isCurrent ? { ...known, expiresAt: now } : known;
    for (const deleter of deleters) deleter(circleId, historyKeptFromTs(subscription, now));
  }

  async function run(): Promise<void> {
    planAfter(clock.now());
    await Promise.all(circles.all().map(({ id }) => deleteOld(id)));
  }

  function planAfter(lastTs: number): void {
    store.setState({ lastTs });
    nextRun.set(lastTs + DAY_MS);
  }

  events.on('started', () => planAfter(Math.min(store.getState().lastTs ?? Infinity, clock.now())));
  return { onDelete: (deleter) => deleters.push(deleter) };
}
