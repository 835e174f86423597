import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { AddressCellQuery, HelpCellQuery, MINUTE_MS, SearchQuery } from '@homeport/shared';
import type { FastifyReply } from 'fastify';
import { addressCell, helpCell } from '../gazetteer/cells';
import { search } from '../gazetteer/search';
import type { Api, Relay } from '../relay';

const compress = promisify(gzip);

/** These take no token, so that a cell is not tied to a member. */
export function gazetteerRoutes(api: Api, { db, settings }: Relay): void {
  const max = settings.GAZETTEER_REQUESTS_PER_MINUTE;
  const config = { rateLimit: { max, timeWindow: MINUTE_MS } };

  api.post(
    '/v1/gazetteer/addresses',
    { config, schema: { body: AddressCellQuery } },
    async ({ body }, reply) => sendCell(reply, await addressCell(db, body)),
  );

  api.post(
    '/v1/gazetteer/help',
    { config, schema: { body: HelpCellQuery } },
    async ({ body }, reply) => sendCell(reply, await helpCell(db, body)),
  );

  api.post('/v1/gazetteer/search', { config, schema: { body: SearchQuery } }, async ({ body }) => ({
    matches: await search(db, body),
  }));
}

/** Cells are the only large replies that are not ciphertext, so they alone are compressed. */
async function sendCell(reply: FastifyReply, cell: object): Promise<FastifyReply> {
  if (!reply.request.headers['accept-encoding']?.includes('gzip')) return reply.send(cell);
  const body = await compress(JSON.stringify(cell), { level: constants.Z_BEST_SPEED });
  return reply
    .type('application/json; charset=utf-8')
    .header('content-encoding', 'gzip')
    .send(body);
}
