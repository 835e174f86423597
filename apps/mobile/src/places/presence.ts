import { distanceM, MINUTE_MS, SECOND_MS, type LatLon } from '@homeport/shared';
import { isVague, type Fix } from '../location/fix-filter';
import type { Region } from '../ports/locator';
import type { PlaceEvent } from './place-records';

// Fixes can come every second, so the two points of an event must also lie apart in time.
const LIKELY_AFTER_MS = 10 * SECOND_MS;
const DOUBTFUL_AFTER_MS = 5 * MINUTE_MS;
const ASK_AFTER_MS = [LIKELY_AFTER_MS + SECOND_MS, MINUTE_MS, DOUBTFUL_AFTER_MS + SECOND_MS];

const ROAD_SPEED_MPS = 7;

/** How far a phone indoors wanders, beyond the accuracy that it claims. */
const DRIFT_M = 50;

export type Side = 'inside' | 'outside';

interface Presence {
  side: Side;
  /** The outline that the side was judged by. Missing once the phone has lost track. */
  outline?: string;
  /** A first point on the other side. */
  crossed?: Fix;
}

/** By place id. */
export type Presences = Record<string, Presence | undefined>;

export function isClearlyOutside(
  area: LatLon & { radiusM: number },
  seen: LatLon & { accuracyM: number },
): boolean {
  return distanceM(area, seen) > area.radiusM + 2 * seen.accuracyM + DRIFT_M;
}

export function isAtRoadSpeed({ speedMps }: { speedMps: number }): boolean {
  return speedMps > ROAD_SPEED_MPS;
}

/** The place rule: two consecutive points on the other side of the edge make an event. */
export function judgeFix(
  before: Presences,
  places: Region[],
  fix: Fix,
): { presences: Presences; events: PlaceEvent[] } {
  if (isVague(fix)) return { presences: before, events: [] };
  const presences: Presences = {};
  const events: PlaceEvent[] = [];
  const around = placesAround(before, places, fix);

  for (const place of places) {
    const known = before[place.id];
    const next = nextPresence(known, place, around, fix);
    presences[place.id] = next;

    const event = { placeId: place.id, ts: fix.ts, wasSeen: known?.outline === next?.outline };
    const wasInside = known?.side === 'inside';
    if (next?.side === 'outside' && wasInside) events.unshift({ ...event, type: 'leave' });
    if (next?.side === 'inside' && !(wasInside && event.wasSeen)) {
      events.push({ ...event, type: 'arrive' });
    }
  }
  return { presences, events };
}

/** Whatever the next fix shows will not count as a crossing that was seen. */
export function loseTrack(presences: Presences): Presences {
  const visited = Object.keys(presences).filter((id) => presences[id]?.side === 'inside');
  return Object.fromEntries(visited.map((id) => [id, { side: 'inside' }]));
}

/** Nothing while the phone is unsure, or half way through a crossing. */
export function settledSide(presences: Presences, place: Region): Side | undefined {
  const presence = presences[place.id];
  return presence?.outline === outlineOf(place) && !presence.crossed ? presence.side : undefined;
}

/** When to ask the phone for the second point of a crossing. It gives up after a few tries. */
export function secondPointTimes(presences: Presences): number[] {
  return Object.values(presences)
    .flatMap((presence) => presence?.crossed ?? [])
    .flatMap((crossed) => ASK_AFTER_MS.map((afterMs) => crossed.ts + afterMs));
}

/** A fix that is less sharp than a place cannot move someone there from the place next door. */
function placesAround(presences: Presences, places: Region[], fix: Fix): Region[] {
  const stillAt = places.filter(
    (place) => presences[place.id]?.side === 'inside' && !isClearlyOutside(place, fix),
  );
  return places
    .filter((place) => distanceM(place, fix) <= place.radiusM)
    .filter((place) => fix.accuracyM <= place.radiusM || !stillAt[0] || stillAt.includes(place));
}

function nextPresence(
  known: Presence | undefined,
  place: Region,
  around: Region[],
  fix: Fix,
): Presence | undefined {
  const side = around.includes(place) ? 'inside' : 'outside';
  const outline = outlineOf(place);
  // An unclear point counts for neither side, but being at the place next door will do for a start.
  const isUnclear = side === 'outside' && !isClearlyOutside(place, fix);
  if (isUnclear && (known || around.length === 0)) return known;
  if (known?.outline !== outline || known.side === side) return { side, outline };

  // The first point lies in the future if the phone's clock has been set back.
  const crossed = known.crossed && known.crossed.ts <= fix.ts ? known.crossed : fix;
  // A car that drives past a place does not slow down, and a wrong Wi-Fi position does not move on.
  const isSettling = around.length > 0 && !isAtRoadSpeed(fix);
  const isMovingOn = side === 'outside' && distanceM(crossed, fix) > DRIFT_M + fix.accuracyM;
  const waitMs = isSettling || isMovingOn ? LIKELY_AFTER_MS : DOUBTFUL_AFTER_MS;
  return fix.ts - crossed.ts >= waitMs ? { side, outline } : { ...known, crossed };
}

function outlineOf({ lat, lon, radiusM }: Region): string {
  return [lat, lon, radiusM].join();
}
