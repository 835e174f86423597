import { MAX_TRUST_BYTES } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { newCircle, newClient, newInvite, pointAct, recordAct, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();

/** Ada is the creator. */
async function circleOf(size) {
  const { circleId, path, clients } = await newCircle(relay.url, size);
  const [ada, ben, cy] = clients;
  return {
    circleId,
    path,
    ada,
    ben,
    cy,
    put: (client, type) => client.post('/v1/acts', recordAct(circleId, type)),
    snapshot: () => ada.get(`${path}?afterTs=0`),
    remove: (remover, { memberId: removedId }, seen = clients) =>
      remover.post(`${path}/rotations`, {
        record: sealed(),
        seatIds: seen.map(({ memberId }) => memberId),
        removedId,
      }),
    setLost: (client, { memberId }, isLost) =>
      client.post(`${path}/members/${memberId}/lost`, { isLost, notice: sealed() }),
  };
}

async function circleFullOfCards() {
  const circle = await circleOf(2);
  await relay.query(`update records set envelope = repeat('x', $2)::bytea where sender_id = $1`, [
    circle.ben.memberId,
    MAX_TRUST_BYTES,
  ]);
  return circle;
}

describe('a removal', () => {
  it("is the creator's alone to make", async () => {
    const { ben, cy, remove } = await circleOf(3);

    expect(await remove(ben, cy)).toMatchObject({ code: 'not_allowed' });
  });

  it('is refused if someone has joined meanwhile', async () => {
    const { ada, ben, remove } = await circleOf(3);

    expect(await remove(ada, ben, [ada, ben])).toMatchObject({ status: 409 });
  });
});

describe('a circle with no room for cards', () => {
  it('takes no more', async () => {
    const { ben, put } = await circleFullOfCards();

    expect(await put(ben, 'card')).toMatchObject({ code: 'too_large' });
  });

  it('can still remove a member', async () => {
    const { ada, ben, remove } = await circleFullOfCards();

    expect(await remove(ada, ben)).toEqual({ status: 204 });
  });
});

describe('after a removal', () => {
  async function rotated() {
    const circle = await circleOf(2);
    await circle.remove(circle.ada, circle.ben);
    return circle;
  }

  it('a point under the old key is refused', async () => {
    const { circleId, ada } = await rotated();

    expect(await ada.post('/v1/acts', pointAct(circleId))).toMatchObject({ code: 'old_key' });
  });

  it('a message under the old key is refused', async () => {
    const { ada, put } = await rotated();

    expect(await put(ada, 'message')).toMatchObject({ code: 'old_key' });
  });

  it('an alert under the old key is accepted', async () => {
    const { ada, put } = await rotated();

    expect(await put(ada, 'alert')).toEqual({ status: 204 });
  });
});

describe('a member who leaves', () => {
  it('takes their points along', async () => {
    const { circleId, path, ben } = await circleOf(2);
    await ben.post('/v1/acts', pointAct(circleId));

    await ben.post(`${path}/leave`);

    const left = await relay.query('select from points where member_id = $1', [ben.memberId]);
    expect(left).toEqual([]);
  });

  it('cannot come back with a code that was open', async () => {
    const { path, ada } = await circleOf(1);
    const { post, memberId } = await newClient(relay.url);
    const join = (lookupId) => post('/v1/invites/join', { lookupId, memberId, card: sealed() });
    const [used, spare] = [await newInvite(ada, path), await newInvite(ada, path)];
    await join(used);

    await post(`${path}/leave`);

    expect(await join(spare)).toMatchObject({ code: 'invite_expired' });
  });

  it('ends the lost mode that they set', async () => {
    const { path, ada, ben, setLost, snapshot } = await circleOf(2);
    await setLost(ben, ada, true);

    await ben.post(`${path}/leave`);

    expect((await snapshot()).seats).toMatchObject([{ lostBy: null }]);
  });
});

describe('lost mode', () => {
  it('can be cleared by the member who set it', async () => {
    const { ada, ben, setLost, snapshot } = await circleOf(2);
    await setLost(ben, ada, true);

    await setLost(ben, ada, false);

    expect((await snapshot()).seats[0]).toMatchObject({ lostBy: null });
  });

  it('cannot be announced without being set', async () => {
    const { ben, put } = await circleOf(2);

    expect(await put(ben, 'lost')).toMatchObject({ code: 'bad_request' });
  });
});
