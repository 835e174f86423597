import type { StoreApi } from 'zustand/vanilla';
import type { Local } from '../core/create-core';
import type { RawFix } from '../ports/locator';
import { canLocate, type Access } from './access';
import { filterFix, type FilterState, type Fix } from './fix-filter';
import { nextMotion, type Motion } from './motion';

export interface TrackerState {
  filter: FilterState;
  motion?: Motion;
  isDriving: boolean;
}

/** Turns what the phone reports into `fix` events. It sends nothing. */
export interface Tracker {
  store: StoreApi<TrackerState>;
  /** It may be from a pause: ask `consent.mayShare` with its time before it leaves the phone. */
  lastFix(): Fix | undefined;
  /** Asks the phone for a fix now. Resolves once it has been handled, or none has come. */
  locate(): Promise<void>;
  setDriving(isDriving: boolean): void;
}

export function createTracker(parts: Local & { access: Access }): Tracker {
  const { ports, clock, stores, events, tasks, deadlines, circles, access } = parts;
  const store = stores.saved<TrackerState>('tracker', { filter: {}, isDriving: false });
  let locating: Promise<void> | undefined;

  function take(raw: RawFix | undefined): void {
    if (!raw || circles.all().length === 0) return;
    const { filter, motion } = store.getState();
    const { state, fix } = filterFix(filter, raw, clock.now());
    stores.atomically(() => {
      store.setState({ filter: state, motion: fix ? nextMotion(motion, fix) : motion });
      if (fix) events.emit('fix', fix);
    });
  }

  ports.locator.onFix((raw) => {
    take(raw);
    deadlines.check();
    return tasks.settled();
  });

  return {
    store,
    lastFix: () => store.getState().filter.last,
    setDriving: (isDriving) => store.setState({ isDriving }),

    async locate() {
      if (!canLocate(access.store.getState().grants)) return;
      locating ??= ports.locator
        .currentFix()
        .then(take)
        .finally(() => (locating = undefined));
      await locating;
    },
  };
}
