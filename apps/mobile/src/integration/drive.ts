import { moveBy, SECOND_MS } from '@homeport/shared';

const CRUISING_MPS = 15;
const EAST_DEG = 90;

/** Jumps every clock by `seconds`, and reports one fix as far east as `speedMps` leads. */
export async function driveFor({ ports: { clock, locator } }, seconds, speedMps = CRUISING_MPS) {
  const spot = moveBy(locator.reading, speedMps * seconds, EAST_DEG);
  locator.reading = { ...locator.reading, ...spot, speedMps };
  clock.jump(seconds * SECOND_MS);
  await locator.report(locator.reading);
}

/** Takes 2.5 min on every clock, and 2.25 km. With no further fix, the drive ends 3 min later. */
export async function startDriving(phone) {
  for (const seconds of [20, 65, 65]) await driveFor(phone, seconds);
}

/** Parks, and waits out the 3 min on every clock. */
export async function stopDriving(phone) {
  for (const seconds of [20, 190]) await driveFor(phone, seconds, 0);
}

/** An impact and a dead stop, after starting a drive if there is none. It is detected on return. */
export async function crash(phone) {
  if (!phone.app.tracker.store.getState().isDriving) await startDriving(phone);
  await driveFor(phone, 1);
  phone.ports.accelerometer.feel(1, 9, 1);
  await driveFor(phone, 1, 0);
}
