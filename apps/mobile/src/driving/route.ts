import { LatLon } from '@homeport/shared';
import { z } from 'zod';

export const MAX_WAYPOINTS = 200;

/** A pair, since that takes half the room of an object. */
export const Waypoint = z.tuple([LatLon.shape.lat, LatLon.shape.lon]);
export type Waypoint = z.infer<typeof Waypoint>;

/** To about a metre. */
export function toWaypoint({ lat, lon }: LatLon): Waypoint {
  return [Number(lat.toFixed(5)), Number(lon.toFixed(5))];
}

export function fromWaypoint([lat, lon]: Waypoint): LatLon {
  return { lat, lon };
}

/** A full route gives up the waypoint that bends it least, so its corners and ends stay. */
export function extendRoute(route: Waypoint[], to: LatLon): Waypoint[] {
  const longer = [...route, toWaypoint(to)];
  if (longer.length <= MAX_WAYPOINTS) return longer;
  const bends = longer.map((at, index) => bendAt(at, longer[index - 1], longer[index + 1]));
  const slightest = bends.indexOf(Math.min(...bends));
  return longer.filter((_, index) => index !== slightest);
}

/** Twice the area of the triangle that a waypoint makes with its neighbours. */
function bendAt([lat, lon]: Waypoint, before?: Waypoint, after?: Waypoint): number {
  if (!before || !after) return Infinity;
  return Math.abs((before[0] - lat) * (after[1] - lon) - (after[0] - lat) * (before[1] - lon));
}
