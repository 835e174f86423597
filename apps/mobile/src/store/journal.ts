import type { Storage } from '../ports/storage';

const JOURNAL = 'journal';

/** A key and its new value, or null for a key that is removed. */
type Change = [key: string, value: string | null];

export interface JournaledStorage extends Storage {
  atomically<Result>(work: () => Result): Result;
}

/** Storage saves one key at a time, so writes that belong together first go under one key. */
export function withJournal(storage: Storage): JournaledStorage {
  let pending: Map<string, string | null> | undefined;

  function apply([key, value]: Change): void {
    if (pending) pending.set(key, value);
    else if (value === null) storage.remove(key);
    else storage.set(key, value);
  }

  function applyJournal(changes: Change[]): void {
    try {
      changes.forEach(apply);
    } finally {
      // Left behind while the app runs on, it would undo later writes at the next launch.
      storage.remove(JOURNAL);
    }
  }

  function commit(changes: Change[]): void {
    if (changes.length <= 1) return changes.forEach(apply);
    storage.set(JOURNAL, JSON.stringify(changes));
    applyJournal(changes);
  }

  const interrupted = storage.get(JOURNAL);
  if (interrupted) applyJournal(JSON.parse(interrupted));

  return {
    get: (key) => (pending?.has(key) ? (pending.get(key) ?? undefined) : storage.get(key)),
    set: (key, value) => apply([key, value]),
    remove: (key) => apply([key, null]),

    keys() {
      const keys = new Set([...storage.keys(), ...(pending?.keys() ?? [])]);
      return [...keys].filter((key) => pending?.get(key) !== null);
    },

    atomically(work) {
      if (pending) return work();
      const changes = (pending = new Map());
      try {
        return work();
      } finally {
        // Also after a throw, because the stores in memory have changed already.
        pending = undefined;
        commit([...changes]);
      }
    },
  };
}
