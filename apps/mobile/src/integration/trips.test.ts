import { DAY_MS, END_OF_TIME, HOUR_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { tripAt } from '../driving/testing/road';
import { driveFor, startDriving, stopDriving } from './drive';
import { syncAll } from './family';
import { createWorld } from './harness';

const world = createWorld();

async function paidCircleOf(size) {
  const phones = await world.circleOf(size);
  await world.subscribe(...phones);
  return phones;
}

function tripsSeen(viewer, driver) {
  return viewer.app.driving.trips.between(viewer.circle.id, driver.circle.myId, 0, END_OF_TIME);
}

function tripRowsOf({ circle }) {
  return world.relay.query(`select * from records where type = 'trip' and sender_id = $1`, [
    circle.myId,
  ]);
}

const keptTripKeys = ({ ports }) =>
  ports.storage.keys().filter((key) => /\/(trips|trip-map)\//.test(key));

async function shareTrip(driver, ...others) {
  driver.app.driving.trips.share(driver.circle.id, tripAt(world.clock.now() - HOUR_MS));
  await syncAll(driver, ...others);
}

describe('a drive', () => {
  it('reaches the payer as a trip', async () => {
    const [payer, teen] = await paidCircleOf(2);

    await startDriving(teen);
    await stopDriving(teen);
    await syncAll(teen, payer);

    expect(tripsSeen(payer, teen)).toMatchObject([
      { distanceKm: expect.closeTo(1.95, 1), maxSpeedMps: 15 },
    ]);
  });

  it('counts the minutes for which the phone was unlocked while moving', async () => {
    const [driver] = await paidCircleOf(1);
    await startDriving(driver);

    driver.ports.phoneUse.isUnlocked = true;
    await driveFor(driver, 60);
    await stopDriving(driver);

    expect(tripsSeen(driver, driver)).toMatchObject([{ phoneUseMin: 1 }]);
  });

  it('stays one trip across a restart of the app', async () => {
    const [driver] = await paidCircleOf(1);
    await startDriving(driver);

    await driver.restart();
    await driveFor(driver, 70);
    await stopDriving(driver);

    expect(tripsSeen(driver, driver)).toMatchObject([{ distanceKm: expect.closeTo(3, 1) }]);
  });
});

describe('no trip leaves the phone', () => {
  it('from a drive during a pause', async () => {
    const [driver] = await world.circleOf(1);
    driver.app.sharing.pause('1h');

    await startDriving(driver);
    await stopDriving(driver);
    driver.app.sharing.resume();
    await driver.sync();

    expect(await tripRowsOf(driver)).toEqual([]);
  });

  it('from a drive with a pause in the middle', async () => {
    const [driver] = await world.circleOf(1);
    await startDriving(driver);

    driver.app.sharing.pause('1h');
    await driveFor(driver, 30);
    driver.app.sharing.resume();
    await stopDriving(driver);
    await driver.sync();

    expect(await tripRowsOf(driver)).toEqual([]);
  });

  it('when lost mode overrides a pause halfway through a drive', async () => {
    const [parent, teen] = await world.circleOf(2);
    teen.app.sharing.pause('1h');
    await startDriving(teen);

    await parent.app.membership.setLost(parent.circle.id, teen.circle.myId, true);
    await teen.sync();
    await stopDriving(teen);
    await teen.sync();

    expect(await tripRowsOf(teen)).toEqual([]);
  });
});

describe('a trip that ends just before a pause', () => {
  async function pausedOnArrival() {
    const [driver] = await world.circleOf(1);
    await startDriving(driver);
    await driveFor(driver, 10, 0);
    driver.app.sharing.pause('1h');
    await stopDriving(driver);
    await driver.sync();
    return driver;
  }

  it('waits on the phone', async () => {
    expect(await tripRowsOf(await pausedOnArrival())).toEqual([]);
  });

  it('goes out on resuming', async () => {
    const driver = await pausedOnArrival();

    driver.app.sharing.resume();

    await expect.poll(() => tripRowsOf(driver)).toHaveLength(1);
  });
});

describe('a trip is shown', () => {
  it('to nobody in a free circle', async () => {
    const [driver] = await world.circleOf(1);

    await shareTrip(driver);

    expect(tripsSeen(driver, driver)).toEqual([]);
  });

  it('once to its driver, who need not be the payer', async () => {
    const [, teen] = await paidCircleOf(2);

    await shareTrip(teen);

    expect(tripsSeen(teen, teen)).toHaveLength(1);
  });

  it('to no other member who does not pay', async () => {
    const [payer, teen] = await paidCircleOf(2);

    await shareTrip(payer, teen);

    expect(tripsSeen(teen, payer)).toEqual([]);
  });

  it('to nobody else while its driver is paused', async () => {
    const [payer, teen] = await paidCircleOf(2);
    await shareTrip(teen, payer);

    teen.app.sharing.pause('1h');
    await syncAll(teen, payer);

    expect(tripsSeen(payer, teen)).toEqual([]);
  });

  it("in the past although its driver's clock is a year fast", async () => {
    const [payer, teen] = await paidCircleOf(2);

    teen.app.driving.trips.share(teen.circle.id, tripAt(world.clock.now() + 365 * DAY_MS));
    await syncAll(teen, payer);

    expect(tripsSeen(payer, teen)[0].startTs).toBeLessThan(world.clock.now());
  });
});

describe('"I was a passenger"', () => {
  async function markedBy(marker, driver, other) {
    await shareTrip(driver, other);
    const [{ id }] = tripsSeen(driver, driver);
    marker.app.driving.trips.markPassenger(marker.circle.id, id, true);
    await syncAll(driver, other);
  }

  it('reaches the payer', async () => {
    const [payer, teen] = await paidCircleOf(2);

    await markedBy(teen, teen, payer);

    expect(tripsSeen(payer, teen)).toMatchObject([{ isPassenger: true }]);
  });

  it('counts only from whoever took the trip', async () => {
    const [payer, teen] = await paidCircleOf(2);

    await markedBy(payer, teen, payer);

    expect(tripsSeen(teen, teen)).toMatchObject([{ isPassenger: false }]);
  });
});

describe('the phone', () => {
  async function keptAfterDays(phone, days) {
    await shareTrip(phone);
    world.clock.jump(days * DAY_MS);
    await phone.sync();
    return keptTripKeys(phone);
  }

  it("deletes a free circle's trip after a day", async () => {
    expect(await keptAfterDays((await world.circleOf(1))[0], 1)).toEqual([]);
  });

  it("keeps a paid circle's trip for 29 days", async () => {
    expect(await keptAfterDays((await paidCircleOf(1))[0], 29)).not.toEqual([]);
  });

  it("deletes a paid circle's trip after 30 days", async () => {
    expect(await keptAfterDays((await paidCircleOf(1))[0], 30)).toEqual([]);
  });
});
