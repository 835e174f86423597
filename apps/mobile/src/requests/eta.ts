import { distanceM, MINUTE_MS, type LatLon } from '@homeport/shared';
import { isVague } from '../location/fix-filter';
import type { Point } from '../location/point';

const REFRESH_AFTER_MS = MINUTE_MS;
const REFRESH_AFTER_M = 200;

const WALKING_MPS = 1.3;
const TOWN_DRIVING_MPS = 8;
const STANDING_BELOW_MPS = 0.8;
const ON_FOOT_BELOW_MPS = 3;
const TOO_FAR_TO_WALK_M = 3000;
/** Three minutes of travel, at a point every 5 s. */
const SPEEDS_KEPT = 36;

type Sighting = Pick<Point, 'lat' | 'lon' | 'ts' | 'speedMps' | 'accuracyM'>;

export interface Eta {
  minutes: number;
  /** Where and when `minutes` was worked out. */
  from: LatLon & { ts: number };
  /** The latest speeds while moving. Standing adds none, so a red light changes nothing. */
  speedsMps: number[];
}

interface Leg {
  to: LatLon;
  isWalk: boolean;
}

/** Straight-line distance over the traveller's usual speed, refreshed every 60 s or 200 m. */
export function nextEta(eta: Eta | undefined, at: Sighting, leg: Leg): Eta {
  const earlier = eta?.speedsMps ?? [];
  const speedsMps = isUnderWay(at, leg) ? [...earlier, at.speedMps].slice(-SPEEDS_KEPT) : earlier;
  if (eta && !isDue(eta, at)) return { ...eta, speedsMps };

  const speedMps = median(speedsMps) ?? (leg.isWalk ? WALKING_MPS : TOWN_DRIVING_MPS);
  const minutes = Math.max(1, Math.round(distanceM(at, leg.to) / speedMps / 60));
  return { minutes, speedsMps, from: { lat: at.lat, lon: at.lon, ts: at.ts } };
}

function isDue({ from }: Eta, at: Sighting): boolean {
  return at.ts - from.ts >= REFRESH_AFTER_MS || distanceM(from, at) >= REFRESH_AFTER_M;
}

/** The walk to the car says nothing about how long the drive will take. */
function isUnderWay(at: Sighting, { to, isWalk }: Leg): boolean {
  const isDrive = !isWalk && distanceM(at, to) > TOO_FAR_TO_WALK_M;
  return !isVague(at) && at.speedMps >= (isDrive ? ON_FOOT_BELOW_MPS : STANDING_BELOW_MPS);
}

function median(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}
