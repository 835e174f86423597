import { distanceM } from '@homeport/shared';
import type { Fix } from '../location/fix-filter';

/** The figures of a trip under way. Its size has a bound, however long the trip. */
export interface TripLog {
  startTs: number;
  last: Fix;
  distanceM: number;
  maxSpeedMps: number;
}

export function startLog(fix: Fix): TripLog {
  return { startTs: fix.ts, last: fix, distanceM: 0, maxSpeedMps: 0 };
}

export function addToLog(log: TripLog, fix: Fix): TripLog {
  return {
    ...log,
    last: fix,
    distanceM: log.distanceM + distanceM(log.last, fix),
    // Two fixes have to agree, so that one wild reading accuses nobody.
    maxSpeedMps: Math.max(log.maxSpeedMps, Math.min(log.last.speedMps, fix.speedMps)),
  };
}
