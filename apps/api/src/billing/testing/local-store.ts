import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createJumpingClock } from '../../../dev/jumping-clock';
import { createLog } from '../../log';
import { createStoreVerifiers, LIVE_STORES } from '../store-verifiers';

export const NOW = Date.parse('2027-03-10T10:00:00Z');

/** A store's server on loopback, for one test. If `answer` gives nothing, it never replies. */
export async function startLocalStore(answer) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const bearer = headers.authorization?.replace('Bearer ', '');
    const request = { method, url, bearer, body: await text(incoming) };
    requests.push(request);
    const reply = answer(request);
    if (reply) response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

/** Production's verifiers, but for the address that they call. */
export function partsFor({ url }, settings) {
  const parts = { clock: createJumpingClock(NOW), log: createLog('silent') };
  const site = { ...LIVE_STORES, appStoreUrl: url, googlePlayUrl: url };
  return { ...parts, verifiers: createStoreVerifiers(settings, site, parts) };
}
