import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, END_OF_TIME, MAX_BODY_BYTES } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { newCircle, newClient, newInvite, recordAct, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();

const putPoint = (client, circleId, point = sealed()) =>
  client.post('/v1/acts', { type: 'location.put', circleId, points: [point] });
const putRecord = (client, circleId, record) =>
  client.post('/v1/acts', { type: 'record.put', circleId, record: { ...sealed(), ...record } });
const pointsOf = async (reader, path, { memberId }) =>
  (await reader.get(`${path}/members/${memberId}/points?afterUs=0`)).points;

function remove({ path, clients }, remover, removed) {
  const seatIds = clients.map((client) => client.memberId);
  return remover.post(`${path}/rotations`, {
    record: sealed(),
    seatIds,
    removedId: removed.memberId,
  });
}

async function latecomerTo({ path, clients }) {
  const client = await newClient(relay.url);
  const lookupId = await newInvite(clients[0], path);
  await client.post('/v1/invites/join', { lookupId, memberId: client.memberId, card: sealed() });
  return client;
}

async function recordTypes(client, path) {
  const { records } = await client.get(`${path}/records?afterTs=0`);
  return records.map((record) => record.type).filter((type) => type !== 'card');
}

describe('a device outside the circle', () => {
  const hold = { type: 'hold.put', alert: sealed(), delayMs: 1 };
  const invite = { lookupId: randomBytes(32).toString('base64'), sealed: '', keyVersion: 1 };

  it.each([
    ['the snapshot', (it, { path }) => it.get(`${path}?afterTs=0`)],
    ['the log', (it, { path }) => it.get(`${path}/records?afterTs=0`)],
    [
      'points',
      (it, { path, clients }) => it.get(`${path}/members/${clients[0].memberId}/points?afterUs=0`),
    ],
    ['sending a point', (it, { circleId }) => putPoint(it, circleId)],
    ['sending a record', (it, { circleId }) => putRecord(it, circleId, { type: 'alert' })],
    ['holding an alert', (it, { circleId }) => it.post('/v1/acts', { ...hold, circleId })],
    ['inviting', (it, { path }) => it.post(`${path}/invites`, invite)],
    ['removing', (it, circle) => remove(circle, it, circle.clients[0])],
    [
      'marking a phone lost',
      (it, { path, clients }) =>
        it.post(`${path}/members/${clients[0].memberId}/lost`, { isLost: true, notice: sealed() }),
    ],
  ])('gets 403 for %s', async (_, attempt) => {
    const circle = await newCircle(relay.url, 1);

    expect(await attempt(await newClient(relay.url), circle)).toMatchObject({
      status: 403,
      code: 'not_a_member',
    });
  });

  it("gets none of a member's points by way of its own circle", async () => {
    const [theirs, mine] = [await newCircle(relay.url, 1), await newCircle(relay.url, 1)];
    await putPoint(theirs.clients[0], theirs.circleId);

    expect(await pointsOf(mine.clients[0], mine.path, theirs.clients[0])).toEqual([]);
  });
});

describe('points', () => {
  it('are stored once, however often they are sent', async () => {
    const {
      circleId,
      path,
      clients: [ada],
    } = await newCircle(relay.url, 1);
    const point = sealed();

    await Promise.all([putPoint(ada, circleId, point), putPoint(ada, circleId, point)]);

    expect(await pointsOf(ada, path, ada)).toMatchObject([point]);
  });

  it('are withheld while their member is paused', async () => {
    const {
      circleId,
      path,
      clients: [ada, ben],
    } = await newCircle(relay.url, 2);
    await putPoint(ben, circleId);

    await ben.post('/v1/acts', { type: 'pause.set', pausedUntil: END_OF_TIME });

    expect(await pointsOf(ada, path, ben)).toEqual([]);
  });

  it('are withheld after a day on the free tier', async () => {
    const {
      circleId,
      path,
      clients: [ada],
    } = await newCircle(relay.url, 1);
    await putPoint(ada, circleId);

    relay.clock.jump(DAY_MS + 1);

    expect(await pointsOf(ada, path, ada)).toEqual([]);
  });

  it('from before someone joined are withheld from them', async () => {
    const circle = await newCircle(relay.url, 1);
    await putPoint(circle.clients[0], circle.circleId);

    expect(await pointsOf(await latecomerTo(circle), circle.path, circle.clients[0])).toEqual([]);
  });
});

describe('the log', () => {
  const place = (id, effect = 'set') => ({ type: 'place', subject: { id, effect } });

  it('keeps earlier messages from a newcomer', async () => {
    const circle = await newCircle(relay.url, 1);
    await putRecord(circle.clients[0], circle.circleId, { type: 'message' });

    expect(await recordTypes(await latecomerTo(circle), circle.path)).toEqual([]);
  });

  it('gives a newcomer only the current version of a place', async () => {
    const circle = await newCircle(relay.url, 1);
    const id = randomUUID();
    await putRecord(circle.clients[0], circle.circleId, place(id));
    await putRecord(circle.clients[0], circle.circleId, place(id));

    expect(await recordTypes(await latecomerTo(circle), circle.path)).toEqual(['place']);
  });

  it('gives every record its own time, however many come at once', async () => {
    const { circleId, path, clients } = await newCircle(relay.url, 3);

    await Promise.all(
      [...clients, ...clients].map((client) => putRecord(client, circleId, { type: 'message' })),
    );

    const { records } = await clients[0].get(`${path}/records?afterTs=0`);
    expect(new Set(records.map((record) => record.ts)).size).toBe(9);
  });
});

describe('after a removal', () => {
  async function rotated() {
    const circle = await newCircle(relay.url, 2);
    await remove(circle, ...circle.clients);
    return { circleId: circle.circleId, ada: circle.clients[0] };
  }

  it('a point under the old key is refused', async () => {
    const { circleId, ada } = await rotated();

    expect(await putPoint(ada, circleId)).toMatchObject({ code: 'old_key' });
  });

  it('a message under the old key is refused', async () => {
    const { circleId, ada } = await rotated();

    expect(await putRecord(ada, circleId, { type: 'message' })).toMatchObject({ code: 'old_key' });
  });

  it('an alert under the old key is accepted', async () => {
    const { circleId, ada } = await rotated();

    expect(await putRecord(ada, circleId, { type: 'alert' })).toEqual({ status: 204 });
  });
});

describe('a removal', () => {
  it("is the creator's alone to make", async () => {
    const circle = await newCircle(relay.url, 3);

    expect(await remove(circle, circle.clients[1], circle.clients[2])).toMatchObject({
      code: 'not_allowed',
    });
  });

  it('is refused if someone has joined meanwhile', async () => {
    const circle = await newCircle(relay.url, 3);
    const asLastSeen = { ...circle, clients: circle.clients.slice(0, 2) };

    expect(await remove(asLastSeen, ...asLastSeen.clients)).toMatchObject({ status: 409 });
  });
});

describe('a bad request', () => {
  it('is told which field is wrong', async () => {
    const client = await newClient(relay.url);

    expect(await putPoint(client, 'not an id')).toMatchObject({
      status: 400,
      message: expect.stringContaining('circleId'),
    });
  });

  it('is refused past the size limit', async () => {
    const client = await newClient(relay.url);

    expect(await client.post('/v1/acts', { filler: 'x'.repeat(MAX_BODY_BYTES) })).toMatchObject({
      code: 'too_large',
    });
  });
});

describe('a circle of large records', () => {
  async function circleFilledWith(type, count) {
    const { circleId, path, clients } = await newCircle(relay.url, 2);
    const [ada, ben] = clients;
    const putOne = () => ben.post('/v1/acts', recordAct(circleId, type, sealed(1, 36_000)));
    for (let sent = 0; sent < count; sent++) await putOne();
    return { path, ada, ben, putOne };
  }

  it('gives them all, in shorter pages', async () => {
    const { path, ada } = await circleFilledWith('trip', 30);

    const first = await ada.get(`${path}/records?afterTs=0`);
    const second = await ada.get(`${path}/records?afterTs=${first.cursorTs}`);

    expect([first, second]).toMatchObject([
      { hasMore: true, records: { length: 23 } },
      { hasMore: false, records: { length: 9 } },
    ]);
  });

  it('can still remove a member who has used up its room for cards', async () => {
    const { path, ada, ben, putOne } = await circleFilledWith('card', 117);
    expect(await putOne()).toMatchObject({ code: 'too_large' });

    const seatIds = [ada.memberId, ben.memberId];
    const removal = { record: sealed(), seatIds, removedId: ben.memberId };

    expect(await ada.post(`${path}/rotations`, removal)).toEqual({ status: 204 });
  });
});
