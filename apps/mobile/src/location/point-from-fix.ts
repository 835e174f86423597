import type { Fix } from './fix-filter';
import type { Motion } from './motion';
import type { Point } from './point';

/** `sharingSinceTs` is the circle's first point since joining or a pause, if it has had one. */
export function pointFrom(
  fix: Fix,
  { motion, isDriving }: { motion?: Motion; isDriving: boolean },
  sharingSinceTs: number | undefined,
): Point {
  // "Here since" must not reach back into a pause.
  const stillSinceTs = motion && Math.max(motion.sinceTs, sharingSinceTs ?? fix.ts);
  return {
    ts: fix.ts,
    lat: Number(fix.lat.toFixed(6)),
    lon: Number(fix.lon.toFixed(6)),
    accuracyM: Math.round(fix.accuracyM),
    speedMps: Number(fix.speedMps.toFixed(1)),
    battery: fix.battery === null ? null : Math.round(fix.battery),
    driving: isDriving,
    stillSinceTs: motion?.isMoving ? undefined : stillSinceTs,
    isAfterGap: sharingSinceTs === undefined || undefined,
  };
}
