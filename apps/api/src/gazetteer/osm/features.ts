import { HelpKind, type LatLon } from '@homeport/shared';
import { boundsOf } from '../import/coverage';
import type { HelpSite, House, Region, Town } from '../import/region';
import { isOpenToThePublic, specialtyIn, tidyPhone, tidyText } from '../import/tidy';
import type { Tags } from './elements';

const STREET =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|service|road|track)$/;
const SCHOOL = /^(school|kindergarten|childcare|college|university)$/;
const DISTRICT = /^(suburb|quarter|neighbourhood)$/;
const NOT_A_POLICE_STATION =
  /^(academy|barracks|car_pound|checkpoint|detention|naval_base|offices|range|storage|training_area)$/;

/** Used where a map gives no population. */
const USUAL_POPULATION = new Map([
  ['city', 100_000],
  ['town', 10_000],
  ['suburb', 5000],
  ['quarter', 2000],
  ['neighbourhood', 1000],
  ['village', 500],
  ['hamlet', 50],
]);

export function isWanted(tags: Tags | undefined): tags is Tags {
  if (!tags) return false;
  return Boolean(
    tags['addr:housenumber'] ||
    streetNameOf(tags) ||
    helpKindOf(tags) ||
    SCHOOL.test(tags.amenity ?? '') ||
    USUAL_POPULATION.has(tags.place ?? ''),
  );
}

/** Adds all that a node, way or area is. A pharmacy, say, is often an address too. */
export function addFeature(region: Region, tags: Tags, outline: LatLon[]): void {
  const streetName = streetNameOf(tags);
  if (streetName) region.streets.push({ name: streetName, path: outline });

  const at = middleOf(outline);
  region.houses.push(...housesOf(tags, at));

  const help = helpOf(tags, at);
  if (help && isOpenToThePublic(help)) region.help.push(help);

  const name = nameOf(tags);
  if (name && SCHOOL.test(tags.amenity ?? '')) {
    region.schools.push({ name, address: addressOf(tags), ...at });
  }
  // A town that is drawn as an area has a node as well.
  const town = outline.length === 1 && townOf(tags, at);
  if (town) region.towns.push(town);
}

function middleOf(outline: LatLon[]): LatLon {
  const { south, west, north, east } = boundsOf(outline);
  const between = (a: number, b: number): number => Math.round(((a + b) / 2) * 1e6) / 1e6;
  return { lat: between(south, north), lon: between(west, east) };
}

/** A tag holds several values with semicolons between them. */
function firstOf(value: string | undefined): string | undefined {
  return tidyText(value?.split(';')[0]);
}

function nameOf(tags: Tags): string | undefined {
  return firstOf(tags.name ?? tags.brand ?? tags.operator);
}

function streetNameOf(tags: Tags): string | undefined {
  return STREET.test(tags.highway ?? '') ? firstOf(tags.name ?? tags.ref) : undefined;
}

function housesOf(tags: Tags, { lat, lon }: LatLon): House[] {
  const street = firstOf(tags['addr:street'] ?? tags['addr:place']);
  if (!street) return [];
  const town = firstOf(tags['addr:city']);
  const numbers = tags['addr:housenumber']?.split(/[;,]/).map(tidyText) ?? [];
  return numbers.flatMap((number) => (number ? { street, number, town, lat, lon } : []));
}

function addressOf(tags: Tags): string | undefined {
  const { 'addr:housenumber': number, 'addr:street': street, 'addr:city': town } = tags;
  if (!street) return undefined;
  const line = [firstOf(number), firstOf(street)].join(' ');
  return tidyText(town ? `${line}, ${town}` : line);
}

function helpKindOf(tags: Tags): HelpKind | undefined {
  if (tags.disused === 'yes' || NOT_A_POLICE_STATION.test(tags.police ?? '')) return undefined;
  if (tags.amenity === 'fuel' && tags.access === 'private') return undefined;
  return HelpKind.options.find((kind) => kind === (tags.amenity ?? tags.healthcare));
}

function helpOf(tags: Tags, at: LatLon): HelpSite | undefined {
  const kind = helpKindOf(tags);
  if (!kind) return undefined;
  const name = nameOf(tags);
  const phone = tidyPhone(tags.phone ?? tags['contact:phone']);
  const site = { kind, name, phone, address: addressOf(tags), ...at };
  if (kind !== 'hospital') return site;

  // A general hospital lists many specialities.
  const [speciality, ...more] = tags['healthcare:speciality']?.split(';') ?? [];
  return {
    ...site,
    hasEmergencyRoom: /^(yes|no)$/.test(tags.emergency ?? '')
      ? tags.emergency === 'yes'
      : undefined,
    specialty: specialtyIn(name) ?? (more.length === 0 ? specialtyIn(speciality) : undefined),
  };
}

function townOf(tags: Tags, at: LatLon): Town | undefined {
  const name = nameOf(tags);
  const usual = USUAL_POPULATION.get(tags.place ?? '');
  if (!name || !usual) return undefined;
  const population = /^\d{1,8}$/.test(tags.population ?? '') ? Number(tags.population) : usual;
  return { name, population, isDistrict: DISTRICT.test(tags.place ?? ''), ...at };
}
