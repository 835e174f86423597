import { ADDRESS_CELL_DEG, cellOf } from '@homeport/shared';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { loadBundled } from './import/load-bundled';
import { address, createTestGazetteer, extractOf, HERE, spot } from './testing/gazetteer';

// Loading the towns of the world takes a while, so all that needs them is in this file.
const gazetteer = createTestGazetteer();
const start = () => loadBundled(gazetteer.db, gazetteer.folder, gazetteer.relay.parts.log);

beforeAll(start);

const CITY = extractOf((map) => {
  map.node(spot(0), address('4500', 'Wisconsin Avenue Northwest'));
  map.node(spot(30), address('4502', 'Wisconsin Avenue Northwest'));
  map.node(spot(300), address('1400', '14th Street Northwest'));
  map.node(spot(330), address('14', '14th Street Northwest'));
  map.node(spot(600), address('12 A', "St. Mary's Road"));
  map.node(spot(900), address('8', 'Hauptstraße'));
  map.node(spot(1200), { place: 'neighbourhood', name: 'Tenleytown' });
});

describe('typing an address', () => {
  beforeAll(() => gazetteer.import('city.osm.pbf', CITY));

  it.each([
    ['4500 wisconsin ave nw', '4500 Wisconsin Avenue Northwest'],
    ['Wisconsin Avenue Northwest 4500', '4500 Wisconsin Avenue Northwest'],
    ['munchen', 'München'],
  ])('gives "%s" the same results as "%s"', async (typed, exact) => {
    const expected = await gazetteer.search(exact);

    expect(expected).not.toEqual([]);
    expect(await gazetteer.search(typed)).toEqual(expected);
  });

  it.each([
    ['4500 wisc', '4500 Wisconsin Avenue Northwest'],
    ['  4500 WISCONSIN AVE. N.W. ', '4500 Wisconsin Avenue Northwest'],
    [
      '4500 Wisconsin Ave NW, Apt 4502, Washington, DC 20016, USA',
      '4500 Wisconsin Avenue Northwest',
    ],
    ['9999 Wisconsin Ave NW', 'Wisconsin Avenue Northwest'],
    ['1400 14 st nw', '1400 14th Street Northwest'],
    ['14th st nw', '14th Street Northwest'],
    ['14 14th st nw', '14 14th Street Northwest'],
    ['12a saint marys rd', "12 A St. Mary's Road"],
    ['Hauptstr. 8', '8 Hauptstraße'],
    ['tenleytown', 'Tenleytown'],
  ])('finds "%s"', async (typed, name) => {
    expect((await gazetteer.best(typed)).name).toBe(name);
  });
});

describe('the towns of the world', () => {
  it.each([
    ['munchen', 'Munich', 'Germany'],
    ['Москва', 'Moscow', 'Russia'],
    ['paris', 'Paris', 'France'],
    ['paris tx', 'Paris', 'TX, United States'],
    ['Portland Maine', 'Portland', 'ME, United States'],
    ['12 Unmapped Street, Springfield, IL', 'Springfield', 'IL, United States'],
  ])('finds "%s"', async (typed, name, detail) => {
    expect(await gazetteer.best(typed)).toMatchObject({ name, detail });
  });

  it('prefers a nearby town to a larger one of its name', async () => {
    const inMaine = { lat: 43.7, lon: -70.3 };

    expect((await gazetteer.best('portland', inMaine)).detail).toBe('ME, United States');
  });

  it('names the towns around a cell that no extract covers', async () => {
    const cell = cellOf({ lat: 64.14, lon: -21.9 }, ADDRESS_CELL_DEG);

    const { towns } = await gazetteer.ask('addresses', cell);

    expect(towns.map(({ name }) => name)).toContain('Reykjavík');
  });

  it.each(['', "'; & | ! :* \\ (", '\u0000', '😀'])('finds nothing for %j', async (typed) => {
    expect(await gazetteer.search(typed)).toEqual([]);
  });

  it('finds nothing for signs that spell out as an endless word', async () => {
    expect(await gazetteer.search('㌖'.repeat(200))).toEqual([]);
  });
});

describe('the data folder', () => {
  const listOf = (name) => `kind,name,lat,lon\npolice,${name},${HERE.lat},${HERE.lon}\n`;
  const sourceIds = () => gazetteer.relay.query('select id from gazetteer_sources order by id');

  beforeEach(async () => {
    gazetteer.write('stations.csv', listOf('Bundled'));
    await start();
  });

  it('is loaded at the first start', async () => {
    expect(await gazetteer.helpNames()).toEqual(['Bundled']);
  });

  it('is not loaded again at the next', async () => {
    const before = await sourceIds();

    await start();

    expect(await sourceIds()).toEqual(before);
  });

  it('is loaded again when a file has changed', async () => {
    gazetteer.write('stations.csv', listOf('Changed'));

    await start();

    expect(await gazetteer.helpNames()).toEqual(['Changed']);
  });

  it('gives way to an import by hand', async () => {
    await gazetteer.import('stations.csv', listOf('By Hand'));
    gazetteer.write('stations.csv', listOf('Changed'));

    await start();

    expect(await gazetteer.helpNames()).toEqual(['By Hand']);
  });

  it('goes on past a bad file', async () => {
    gazetteer.write('broken.osm.pbf', 'not a map');
    gazetteer.write('stations.csv', listOf('Changed'));

    await start();

    expect(await gazetteer.helpNames()).toEqual(['Changed']);
  });
});
