import { randomUUID } from 'node:crypto';
import { keyVersionOf, sealEnvelope } from '@homeport/crypto';
import { DAY_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { ROTATION_RECORD } from '../circles/circle-records';
import { invite, OFFICE, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';

const world = createWorld();

const currentKey = ({ app, circle }) => app.keyring.keysOf(circle.id).get(circle.keyVersion);
const remove = (creator, other) =>
  creator.app.membership.remove(creator.circle.id, other.circle.myId);

/** What an operator could do: add a seat, and a card under a key of their own making. */
async function plantGhost({ circle, ports }) {
  const [ghost] = await world.circleOf(1);
  const { deviceId, signSecret } = ghost.app.keyring.device();
  const label = { type: 'card', circleId: circle.id, id: randomUUID(), senderId: randomUUID() };
  const keys = { keyVersion: circle.keyVersion, circleKey: currentKey(ghost), signSecret };
  const card = sealEnvelope(ports.primitives, label, ghost.app.identity.card(), keys);
  await world.relay.query(
    `insert into members (id, circle_id, device_id, role, joined_ts) values ($1, $2, $3, 'member', $4)`,
    [label.senderId, circle.id, deviceId, world.clock.now()],
  );
  const record = { id: label.id, type: 'card', envelope: card };
  await ghost.app.api.post('/v1/acts', { type: 'record.put', circleId: circle.id, record });
}

describe('key rotation', () => {
  it('ends on one key after two removals at once', async () => {
    const [ada, ben, cleo, dara] = await world.circleOf(4);

    await Promise.all([remove(ada, cleo), remove(ada, dara)]);
    await syncAll(ada, ben);

    expect([currentKey(ben), ben.memberNames()]).toEqual([currentKey(ada), ['Ada', 'Ben']]);
  });

  it('gives the new key to someone who joins during a removal', async () => {
    const [ada, ben] = await world.circleOf(2);
    const cleo = await world.phone('Cleo');
    const code = await ada.app.invites.create(ada.circle.id);
    ada.interceptOnce('/rotations', (send) => cleo.app.invites.join(code).then(send));

    await remove(ada, ben);
    await syncAll(ada, cleo);

    expect([currentKey(cleo), cleo.memberNames()]).toEqual([currentKey(ada), ['Ada', 'Cleo']]);
  });

  it('lets a phone that was offline read the points under each key it missed', async () => {
    const [ada, ben, cleo, dara] = await world.circleOf(4);
    ben.goOffline();
    await remove(ada, cleo);
    await ada.moveTo(SCHOOL);
    await remove(ada, dara);
    await ada.moveTo(OFFICE);

    await ben.goOnline();

    expect(ben.trailOf(ada)).toEqual(expect.arrayContaining([near(SCHOOL), near(OFFICE)]));
  });

  it('applies a rotation once, however often the server repeats it', async () => {
    const [ada] = await world.circleOf(2);
    const { id, keyVersion } = ada.circle;

    await world.relay.query(
      `update records set ts = ts + 60000 where circle_id = $1 and type = 'rotation'`,
      [id],
    );
    await ada.restart();

    expect(ada.circle.keyVersion).toBe(keyVersion);
  });

  it('sends points that were queued before a removal under the new key', async () => {
    const [ada, ben, cleo] = await world.circleOf(3);
    ben.goOffline();
    await ben.moveTo(SCHOOL);
    await remove(ada, cleo);

    await ben.goOnline();

    const { envelope } = (await world.pointRowsOf(ben)).at(-1);
    expect(keyVersionOf(envelope.toString('base64'))).toBe(ada.circle.keyVersion);
  });

  it('follows a leave', async () => {
    const [ada, ben] = await world.circleOf(2);
    const { id, keyVersion } = ada.circle;

    await ben.app.membership.leave(id);

    await expect.poll(() => ada.circle.keyVersion).toBe(keyVersion + 1);
  });

  it('retires the key in an invite that expires unused', async () => {
    const [ada] = await world.circleOf(1);
    await ada.app.invites.create(ada.circle.id);

    world.clock.jump(DAY_MS);

    await expect.poll(() => ada.circle.keyVersion).toBe(2);
  });

  it('gives a late joiner every earlier key', async () => {
    const [ada] = await world.circleOf(3);
    const dara = await world.phone('Dara');

    await invite(ada, dara);

    const firstKey = (phone) => phone.app.keyring.keysOf(ada.circle.id).get(1);
    expect(firstKey(dara)).toEqual(firstKey(ada));
  });
});

describe('a member that only the server made', () => {
  it('is not shown', async () => {
    const [ada] = await world.circleOf(1);

    await plantGhost(ada);
    await ada.sync();

    expect(ada.memberNames()).toEqual(['Ada']);
  });

  it('is not given the next key', async () => {
    const [ada, ben] = await world.circleOf(2);
    const recipients = [];
    ada.app.records.on(ROTATION_RECORD, ({ body }) =>
      recipients.push(...Object.keys(body.sealedKeys)),
    );
    await plantGhost(ada);

    await remove(ada, ben);
    await ada.sync();

    expect(recipients).toEqual([ada.circle.myId]);
  });
});
