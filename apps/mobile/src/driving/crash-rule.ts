import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { isVague, type Fix } from '../location/fix-filter';
import { slowingMps2 } from './braking';
import { isStopped } from './drive-rule';

const MOVING_FROM_MPS = 4;
const JUST_BEFORE_MS = 10 * SECOND_MS;
const STOPS_WITHIN_MS = 15 * SECOND_MS;
const GPS_LAG_MS = 2 * SECOND_MS;
/** About all that brakes can do. */
const COLLAPSE_MPS2 = 7;
/** Long enough for a phone that the impact switched off to start again. */
const STALE_AFTER_MS = 10 * MINUTE_MS;

interface Spike {
  ts: number;
  /** The phone was in free fall just before, as when it is dropped. */
  isAfterFall: boolean;
}

/** A spike in a moving car, which is a crash if the car now stops. */
export interface Impact extends Spike {
  /** The latest fix that was not vague, which at first is the one before the spike. */
  last: Fix;
  hasSpeedCollapsed: boolean;
}

export function stopDueTs({ ts }: Impact): number {
  return ts + STOPS_WITHIN_MS;
}

export function addSpike(open: Impact | undefined, spike: Spike, last: Fix): Impact | undefined {
  if (open && spike.ts <= stopDueTs(open)) {
    // A crash throws the phone about, and its landing must not explain the first blow away.
    return { ...open, ts: spike.ts, isAfterFall: open.isAfterFall && spike.isAfterFall };
  }
  const wasMoving = last.speedMps >= MOVING_FROM_MPS && spike.ts - last.ts <= JUST_BEFORE_MS;
  return wasMoving ? { ...spike, last, hasSpeedCollapsed: false } : open;
}

/** Gives the impact back for as long as it is undecided. */
export function judgeImpact(impact: Impact, fix: Fix): { isCrash: boolean; impact?: Impact } {
  if (isVague(fix) || fix.ts <= impact.ts) return { isCrash: false, impact };
  if (fix.ts > stopDueTs(impact)) {
    return { isCrash: isStopped(fix) && isSilentCrash(impact, fix.ts) };
  }

  const hasSpeedCollapsed =
    impact.hasSpeedCollapsed || slowingMps2(impact.last, fix) >= COLLAPSE_MPS2;
  if (isStopped(fix)) return { isCrash: hasSpeedCollapsed || !impact.isAfterFall };
  return { isCrash: false, impact: { ...impact, last: fix, hasSpeedCollapsed } };
}

/** A wreck can hide the sky, so a GPS that goes quiet at the impact counts as a stop. */
export function isSilentCrash({ ts, last, isAfterFall }: Impact, now: number): boolean {
  return last.ts - ts <= GPS_LAG_MS && !isAfterFall && now - ts < STALE_AFTER_MS;
}
