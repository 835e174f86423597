import { distanceM, MINUTE_MS, type LatLon } from '@homeport/shared';
import { isVague, type Fix } from './fix-filter';

const MOVED_AT_M = 40;
const MOVING_FROM_MPS = 1;
const STILL_AFTER_MS = 2 * MINUTE_MS;

export interface Motion {
  /** Where the phone was when it was last seen to move, or else when it was first seen. */
  spot: LatLon & { accuracyM: number };
  sinceTs: number;
  isMoving: boolean;
}

export function nextMotion(motion: Motion | undefined, fix: Fix): Motion {
  const here = { spot: { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM }, sinceTs: fix.ts };
  // What it knew lies in the future once the phone's clock has been set back.
  if (!motion || motion.sinceTs > fix.ts) {
    return { ...here, isMoving: fix.speedMps >= MOVING_FROM_MPS && !isVague(fix) };
  }

  // About a third of fixes are further off than their accuracy says.
  const noiseM = Math.max(MOVED_AT_M, 2 * fix.accuracyM + motion.spot.accuracyM);
  if (distanceM(motion.spot, fix) > noiseM) return { ...here, isMoving: true };

  return {
    // A vague first fix would otherwise hide every short walk.
    spot: fix.accuracyM < motion.spot.accuracyM / 2 ? here.spot : motion.spot,
    sinceTs: motion.sinceTs,
    isMoving: motion.isMoving && fix.ts - motion.sinceTs < STILL_AFTER_MS,
  };
}
