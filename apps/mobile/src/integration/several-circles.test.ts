import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { say } from './chatting';
import { invite, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';
import { addPlace, settleAt } from './place-steps';

const world = createWorld();

/** Ben is in Family with Ada, which he has selected, and in Friends with Dara. */
async function benInTwoCircles() {
  const [ada, ben] = await world.circleOf(2);
  const dara = await world.phone('Dara');
  await ben.app.membership.create('Friends');
  await invite(ben, dara);
  ben.app.circles.select(ada.circle.id);
  await syncAll(ada, ben, dara);
  return { ada, ben, dara };
}

describe('a phone in two circles', () => {
  it("sends one circle's messages and place events to no other", async () => {
    const { ada, ben, dara } = await benInTwoCircles();
    const recordsOfFriends = () =>
      world.relay.query('select id from records where circle_id = $1 order by ts', [
        dara.circle.id,
      ]);
    const before = await recordsOfFriends();

    await addPlace([ada, ben], { ...SCHOOL, name: 'School' });
    await settleAt(ben, SCHOOL);
    await say(ben, 'Here now');

    expect(await recordsOfFriends()).toEqual(before);
  });

  it('goes live only for the circle that follows its journey', async () => {
    const { ada, ben, dara } = await benInTwoCircles();
    const before = dara.positionOf(ben);

    ben.app.requests.headTo(ada.circle.id, 'onmyway', SCHOOL);
    world.clock.jump(MINUTE_MS);
    await syncAll(ben, dara);

    expect(dara.positionOf(ben).id).toBe(before.id);
  });

  it('goes on sharing with one after its removal from the other', async () => {
    const { ada, ben, dara } = await benInTwoCircles();
    ben.goOffline();
    await ben.moveTo(SCHOOL);
    await ada.app.membership.remove(ada.circle.id, ada.memberIdOf(ben));

    await ben.goOnline();

    await expect.poll(() => dara.positionOf(ben)).toEqual(near(SCHOOL));
  });
});
