import { PushRegistrationReply } from '@homeport/shared';
import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import { retrying } from '../core/retrying';
import { wake } from '../core/start-core';

export type PushStatus = 'unknown' | 'noGateway' | 'noToken' | 'working';

/** Gives the server this phone's push token, and fetches whatever a push is about. */
export interface Pushes {
  store: StoreApi<{ status: PushStatus }>;
}

export function createPushes(core: Core, onTapped: (recordId: string) => void): Pushes {
  const { ports, stores, events, circles, link, api, notices } = core;
  const store: Pushes['store'] = stores.saved('push', { status: 'unknown' });
  /** What the server has taken since the app started. Null is a phone with no token. */
  let registered: string | null | undefined;

  const register = retrying(core, async () => {
    if (circles.all().length === 0) return;
    const token = (await ports.push.token()) ?? null;
    if (token === registered) return;
    // iOS gives no token while it cannot reach Apple, and the one that the server has may be good.
    if (token === null && ports.platform === 'ios') return store.setState({ status: 'noToken' });

    const { hasGateway } = PushRegistrationReply.parse(await api.post('/v1/push-token', { token }));
    if (hasGateway) registered = token;
    store.setState({ status: hasGateway ? 'working' : 'noGateway' });
  });

  function registerAfresh(): void {
    registered = undefined;
    void register();
  }

  events.on('started', registerAfresh);
  events.on('opened', registerAfresh);
  link.events.on('connected', register);

  ports.push.onPush(async ({ ciphertextRef, isTapped }) => {
    // The push's fixed text has to stay unless the phone has read what it stands for.
    // Its id is the record's, so no notice of the app's own may go by a bare record id.
    if (await readEveryCircle(core)) notices.cancel(ciphertextRef);
    if (isTapped) onTapped(ciphertextRef);
    await core.tasks.settled();
  });

  return { store };
}

/** False if any circle's log could not be read to its end. */
async function readEveryCircle(core: Core): Promise<boolean> {
  const unread = new Set(core.circles.all().map(({ id }) => id));
  const stopListening = core.events.on('caughtUp', (circleId) => unread.delete(circleId));
  void wake(core);
  await Promise.all([...unread].map(core.sync.catchUp));
  stopListening();
  return unread.size === 0;
}
