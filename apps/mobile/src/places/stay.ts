import { isVague } from '../location/fix-filter';
import type { Point } from '../location/point';
import { nearestAround, nearestFirst, type Place } from './place';
import { isClearlyOutside } from './presence';

export interface Stay {
  placeId: string;
  placeName: string;
  sinceTs: number;
}

/** When a member arrived at each place that they have not left since, by place id. */
export type Arrivals = Record<string, number | undefined>;

/** Goes by the member's own place events, so that a wandering pin does not end a stay. */
export function stayFrom(places: Place[], arrivals: Arrivals, pin: Point): Stay | undefined {
  const visited = places.filter((place) => {
    const arrivedTs = arrivals[place.id];
    return arrivedTs !== undefined && (arrivedTs > pin.ts || !isClearlyOutside(place, pin));
  });
  const place = nearestFirst(visited, pin)[0] ?? restingPlace(places, pin);
  if (!place) return undefined;

  const stillSinceTs = isClearlyOutside(place, pin) ? undefined : pin.stillSinceTs;
  const sinceTs = Math.min(arrivals[place.id] ?? Infinity, stillSinceTs ?? Infinity);
  return { placeId: place.id, placeName: place.name, sinceTs };
}

/** For an arrival that this phone never saw: before it joined, or before its history starts. */
function restingPlace(places: Place[], pin: Point): Place | undefined {
  return pin.stillSinceTs === undefined || isVague(pin) ? undefined : nearestAround(places, pin);
}
