import { isPointDue, uploadIntervalMs } from '../../src/location/cadence';
import type { Fix } from '../../src/location/fix-filter';
import { nextMotion, type Motion } from '../../src/location/motion';
import type { Point } from '../../src/location/point';
import { pointFrom } from '../../src/location/point-from-fix';
import { findStops, type Stop } from '../../src/places/stops';
import type { ReplayedTrip } from './trips';

/** The stops that the rest of the circle would see, from only the fixes that would be uploaded. */
export function replayStops(fixes: Fix[], trips: ReplayedTrip[], untilTs: number): Stop[] {
  const points: Point[] = [];
  let motion: Motion | undefined;
  for (const fix of fixes) {
    motion = nextMotion(motion, fix);
    const intervalMs = uploadIntervalMs({
      isLive: false,
      isLost: false,
      isMoving: motion.isMoving,
    });
    if (!isPointDue(fix.ts, points.at(-1)?.ts ?? -Infinity, intervalMs)) continue;
    const isDriving = trips.some(
      ({ detectedTs, endTs }) => detectedTs <= fix.ts && fix.ts <= endTs,
    );
    points.push(pointFrom(fix, { motion, isDriving }, points[0]?.ts));
  }
  return findStops(points, untilTs);
}
