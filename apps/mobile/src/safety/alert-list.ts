import type { StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import { isOpen, type Alert, type AlertKey } from './alert';

/** Ended alerts stay a while, so that a late copy of one cannot open it again. */
const MAX_ENDED = 30;

/** The alerts of all this phone's circles, newest first. */
export interface AlertList {
  store: StoreApi<{ alerts: Alert[] }>;
  all(): Alert[];
  find(key: Partial<AlertKey>): Alert | undefined;
  add(alert: Alert): void;
  update(key: AlertKey, change: Partial<Alert>): void;
}

export function createAlertList({ stores, events }: Core): AlertList {
  const store = stores.saved<{ alerts: Alert[] }>('alerts', { alerts: [] });
  const all = (): Alert[] => store.getState().alerts;

  function find({ circleId, id }: Partial<AlertKey>): Alert | undefined {
    return all().find((alert) => alert.id === id && alert.circleId === circleId);
  }

  events.on('circleForgotten', (circleId) =>
    store.setState({ alerts: all().filter((alert) => alert.circleId !== circleId) }),
  );

  return {
    store,
    all,
    find,

    add(added) {
      const ended = all().filter((alert) => !isOpen(alert));
      const dropped = ended.slice(MAX_ENDED);
      store.setState({ alerts: [added, ...all().filter((alert) => !dropped.includes(alert))] });
    },

    update(key, change) {
      const known = find(key);
      if (!known) return;
      store.setState({
        alerts: all().map((alert) => (alert === known ? { ...alert, ...change } : alert)),
      });
    },
  };
}
