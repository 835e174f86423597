import { keepBirthdayReminders } from './circles/birthday-reminders';
import { announceCircleChanges } from './circles/circle-notices';
import { createCore, type Core } from './core/create-core';
import { startCore } from './core/start-core';
import { createDriving, type Driving } from './driving/driving';
import { createGazetteer, type Gazetteer } from './gazetteer/gazetteer';
import { createStatuses, type Statuses } from './location/statuses';
import { createLock, type Lock } from './lock/lock';
import { createPlaces, type Places } from './places/places';
import type { Ports } from './ports';
import { createPreferences, type Preferences } from './store/preferences';

export interface Homeport extends Core {
  preferences: Preferences;
  statuses: Statuses;
  lock: Lock;
  places: Places;
  driving: Driving;
  gazetteer: Gazetteer;
}

/** The whole app but its screens. It runs the same in the background, the preview and the tests. */
export async function createApp(ports: Ports): Promise<Homeport> {
  const core = await createCore(ports);
  const preferences = createPreferences(core.stores);
  const statuses = createStatuses(core);
  const lock = createLock(core);
  const driving = createDriving(core);
  const gazetteer = createGazetteer(core);
  const places = createPlaces(core);
  announceCircleChanges(core);
  keepBirthdayReminders(core);

  startCore(core);
  return { ...core, preferences, statuses, lock, places, driving, gazetteer };
}
