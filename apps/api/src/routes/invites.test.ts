import { randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS, MAX_OPEN_INVITES } from '@homeport/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import { newCircle, newClient, newInvite, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay({ settings: { FAILED_LOOKUPS_PER_HOUR: 8 } });
beforeEach(() => relay.clock.jump(HOUR_MS));

const unknownId = () => randomBytes(32).toString('base64');

async function openInvites(count) {
  const { path, clients } = await newCircle(relay.url, 1);
  return Promise.all(Array.from({ length: count }, () => newInvite(clients[0], path)));
}

async function join(lookupId) {
  const { post, memberId } = await newClient(relay.url);
  return post('/v1/invites/join', { lookupId, memberId, card: sealed() });
}

const outcomes = (replies) => replies.map(({ code = 'joined' }) => code).sort();

describe('an invite', () => {
  it('lets in only one of two who use it at once', async () => {
    const [lookupId] = await openInvites(1);

    expect(outcomes(await Promise.all([join(lookupId), join(lookupId)]))).toEqual([
      'invite_expired',
      'joined',
    ]);
  });

  it('gives the last seat to only one of those racing for it', async () => {
    const replies = await Promise.all((await openInvites(6)).map(join));

    expect(outcomes(replies)).toEqual(['circle_full', ...Array(5).fill('joined')]);
  });

  it('still works after 23 hours', async () => {
    const [lookupId] = await openInvites(1);
    relay.clock.jump(23 * HOUR_MS);

    expect(await join(lookupId)).toEqual({ status: 204 });
  });

  it('gets the same answer as an unknown one after 24 hours', async () => {
    const [lookupId] = await openInvites(1);
    relay.clock.jump(DAY_MS);

    expect(await join(lookupId)).toEqual(await join(unknownId()));
  });

  it('is not stored under the id that phones look it up by', async () => {
    const [lookupId] = await openInvites(1);

    expect(await relay.query('select 1 from invites where lookup_hash = $1', [lookupId])).toEqual(
      [],
    );
  });

  it('is not stored as the phone sealed it', async () => {
    await openInvites(1);

    expect(await relay.query(`select 1 from invites where sealed like '%sealed%'`)).toEqual([]);
  });

  it('cannot be guessed at without limit from one address', async () => {
    const replies = await Promise.all(Array.from({ length: 9 }, unknownId).map(join));

    expect(outcomes(replies)).toEqual([...Array(8).fill('invite_expired'), 'rate_limited']);
  });
});

describe('another invite', () => {
  async function circleWithInvites(count) {
    const { path, clients } = await newCircle(relay.url, 1);
    const invite = () =>
      clients[0].post(`${path}/invites`, { lookupId: unknownId(), sealed: '', keyVersion: 1 });
    for (let made = 0; made < count; made++) await invite();
    return { invite };
  }

  it('is refused while too many are open', async () => {
    const { invite } = await circleWithInvites(MAX_OPEN_INVITES);

    expect(await invite()).toMatchObject({ code: 'too_many_invites' });
  });

  it('waits for a new key once the last has expired', async () => {
    const { invite } = await circleWithInvites(1);
    relay.clock.jump(DAY_MS);

    expect(await invite()).toMatchObject({ code: 'rotation_due' });
  });
});
