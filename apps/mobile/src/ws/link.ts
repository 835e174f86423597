import { CLOSE_CODES, type Act, type Cancel, type CircleEvent } from '@homeport/shared';
import { createNanoEvents, type Emitter } from 'nanoevents';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '../api/api';
import { backoffMs } from '../core/backoff';
import type { Base } from '../core/base';
import { isPassing, OfflineError } from '../core/errors';
import { connect, type Connection } from './connection';

interface LinkListeners {
  connected(): void;
  event(event: CircleEvent): void;
}

/** `connecting` is the first try only. After a failure the link is `offline` until it is back. */
export type LinkStatus = 'connecting' | 'online' | 'offline';

/** The device's one socket, kept open for as long as it is wanted, with HTTP to fall back on. */
export interface Link {
  store: StoreApi<{ status: LinkStatus }>;
  events: Emitter<LinkListeners>;
  isOnline(): boolean;
  /** Connects now, or checks that an open socket still answers. */
  open(): void;
  close(): void;
  /** Resolves once the server has committed the act. */
  send(act: Act): Promise<void>;
}

export function createLink({ ports, clock, tasks }: Base, api: Api): Link {
  const store = createStore<{ status: LinkStatus }>(() => ({ status: 'connecting' }));
  const events = createNanoEvents<LinkListeners>();
  const isOnline = (): boolean => store.getState().status === 'online';
  let connection: Connection | undefined;
  let isWanted = false;
  let failures = 0;
  let cancelRetry: Cancel | undefined;

  function retryLater(): void {
    cancelRetry?.();
    if (!isWanted || connection) return;
    store.setState({ status: 'offline' });
    cancelRetry = clock.after(backoffMs(failures++), () => tasks.run(dial()));
  }

  async function dial(): Promise<void> {
    cancelRetry?.();
    try {
      const token = await api.token();
      if (isWanted) connection ??= connectWith(token);
    } catch (error) {
      retryLater();
      if (!isPassing(error)) throw error;
    }
  }

  function connectWith(token: string): Connection {
    return connect(ports, token, {
      onWelcome() {
        failures = 0;
        store.setState({ status: 'online' });
        events.emit('connected');
      },
      onEvent: (event) => events.emit('event', event),
      onEnd(closeCode) {
        connection = undefined;
        if (closeCode === CLOSE_CODES.unauthorized) api.discardToken(token);
        retryLater();
      },
    });
  }

  async function sendByHttp(act: Act): Promise<void> {
    await api.post('/v1/acts', act);
  }

  return {
    store,
    events,
    isOnline,

    open() {
      isWanted = true;
      if (isOnline()) connection?.ping();
      else tasks.run(dial());
    },

    close() {
      isWanted = false;
      cancelRetry?.();
      connection?.close();
      store.setState({ status: 'connecting' });
    },

    async send(act) {
      if (!connection || !isOnline()) return sendByHttp(act);
      try {
        await connection.send(act);
      } catch (error) {
        if (!(error instanceof OfflineError)) throw error;
        await sendByHttp(act);
      }
    },
  };
}
