import { once } from 'node:events';
import { CLOSE_CODES, MEDIA_CONTENT_TYPE, RefusalBody, SOCKET_PATH } from '@homeport/shared';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import WebSocket from 'ws';
import { createRelay } from './create-relay';
import { newClient, openSocket } from './testing/client';
import { sampleActs, sampleRequests } from './testing/sample-requests';
import { createTestRelay } from './testing/test-relay';

const CIRCLE = '/v1/circles/:circleId';
const JSON_ROUTES = [
  'POST /v1/devices',
  'POST /v1/acts',
  'POST /v1/circles',
  `POST ${CIRCLE}/invites`,
  'POST /v1/invites/lookup',
  'POST /v1/invites/join',
  `POST ${CIRCLE}/rotations`,
  `POST ${CIRCLE}/members/:memberId/lost`,
  `POST ${CIRCLE}/receipts`,
  'POST /v1/push-token',
  'POST /v1/gazetteer/addresses',
  'POST /v1/gazetteer/help',
  'POST /v1/gazetteer/search',
];
const ROUTES = [
  ...JSON_ROUTES,
  'GET /health',
  'POST /v1/challenges',
  'GET /v1/stores',
  `GET ${CIRCLE}`,
  `GET ${CIRCLE}/records`,
  `GET ${CIRCLE}/members/:memberId/points`,
  `POST ${CIRCLE}/leave`,
  `POST ${CIRCLE}/checkout`,
  `POST ${CIRCLE}/checkout/cancel`,
  `PUT ${CIRCLE}/media/:mediaId`,
  `GET ${CIRCLE}/media/:mediaId`,
];

const relay = createTestRelay({ hasSampleTown: true, settings: { ACTS_PER_MINUTE: 100_000 } });

const oddText = fc.constantFrom(
  '',
  '\0',
  'a\0b',
  '\ud800',
  "'\\:*&|!(",
  'AA==',
  'AQ=',
  '%',
  '1e30',
);
const oddNumber = fc.constantFrom(-1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308);
const oddValue = fc.oneof(
  oddText,
  oddNumber,
  fc.constantFrom(undefined, null, '9'.repeat(200), 'A'.repeat(4000), 'Af////8A'),
  fc.string({ unit: 'binary' }),
  fc.base64String(),
  fc.uuid(),
  fc.jsonValue(),
);

/** The value, with one of its fields at any depth swapped for something odd. */
function spoiled(value) {
  if (typeof value !== 'object' || value === null) return oddValue;
  const fields = Object.entries(value).map(([key, field]) =>
    fc
      .oneof({ arbitrary: oddValue, weight: 1 }, { arbitrary: spoiled(field), weight: 4 })
      .map((odd) => Object.assign(structuredClone(value), { [key]: odd })),
  );
  return fc.oneof(...fields);
}

function forAll(inputs, numRuns, check) {
  return fc.assert(fc.asyncProperty(inputs, check), { seed: 9, numRuns });
}

/** Gives `accepted`, `refused`, or whatever else came back. */
async function outcomeOf(route, { token, params, query, body, type = 'application/json' }) {
  const [method, pattern] = route.split(' ');
  const inUrl = (value) =>
    encodeURIComponent(typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
  const path = pattern.replace(/:(\w+)/g, (_, name) => inUrl(params[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  const reply = await fetch(`${relay.url}${path}?${search.join('&')}`, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': type },
    body: method === 'GET' ? undefined : body,
  });

  const text = await reply.text();
  if (reply.ok) return 'accepted';
  return reply.status < 500 && RefusalBody.safeParse(JSON.parse(text)).success ? 'refused' : text;
}

describe('a route', () => {
  it('is on the list that these tests go through', async () => {
    const api = await createRelay(relay.parts);

    expect(api.printRoutes().match(/GET|POST|PUT|PATCH|DELETE/g)).toHaveLength(ROUTES.length);
    await api.close();
  });

  it.each(JSON_ROUTES)('refuses a body of noise: %s', async (route) => {
    const sample = await sampleRequests(relay.url);
    const body = fc.oneof(fc.json(), fc.uint8Array(), fc.constant('['.repeat(100_000)));
    const type = fc.constantFrom('application/json', 'text/plain', MEDIA_CONTENT_TYPE, ';');

    await forAll(fc.record({ body, type }), 20, async (noise) => {
      expect(await outcomeOf(route, { ...sample, ...noise })).toBe('refused');
    });
  });

  it.each(JSON_ROUTES)('never fails on an odd field: %s', async (route) => {
    const sample = await sampleRequests(relay.url);
    const bodies = sample.bodiesOf(route);

    await forAll(fc.oneof(...bodies.map(spoiled)), 40 * bodies.length, async (body) => {
      const outcome = await outcomeOf(route, { ...sample, body: JSON.stringify(body) });
      expect(outcome).toBeOneOf(['accepted', 'refused']);
    });
  });

  it.each(ROUTES)('never fails on an odd path, query or token: %s', async (route) => {
    const sample = await sampleRequests(relay.url);
    const body = JSON.stringify(sample.bodiesOf(route)?.[0] ?? {});
    const type = route.startsWith('PUT') ? MEDIA_CONTENT_TYPE : undefined;
    const oddities = fc.oneof(
      fc.record({ params: spoiled(sample.params) }),
      fc.record({ query: spoiled(sample.query) }),
      fc.record({ token: fc.string() }),
    );

    await forAll(oddities, 30, async (odd) => {
      const outcome = await outcomeOf(route, { ...sample, body, type, ...odd });
      expect(outcome).toBeOneOf(['accepted', 'refused']);
    });
  });

  it('refuses a path that cannot be decoded', async () => {
    expect(await outcomeOf('GET /v1/circles/%E0%A4%A', { query: {} })).toBe('refused');
  });
});

describe('a socket', () => {
  const noise = fc.oneof(fc.json({ maxDepth: 1 }), fc.string(), fc.uint8Array());

  it('is closed by noise in place of a hello', async () => {
    const oddHello = spoiled({ type: 'hello', token: 'token' }).map((hello) =>
      JSON.stringify(hello).slice(0, 900),
    );

    await forAll(fc.oneof(noise, oddHello), 60, async (frame) => {
      const socket = new WebSocket(relay.url.replace('http', 'ws') + SOCKET_PATH);
      await once(socket, 'open');
      socket.send(frame);
      const [code] = await once(socket, 'close');
      expect(code).toBeOneOf([CLOSE_CODES.badFrame, CLOSE_CODES.unauthorized]);
    });
  });

  it('is closed by noise after its welcome', async () => {
    const { token } = await newClient(relay.url);

    await forAll(noise, 40, async (frame) => {
      const { socket, closeCode } = await openSocket(relay.url, token);
      socket.send(frame);
      expect(await closeCode).toBe(CLOSE_CODES.badFrame);
    });
  });

  it('never fails on an act with an odd field', async () => {
    const { token, params } = await sampleRequests(relay.url);
    const { send, next } = await openSocket(relay.url, token);
    const acts = sampleActs(params.circleId, params.memberId);

    await forAll(fc.oneof(...acts.map(spoiled)), 400, async (act) => {
      send({ type: 'act', ref: 1, act });
      let frame = await next();
      while (frame.type !== 'answer') frame = await next();
      expect(frame.refusal?.code).not.toBe('unavailable');
    });
  });
});
