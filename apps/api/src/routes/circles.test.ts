import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, END_OF_TIME, MAX_BODY_BYTES, MAX_CIRCLES_PER_DEVICE } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import {
  newCircle,
  newClient,
  newInvite,
  placeAct,
  pointAct,
  recordAct,
  sealed,
} from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();

const PAUSE = { type: 'pause.set', pausedUntil: END_OF_TIME };

const act = (client, body) => client.post('/v1/acts', body);
const pointsOf = async (reader, path, { memberId }) =>
  (await reader.get(`${path}/members/${memberId}/points?afterUs=0`)).points;

async function circleOf(size) {
  const circle = await newCircle(relay.url, size);
  const [ada, ben] = circle.clients;
  return { ...circle, ada, ben };
}

async function latecomerTo({ path, ada }) {
  const client = await newClient(relay.url);
  const lookupId = await newInvite(ada, path);
  await client.post('/v1/invites/join', { lookupId, memberId: client.memberId, card: sealed() });
  return client;
}

async function recordTypes(client, path) {
  const { records } = await client.get(`${path}/records?afterTs=0`);
  return records.map((record) => record.type).filter((type) => type !== 'card');
}

describe('a device outside the circle', () => {
  const hold = { type: 'hold.put', alert: sealed(), delayMs: 1 };
  const cancel = { type: 'hold.cancel', alertId: randomUUID(), delayMs: 1 };
  const invite = { lookupId: randomBytes(32).toString('base64'), sealed: '', keyVersion: 1 };
  const rotation = { record: sealed(), seatIds: [] };
  const lost = { isLost: true, notice: sealed() };

  it.each([
    ['the snapshot', (it, { path }) => it.get(`${path}?afterTs=0`)],
    ['the log', (it, { path }) => it.get(`${path}/records?afterTs=0`)],
    ['points', (it, { path, ada }) => it.get(`${path}/members/${ada.memberId}/points?afterUs=0`)],
    ['sending a point', (it, { circleId }) => act(it, pointAct(circleId))],
    ['sending a record', (it, { circleId }) => act(it, recordAct(circleId, 'alert'))],
    ['holding an alert', (it, { circleId }) => act(it, { ...hold, circleId })],
    ['cancelling an alert', (it, { circleId }) => act(it, { ...cancel, circleId })],
    ['inviting', (it, { path }) => it.post(`${path}/invites`, invite)],
    ['rotating', (it, { path }) => it.post(`${path}/rotations`, rotation)],
    ['leaving', (it, { path }) => it.post(`${path}/leave`)],
    ['a checkout', (it, { path }) => it.post(`${path}/checkout`)],
    ['lost mode', (it, { path, ada }) => it.post(`${path}/members/${ada.memberId}/lost`, lost)],
  ])('gets 403 for %s', async (_, attempt) => {
    const answer = await attempt(await newClient(relay.url), await circleOf(1));

    expect(answer).toMatchObject({ status: 403, code: 'not_a_member' });
  });

  it("gets none of a member's points by way of its own circle", async () => {
    const [theirs, mine] = [await circleOf(1), await circleOf(1)];
    await act(theirs.ada, pointAct(theirs.circleId));

    expect(await pointsOf(mine.ada, mine.path, theirs.ada)).toEqual([]);
  });
});

describe('a new circle', () => {
  it('is refused to a device that is in too many', async () => {
    const { post } = await newClient(relay.url);
    const create = () =>
      post('/v1/circles', { circleId: randomUUID(), memberId: randomUUID(), card: sealed() });
    for (let count = 0; count < MAX_CIRCLES_PER_DEVICE; count++) await create();

    expect(await create()).toMatchObject({ code: 'too_many_circles' });
  });
});

describe('points', () => {
  it('are stored once, however often they are sent', async () => {
    const { circleId, path, ada } = await circleOf(1);
    const upload = pointAct(circleId);

    await Promise.all([act(ada, upload), act(ada, upload)]);

    expect(await pointsOf(ada, path, ada)).toMatchObject(upload.points);
  });

  it('are withheld while their member is paused', async () => {
    const { circleId, path, ada, ben } = await circleOf(2);
    await act(ben, pointAct(circleId));

    await act(ben, PAUSE);

    expect(await pointsOf(ada, path, ben)).toEqual([]);
  });

  it('are left out of the snapshot while their member is paused', async () => {
    const { circleId, path, ada, ben } = await circleOf(2);
    await act(ben, pointAct(circleId));

    await act(ben, PAUSE);

    expect((await ada.get(`${path}?afterTs=0`)).latestPoints).toEqual([]);
  });

  it('are withheld after a day on the free tier', async () => {
    const { circleId, path, ada } = await circleOf(1);
    await act(ada, pointAct(circleId));

    relay.clock.jump(DAY_MS + 1);

    expect(await pointsOf(ada, path, ada)).toEqual([]);
  });

  it('from before someone joined are withheld from them', async () => {
    const circle = await circleOf(1);
    await act(circle.ada, pointAct(circle.circleId));

    expect(await pointsOf(await latecomerTo(circle), circle.path, circle.ada)).toEqual([]);
  });
});

describe('the log', () => {
  it('keeps earlier messages from a newcomer', async () => {
    const circle = await circleOf(1);
    await act(circle.ada, recordAct(circle.circleId, 'message'));

    expect(await recordTypes(await latecomerTo(circle), circle.path)).toEqual([]);
  });

  it('gives a newcomer only the current version of a place', async () => {
    const circle = await circleOf(1);
    const id = randomUUID();
    await act(circle.ada, placeAct(circle.circleId, id));
    await act(circle.ada, placeAct(circle.circleId, id));

    expect(await recordTypes(await latecomerTo(circle), circle.path)).toEqual(['place']);
  });

  it('takes no third place on the free tier', async () => {
    const { circleId, ada } = await circleOf(1);
    await act(ada, placeAct(circleId));
    await act(ada, placeAct(circleId));

    expect(await act(ada, placeAct(circleId))).toMatchObject({ code: 'too_many_places' });
  });

  it('withholds only history after a day on the free tier', async () => {
    const { circleId, path, ada } = await circleOf(1);
    for (const type of ['trip', 'message', 'place_event']) {
      await act(ada, recordAct(circleId, type));
    }

    relay.clock.jump(2 * DAY_MS);

    expect(await recordTypes(ada, path)).toEqual(['message']);
  });

  it('gives every record its own time, however many come at once', async () => {
    const { circleId, path, clients, ada } = await circleOf(3);

    await Promise.all(
      [...clients, ...clients].map((client) => act(client, recordAct(circleId, 'message'))),
    );

    const { records } = await ada.get(`${path}/records?afterTs=0`);
    expect(new Set(records.map((record) => record.ts)).size).toBe(9);
  });

  it('gives large records in shorter pages', async () => {
    const { circleId, path, ada } = await circleOf(1);
    for (let count = 0; count < 30; count++) {
      await act(ada, recordAct(circleId, 'trip', sealed(1, 36_000)));
    }

    const first = await ada.get(`${path}/records?afterTs=0`);
    const second = await ada.get(`${path}/records?afterTs=${first.cursorTs}`);

    expect([first, second]).toMatchObject([
      { hasMore: true, records: { length: 22 } },
      { hasMore: false, records: { length: 9 } },
    ]);
  });
});

describe('a bad request', () => {
  it('is told which field is wrong', async () => {
    const answer = await act(await newClient(relay.url), pointAct('not an id'));

    expect(answer).toMatchObject({ status: 400, message: expect.stringContaining('circleId') });
  });

  it('is refused past the size limit', async () => {
    const answer = await act(await newClient(relay.url), { filler: 'x'.repeat(MAX_BODY_BYTES) });

    expect(answer).toMatchObject({ code: 'too_large' });
  });
});
