import { distanceM, type LatLon } from '@homeport/shared';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { isVague } from '../location/fix-filter';
import type { Point } from '../location/point';
import { findStops, type Stop } from './stops';

const PATH_STEP_M = 25;

export interface Span {
  fromTs: number;
  toTs: number;
}

/** The part of a stop that falls on one day. */
export interface DayStop extends Stop {
  beganEarlier: boolean;
  /** Into the next day or, today, until now. */
  goesOn: boolean;
  /** The member's newest point, if the end of the stop rests on the silence after it. */
  lastSeenTs?: number;
}

export interface Day {
  stops: DayStop[];
  /** A pause breaks the line. */
  paths: LatLon[][];
}

/** From midnight to midnight, where this phone is. */
export function dayAround(ts: number): Span {
  const midnight = startOfDay(ts);
  return { fromTs: midnight.getTime(), toTs: startOfDay(addDays(midnight, 1)).getTime() };
}

/** `untilTs` is how long the silence after the last point counts as staying. */
export function dayFrom(points: Point[], { fromTs, toTs }: Span, untilTs: number): Day {
  const newestTs = points.at(-1)?.ts ?? 0;
  const stops = findStops(points, untilTs)
    .filter(({ startTs, endTs }) => startTs < toTs && endTs > fromTs)
    .map((stop) => ({
      ...stop,
      startTs: Math.max(stop.startTs, fromTs),
      endTs: Math.min(stop.endTs, toTs),
      beganEarlier: stop.startTs <= fromTs,
      goesOn: stop.endTs >= Math.min(toTs, untilTs),
      lastSeenTs: newestTs < Math.min(stop.endTs, toTs) ? newestTs : undefined,
    }));
  const ofTheDay = points.filter(({ ts }) => ts >= fromTs && ts < toTs);
  return { stops, paths: pathsThrough(ofTheDay, stops) };
}

/** The scatter of a stop is drawn as its centre. */
function pathsThrough(points: Point[], stops: DayStop[]): LatLon[][] {
  let path: LatLon[] = stops.filter((stop) => stop.beganEarlier);
  const paths = [path];
  for (const point of points) {
    if (point.isAfterGap) {
      path = [];
      paths.push(path);
    }
    if (isVague(point)) continue;
    const at =
      stops.find(({ startTs, endTs }) => startTs <= point.ts && point.ts <= endTs) ?? point;
    const last = path.at(-1);
    if (!last || distanceM(last, at) >= PATH_STEP_M) path.push(at);
  }
  return paths.filter(({ length }) => length > 1);
}
