import { distanceM, MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { isVague, type Fix } from '../location/fix-filter';
import { addToLog, startLog, type TripLog } from './trip-log';

export const DRIVING_ABOVE_MPS = 7;
export const STOPPED_BELOW_MPS = 2;
const STARTS_AFTER_MS = 2 * MINUTE_MS;
const ENDS_AFTER_MS = 3 * MINUTE_MS;

/** A spell of movement since a first fast fix. It is driving once it has a `detectedTs`. */
export interface Drive {
  last: Fix;
  /** The time spent above the driving speed. It adds up, or each red light would restart it. */
  fastMs: number;
  detectedTs?: number;
  /** The first of the slow fixes since it last moved. */
  stoppedTs?: number;
  log: TripLog;
}

/** When the drive is over unless it moves again. Silence counts as standing still. */
export function endDueTs({ stoppedTs, last }: Drive): number {
  return (stoppedTs ?? last.ts) + ENDS_AFTER_MS;
}

export function isOver(drive: Drive, now: number): boolean {
  return now >= endDueTs(drive);
}

/** The caller first ends a drive that `isOver`, and then goes on from none. */
export function nextDrive(drive: Drive | undefined, fix: Fix): Drive | undefined {
  if (isVague(fix)) return drive;
  if (!drive) {
    const isFast = fix.speedMps > DRIVING_ABOVE_MPS;
    return isFast ? { last: fix, fastMs: 0, log: startLog(fix) } : undefined;
  }

  const fastMs = drive.fastMs + fastMsBetween(drive.last, fix);
  const isStopped = fix.speedMps < STOPPED_BELOW_MPS;
  const isStillStopped = isStopped && drive.stoppedTs !== undefined;
  return {
    last: fix,
    fastMs,
    detectedTs: drive.detectedTs ?? (fastMs >= STARTS_AFTER_MS ? fix.ts : undefined),
    stoppedTs: isStopped ? (drive.stoppedTs ?? fix.ts) : undefined,
    // Neither the scatter of a parked car nor the walk away from it is part of the trip.
    log: isStillStopped ? drive.log : addToLog(drive.log, fix),
  };
}

/** One fast fix after a gap vouches for no more time than the ground covered bears out. */
function fastMsBetween(from: Fix, to: Fix): number {
  if (to.speedMps <= DRIVING_ABOVE_MPS) return 0;
  return Math.min(to.ts - from.ts, (distanceM(from, to) / DRIVING_ABOVE_MPS) * SECOND_MS);
}
