import { describe, expect, it } from 'vitest';
import { driveFor, startDriving, stopDriving } from './drive';
import { createWorld } from './harness';

const world = createWorld();

function tripRowsOf({ circle }) {
  return world.relay.query(`select * from records where type = 'trip' and sender_id = $1`, [
    circle.myId,
  ]);
}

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
