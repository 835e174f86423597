import { forgetCircle } from '../circles/forget-circle';
import type { CirclesState } from '../circles/circle-list';
import type { Local } from './create-core';

/** All that this phone holds, taken as a whole. */
export interface PhoneData {
  /** Leaves the app as it was when installed, with a new identity. */
  erase(): Promise<void>;
  /** Starts afresh from what storage and the keychain hold now, as after a restore. */
  reload(): Promise<void>;
}

export function createPhoneData(parts: Local): PhoneData {
  const { ports, stores, events, circles, keyring } = parts;

  async function reload(): Promise<void> {
    // The keys come first: a circle that appears in its store starts sending at once.
    await keyring.reload(stores.read<CirclesState>('circles')?.circles ?? []);
    stores.reload();
    events.emit('started');
    events.emit('woke');
  }

  return {
    reload,

    async erase() {
      await Promise.all(circles.all().map((circle) => forgetCircle(parts, circle.id)));
      stores.eraseAll();
      const names = await ports.secrets.names();
      await Promise.all(names.map((name) => ports.secrets.remove(name)));
      await ports.notifier.cancelAll();
      await reload();
    },
  };
}
