import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cellOf, HELP_CELL_DEG, moveBy } from '@homeport/shared';
import { afterAll, beforeEach } from 'vitest';
import { createTestRelay } from '../../testing/test-relay';
import { importFile } from '../import/import-file';
import { createExtract } from './extract';

export const HERE = { lat: 38.946, lon: -77.08 };

export const spot = (eastM, northM = 0) => moveBy(moveBy(HERE, eastM, 90), northM, 0);

export const address = (number, street) => ({ 'addr:housenumber': number, 'addr:street': street });

/** The bytes of an extract that holds what `draw` puts on its map. */
export function extractOf(draw) {
  const map = createExtract();
  map.way([spot(-300, -300), spot(300, -300)], { highway: 'residential', name: 'Low Road' });
  draw(map);
  return map.bytes();
}

/** Gives a test file a server, and each test a folder for its files. What a test imports goes with it. */
export function createTestGazetteer(options = {}) {
  const root = mkdtempSync(join(tmpdir(), 'homeport-gazetteer-'));

  const gazetteer = {
    relay: createTestRelay(options),
    folder: root,

    get db() {
      return gazetteer.relay.parts.db;
    },

    write(name, content) {
      writeFileSync(join(gazetteer.folder, name), content);
      return join(gazetteer.folder, name);
    },

    import: (name, content, more) => importFile(gazetteer.db, gazetteer.write(name, content), more),

    post: (route, body) =>
      fetch(`${gazetteer.relay.url}/v1/gazetteer/${route}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),

    ask: async (route, body) => (await gazetteer.post(route, body)).json(),
    help: (at = HERE) => gazetteer.ask('help', cellOf(at, HELP_CELL_DEG)),
    helpNames: async () => (await gazetteer.help()).places.map(({ name }) => name).sort(),
    search: async (text, at = HERE) =>
      (await gazetteer.ask('search', { text, near: cellOf(at, HELP_CELL_DEG) })).matches,
    best: async (text, at) => (await gazetteer.search(text, at))[0],
  };

  beforeEach(async () => {
    gazetteer.folder = mkdtempSync(join(root, 'test-'));
    const { query } = gazetteer.relay;
    const [{ last }] = await query('select coalesce(max(id), 0) as last from gazetteer_sources');
    return () => query('delete from gazetteer_sources where id > $1', [last]);
  });

  afterAll(() => rmSync(root, { recursive: true }));
  return gazetteer;
}
