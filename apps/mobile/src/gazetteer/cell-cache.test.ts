import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../dev/stand-ins/storage';
import { OfflineError } from '../core/errors';
import { createTasks } from '../core/tasks';
import { createStores } from '../store/stores';
import { createCellCache } from './cell-cache';

const FRESH_FOR_MS = 1000;

function setUp() {
  const storage = createMemoryStorage();
  const server = { now: 0, isReachable: true, asked: [] };
  const stores = createStores(storage);
  const clock = {
    now: () => server.now,
    after(_, task) {
      server.keepWaiting = task;
      return () => undefined;
    },
  };
  const cache = createCellCache({ stores, clock, tasks: createTasks(expect.unreachable) });

  const get = (key, chars = 10) =>
    cache.get({
      key,
      freshForMs: () => FRESH_FOR_MS,
      async download() {
        if (!server.isReachable) throw new OfflineError();
        server.asked.push(key);
        return { madeAt: server.now, text: 'x'.repeat(chars) };
      },
    });
  const storedChars = () => storage.keys().reduce((sum, key) => sum + storage.get(key).length, 0);
  return { server, storage, get, storedChars };
}

describe('the cache of cells', () => {
  it('downloads once for callers that ask together', async () => {
    const { server, get } = setUp();

    await Promise.all([get('home'), get('home')]);

    expect(server.asked).toEqual(['home']);
  });

  it('renews an old cell', async () => {
    const { server, get } = setUp();
    await get('home');
    server.now = FRESH_FOR_MS;

    expect((await get('home')).madeAt).toBe(FRESH_FOR_MS);
  });

  it('makes do with an old cell when offline', async () => {
    const { server, get } = setUp();
    await get('home');
    Object.assign(server, { now: FRESH_FOR_MS, isReachable: false });

    expect((await get('home')).madeAt).toBe(0);
  });

  it('makes do with an old cell when the server is slow', async () => {
    const { server, get } = setUp();
    await get('home');
    server.now = FRESH_FOR_MS;

    const answer = get('home');
    server.keepWaiting();

    expect((await answer).madeAt).toBe(0);
  });

  it('stays near 4 MB on a tour of large cities', async () => {
    const { get, storedChars } = setUp();

    for (let city = 0; city < 20; city++) await get(`city ${city}`, 700_000);

    expect(storedChars()).toBeLessThan(4_100_000);
  });

  it('keeps about 100 cells of a long drive', async () => {
    const { get, storage } = setUp();

    for (let mile = 0; mile < 300; mile++) await get(`mile ${mile}`);

    expect(storage.keys().length).toBeLessThan(110);
  });

  it('keeps the cell that is in daily use', async () => {
    const { server, get } = setUp();

    for (let city = 0; city < 20; city++) {
      await get('home');
      await get(`city ${city}`, 700_000);
    }

    expect(server.asked.filter((key) => key === 'home')).toHaveLength(1);
  });
});
