import { distanceM, Id, LatLon } from '@homeport/shared';
import { z } from 'zod';
import { Name } from '../circles/profile';
import { recordKind } from '../ws/record-kind';
import type { PlaceEvent } from './place-records';

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 500;
export const MAX_NOTE_LENGTH = 200;

export const ArriveBy = z.object({
  memberId: z.string('Choose who should arrive.').pipe(Id),
  /** `HH:mm`, on the clocks of `timeZone`. */
  time: z.string('Enter a time, such as 8:30.').regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** Sunday is 0. */
  days: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
  /** Where whoever set the time was, so that every phone means the same moment. */
  timeZone: z.string().max(64),
});
export type ArriveBy = z.infer<typeof ArriveBy>;

export const Place = LatLon.extend({
  id: Id,
  name: Name,
  radiusM: z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M),
  /** Shown on the phone of whoever arrives. */
  note: z.string().trim().max(MAX_NOTE_LENGTH, `Use up to ${MAX_NOTE_LENGTH} characters.`),
  alertArrive: z.boolean(),
  alertLeave: z.boolean(),
  arriveBy: ArriveBy.optional(),
});
export type Place = z.infer<typeof Place>;

const PlaceEdit = z.object({ change: z.enum(['added', 'changed', 'removed']), place: Place });
export type PlaceEdit = z.infer<typeof PlaceEdit>;

export const PLACE_RECORD = recordKind('place', PlaceEdit);

/** A change to a place that someone has just removed brings it back, as it does on the server. */
export function withEdit(places: Place[], { change, place }: PlaceEdit): Place[] {
  const others = places.filter(({ id }) => id !== place.id);
  if (change === 'removed') return others;
  return [...others, place].sort((a, b) => a.name.localeCompare(b.name));
}

export function nearestFirst(places: Place[], at: LatLon): Place[] {
  return [...places].sort((a, b) => distanceM(a, at) - distanceM(b, at));
}

/** Where places overlap, the one whose centre is nearest. */
export function nearestAround(places: Place[], at: LatLon): Place | undefined {
  const around = places.filter((place) => distanceM(place, at) <= place.radiusM);
  return nearestFirst(around, at)[0];
}

export function isAnnounced(place: Place, { type, wasSeen }: PlaceEvent): boolean {
  return wasSeen && (type === 'arrive' ? place.alertArrive : place.alertLeave);
}
