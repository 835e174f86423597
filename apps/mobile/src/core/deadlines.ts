import { HOUR_MS, type Cancel, type Clock } from '@homeport/shared';
import type { Stores } from '../store/stores';
import type { Tasks } from './tasks';

export interface Deadline {
  /** `key` tells apart several deadlines of one kind, such as one for each request. */
  set(dueTs: number, key?: string): void;
  clear(key?: string): void;
}

/** Timers stop in the background, so a deadline is stored and checked at every wake-up too. */
export interface Deadlines {
  define(name: string, onDue: (key: string) => void | Promise<void>): Deadline;
  check(): void;
}

interface Pending {
  name: string;
  key: string;
  dueTs: number;
}

export function createDeadlines(clock: Clock, stores: Stores, tasks: Tasks): Deadlines {
  const store = stores.saved<{ pending: Pending[] }>('deadlines', { pending: [] });
  const handlers = new Map<string, (key: string) => void | Promise<void>>();
  let cancelTimer: Cancel | undefined;

  function others(name: string, key: string): Pending[] {
    return store.getState().pending.filter((entry) => entry.name !== name || entry.key !== key);
  }

  function armTimer(): void {
    cancelTimer?.();
    const [soonest] = store.getState().pending;
    if (!soonest) return;
    cancelTimer = clock.after(Math.min(HOUR_MS, Math.max(0, soonest.dueTs - clock.now())), check);
  }

  function save(pending: Pending[]): void {
    store.setState({ pending: pending.sort((a, b) => a.dueTs - b.dueTs) });
    armTimer();
  }

  async function fire({ name, key }: Pending): Promise<void> {
    save(others(name, key));
    await handlers.get(name)?.(key);
  }

  function check(): void {
    const now = clock.now();
    for (const entry of store.getState().pending) {
      // An earlier handler may have moved or cleared this one.
      if (entry.dueTs > now || !store.getState().pending.includes(entry)) continue;
      // A kill must not use up a deadline, such as an SOS's, and lose what it sets off.
      tasks.run(stores.atomically(() => fire(entry)));
    }
    armTimer();
  }

  return {
    check,
    define(name, onDue) {
      handlers.set(name, onDue);
      return {
        set: (dueTs, key = '') => save([...others(name, key), { name, key, dueTs }]),
        clear: (key = '') => save(others(name, key)),
      };
    },
  };
}
