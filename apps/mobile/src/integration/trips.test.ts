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
