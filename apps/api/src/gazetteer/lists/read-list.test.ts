import { describe, expect, it } from 'vitest';
import { sitesIn } from './read-list';

const HEADER = 'kind,name,lat,lon';
const STATION = { kind: 'fuel', name: 'Shell', lat: 38.9, lon: -77.1 };

const hospitalWith = (heading, value) =>
  sitesIn(`kind,lat,lon,${heading},title\nhospital,1,2,"${value}"\n`)[0];

describe('a list as people save it', () => {
  it.each([
    ['commas', `${HEADER}\nfuel,Shell,38.9,-77.1`],
    ['tabs', 'kind\tname\tlat\tlon\nfuel\tShell\t38.9\t-77.1\n'],
    ['decimal commas', 'sep=;\nkind;name;lat;lon\nfuel;Shell;38,9;-77,1\n'],
    ['Windows line ends', `${HEADER}\r\nfuel,Shell,38.9,-77.1\r\n`],
    ['a title', `Gas stations, 2026\n\n${HEADER}\nfuel,Shell,38.9,-77.1\n`],
    ['empty rows', `${HEADER}\n,,,\nfuel,Shell,38.9,-77.1\n\n,,,\n`],
    ['other headings', 'Longitude, Latitude, NAME, Type\n-77.1, 38.9, Shell, Gas Station\n'],
    ['compass letters', `${HEADER}\nfuel,Shell,38.9° N,77.1° W\n`],
  ])('reads one with %s', (_, text) => {
    expect(sitesIn(text)).toEqual([STATION]);
  });

  it('takes the kind that it is told for a list without one', () => {
    expect(sitesIn('name,lat,lon\nShell,38.9,-77.1\n', 'fuel')).toEqual([STATION]);
  });

  it.each([
    ['name', "ST. MARY'S HOSPITAL OF NW OHIO", { name: "St. Mary's Hospital of NW Ohio" }],
    ['address', '400 TAYLOR ROAD, PO BOX 24', { address: '400 Taylor Road' }],
    ['phone', '(202) 555-0100 ext. 12', { phone: '(202) 555-0100' }],
    ['phone', '202-555-0100 / 202-555-0101', { phone: '202-555-0100' }],
    ['phone', 'NOT AVAILABLE', { phone: undefined }],
    ['emergency', 'TRUE', { hasEmergencyRoom: true }],
    ['emergency', '', { hasEmergencyRoom: undefined }],
    ['subtype', 'children', { specialty: "Children's" }],
    ['as_of', '2021-10-05', { asOf: '2021-10' }],
    ['as_of', '01/02/2024', { asOf: '2024' }],
  ])('reads the %s "%s"', (heading, value, expected) => {
    expect(hospitalWith(heading, value)).toMatchObject(expected);
  });
});

describe('a list that cannot be read', () => {
  it.each([
    ['name,address\nShell,Main Street\n', 'no header row'],
    ['name,lat,lon\nShell,38.9,-77.1\n', '--kind'],
    ['kind,brand,lat,lon\nfuel,Shell,38.9,-77.1\n', 'no "name" column'],
    [`${HEADER}\nbakery,Bun,38.9,-77.1\n`, 'Row 2: The kind "bakery"'],
    [`${HEADER}\n\nfuel,Shell,,-77.1\n`, 'Row 3: The latitude is missing'],
    [`${HEADER}\nfuel,Shell,-122.4,37.8\n`, 'The latitude "-122.4"'],
    [`${HEADER}\nfuel,Shell,0,0\n`, 'not a real position'],
    [`${HEADER}\nfuel,Shell,38,9,-77,1\n`, 'more cells than the header'],
    [`${HEADER}\nfuel,"Shell,38.9,-77.1\n`, 'Row 2: Quoted field unterminated'],
    [`${HEADER},phone\nfuel,Shell,38.9,-77.1,1.20256E+10\n`, 'rounded the phone number'],
    [`${HEADER},phone\nfuel,Shell,38.9,-7`, 'cut short'],
  ])('refuses %j with "%s"', (text, message) => {
    expect(() => sitesIn(text)).toThrow(message);
  });
});
