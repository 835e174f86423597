import { DAY_MS, HOUR_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { HOME, OFFICE, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';
import { addPlace, jumpTo, settleAt } from './place-steps';

const world = createWorld();

function stopsOf(viewer, other) {
  const ts = world.clock.now();
  return viewer.app.timeline.dayOf(viewer.circle.id, viewer.memberIdOf(other), ts).stops;
}

/** Ben is at home from 08:00, at school from about 09:00, and at the office soon after. */
async function bensMorning({ isPaid = false } = {}) {
  jumpTo(world.clock, '08:00');
  const [ada, ben] = await world.circleOf(2);
  if (isPaid) await world.subscribe(ada, ben);
  world.clock.jump(HOUR_MS);
  await ben.settle();
  await settleAt(ben, SCHOOL);
  await settleAt(ben, OFFICE);
  await syncAll(ada, ben);
  return { ada, ben };
}

function stores({ ports: { storage } }, text) {
  return storage.keys().some((key) => storage.get(key).includes(text));
}

const remembers = (phone, { lat }) => stores(phone, `"lat":${Number(lat.toFixed(6))},`);

async function wakeAfter(ms, phone) {
  world.clock.jump(ms);
  await phone.sync();
}

describe("a member's day", () => {
  it('lists their stops in order on another phone', async () => {
    const { ada, ben } = await bensMorning();

    expect(stopsOf(ada, ben)).toEqual([near(HOME), near(SCHOOL), near(OFFICE)]);
  });

  it('is hidden while they are paused', async () => {
    const { ada, ben } = await bensMorning();

    ben.app.sharing.pause('1h');

    await expect.poll(() => stopsOf(ada, ben)).toEqual([]);
  });
});

describe('the daily deletion', () => {
  it('removes points that are older than a day', async () => {
    const { ada } = await bensMorning();

    await wakeAfter(25 * HOUR_MS, ada);

    expect(remembers(ada, SCHOOL)).toBe(false);
  });

  it('runs offline too', async () => {
    const { ada } = await bensMorning();
    ada.goOffline();

    await wakeAfter(25 * HOUR_MS, ada);

    expect(remembers(ada, SCHOOL)).toBe(false);
  });

  it("removes a former member's last position", async () => {
    const { ada, ben } = await bensMorning();
    await ben.app.membership.leave(ben.circle.id);

    await wakeAfter(25 * HOUR_MS, ada);

    expect(remembers(ada, OFFICE)).toBe(false);
  });

  it('removes old place events', async () => {
    const [ada, ben] = await world.circleOf(2);
    await addPlace([ada, ben]);
    await ada.sync();

    await wakeAfter(25 * HOUR_MS, ada);

    expect(ada.app.visits.storeOf(ada.circle.id).getState()).toEqual({});
  });

  it('lets today start with a night at home that rests on a deleted point', async () => {
    jumpTo(world.clock, '21:00');
    const [ada, ben] = await world.circleOf(2);
    ben.ports.locator.reading = undefined;
    jumpTo(world.clock, '07:38');
    await ben.settle();
    await ben.ports.locator.report(SCHOOL);

    await wakeAfter(15 * HOUR_MS, ada);

    const [night] = stopsOf(ada, ben);
    expect({ ...night, until: new Date(night.endTs).toISOString() }).toMatchObject({
      beganEarlier: true,
      until: expect.stringMatching(/T07:(29|30)/),
    });
  });

  it('spares paid history in the week after a subscription ends', async () => {
    const { ada } = await bensMorning({ isPaid: true });
    await endSubscription(ada);

    await wakeAfter(6 * DAY_MS, ada);

    expect(remembers(ada, SCHOOL)).toBe(true);
  });

  it('removes paid history after that week', async () => {
    const { ada } = await bensMorning({ isPaid: true });
    await endSubscription(ada);

    await wakeAfter(8 * DAY_MS, ada);

    expect(remembers(ada, SCHOOL)).toBe(false);
  });

  it('spares paid history while it cannot ask whether the subscription was renewed', async () => {
    const { ada } = await bensMorning({ isPaid: true });
    await endSubscription(ada);
    ada.goOffline();

    await wakeAfter(8 * DAY_MS, ada);

    expect(remembers(ada, SCHOOL)).toBe(true);
  });
});

async function endSubscription(phone) {
  const sql = 'update subscriptions set expires_at = $1 where circle_id = $2';
  await world.relay.query(sql, [world.clock.now(), phone.circle.id]);
  await phone.sync();
}
