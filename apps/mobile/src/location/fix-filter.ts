import { distanceM, SECOND_MS, type LatLon } from '@homeport/shared';
import type { RawFix } from '../ports/locator';

const VAGUE_ABOVE_M = 100;
const IMPOSSIBLE_SPEED_MPS = 90;
const AIRLINER_SPEED_MPS = 350;

export interface Fix extends LatLon {
  ts: number;
  accuracyM: number;
  speedMps: number;
  battery: number | null;
}

export interface FilterState {
  last?: Fix;
  /** A fix that was too far off to believe by itself. */
  jump?: RawFix;
}

/** A vague fix still moves the pin, but decides nothing. */
export function isVague({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM > VAGUE_ABOVE_M;
}

/** The one filter in front of every rule. It gives no fix for one that is to be dropped. */
export function filterFix(
  state: FilterState,
  reported: RawFix,
  now: number,
): { state: FilterState; fix?: Fix } {
  // A fix dated in the future would make every later one look old.
  const raw = { ...reported, ts: Math.round(Math.min(reported.ts, now)) };
  // The same goes for the last fix, once the phone's clock has been set back.
  const last = state.last && state.last.ts <= now ? state.last : undefined;
  if ((raw.lat === 0 && raw.lon === 0) || (last && raw.ts <= last.ts)) return { state };

  const isJump = last && leastSpeedMps(last, raw) > IMPOSSIBLE_SPEED_MPS;
  const hasPersisted = state.jump && leastSpeedMps(state.jump, raw) <= AIRLINER_SPEED_MPS;
  if (isJump && !hasPersisted) return { state: { last, jump: raw } };

  const { lat, lon, ts, accuracyM, battery = -1 } = raw;
  const speedMps = speedOf(raw, isJump ? state.jump : last);
  const fix = { lat, lon, ts, accuracyM, speedMps, battery: battery < 0 ? null : battery };
  return { state: { last: fix }, fix };
}

function speedOf(raw: RawFix, previous: RawFix | Fix | undefined): number {
  if (raw.speedMps !== undefined && raw.speedMps >= 0) return raw.speedMps;
  return previous ? leastSpeedMps(previous, raw) : 0;
}

/** The lowest speed that two fixes prove, given their accuracies. */
function leastSpeedMps(from: RawFix | Fix, to: RawFix): number {
  const provenM = Math.max(0, distanceM(from, to) - from.accuracyM - to.accuracyM);
  return provenM / (Math.abs(to.ts - from.ts) / SECOND_MS);
}
