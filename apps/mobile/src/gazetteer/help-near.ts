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

const PLACES_LISTED = 10;

export type NearbyPlace = Measured<HelpPlace>;

export interface NearbyHelp {
  /** The nearest that is known to have an emergency room for everyone. */
  emergencyRoom: NearbyPlace | undefined;
  /** A general hospital that is nearer still, of which the data does not say. */
  nearerUnknown: NearbyPlace | undefined;
  /** All but the emergency room, nearest first. */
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
  const emergencyRoom = rooms.find((place) => !place.specialty);
  const likeliest = inReach.find((place) => !place.specialty && place.hasEmergencyRoom !== false);
  const shown = inReach.filter(
    (place, index) => index < PLACES_LISTED || [rooms[0], emergencyRoom, likeliest].includes(place),
  );
  return {
    emergencyRoom,
    nearerUnknown: emergencyRoom && likeliest !== emergencyRoom ? likeliest : undefined,
    places: shown.filter((place) => place !== emergencyRoom),
    sources: oldestOfEach(shown.flatMap((place) => sourcesOf(place, cell))),
  };
}

function isCovered(cell: HelpCell, at: LatLon, kind: HelpKind, inReach: NearbyPlace[]): boolean {
  if (cell.mapped[patchIndexOf(at)] === '1') return true;

  // The rectangle around one country's list takes in other countries too.
  const lists = cell.listed.filter((area) => area.kind === kind && isInBounds(at, area));
  const credits = lists.map(({ credit }) => credit);
  const country = countryAt(at);
  return inReach
    .filter((place) => sourcesOf(place, cell).some(({ credit }) => credits.includes(credit)))
    .some((place) => countryAt(place) === country);
}

function sourcesOf(place: HelpPlace, cell: HelpCell): HelpSource[] {
  return place.sources.flatMap((index) => cell.sources[index] ?? []);
}

function oldestOfEach(sources: HelpSource[]): HelpSource[] {
  const oldestFirst = sources.sort((a, b) => (a.asOf ?? '').localeCompare(b.asOf ?? ''));
  return oldestFirst.filter(
    ({ credit }, index) => index === oldestFirst.findIndex((source) => source.credit === credit),
  );
}
