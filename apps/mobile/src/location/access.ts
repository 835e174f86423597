import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Base } from '../core/base';
import type { Grants } from '../ports/permissions';

/** What the phone lets the app do. It is read again at every wake-up. */
export interface Access {
  store: StoreApi<{ grants: Grants }>;
  /** Whether this phone's owner has been through the permission steps. */
  setup: StoreApi<{ isDone: boolean }>;
  askLocation(level: 'whenInUse' | 'always'): Promise<Grants>;
  askNotifications(): Promise<Grants>;
}

export function canLocate({ location }: Grants): boolean {
  return location === 'whenInUse' || location === 'always';
}

export async function createAccess({ ports, stores, events, tasks }: Base): Promise<Access> {
  const { permissions } = ports;
  const atLaunch = await permissions.read();
  const store = createStore(() => ({ grants: atLaunch }));

  async function readAgain(): Promise<Grants> {
    const grants = await permissions.read();
    if (!shallow(grants, store.getState().grants)) store.setState({ grants });
    return grants;
  }

  events.on('woke', () => tasks.run(readAgain()));

  return {
    store,
    setup: stores.saved('permission-setup', { isDone: false }),
    askLocation: (level) => permissions.askLocation(level).then(readAgain),
    askNotifications: () => permissions.askNotifications().then(readAgain),
  };
}
