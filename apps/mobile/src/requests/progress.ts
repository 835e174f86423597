import { distanceM, MINUTE_MS, type LatLon } from '@homeport/shared';
import { isVague, type Fix } from '../location/fix-filter';

const SET_OFF_AT_M = 150;
const THERE_WITHIN_M = 75;
/** Long enough to walk the rest of the way, and not to end a journey by driving past. */
const ARRIVED_AFTER_MS = MINUTE_MS;

export interface Progress {
  start: LatLon;
  hasSetOff: boolean;
  /** A walk round the block starts at its destination, and has not arrived by being there. */
  hasBeenAway: boolean;
  thereSinceTs?: number;
  hasArrived: boolean;
}

/** How far a traveller has got, by their own fixes. */
export function nextProgress(
  progress: Progress | undefined,
  fix: Fix,
  target: LatLon,
): Progress | undefined {
  if (isVague(fix)) return progress;
  const start = progress?.start ?? { lat: fix.lat, lon: fix.lon };
  const hasSetOff = distanceM(start, fix) >= SET_OFF_AT_M;
  if (distanceM(fix, target) > THERE_WITHIN_M) {
    return { start, hasSetOff, hasBeenAway: true, hasArrived: false };
  }

  const { hasBeenAway = false, thereSinceTs = fix.ts } = progress ?? {};
  const hasArrived = hasBeenAway && fix.ts - thereSinceTs >= ARRIVED_AFTER_MS;
  return { start, hasSetOff, hasBeenAway, thereSinceTs, hasArrived };
}
