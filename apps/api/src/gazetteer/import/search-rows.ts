import type { NamedSpot, SearchMatch } from '@homeport/shared';
import type { RowOf } from '../../db/gazetteer-sources';
import type { houses, names } from '../../db/schema/gazetteer';
import { groupsBy, type Group } from '../groups';
import { termsOf } from '../terms';
import { plainWords, standardWords } from '../words';
import { radiusOf, type Locality, type LocalityOf } from './localities';
import type { House, Town } from './region';

export type NameRow = Omit<RowOf<typeof names>, 'id'>;

const STREET_WEIGHT = 4;
const SITE_WEIGHT = 4;
const LEAST_POPULATION = 100;

export function townRow(town: Town, where: string): NameRow {
  const { name, lat, lon, population, detail = '', otherNames } = town;
  return {
    kind: 'town',
    name,
    detail,
    lat,
    lon,
    weight: Math.log10(Math.max(population, LEAST_POPULATION)),
    radiusM: radiusOf(town),
    words: standardWords(name),
    terms: termsOf(name, `${detail} ${where}`, otherNames),
  };
}

export function siteRow(
  site: NamedSpot & { kind: SearchMatch['kind']; address?: string },
  localityOf: LocalityOf,
): NameRow {
  const { kind, name, lat, lon, address } = site;
  const { label, where } = localityOf(site);
  return {
    kind,
    name,
    detail: address ?? label,
    lat,
    lon,
    weight: SITE_WEIGHT,
    // "CVS" is the whole name of a CVS Pharmacy too.
    words: standardWords(name.replace(/ pharmacy$/i, '')),
    terms: termsOf(name, [kind, address, where].join(' ')),
  };
}

/** A map draws a street in many pieces. To a search it is one thing in each town that it crosses. */
export function wholeStreets(marks: House[], localityOf: LocalityOf): Group<House>[] {
  const spellings = groupsBy(marks, ({ street }) => street);
  return groupsBy(spellings, ([{ street }]) => standardWords(street).join()).flatMap((namesakes) =>
    groupsBy(namesakes.flat(), (mark) => localityOf(mark).town),
  );
}

export function streetRow(marks: Group<House>, localityOf: LocalityOf): NameRow {
  const [{ street: name }] = marks;
  const middle = marks.toSorted((a, b) => a.lat - b.lat)[Math.floor(marks.length / 2)] ?? marks[0];
  const postalTowns = marks.flatMap(({ town }) => town ?? []);
  const [commonest] = groupsBy(postalTowns, String).sort((a, b) => b.length - a.length);
  const where = new Set([...postalTowns, ...marks.map((mark) => localityOf(mark).where)]);
  return {
    kind: 'street',
    name,
    detail: townLine(localityOf(middle), commonest?.[0]),
    lat: middle.lat,
    lon: middle.lon,
    weight: STREET_WEIGHT,
    words: standardWords(name),
    terms: termsOf(name, [...where].join(' ')),
  };
}

/** Many villages may share one postal town, each with its own Main Street. */
function townLine({ town, label }: Locality, postalTown: string | undefined): string {
  if (!postalTown) return label;
  return town === '' || town === postalTown ? postalTown : `${label}, ${postalTown}`;
}

/** A street's id is its position in `streets`. */
export function* houseRows(streets: Group<House>[]): Generator<RowOf<typeof houses>> {
  for (const [streetId, marks] of streets.entries()) {
    const taken = new Set<string>();
    // Shortest first, so that "12" finds 12 before it finds 12-14.
    for (const { number, lat, lon } of marks.toSorted(
      (a, b) => a.number.length - b.number.length,
    )) {
      for (const key of keysOf(number)) {
        if (!taken.has(key)) yield { streetId, key, number, lat, lon };
        taken.add(key);
      }
    }
  }
}

/** "12 A" is found by 12a and by 12, "3-5" by 3 and by 5, and "9 1/2" by 9. */
function keysOf(number: string): string[] {
  const words = plainWords(number.replace(/ 1\/2|½/, '')).join(' ');
  const lettered = words.match(/\d+ ?[a-z]\b/g) ?? [];
  return [...lettered.map((key) => key.replace(' ', '')), ...(words.match(/\d+/g) ?? [])];
}
