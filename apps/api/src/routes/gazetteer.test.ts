import { describe, expect, it } from 'vitest';
import { createTestGazetteer, HERE } from '../gazetteer/testing/gazetteer';

const ALLOWANCE = 20;
const gazetteer = createTestGazetteer({ settings: { GAZETTEER_REQUESTS_PER_MINUTE: ALLOWANCE } });

describe("the gazetteer's routes", () => {
  it.each([
    ['coordinates in place of a cell', 'help', HERE],
    ['a fraction of a cell', 'help', { row: 77.892, column: -154.16 }],
    ['a cell beyond the pole', 'help', { row: 181, column: 0 }],
    ['coordinates beside a search', 'search', { text: 'elm', near: HERE }],
    ['a search that is too long', 'search', { text: 'a'.repeat(201) }],
  ])('refuse %s', async (_, route, body) => {
    expect((await gazetteer.post(route, body)).status).toBe(400);
  });

  it('compress a cell', async () => {
    const reply = await gazetteer.post('help', { row: 0, column: 0 });

    expect(reply.headers.get('content-encoding')).toBe('gzip');
  });

  it("reach across the date line for a cell's margin", async () => {
    await gazetteer.import('fiji.csv', 'kind,name,lat,lon\nhospital,Taveuni,-16.79,-179.99\n');

    const { places } = await gazetteer.help({ lat: -16.8, lon: 179.9 });

    expect(places).toMatchObject([{ name: 'Taveuni' }]);
  });

  it('show an import at once in a cell that was asked for before it', async () => {
    await gazetteer.help();

    await gazetteer.import('new.csv', `kind,name,lat,lon\npolice,New,${HERE.lat},${HERE.lon}\n`);

    expect(await gazetteer.helpNames()).toEqual(['New']);
  });

  it('log no search text', async () => {
    await gazetteer.search('12 Secret Lane');

    expect(gazetteer.relay.logLines.join()).not.toMatch(/secret/i);
  });

  it('refuse an address that asks too often', async () => {
    const ask = () => gazetteer.post('addresses', { row: 0, column: 0 });
    for (let count = 0; count < ALLOWANCE; count++) await ask();

    expect((await ask()).status).toBe(429);
  });
});
