import { DAY_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { HOME, PARK, syncAll } from './family';
import { createWorld } from './harness';
import { addPlace, jumpTo, placeNotices, placeTitles, settleAt } from './place-steps';

const world = createWorld();
const LATE = 'Ben may be late for Home';

/** It is noon, and Ben is due home by 22:00 every day. */
async function curfew(bensSpot, size = 2) {
  jumpTo(world.clock, '12:00');
  const phones = await world.circleOf(size);
  const [ada, ben, cleo] = phones;
  await world.subscribe(...phones);
  await ben.moveTo(bensSpot);
  const days = [0, 1, 2, 3, 4, 5, 6];
  const arriveBy = { memberId: ben.circle.myId, time: '22:00', days, timeZone: 'UTC' };
  const home = await addPlace(phones, { arriveBy, alertArrive: false, alertLeave: false });
  return { ada, ben, cleo, home };
}

/** Skips to just after 22:00, and lets the server and the phone deal with what was due. */
async function passCurfew(phone) {
  jumpTo(world.clock, '22:01');
  const overdue = () =>
    world.relay.query('select id from holds where due_ts <= $1', [world.clock.now()]);
  await expect.poll(overdue).toEqual([]);
  await phone.sync();
}

async function alertsSent({ circle }) {
  const sql = "select id from records where type = 'alert' and circle_id = $1";
  return (await world.relay.query(sql, [circle.id])).length;
}

describe('a late alert', () => {
  it("goes out once, with the member's phone off", async () => {
    const { ada, ben } = await curfew(PARK, 3);
    ben.kill();

    await passCurfew(ada);

    expect(placeNotices(ada)).toMatchObject([
      { title: LATE, body: expect.stringMatching(/^No arrival seen by/) },
    ]);
  });

  it('does not go out after an arrival', async () => {
    const { ada, ben } = await curfew(PARK);
    await settleAt(ben, HOME);
    ben.kill();

    await passCurfew(ada);

    expect(await alertsSent(ada)).toBe(0);
  });

  it('does not go out for someone who has been home since yesterday', async () => {
    const { ada, ben } = await curfew(HOME);
    world.clock.jump(DAY_MS);
    await ben.sync();

    await passCurfew(ada);

    expect(await alertsSent(ada)).toBe(0);
  });

  it('goes out for someone who was home at noon but went out again', async () => {
    const { ada, ben } = await curfew(HOME);
    await settleAt(ben, PARK);

    await passCurfew(ada);

    expect(placeNotices(ada)).toMatchObject([{ title: LATE }]);
  });

  it('says that someone is home whose phone slept through an edit', async () => {
    const { ada, ben, home } = await curfew(HOME);
    ben.kill();
    await addPlace([ada], { ...home, note: 'Lock the door' });

    await passCurfew(ada);

    expect(placeNotices(ada)).toMatchObject([{ title: 'Ben should be at Home already' }]);
  });

  it('does not go out at a time that has been changed', async () => {
    const { ada, ben, home } = await curfew(PARK);
    await addPlace([ada, ben], { ...home, arriveBy: { ...home.arriveBy, time: '23:00' } });

    await passCurfew(ada);

    expect(await alertsSent(ada)).toBe(0);
  });

  it('outlasts the member whose phone last topped it up', async () => {
    const { ada, ben, cleo, home } = await curfew(PARK, 3);
    cleo.goOffline();
    await addPlace([ada, ben], home);
    await cleo.goOnline();
    await cleo.app.membership.leave(cleo.circle.id);
    await syncAll(ada, ben);

    await passCurfew(ada);

    expect(await alertsSent(ada)).toBe(1);
  });

  it('goes on beyond the first week', async () => {
    const { ada, ben } = await curfew(PARK);
    ben.kill();
    world.clock.jump(5 * DAY_MS);
    await ada.sync();
    world.clock.jump(4 * DAY_MS);

    await passCurfew(ada);

    expect(await alertsSent(ada)).toBe(10);
  });

  it('stands when a visit that ended hours before syncs late', async () => {
    const { ada, ben } = await curfew(PARK);
    ben.goOffline();
    await settleAt(ben, HOME);
    await settleAt(ben, PARK);
    await passCurfew(ada);

    await ben.goOnline();
    await ada.sync();

    expect(placeNotices(ada).at(-1).title).toBe(LATE);
  });

  it('is followed by one notice of the arrival, not two', async () => {
    const { ada, ben, home } = await curfew(PARK);
    await addPlace([ada, ben], { ...home, alertArrive: true });
    await passCurfew(ada);
    await ben.moveTo(PARK);

    await settleAt(ben, HOME);
    await syncAll(ben, ada);

    expect(placeTitles(ada)).toEqual([LATE, 'Ben arrived at Home']);
  });

  it('is replaced when an arrival in time syncs late', async () => {
    const { ada, ben } = await curfew(PARK);
    ben.goOffline();
    await settleAt(ben, HOME);
    await passCurfew(ada);

    await ben.goOnline();
    await ada.sync();

    const [late, followUp] = placeNotices(ada);
    expect(followUp).toMatchObject({ id: late.id, body: expect.stringMatching(/^On time/) });
  });
});
