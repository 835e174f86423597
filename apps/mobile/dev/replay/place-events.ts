import type { Fix } from '../../src/location/fix-filter';
import type { PlaceEvent } from '../../src/places/place-records';
import { judgeFix, type Presences } from '../../src/places/presence';
import type { ReplayOptions } from './options';

export interface ReplayedEvent extends Pick<PlaceEvent, 'type' | 'ts'> {
  place: number;
}

/** The events that the circle would be notified of, each at the moment when it would be sent. */
export function replayPlaceEvents(fixes: Fix[], places: ReplayOptions['places']): ReplayedEvent[] {
  const regions = places.map((place, index) => ({ ...place, id: String(index) }));
  const events: PlaceEvent[] = [];
  let presences: Presences = {};
  for (const fix of fixes) {
    const verdict = judgeFix(presences, regions, fix);
    presences = verdict.presences;
    events.push(...verdict.events);
  }
  return events
    .filter(({ wasSeen }) => wasSeen)
    .map(({ placeId, type, ts }) => ({ place: Number(placeId), type, ts }));
}
