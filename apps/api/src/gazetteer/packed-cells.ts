import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { cellKey, type Cell } from '@homeport/shared';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import { currentEdition } from '../db/gazetteer-sources';

const MAX_BYTES = 16 * 1024 * 1024;
const MAX_CELLS = 2000;

const compress = promisify(gzip);

/** Gives cells as gzipped JSON. A city's is costly to build, so each is kept until the next import. */
export function createPackedCells(
  db: Database,
  build: (db: Database, cell: Cell) => Promise<object>,
): (cell: Cell) => Promise<Buffer> {
  const cache = new LRUCache<string, Buffer, Cell>({
    max: MAX_CELLS,
    maxSize: MAX_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context }) =>
      compress(JSON.stringify(await build(db, context))),
  });
  return async (cell) =>
    cache.forceFetch(`${await currentEdition(db)} ${cellKey(cell)}`, { context: cell });
}
