import { forgetCircle } from '../circles/forget-circle';
import type { CirclesState } from '../circles/circle-list';
import type { Local } from './create-core';

/** All that this phone holds, taken as a whole. */
export interface PhoneData {
  /** Leaves the app as it was when installed, with a new identity. */
  erase(): Promise<void>;
  /** Starts afresh from the keychain as it is now, and from these entries of storage. */
  startFrom(entries: Map<string, string>): Promise<void>;
}

export function createPhoneData(parts: Local): PhoneData {
  const { ports, stores, events, circles, keyring } = parts;

  async function startFrom(entries: Map<string, string>): Promise<void> {
    const saved: Partial<CirclesState> = JSON.parse(entries.get('circles') ?? '{}');
    // The keys come first: a circle that appears in its store starts sending at once.
    await keyring.reload(saved.circles ?? []);
    for (const [key, value] of entries) ports.storage.set(key, value);
    stores.reload();
    events.emit('started');
    events.emit('woke');
  }

  return {
    startFrom,

    async erase() {
      await Promise.all(circles.all().map((circle) => forgetCircle(parts, circle.id)));
      stores.eraseAll();
      const names = await ports.secrets.names();
      await Promise.all(names.map((name) => ports.secrets.remove(name)));
      await ports.notifier.cancelAll();
      await startFrom(new Map());
    },
  };
}
