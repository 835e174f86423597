import { MINUTE_MS, SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { crash, driveFor, startDriving, stopDriving } from './drive';
import { createWorld, near } from './harness';

const world = createWorld();

const isDriving = (phone) => phone.app.tracker.store.getState().isDriving;

async function drivingPhone() {
  const [phone] = await world.circleOf(1);
  await startDriving(phone);
  return phone;
}

function crashesOf(phone) {
  const crashes = [];
  phone.app.driving.onCrash((detected) => crashes.push(detected));
  return crashes;
}

describe('a drive', () => {
  it('asks for a fix every second', async () => {
    expect((await drivingPhone()).ports.locator.mode).toBe('driving');
  });

  it('ends by itself 3 min after one fix at 0', async () => {
    const phone = await drivingPhone();
    await driveFor(phone, 30, 0);
    phone.ports.locator.reading = undefined;

    world.clock.jump(3 * MINUTE_MS);

    await expect.poll(() => isDriving(phone)).toBe(false);
  });

  it('ends when the app starts again long afterwards', async () => {
    const phone = await drivingPhone();
    phone.kill();
    phone.ports.locator.reading = undefined;
    world.clock.jump(10 * MINUTE_MS);

    await phone.launch();

    expect(isDriving(phone)).toBe(false);
  });

  it('leaves the accelerometer off afterwards', async () => {
    const phone = await drivingPhone();

    await stopDriving(phone);

    expect(phone.ports.accelerometer.isOn()).toBe(false);
  });
});

describe('a crash', () => {
  it('is detected once, where the car came to rest', async () => {
    const phone = await drivingPhone();
    const crashes = crashesOf(phone);

    await crash(phone);
    await stopDriving(phone);

    expect(crashes).toMatchObject([{ fix: near(phone.ports.locator.reading) }]);
  });

  it('is detected during a pause', async () => {
    const [phone] = await world.circleOf(1);
    const crashes = crashesOf(phone);
    phone.app.sharing.pause('1h');

    await crash(phone);

    expect(crashes).toHaveLength(1);
  });

  it('is detected after the app has restarted during the drive', async () => {
    const phone = await drivingPhone();
    await phone.restart();
    const crashes = crashesOf(phone);

    await crash(phone);

    expect(crashes).toHaveLength(1);
  });

  it('is detected when the impact takes the GPS with it', async () => {
    const phone = await drivingPhone();
    const crashes = crashesOf(phone);
    phone.ports.accelerometer.feel(1, 9, 1);
    phone.ports.locator.reading = undefined;

    world.clock.jump(20 * SECOND_MS);

    await expect.poll(() => crashes).toHaveLength(1);
  });

  it("is detected on a phone whose clock is 5 min ahead of the satellites'", async () => {
    const [phone] = await world.circleOf(1);
    const crashes = crashesOf(phone);
    const { locator } = phone.ports;
    const { report } = locator;
    locator.currentFix = async () => undefined;
    locator.report = (reading) => report({ ...reading, ts: world.clock.now() - 5 * MINUTE_MS });
    world.clock.jump(5 * MINUTE_MS);

    await crash(phone);

    expect(crashes).toHaveLength(1);
  });

  it('is not a pothole after which the next fix is late', async () => {
    const phone = await drivingPhone();
    const crashes = crashesOf(phone);
    phone.ports.accelerometer.feel(1, 9, 1);

    await driveFor(phone, 30);

    expect(crashes).toEqual([]);
  });

  it('is not a 90 s ride that peaks at 22 m/s and 4 g between two walks', async () => {
    const [phone] = await world.circleOf(1);
    const crashes = crashesOf(phone);
    await driveFor(phone, 60, 1.4);
    for (const speedMps of [12, 18, 22]) await driveFor(phone, 30, speedMps);

    phone.ports.accelerometer.feel(1, 4, 1);
    await driveFor(phone, 3, 0);
    await driveFor(phone, 60, 1.4);

    expect(crashes).toEqual([]);
  });
});
