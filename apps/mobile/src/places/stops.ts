import { distanceM, MINUTE_MS, SECOND_MS, type LatLon } from '@homeport/shared';
import { isVague } from '../location/fix-filter';
import type { Point } from '../location/point';
import { isClearlyOutside, isAtRoadSpeed } from './presence';

const STOP_RADIUS_M = 100;
const SHORTEST_STOP_MS = 5 * MINUTE_MS;
const WALKING_MPS = 1.4;

export interface Stop extends LatLon {
  startTs: number;
  endTs: number;
}

/** Consecutive points around their running centre. */
interface Cluster extends Stop {
  size: number;
  accuracyM: number;
  isAfterGap: boolean;
}

/** Five minutes or more within 100 m. The points are one member's, oldest first. */
export function findStops(points: Point[], untilTs: number): Stop[] {
  const stays = joinFragments(findClusters(points, untilTs), isWithinStop).filter(isLongEnough);
  return joinFragments(stays, mayBeOneSpot).map(({ lat, lon, startTs, endTs }) => ({
    lat,
    lon,
    startTs,
    endTs,
  }));
}

function isLongEnough({ startTs, endTs }: Stop): boolean {
  return endTs - startTs >= SHORTEST_STOP_MS;
}

function isWithinStop(a: LatLon, b: LatLon): boolean {
  return distanceM(a, b) <= STOP_RADIUS_M;
}

function mayBeOneSpot(a: Cluster, b: Cluster): boolean {
  return (
    distanceM(a, b) <= STOP_RADIUS_M + Math.min(STOP_RADIUS_M, 2 * (a.accuracyM + b.accuracyM))
  );
}

function findClusters(points: Point[], untilTs: number): Cluster[] {
  const clusters: Cluster[] = [];
  let open: Cluster | undefined;
  /** A vague point that is far away by any reading, as on an underground train. */
  let away: Point | undefined;

  for (const point of points) {
    if (point.isAfterGap) open = undefined;
    if (isVague(point)) {
      if (open && isClearlyOutside({ ...open, radiusM: STOP_RADIUS_M }, point)) away ??= point;
      continue;
    }

    const { lat, lon, ts, accuracyM, stillSinceTs = ts } = point;
    const startTs = open ? ts : Math.min(ts, stillSinceTs);
    const single = { lat, lon, accuracyM, startTs, endTs: ts, size: 1, isAfterGap: !open };
    if (open && isWithinStop(open, point)) {
      absorb(open, single);
    } else {
      if (open) open.endTs = departureTs(open, away ?? point);
      open = single;
      clusters.push(open);
    }
    away = undefined;
  }

  // A phone that falls silent in a moving car has lost its signal, and is not staying there.
  const last = points.at(-1);
  const isOnTheRoad = last?.driving && isAtRoadSpeed(last);
  if (open && !isOnTheRoad) {
    open.endTs = away ? departureTs(open, away) : Math.max(open.endTs, untilTs);
  }
  return clusters;
}

/** A still phone goes quiet, so silence counts as staying, less the time that the way took. */
function departureTs(cluster: Cluster, next: Point): number {
  const travelMs = (distanceM(cluster, next) / Math.max(WALKING_MPS, next.speedMps)) * SECOND_MS;
  return Math.max(cluster.endTs, Math.round(next.ts - travelMs));
}

/** Stray fixes break a stay into fragments with hardly any time between them. A pause stays a break. */
function joinFragments(fragments: Cluster[], isSameSpot: typeof mayBeOneSpot): Cluster[] {
  const joined: Cluster[] = [];
  let recent: Cluster[] = [];

  for (const fragment of fragments) {
    const { isAfterGap, startTs } = fragment;
    recent = recent.filter(({ endTs }) => !isAfterGap && startTs - endTs < SHORTEST_STOP_MS);
    const earlier = recent.find((other) => isSameSpot(other, fragment));
    if (earlier) {
      absorb(earlier, fragment);
      joined.splice(joined.lastIndexOf(earlier) + 1);
      recent.splice(recent.indexOf(earlier) + 1);
    } else {
      joined.push(fragment);
      recent.push(fragment);
    }
  }
  return joined;
}

function absorb(cluster: Cluster, later: Cluster): void {
  cluster.size += later.size;
  const share = later.size / cluster.size;
  cluster.lat += (later.lat - cluster.lat) * share;
  cluster.lon += (later.lon - cluster.lon) * share;
  cluster.accuracyM += (later.accuracyM - cluster.accuracyM) * share;
  cluster.endTs = later.endTs;
}
