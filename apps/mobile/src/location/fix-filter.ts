import { LatLon, SECOND_MS } from '@homeport/shared';
import type { RawFix } from '../ports/locator';
import { averageSpeedMps, leastSpeedMps, secondsBetween, type Sighting } from './speed';

const VAGUE_ABOVE_M = 100;
const IMPOSSIBLE_SPEED_MPS = 90;
const AIRLINER_SPEED_MPS = 350;
/** The error that a speed worked out from two positions may have. */
const SPEED_ERROR_MPS = 2;
const TRAIL_STEP_MS = 5 * SECOND_MS;
/** Enough to reach back as far as the least sharp of fixes needs: 100 m at 2 m/s. */
const TRAIL_LENGTH = 12;

export interface Fix extends Sighting {
  speedMps: number;
  /** The phone gave no speed to believe, so this one is an average over the last while. */
  isSpeedDerived?: boolean;
  battery: number | null;
}

export interface FilterState {
  last?: Fix;
  /** A fix that was too far off to believe by itself. */
  jump?: Sighting;
  /** A few sharp fixes, newest first, to derive a speed from. */
  trail?: Sighting[];
}

/** A vague fix still moves the pin, but decides nothing. */
export function isVague({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM > VAGUE_ABOVE_M;
}

/** The one filter in front of every rule. It gives no fix for one that is to be dropped. */
export function filterFix(
  state: FilterState,
  raw: RawFix,
  now: number,
): { state: FilterState; fix?: Fix } {
  if (!isOnEarth(raw) || Number.isNaN(raw.ts)) return { state };
  const { lat, lon, accuracyM, battery = -1 } = raw;
  // A fix dated in the future would make every later one look old.
  const seen = { lat, lon, accuracyM, ts: Math.round(Math.min(raw.ts, now)) };
  // The same goes for the last fix, once the phone's clock has been set back.
  const { last, jump, trail = [] } = state.last && state.last.ts <= now ? state : {};
  if (last && seen.ts <= last.ts) return { state };

  const isJump = last && leastSpeedMps(last, seen) > IMPOSSIBLE_SPEED_MPS;
  const hasPersisted = jump && seen.ts > jump.ts && leastSpeedMps(jump, seen) <= AIRLINER_SPEED_MPS;
  if (isJump && !hasPersisted) return { state: { last, trail, jump: seen } };

  const before = isJump && jump ? extended([], jump) : trail;
  const measuredMps = measuredSpeedMps(raw, seen, last);
  const fix = {
    ...seen,
    speedMps: measuredMps ?? derivedSpeedMps(before, seen),
    isSpeedDerived: measuredMps === undefined,
    battery: battery >= 0 ? battery : null,
  };
  return { state: { last: fix, trail: extended(before, seen) }, fix };
}

/** A phone with no position may say (0, 0), and iOS gives it a negative accuracy. */
function isOnEarth(raw: RawFix): boolean {
  return LatLon.safeParse(raw).success && (raw.lat !== 0 || raw.lon !== 0) && raw.accuracyM >= 0;
}

function measuredSpeedMps(
  { speedMps }: RawFix,
  seen: Sighting,
  last: Sighting | undefined,
): number | undefined {
  if (speedMps !== 0) return speedMps !== undefined && speedMps > 0 ? speedMps : undefined;
  // Android also says 0 when it does not know, so the position has to agree.
  const hasMoved = last && averageSpeedMps(last, seen) > SPEED_ERROR_MPS;
  return hasMoved ? undefined : 0;
}

/** Over a short time, scatter looks like speed. So the vaguer the fixes, the further back we look. */
function derivedSpeedMps(trail: Sighting[], to: Sighting): number {
  const from = trail.find(
    (earlier) =>
      Math.max(earlier.accuracyM, to.accuracyM) / secondsBetween(earlier, to) <= SPEED_ERROR_MPS,
  );
  if (from) return averageSpeedMps(from, to);
  const oldest = trail.at(-1);
  return oldest ? leastSpeedMps(oldest, to) : 0;
}

function extended(trail: Sighting[], seen: Sighting): Sighting[] {
  const [newest] = trail;
  if (isVague(seen) || (newest && seen.ts - newest.ts < TRAIL_STEP_MS)) return trail;
  return [seen, ...trail].slice(0, TRAIL_LENGTH);
}
