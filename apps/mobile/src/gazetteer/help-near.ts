import {
  HELP_REACH_M,
  isInBounds,
  nearestWithin,
  patchIndexOf,
  type HelpCell,
  type HelpKind,
  type HelpPlace,
  type HelpSource,
  type LatLon,
  type Measured,
} from '@homeport/shared';
import { countryAt } from '../safety/country';

const PLACES_LISTED = 8;

export type NearbyPlace = Measured<HelpPlace>;

export interface NearbyHelp {
  /** The nearest one and, if that is not for everyone, the nearest that is. */
  emergencyRooms: NearbyPlace[];
  /** The rest, nearest first. */
  places: NearbyPlace[];
  /** Each with the date of its oldest place above. */
  sources: HelpSource[];
}

/** Gives nothing where we have no data, however near its edge may be. */
export function helpNear(cell: HelpCell, at: LatLon, kind: HelpKind): NearbyHelp | undefined {
  const ofKind = cell.places.filter((place) => place.kind === kind);
  const inReach = nearestWithin(HELP_REACH_M[kind], at, ofKind);
  if (inReach.length === 0 || !isCovered(cell, at, kind, inReach)) return undefined;

  const rooms = inReach.filter((place) => place.hasEmergencyRoom);
  const general = rooms.find((place) => !place.specialty);
  const emergencyRooms = rooms.filter((place, index) => index === 0 || place === general);
  const places = inReach.filter((place) => !emergencyRooms.includes(place)).slice(0, PLACES_LISTED);
  return { emergencyRooms, places, sources: sourcesOf([...emergencyRooms, ...places], cell) };
}

function isCovered(cell: HelpCell, at: LatLon, kind: HelpKind, inReach: NearbyPlace[]): boolean {
  if (cell.mapped[patchIndexOf(at)] === '1') return true;
  if (!cell.listed.some((area) => area.kind === kind && isInBounds(at, area))) return false;
  // The rectangle around one country's list takes in parts of its neighbours.
  const country = countryAt(at);
  return inReach.some((place) => countryAt(place) === country);
}

function sourcesOf(places: NearbyPlace[], cell: HelpCell): HelpSource[] {
  const oldestFirst = places
    .flatMap((place) => place.sources.flatMap((index) => cell.sources[index] ?? []))
    .sort((a, b) => (a.asOf ?? '').localeCompare(b.asOf ?? ''));
  return oldestFirst.filter(
    ({ credit }, index) => index === oldestFirst.findIndex((source) => source.credit === credit),
  );
}
