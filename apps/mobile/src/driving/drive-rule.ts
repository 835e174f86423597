import { MINUTE_MS } from '@homeport/shared';
import { isVague, type Fix } from '../location/fix-filter';
import { averageSpeedMps, leastSpeedMps } from '../location/speed';
import { addToLog, startLog, type TripLog } from './trip-log';

const DRIVING_ABOVE_MPS = 7;
const STOPPED_BELOW_MPS = 2;
const STARTS_AFTER_MS = 2 * MINUTE_MS;
const ENDS_AFTER_MS = 3 * MINUTE_MS;
/** Otherwise the way back from one stray fix could start a drive by itself. */
const LONGEST_STEP_MS = MINUTE_MS;

/** A spell of movement since a first fast fix. It is driving once it has a `detectedTs`. */
export interface Drive {
  /** The latest fix that was not vague. */
  last: Fix;
  /** The time spent above the driving speed. It adds up, or each red light would restart it. */
  fastMs: number;
  detectedTs?: number;
  /** The latest time at which it may still have been moving. */
  movedTs: number;
  log: TripLog;
}

export function isStopped({ speedMps }: Fix): boolean {
  return speedMps < STOPPED_BELOW_MPS;
}

/** When the drive is over unless it moves again. Silence counts as standing still. */
export function endDueTs({ movedTs }: Drive): number {
  return movedTs + ENDS_AFTER_MS;
}

export function isOver(drive: Drive, now: number): boolean {
  const isClockSetBack = now < drive.last.ts;
  return now >= endDueTs(drive) || isClockSetBack;
}

/** The caller first ends a drive that `isOver`, and then goes on from none. */
export function nextDrive(drive: Drive | undefined, fix: Fix): Drive | undefined {
  if (!drive) {
    const isFast = fix.speedMps > DRIVING_ABOVE_MPS && !isVague(fix);
    return isFast ? { last: fix, fastMs: 0, movedTs: fix.ts, log: startLog(fix) } : undefined;
  }

  const hasMoved = leastSpeedMps(drive.last, fix) >= STOPPED_BELOW_MPS;
  // A vague fix starts nothing, but one from far down the road is no silence either.
  if (isVague(fix)) return hasMoved ? { ...drive, movedTs: fix.ts } : drive;
  // Neither the scatter of a parked car nor the walk away from it is part of the trip.
  if (isStopped(drive.last) && isStopped(fix) && !hasMoved) return { ...drive, last: fix };

  const fastMs = drive.fastMs + fastMsBetween(drive.last, fix);
  return {
    last: fix,
    fastMs,
    detectedTs: drive.detectedTs ?? (fastMs >= STARTS_AFTER_MS ? fix.ts : undefined),
    movedTs: fix.ts,
    log: addToLog(drive.log, fix),
  };
}

function fastMsBetween(from: Fix, to: Fix): number {
  const isFast = Math.max(to.speedMps, leastSpeedMps(from, to)) > DRIVING_ABOVE_MPS;
  // A speed can be left over from earlier, so the position has to have changed as well.
  const hasCoveredGround = averageSpeedMps(from, to) >= STOPPED_BELOW_MPS;
  return isFast && hasCoveredGround ? stepMs(from, to) : 0;
}

export function movingMsBetween(from: Fix, to: Fix): number {
  return isStopped(from) || isStopped(to) ? 0 : stepMs(from, to);
}

function stepMs(from: Fix, to: Fix): number {
  return Math.min(to.ts - from.ts, LONGEST_STEP_MS);
}
