import type { Fix } from '../location/fix-filter';
import { secondsBetween } from '../location/speed';

const HARD_FROM_MPS2 = 3.6;

export function slowingMps2(from: Fix, to: Fix): number {
  return (from.speedMps - to.speedMps) / secondsBetween(from, to);
}

/** Only the GPS's own speeds are exact enough to accuse anyone of it. */
export function isBrakingHard(from: Fix, to: Fix): boolean {
  if (from.isSpeedDerived || to.isSpeedDerived) return false;
  return Number(slowingMps2(from, to).toFixed(1)) >= HARD_FROM_MPS2;
}
