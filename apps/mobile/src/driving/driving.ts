import type { Core } from '../core/create-core';
import { watchForCrashes, type Crashes } from './crashes';
import { followDrives } from './drives';
import { createTrips, type Trips } from './trips';

/** Notices drives and crashes, during a pause too, and keeps the circle's trips. */
export interface Driving extends Crashes {
  trips: Trips;
}

export function createDriving(core: Core): Driving {
  const trips = createTrips(core);
  return { ...watchForCrashes(core, followDrives(core, trips.share)), trips };
}
