import { openEnvelope } from '@homeport/crypto';
import { describe, expect, it } from 'vitest';
import { SCHOOL } from '../family';
import { createWorld, near } from '../harness';

const world = createWorld();

/** Cleo is offline, so she keeps every key that she ever had. */
async function cleoRemoved() {
  const [ada, ben, cleo] = await world.circleOf(3);
  const { id, keyVersion } = ada.circle;
  cleo.goOffline();
  await ada.app.membership.remove(id, cleo.circle.myId);
  return { ada, ben, cleo, keyVersion };
}

function handTo({ app, ports, circle }, row) {
  const label = { type: 'point', circleId: circle.id, id: row.id, senderId: row.member_id };
  const envelope = row.envelope.toString('base64');
  return openEnvelope(ports.primitives, label, envelope, app.keyring.keysOf(circle.id))?.body;
}

describe('check 10: a member is removed from a circle of three', () => {
  it('moves the remaining phones to the next key version', async () => {
    const { ada, ben, keyVersion } = await cleoRemoved();

    await expect
      .poll(() => [ada.circle.keyVersion, ben.circle.keyVersion])
      .toEqual([keyVersion + 1, keyVersion + 1]);
  });

  it('lets a remaining phone decrypt a new point', async () => {
    const { ada, ben } = await cleoRemoved();

    await ben.moveTo(SCHOOL);

    expect(handTo(ada, (await world.pointRowsOf(ben)).at(-1))).toEqual(near(SCHOOL));
  });

  it('leaves the removed phone unable to decrypt a new point', async () => {
    const { ben, cleo } = await cleoRemoved();

    await ben.moveTo(SCHOOL);

    expect(handTo(cleo, (await world.pointRowsOf(ben)).at(-1))).toBeUndefined();
  });

  it('tells the removed phone', async () => {
    const { cleo } = await cleoRemoved();

    await cleo.goOnline();

    expect(cleo.noticeTitles()).toContain('You are no longer in Family');
  });

  it('has the removed phone forget the circle', async () => {
    const { ada, cleo } = await cleoRemoved();

    await cleo.goOnline();

    const kept = [...cleo.ports.storage.keys(), ...(await cleo.ports.secrets.names())];
    expect(kept.filter((key) => key.includes(ada.circle.id))).toEqual([]);
  });
});
