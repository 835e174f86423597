import type { Secrets } from '../../src/ports/secrets';
import type { Storage } from '../../src/ports/storage';

export function createMemoryStorage(): Storage {
  const values = new Map<string, string>();
  return {
    get: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    keys: () => [...values.keys()],
  };
}

export function createStandInSecrets(storage: Storage): Secrets {
  return {
    get: async (name) => storage.get(name),
    set: async (name, value) => storage.set(name, value),
    remove: async (name) => storage.remove(name),
    names: async () => storage.keys(),
  };
}
