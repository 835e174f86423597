import { CLOSE_CODES, MAX_BODY_BYTES, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { connectedPair, openSocket, pointAct, recordAct, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const ACTS_PER_MINUTE = 5;
const MESSAGE_TOO_BIG = 1009;
const relay = createTestRelay({ settings: { ACTS_PER_MINUTE } });

async function pairWithAdaOverHerLimit() {
  relay.clock.jump(MINUTE_MS);
  const pair = await connectedPair(relay.url);
  for (let count = 0; count < ACTS_PER_MINUTE; count++)
    await pair.ada.post('/v1/acts', pointAct(pair.circleId));
  return pair;
}

describe('a socket', () => {
  it('says 401 by its close code', async () => {
    const { closeCode } = await openSocket(relay.url, 'no such token');

    expect(await closeCode).toBe(CLOSE_CODES.unauthorized);
  });

  it('acknowledges a point by its ref', async () => {
    const { ada, circleId } = await connectedPair(relay.url);

    ada.send({ type: 'act', ref: 7, act: pointAct(circleId) });

    expect(await ada.next()).toEqual({ type: 'answer', ref: 7 });
  });

  it('forwards a point to the other members', async () => {
    const { ada, ben, circleId } = await connectedPair(relay.url);
    const point = sealed();

    ada.send({ type: 'act', ref: 1, act: pointAct(circleId, point) });

    expect(await ben.next()).toMatchObject({ type: 'location.put', points: [point] });
  });

  it('refuses a bad act by its ref', async () => {
    const { ada } = await connectedPair(relay.url);

    ada.send({ type: 'act', ref: 2, act: { type: 'location.put' } });

    expect(await ada.next()).toMatchObject({ ref: 2, refusal: { code: 'bad_request' } });
  });

  it('is closed by an oversized frame', async () => {
    const { ada } = await connectedPair(relay.url);

    ada.send('x'.repeat(MAX_BODY_BYTES + 1));

    expect(await ada.closeCode).toBe(MESSAGE_TOO_BIG);
  });

  it("outlives another phone's bad frame", async () => {
    const { ada, ben } = await connectedPair(relay.url);
    ada.send('{');
    await ada.closeCode;

    ben.send({ type: 'ping' });

    expect(await ben.next()).toEqual({ type: 'pong' });
  });

  it("gives way to its device's newer socket", async () => {
    const { ada } = await connectedPair(relay.url);

    await openSocket(relay.url, ada.token);

    expect(await ada.closeCode).toBe(CLOSE_CODES.replaced);
  });

  it('hears no more points once its member is removed', async () => {
    const { ada, ben, circleId, removeBen } = await connectedPair(relay.url);
    await removeBen();

    await ada.post('/v1/acts', pointAct(circleId, sealed(2)));

    expect(await ben.unread()).toEqual([{ type: 'key.rotated', circleId }]);
  });
});

describe('a device over its rate limit', () => {
  it('has its points refused', async () => {
    const { ada, circleId } = await pairWithAdaOverHerLimit();

    expect(await ada.post('/v1/acts', pointAct(circleId))).toMatchObject({ status: 429 });
  });

  it('can still send an alert', async () => {
    const { ada, circleId } = await pairWithAdaOverHerLimit();

    expect(await ada.post('/v1/acts', recordAct(circleId, 'alert'))).toEqual({ status: 204 });
  });
});
