import { plainWords } from '../words';

/** The headings that each column may have. Where a list has several, the earlier one here wins. */
const HEADINGS = {
  kind: 'kind, amenity, category, type',
  name: 'name, facility name, place name, title',
  lat: 'lat, latitude, y',
  lon: 'lon, longitude, lng, long, x',
  phone: 'phone, phone number, telephone, telephone number, tel',
  address: 'address, street address, street',
  town: 'city, town, city town',
  emergency: 'emergency, emergency room, emergency services, er',
  specialty: 'specialty, speciality, subtype',
  date: 'as of, date, updated, last updated',
};

export type Column = keyof typeof HEADINGS;

/** Gives a column's position in the header, or -1. */
export function columnFinder(header: string[]): (column: Column) => number {
  const squeezed = (heading: string): string => plainWords(heading.replace(/\(.*\)/, '')).join('');
  const headings = header.map(squeezed);
  const positions = new Map(
    Object.entries(HEADINGS).map(([column, choices]) => [
      column,
      choices
        .split(',')
        .map((choice) => headings.indexOf(squeezed(choice)))
        .find((position) => position >= 0),
    ]),
  );
  return (column) => positions.get(column) ?? -1;
}
