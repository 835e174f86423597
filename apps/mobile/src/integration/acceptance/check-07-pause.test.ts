import { HOUR_MS, MINUTE_MS, sharingStateOf } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { seatOf } from '../../circles/circle';
import { OFFICE, SCHOOL } from '../family';
import { createWorld, near } from '../harness';

const world = createWorld();

const stateSeenBy = (reader, other) =>
  sharingStateOf(seatOf(reader.circle, other.circle.myId), world.clock.now());

async function benPausedForAnHour() {
  const [ada, ben] = await world.circleOf(2);
  ben.app.sharing.pause('1h');
  await ben.settle();
  return { ada, ben };
}

describe('check 7: sharing is paused for an hour', () => {
  it('shows the others "Paused" at once', async () => {
    const { ada, ben } = await benPausedForAnHour();

    await expect.poll(() => stateSeenBy(ada, ben)).toBe('paused');
  });

  it('hides the last point', async () => {
    const { ada, ben } = await benPausedForAnHour();

    await expect.poll(() => ada.positionOf(ben)).toBeUndefined();
  });

  it('uploads nothing meanwhile', async () => {
    const { ben } = await benPausedForAnHour();
    const before = await world.pointRowsOf(ben);

    await ben.moveTo(SCHOOL);
    world.clock.jump(50 * MINUTE_MS);
    await ben.sync();

    expect(await world.pointRowsOf(ben)).toEqual(before);
  });

  it('resumes after the hour', async () => {
    const { ada, ben } = await benPausedForAnHour();
    await ben.moveTo(SCHOOL);

    world.clock.jump(HOUR_MS);

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(SCHOOL));
  });

  it('resumes even if the app was killed meanwhile', async () => {
    const { ada, ben } = await benPausedForAnHour();
    await ben.moveTo(SCHOOL);

    ben.kill();
    world.clock.jump(HOUR_MS);
    await ben.launch();

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(SCHOOL));
  });

  it('never sends where the phone went during the pause', async () => {
    const { ada, ben } = await benPausedForAnHour();
    await ben.moveTo(OFFICE);
    await ben.moveTo(SCHOOL);

    world.clock.jump(HOUR_MS);
    await ben.sync();
    await ada.sync();

    expect(ada.trailOf(ben)).not.toContainEqual(near(OFFICE));
  });
});
