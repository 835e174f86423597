import { keepBirthdayReminders } from './circles/birthday-reminders';
import { announceCircleChanges } from './circles/circle-notices';
import { createCore, type Core } from './core/create-core';
import { startCore } from './core/start-core';
import { createStatuses, type Statuses } from './location/statuses';
import { createLock, type Lock } from './lock/lock';
import type { Ports } from './ports';
import { createPreferences, type Preferences } from './store/preferences';

export interface Homeport extends Core {
  preferences: Preferences;
  statuses: Statuses;
  lock: Lock;
}

/** The whole app but its screens. It runs the same in the background, the preview and the tests. */
export async function createApp(ports: Ports): Promise<Homeport> {
  const core = await createCore(ports);
  const app: Homeport = {
    ...core,
    preferences: createPreferences(core.stores),
    statuses: createStatuses(core),
    lock: createLock(core),
  };
  announceCircleChanges(core);
  keepBirthdayReminders(core);
  startCore(core);
  return app;
}
