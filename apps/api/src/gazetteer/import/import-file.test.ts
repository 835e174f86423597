import { gzipSync } from 'node:zlib';
import { distanceM, patchIndexOf } from '@homeport/shared';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createExtract } from '../testing/extract';
import { address, createTestGazetteer, extractOf, HERE, spot } from '../testing/gazetteer';
import { parseCommand, runCommand } from './command';
import { importFile, sourceOf } from './import-file';

const gazetteer = createTestGazetteer();

const square = (m) => [spot(-m, -m), spot(m, -m), spot(m, m), spot(-m, m), spot(-m, -m)];
const withPharmacy = (name) => extractOf((map) => map.node(HERE, { amenity: 'pharmacy', name }));
const listOf = (name) => `kind,name,lat,lon,phone\npolice,${name},38.946,-77.08,202 555 0101\n`;
const importMap = (draw) => gazetteer.import('town.osm.pbf', extractOf(draw));

describe('importing an extract', () => {
  it('puts an address in the middle of its building', async () => {
    await importMap((map) => map.way(square(20), address('7', 'Elm Street')));

    expect(distanceM(await gazetteer.best('7 Elm Street'), HERE)).toBeLessThan(1);
  });

  it('gives a house the street of its relation', async () => {
    await importMap((map) => {
      const house = map.node(HERE, { 'addr:housenumber': '3' });
      map.relation([house], { type: 'associatedStreet', name: 'Rue Basse' });
    });

    expect((await gazetteer.best('3 rue basse')).name).toBe('3 Rue Basse');
  });

  it('takes each number of a building that has several', async () => {
    await importMap((map) => map.node(HERE, address('3;5', 'Elm Street')));

    expect((await gazetteer.best('5 elm st')).name).toBe('5 Elm Street');
  });

  it('finds a school that is drawn as a relation', async () => {
    await importMap((map) =>
      map.relation([map.way(square(80))], { amenity: 'school', name: 'Janney School' }),
    );

    expect(await gazetteer.best('janney')).toMatchObject({ kind: 'school', name: 'Janney School' });
  });

  it("merges a hospital's point with its building", async () => {
    await importMap((map) => {
      map.node(spot(60), { amenity: 'hospital', name: 'Mercy', phone: '202 555 0100' });
      map.way(square(80), { amenity: 'hospital', name: 'Mercy Hospital', emergency: 'yes' });
    });

    const { places } = await gazetteer.help();
    expect(places).toMatchObject([{ phone: '202 555 0100', hasEmergencyRoom: true }]);
  });

  it('marks a psychiatric hospital by its name', async () => {
    await importMap((map) =>
      map.node(HERE, { amenity: 'hospital', name: 'Psychiatric Institute' }),
    );

    expect((await gazetteer.help()).places).toMatchObject([{ specialty: 'Psychiatric' }]);
  });

  it('leaves out police buildings that are not stations', async () => {
    await importMap((map) => {
      map.node(spot(0), { amenity: 'police', name: 'Park Police Stables' });
      map.node(spot(500), { amenity: 'police', name: 'Lot 4', police: 'car_pound' });
      map.node(spot(1000), { amenity: 'police', name: 'Second District' });
    });

    expect(await gazetteer.helpNames()).toEqual(['Second District']);
  });

  it('gives a help place with no address a nearby one', async () => {
    await importMap((map) => {
      map.node(HERE, { amenity: 'pharmacy' });
      map.node(spot(20), address('7', 'Elm Street'));
    });

    expect((await gazetteer.help()).places).toMatchObject([{ address: 'Near 7 Elm Street' }]);
  });

  it("dates help places by the file's header", async () => {
    await gazetteer.import('town.osm.pbf', withPharmacy('Corner'));

    const { sources } = await gazetteer.help();
    expect(sources).toEqual([{ credit: '© OpenStreetMap contributors', asOf: '2026-04' }]);
  });

  it.each([
    ['covers the open country that its roads enclose', HERE, '1'],
    ['does not cover what lies beyond its roads', spot(-9000), '0'],
  ])('%s', async (_, at, digit) => {
    await importMap((map) => map.way(square(5000), { highway: 'primary', name: 'Ring Road' }));
    const inOpenCountry = { ...at, lat: at.lat + 0.022 };

    const { mapped } = await gazetteer.help(inOpenCountry);
    expect(mapped[patchIndexOf(inOpenCountry)]).toBe(digit);
  });
});

describe('importing again', () => {
  it('replaces the region', async () => {
    await gazetteer.import('town-2026-01-01.osm.pbf', withPharmacy('Old'));

    await gazetteer.import('town-latest.osm.pbf', withPharmacy('New'));

    expect(await gazetteer.search('Old')).toEqual([]);
  });

  it('leaves a list of the same name alone', async () => {
    await gazetteer.import('town.csv.gz', gzipSync(listOf('Station')));

    await gazetteer.import('town.osm.pbf', withPharmacy('Corner'));

    expect(await gazetteer.helpNames()).toEqual(['Corner', 'Station']);
  });

  it.each(['Rutland.osm.pbf', 'rutland-260414.osm.pbf', 'rutland-latest.osm (1).pbf'])(
    'takes %s for an edition of "rutland"',
    (file) => expect(sourceOf(file).name).toBe('rutland'),
  );
});

describe('a bad file', () => {
  const whole = withPharmacy('New');
  const nodesOnly = Buffer.concat(createExtract().blocks().slice(0, 2));
  const BAD_FILES = [
    ['cut short', 'town.osm.pbf', whole.subarray(0, -10), /cut short/],
    ['cut between two blocks', 'town.osm.pbf', nodesOnly, /cut short/],
    ['damaged', 'town.osm.pbf', Buffer.from(whole).fill(7, 80, 110), /damaged/],
    ['a web page', 'town.osm.pbf', '<html>Not found</html>', /not an OpenStreetMap extract/],
    ['empty', 'town.osm.pbf', '', /not an OpenStreetMap extract/],
    ['of another format', 'town.xlsx', 'PK', /must end in/],
    ['a cut gzip', 'town.csv.gz', gzipSync(listOf('New')).subarray(0, -10), /cut short/],
    ['only a header', 'town.csv', 'kind,name,lat,lon\n', /holds no/],
  ];

  it.each(BAD_FILES)('says so when it is %s', async (_, name, content, message) => {
    await expect(gazetteer.import(name, content)).rejects.toThrow(message);
  });

  it('says so when it is missing', async () => {
    await expect(importFile(gazetteer.db, 'nowhere.osm.pbf')).rejects.toThrow(/no such file/);
  });

  it('changes nothing', async () => {
    await gazetteer.import('town.osm.pbf', withPharmacy('Old'));

    await expect(gazetteer.import('town.osm.pbf', whole.subarray(0, -10))).rejects.toThrow();

    expect(await gazetteer.helpNames()).toEqual(['Old']);
  });

  it('changes nothing when the database refuses it halfway', async () => {
    const alter = (how) => gazetteer.relay.query(`alter table gazetteer_help_sites ${how}`);
    await gazetteer.import('town.osm.pbf', withPharmacy('Old'));
    await alter(`add constraint full_disk check (name <> 'New')`);
    onTestFinished(() => alter('drop constraint full_disk'));

    await expect(gazetteer.import('town.osm.pbf', whole)).rejects.toThrow();

    expect(await gazetteer.helpNames()).toEqual(['Old']);
  });
});

describe('the command', () => {
  async function run(...args) {
    const lines = [];
    await runCommand(gazetteer.db, parseCommand(args, '.'), (line) => lines.push(line));
    return lines;
  }

  it('lists what has been imported', async () => {
    await gazetteer.import('town.csv', listOf('Station'), { credit: 'The county' });

    expect(await run('--list')).toEqual(['town (list): The county']);
  });

  it('removes a region', async () => {
    await gazetteer.import('town.csv', listOf('Station'));

    await run('--remove', 'Town');

    expect(await gazetteer.helpNames()).toEqual([]);
  });

  it('refuses two files that would replace each other', async () => {
    await expect(run('--region', 'town', 'a.csv', 'b.csv')).rejects.toThrow(/replace each other/);
  });
});
