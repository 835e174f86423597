import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { AddressCellQuery, HelpCellQuery, MINUTE_MS, SearchQuery } from '@homeport/shared';
import type { FastifyReply } from 'fastify';
import { addressCell, helpCell } from '../gazetteer/cells';
import { createPackedCells } from '../gazetteer/packed-cells';
import { search } from '../gazetteer/search';
import type { Api, Relay } from '../relay';

const decompress = promisify(gunzip);

/** These take no token, so that a cell is not tied to a member. */
export function gazetteerRoutes(api: Api, { db, settings, slowLane }: Relay): void {
  const max = settings.GAZETTEER_REQUESTS_PER_MINUTE;
  const config = { rateLimit: { max, timeWindow: MINUTE_MS } };
  const addressCells = createPackedCells(db, addressCell);
  const helpCells = createPackedCells(db, helpCell);

  api.post(
    '/v1/gazetteer/addresses',
    { config, schema: { body: AddressCellQuery } },
    async (request, reply) =>
      sendCell(reply, await slowLane(request, () => addressCells(request.body))),
  );

  api.post(
    '/v1/gazetteer/help',
    { config, schema: { body: HelpCellQuery } },
    async (request, reply) =>
      sendCell(reply, await slowLane(request, () => helpCells(request.body))),
  );

  api.post('/v1/gazetteer/search', { config, schema: { body: SearchQuery } }, async (request) => ({
    matches: await slowLane(request, () => search(db, request.body)),
  }));
}

/** Cells are the only large replies that are not ciphertext, so they alone are compressed. */
async function sendCell(reply: FastifyReply, gzipped: Buffer): Promise<FastifyReply> {
  reply.type('application/json; charset=utf-8');
  const takesGzip = reply.request.headers['accept-encoding']?.includes('gzip');
  if (takesGzip) return reply.header('content-encoding', 'gzip').send(gzipped);
  return reply.send(await decompress(gzipped));
}
