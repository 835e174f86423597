import { randomId } from '@homeport/crypto';
import type { Clock } from '@homeport/shared';
import { createNanoEvents } from 'nanoevents';
import type { StoreApi } from 'zustand/vanilla';
import type { Ports } from '../ports';
import { createStores, type Stores } from '../store/stores';
import { createDeadlines, type Deadlines } from './deadlines';
import type { EventListeners, Events } from './events';
import { createTasks, type Tasks } from './tasks';

/** What every part of the app is built on. */
export interface Base {
  ports: Ports;
  clock: Clock;
  stores: Stores;
  events: Events;
  tasks: Tasks;
  deadlines: Deadlines;
  /** On while this identity may be moving to another phone. The app then leaves the server alone. */
  standby: StoreApi<{ isOn: boolean }>;
  newId(): string;
}

export function createBase(ports: Ports): Base {
  const { clock } = ports;
  const stores = createStores(ports.storage);
  const tasks = createTasks(ports.reportError);
  return {
    ports,
    clock,
    stores,
    tasks,
    events: createNanoEvents<EventListeners>(),
    deadlines: createDeadlines(clock, stores, tasks),
    standby: stores.saved('standby', { isOn: false }),
    newId: () => randomId(ports.primitives),
  };
}
