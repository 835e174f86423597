import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { SOS_COUNTDOWN_MS } from '../safety/sos';
import { circleKey } from '../store/stores';
import { alertsOn, sendSos } from './alerts';
import { say, textsOf } from './chatting';
import { OFFICE, PARK, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';
import { killAfterWrites } from './kill-mid-write';
import { addPlace, placeTitles, settleAt } from './place-steps';

const world = createWorld();

const WRITES = [0, 1, 2, 3, 4, 5];

/** Gives the phone a clock of its own, and a function that sets how far ahead that runs. */
async function withOwnClock(phone) {
  let aheadMs = 0;
  phone.ports.clock = { ...world.clock, now: () => world.clock.now() + aheadMs };
  await phone.restart();
  return (ms) => (aheadMs = ms);
}

const pointFetchesOf = ({ ports }) =>
  ports.network.requests.filter(({ url }) => url.endsWith('/points'));

describe('an app that is killed between two writes', () => {
  it('still sends the SOS whose countdown had ended', async () => {
    const [ada, ben] = await world.circleOf(2);

    for (const writes of WRITES) {
      ben.app.safety.sos.startCountdown();
      await ben.settle();
      killAfterWrites(ben, writes);
      world.clock.jump(SOS_COUNTDOWN_MS);
      await ben.launch();
      ben.app.safety.alerts.markSafe();
    }

    await expect.poll(() => alertsOn(ada)).toHaveLength(WRITES.length);
  });

  it('shows the message that it was storing once', async () => {
    const [ada, ben] = await world.circleOf(2);

    for (const writes of WRITES) {
      await syncAll(ada, ben);
      const killed = new Promise((resolve) => killAfterWrites(ada, writes, resolve));
      await say(ben, String(writes));
      await killed;
      // An open alert is read ahead of the log, and so comes between the message and its repeat.
      await sendSos(ben);
      await ada.launch();
      ben.app.safety.alerts.markSafe();
    }

    expect(textsOf(ada)).toEqual(WRITES.map(String));
  });

  it('still tells the circle of the arrival that it had just noted', async () => {
    const [ada, ben] = await world.circleOf(2);
    await addPlace([ada, ben], { ...SCHOOL, name: 'School' });
    const presences = circleKey(ben.circle.id, 'presences');
    await ben.moveTo(SCHOOL);
    const { set } = ben.ports.storage;
    const killed = new Promise((resolve) => {
      ben.ports.storage.set = (key, value) => {
        set(key, value);
        if (key === presences) resolve(ben.kill());
      };
    });

    void settleAt(ben, SCHOOL);
    await killed;
    ben.ports.storage.set = set;
    await ben.launch();
    await settleAt(ben, SCHOOL);

    await syncAll(ben, ada);
    expect(placeTitles(ada)).toEqual(['Ben arrived at School']);
  });

  it('still tells the circle of its pause', async () => {
    const [ada, ben] = await world.circleOf(2);
    killAfterWrites(ben, 1);
    ben.app.sharing.pause('8h');

    await ben.launch();

    await expect.poll(() => ada.positionOf(ben)).toBeUndefined();
  });
});

describe('points', () => {
  it('that came live are not fetched again', async () => {
    const [ada, ben] = await world.circleOf(2);
    await ben.moveTo(SCHOOL);
    await expect.poll(() => ada.positionOf(ben)).toEqual(near(SCHOOL));

    await ada.sync();

    expect(pointFetchesOf(ada)).toEqual([]);
  });

  it('under a key that is made during a catch-up are kept', async () => {
    const [ada, ben, cleo] = await world.circleOf(3);
    ben.goOffline();
    await ada.moveTo(SCHOOL);
    await ada.moveTo(PARK);
    ben.ports.network.openSocket = () => ({ send: () => undefined, close: () => undefined });
    ben.interceptOnce(`${ada.circle.myId}/points`, async (send) => {
      await ada.app.membership.remove(ada.circle.id, ada.memberIdOf(cleo));
      await ada.moveTo(OFFICE);
      await ada.moveTo(PARK);
      return send();
    });

    await ben.goOnline();

    expect(ben.trailOf(ada)).toContainEqual(near(OFFICE));
  });
});

describe('a phone whose clock is wrong', () => {
  it('keeps each of its own points once', async () => {
    const [ada] = await world.circleOf(1);
    (await withOwnClock(ada))(HOUR_MS);
    const { id, myId } = ada.circle;

    await ada.ports.locator.report({ ...PARK, ts: ada.ports.clock.now() });
    await ada.sync();

    const now = world.clock.now();
    const kept = ada.app.positions.between(id, myId, now - HOUR_MS, now + 2 * HOUR_MS);
    expect(kept).toHaveLength((await world.pointRowsOf(ada)).length);
  });

  it('is seen again when its pause ends by its own clock', async () => {
    const [ada, ben] = await world.circleOf(2);
    (await withOwnClock(ben))(2 * HOUR_MS);
    ben.app.sharing.pause('1h');
    await ben.settle();
    world.clock.jump(HOUR_MS + MINUTE_MS);

    await ben.ports.locator.report({ ...PARK, ts: ben.ports.clock.now() });

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(PARK));
  });

  it('goes on sharing when it is set back to before the end of a pause', async () => {
    const [ada, ben] = await world.circleOf(2);
    const setAhead = await withOwnClock(ben);
    setAhead(2 * HOUR_MS);
    ben.app.sharing.pause('8h');
    ben.app.sharing.resume();
    setAhead(0);

    await ben.moveTo(SCHOOL);
    await ben.moveTo(PARK);

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(PARK));
  });

  it('goes on asking for fixes when it is set back', async () => {
    const [ada] = await world.circleOf(1);
    const setAhead = await withOwnClock(ada);
    setAhead(2 * HOUR_MS);
    await ada.sync();
    setAhead(0);
    ada.ports.locator.reading = PARK;
    world.clock.jump(10 * MINUTE_MS);

    await ada.sync();

    expect(ada.positionOf(ada)).toEqual(near(PARK));
  });
});
