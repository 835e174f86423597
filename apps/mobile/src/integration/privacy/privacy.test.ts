import { RecordType } from '@homeport/shared';
import { beforeAll, describe, expect, it } from 'vitest';
import { HOME, OFFICE, PARK, SCHOOL } from '../family';
import { createWorld } from '../harness';
import { liveOneDay, PHOTO, SOUND, WORDS } from './every-feature';
import { leaksIn } from './leaks';

const world = createWorld({ hasSampleTown: true });
const spots = [HOME, SCHOOL, OFFICE, PARK];

async function everyValueInTheDatabase() {
  const tables = await world.relay.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename !~ '^gazetteer_'`,
  );
  const rows = await Promise.all(
    tables.map(({ tablename }) => world.relay.query(`select * from ${tablename}`)),
  );
  return rows
    .flat()
    .flatMap(Object.values)
    .map((value) => (Buffer.isBuffer(value) ? value : JSON.stringify(value)));
}

async function tokenAndKeysOf({ ports: { storage, secrets } }) {
  const { token } = JSON.parse(storage.get('session') ?? '{}');
  const keys = await Promise.all((await secrets.names()).map(secrets.get));
  return token ? [token, ...keys] : keys;
}

describe('after a family has used every feature', () => {
  const stored = [];
  const secrets = [...Object.values(WORDS), PHOTO.bytes.slice(-60, -30), SOUND.slice(0, 16)];

  beforeAll(async () => {
    const phones = await Promise.all(['Ada', 'Ben', 'Cleo'].map(world.phone));
    const keys = new Set();
    const { inviteCodes } = await liveOneDay(world, phones, async () => {
      stored.push(...(await everyValueInTheDatabase()));
      for (const key of (await Promise.all(phones.map(tokenAndKeysOf))).flat()) keys.add(key);
    });
    secrets.push(...inviteCodes);
    for (const key of keys) secrets.push(key, Buffer.from(key, 'base64'));
  });

  it('the database has held every type of record', () => {
    expect(RecordType.options.filter((type) => !stored.includes(`"${type}"`))).toEqual([]);
  });

  it('the database has held no name, coordinate, place, message, code, token or key', () => {
    expect(leaksIn(stored, { secrets, spots })).toEqual([]);
  });

  it('the log holds none either', () => {
    expect(world.relay.logLines).not.toEqual([]);
    expect(leaksIn(world.relay.logLines, { secrets, spots })).toEqual([]);
  });
});

describe('the search for leaks', () => {
  const json = JSON.stringify({ text: WORDS.message });
  const inBase64 = (text) => Buffer.from(text).toString('base64');

  it.each([
    ['plain text', json],
    ['capitals', json.toUpperCase()],
    ['a URL', encodeURIComponent(json)],
    ['base64', inBase64(json)],
    ['base64 behind a prefix', `ref${inBase64(json)}`],
    ['base64 inside hex', Buffer.from(inBase64(json)).toString('hex')],
    ['UTF-16', Buffer.from(json, 'utf16le')],
    ['a rounded coordinate', HOME.lon.toFixed(3)],
    ['a scaled coordinate', String(Math.round(HOME.lat * 1e7))],
    ['a binary coordinate', Buffer.from(Float64Array.of(HOME.lat).buffer)],
  ])('sees through %s', (_encoding, value) => {
    expect(leaksIn([value], { secrets: [WORDS.message], spots })).toHaveLength(1);
  });
});
