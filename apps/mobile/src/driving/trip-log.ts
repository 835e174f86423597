import { distanceM, MINUTE_MS, SECOND_MS } from '@homeport/shared';
import type { Fix } from '../location/fix-filter';
import { isBrakingHard } from './braking';
import { extendRoute, toWaypoint, type Waypoint } from './route';
import { MAX_BRAKE_SPOTS, type Trip } from './trip';

/** Hard braking that goes on, or starts again this soon, is one hard brake. */
const SAME_BRAKE_MS = 5 * SECOND_MS;

/** The figures of a trip under way. Its size has a bound, however long the trip. */
export interface TripLog {
  startTs: number;
  last: Fix;
  distanceM: number;
  maxSpeedMps: number;
  hardBrakes: number;
  brakedTs: number;
  brakeSpots: Waypoint[];
  route: Waypoint[];
}

export function startLog(fix: Fix): TripLog {
  return {
    startTs: fix.ts,
    last: fix,
    distanceM: 0,
    maxSpeedMps: 0,
    hardBrakes: 0,
    brakedTs: 0,
    brakeSpots: [],
    route: [toWaypoint(fix)],
  };
}

export function addToLog(log: TripLog, fix: Fix): TripLog {
  return {
    ...(isBrakingHard(log.last, fix) ? addBraking(log, fix) : log),
    last: fix,
    distanceM: log.distanceM + distanceM(log.last, fix),
    // Two fixes have to agree, so that one wild reading accuses nobody.
    maxSpeedMps: Math.max(log.maxSpeedMps, Math.min(log.last.speedMps, fix.speedMps)),
    route: extendRoute(log.route, fix),
  };
}

function addBraking(log: TripLog, fix: Fix): TripLog {
  if (fix.ts - log.brakedTs <= SAME_BRAKE_MS) return { ...log, brakedTs: fix.ts };
  return {
    ...log,
    brakedTs: fix.ts,
    hardBrakes: log.hardBrakes + 1,
    brakeSpots: [...log.brakeSpots, toWaypoint(fix)].slice(0, MAX_BRAKE_SPOTS),
  };
}

export function tripFrom(log: TripLog, phoneUseMs: number): Trip {
  return {
    startTs: log.startTs,
    endTs: log.last.ts,
    distanceKm: Math.round(log.distanceM) / 1000,
    maxSpeedMps: Number(log.maxSpeedMps.toFixed(1)),
    hardBrakes: log.hardBrakes,
    phoneUseMin: Math.round(phoneUseMs / MINUTE_MS),
    route: log.route,
    brakeSpots: log.brakeSpots,
  };
}
