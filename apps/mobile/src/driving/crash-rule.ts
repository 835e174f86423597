import { SECOND_MS } from '@homeport/shared';
import { isVague, secondsBetween, type Fix } from '../location/fix-filter';
import { STOPPED_BELOW_MPS } from './drive-rule';
import type { Spike } from './spikes';

const MOVING_FROM_MPS = 4;
const JUST_BEFORE_MS = 10 * SECOND_MS;
const STOPS_WITHIN_MS = 15 * SECOND_MS;
/** About all that brakes can do. */
const COLLAPSE_MPS2 = 7;

/** A spike in a moving car, which is a crash if the car now stops. */
export interface Impact extends Spike {
  /** The latest fix, which at first is the one before the spike. */
  last: Fix;
  hasSpeedCollapsed: boolean;
}

export function impactOf(spike: Spike, last: Fix): Impact | undefined {
  const wasMoving = last.speedMps >= MOVING_FROM_MPS && spike.ts - last.ts <= JUST_BEFORE_MS;
  return wasMoving ? { ...spike, last, hasSpeedCollapsed: false } : undefined;
}

/** Gives the impact back for as long as it is undecided. */
export function judgeImpact(impact: Impact, fix: Fix): { isCrash: boolean; impact?: Impact } {
  if (fix.ts - impact.ts > STOPS_WITHIN_MS) return { isCrash: false };
  if (isVague(fix)) return { isCrash: false, impact };

  const slowingMps2 = (impact.last.speedMps - fix.speedMps) / secondsBetween(impact.last, fix);
  const hasSpeedCollapsed = impact.hasSpeedCollapsed || slowingMps2 >= COLLAPSE_MPS2;
  if (fix.speedMps < STOPPED_BELOW_MPS)
    return { isCrash: hasSpeedCollapsed || !impact.isAfterFall };
  return { isCrash: false, impact: { ...impact, last: fix, hasSpeedCollapsed } };
}
