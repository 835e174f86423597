import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import {
  MAX_ACTS_IN_FLIGHT,
  MAX_REQUESTS_IN_FLIGHT,
  MEDIA_CONTENT_TYPE,
  MINUTE_MS,
  SOCKET_PATH,
} from '@homeport/shared';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { connectedPair, pointAct, recordAct, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const CUT_OFF = 1006;
const REQUESTS_PER_MINUTE = 300;
const relay = createTestRelay({ settings: { REQUESTS_PER_MINUTE } });

function times(length, work) {
  return Array.from({ length }, (_, index) => work(index));
}

async function openWithoutHello() {
  const socket = new WebSocket(relay.url.replace('http', 'ws') + SOCKET_PATH);
  onTestFinished(() => socket.terminate());
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, closeCode };
}

/** Until the returned function is called, no record of the circle can be stored. */
async function lockCircle(circleId) {
  const client = await relay.parts.db.$client.connect();
  await client.query('begin');
  await client.query('select from circles where id = $1 for update', [circleId]);
  return () => client.release(true);
}

/** Uploads that never end, one more than is allowed. Resolves on the first reply. */
async function stallUploads(path, { token }) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': MEDIA_CONTENT_TYPE };
  const uploads = times(MAX_REQUESTS_IN_FLIGHT + 1, () =>
    request(`${relay.url}${path}/media/${randomUUID()}?kind=voice`, { method: 'PUT', headers }),
  );
  const abandon = () => uploads.forEach((upload) => upload.destroy());
  onTestFinished(abandon);
  for (const upload of uploads) upload.write('a start');
  const [reply] = await Promise.any(uploads.map((upload) => once(upload, 'response')));
  return { status: reply.statusCode, abandon };
}

beforeEach(() => relay.clock.jump(MINUTE_MS));

describe('a device that floods', () => {
  it.each([
    ['ping frames', ({ send }) => send({ type: 'ping' })],
    ["the socket's own pings", ({ socket }) => socket.ping()],
    ['bad acts', ({ send }) => send({ type: 'act', ref: 1, act: {} })],
  ])('is cut off for %s', async (_name, sendOne) => {
    const { ada } = await connectedPair(relay.url);

    times(2000, () => sendOne(ada));

    expect(await ada.closeCode).toBe(CUT_OFF);
  });

  it('leaves the others in its circle served', async () => {
    const { circleId, ada, ben } = await connectedPair(relay.url);

    times(2000, (ref) => ada.send({ type: 'act', ref, act: recordAct(circleId, 'message') }));

    expect(await ben.post('/v1/acts', recordAct(circleId, 'alert'))).toEqual({ status: 204 });
  });

  it('cannot queue more than a few acts', async () => {
    const { circleId, ada } = await connectedPair(relay.url);
    onTestFinished(await lockCircle(circleId));

    times(MAX_ACTS_IN_FLIGHT + 1, (ref) =>
      ada.send({ type: 'act', ref, act: recordAct(circleId, 'message') }),
    );

    const refused = { ref: MAX_ACTS_IN_FLIGHT, refusal: { code: 'rate_limited' } };
    expect(await ada.next()).toMatchObject(refused);
  });
});

describe('a device with too many requests open', () => {
  it('is refused another', async () => {
    const { path, ada } = await connectedPair(relay.url);

    expect(await stallUploads(path, ada)).toMatchObject({ status: 429 });
  });

  it('can still send an SOS', async () => {
    const { circleId, path, ada } = await connectedPair(relay.url);
    await stallUploads(path, ada);

    expect(await ada.post('/v1/acts', recordAct(circleId, 'alert'))).toEqual({ status: 204 });
  });

  it('is served again once it drops them', async () => {
    const { path, ada } = await connectedPair(relay.url);
    const { abandon } = await stallUploads(path, ada);

    abandon();

    await expect
      .poll(() => ada.get(`${path}?afterTs=0`), { interval: 200 })
      .toMatchObject({ status: 200 });
  });
});

describe('a phone that stops reading', () => {
  it('is cut off before its events pile up', async () => {
    const { circleId, ada, ben } = await connectedPair(relay.url);
    ben.socket.pause();

    // About 13 MB, which is more than the kernel buffers.
    for (let ref = 0; ref < 120; ref++) {
      const points = times(100, () => sealed(1, 760));
      ada.send({ type: 'act', ref, act: { ...pointAct(circleId), points } });
      await ada.next();
    }
    ben.socket.resume();

    expect(await ben.closeCode).toBe(CUT_OFF);
  });

  it('is cut off after three silent minutes', async () => {
    const { ben } = await connectedPair(relay.url);

    times(3, () => relay.clock.jump(MINUTE_MS));

    expect(await ben.closeCode).toBe(CUT_OFF);
  });
});

describe('a socket with no hello', () => {
  it('is cut off in time', async () => {
    const { closeCode } = await openWithoutHello();

    relay.clock.jump(MINUTE_MS);

    expect(await closeCode).toBe(CUT_OFF);
  });

  it('cannot make the server hold a large frame', async () => {
    const { socket, closeCode } = await openWithoutHello();

    socket.send('x'.repeat(100_000));

    expect(await closeCode).toBe(CUT_OFF);
  });

  it('is turned away once its address has opened too many', async () => {
    for (let count = 0; count < REQUESTS_PER_MINUTE; count++) await openWithoutHello();

    await expect(openWithoutHello()).rejects.toThrow();
  });
});
