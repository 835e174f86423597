import { createStore, type StoreApi } from 'zustand/vanilla';
import { perKey } from '../core/per-key';
import type { Storage } from '../ports/storage';
import { withJournal } from './journal';

/** Raise it, with a migration, when a release changes the shape of anything stored. */
export const STORAGE_FORMAT = 1;

export interface Stores {
  /** A store that is written whole on every change, so keep it small. */
  saved<State extends object>(name: string, initial: State): StoreApi<State>;
  /** One saved store for each circle, erased with the circle. */
  perCircle<State extends object>(
    name: string,
    initial: State,
  ): (circleId: string) => StoreApi<State>;
  /** For what is too large for a store. Keys from `circleKey` are erased with their circle. */
  read<Value>(key: string): Value | undefined;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  /** If the app is killed, storage gets all that `work` wrote before it returned, or none of it. */
  atomically<Result>(work: () => Result): Result;
  eraseCircle(circleId: string): void;
  eraseAll(): void;
  /** Makes every store show what storage holds now. */
  reload(): void;
}

export function circleKey(circleId: string, ...path: (string | number)[]): string {
  return `circle/${circleId}/${path.join('/')}`;
}

export function createStores(port: Storage): Stores {
  const storage = withJournal(port);
  const reloaders = new Map<string, () => void>();
  // Stores waiting their turn in a reload. They must not write their old state over storage.
  const outdated = new Set<string>();

  function read<Value>(key: string): Value | undefined {
    const json = storage.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  function write(key: string, value: unknown): void {
    storage.set(key, JSON.stringify(value));
  }

  function saved<State extends object>(key: string, initial: State): StoreApi<State> {
    const load = (): State => ({ ...initial, ...read<State>(key) });
    const store = createStore<State>(load);
    store.subscribe((state) => !outdated.has(key) && write(key, state));
    reloaders.set(key, () => store.setState(load(), true));
    return store;
  }

  function reloadUnder(prefix: string): void {
    for (const key of reloaders.keys()) if (key.startsWith(prefix)) outdated.add(key);
    // Newest first. The list of circles is among the oldest, and sets everything else going.
    for (const key of [...outdated].reverse()) {
      reloaders.get(key)?.();
      outdated.delete(key);
    }
  }

  function eraseUnder(prefix: string): void {
    for (const key of storage.keys()) {
      if (key.startsWith(prefix) && key !== 'format') storage.remove(key);
    }
    reloadUnder(prefix);
  }

  if (read('format') === undefined) write('format', STORAGE_FORMAT);

  return {
    saved,
    perCircle: (name, initial) => perKey((circleId) => saved(circleKey(circleId, name), initial)),
    read,
    write,
    remove: (key) => storage.remove(key),
    atomically: storage.atomically,
    eraseCircle: (circleId) => eraseUnder(circleKey(circleId)),
    eraseAll: () => eraseUnder(''),
    reload: () => reloadUnder(''),
  };
}
