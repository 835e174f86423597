import { describe, expect, it } from 'vitest';
import { seatOf } from '../circles/circle';
import { PARK, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';
import { addPlace, placeTitles, settleAt } from './place-steps';

const world = createWorld();

const setLost = (marker, owner, isLost) =>
  marker.app.membership.setLost(marker.circle.id, marker.memberIdOf(owner), isLost);

describe('lost mode', () => {
  async function pausedThenLost() {
    const [ada, ben] = await world.circleOf(2);
    const otherCircleId = await ben.app.membership.create('Friends');
    ben.app.sharing.pause('untilResumed');
    await setLost(ada, ben, true);
    await syncAll(ada, ben);
    return { ada, ben, otherCircleId };
  }

  it('overrides a pause', async () => {
    const { ada, ben } = await pausedThenLost();

    await ben.moveTo(SCHOOL);

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(SCHOOL));
  });

  it("leaves the pause in force for the phone's other circles", async () => {
    const { ben, otherCircleId } = await pausedThenLost();

    expect(ben.app.consent.mayShare(otherCircleId)).toBe(false);
  });

  it('restores the pause when it is cleared', async () => {
    const { ada, ben } = await pausedThenLost();

    await setLost(ada, ben, false);

    expect(ada.positionOf(ben)).toBeUndefined();
  });

  it('tells the owner who set it', async () => {
    const { ben } = await pausedThenLost();

    expect(ben.noticeTitles()).toContain('Ada marked your phone lost');
  });

  it('locks the app', async () => {
    const { ben } = await pausedThenLost();

    expect(ben.app.lock.store.getState().isLocked).toBe(true);
  });

  it('can be cleared by the owner', async () => {
    const [ada, ben] = await world.circleOf(2);
    await setLost(ada, ben, true);

    await setLost(ben, ben, false);

    expect(seatOf(ben.circle, ben.circle.myId).lostBy).toBeNull();
  });

  it('cannot be cleared by a third member', async () => {
    const [ada, ben, cleo] = await world.circleOf(3);
    await setLost(ben, cleo, true);

    await expect(setLost(ada, cleo, false)).rejects.toMatchObject({ status: 403 });
  });
});

describe('a paused phone that is offline when lost mode is cleared', () => {
  /** Ben goes to school during the pause, resumes in the park, and only then has a signal. */
  async function afterBensPause() {
    const [ada, ben] = await world.circleOf(2);
    await addPlace([ada, ben], { ...SCHOOL, name: 'School', alertLeave: false });
    ben.app.sharing.pause('untilResumed');
    await setLost(ada, ben, true);
    await ben.sync();
    await ben.moveTo(PARK);
    ben.goOffline();
    await setLost(ada, ben, false);
    await settleAt(ben, SCHOOL);
    await settleAt(ben, PARK);

    const resumedTs = world.clock.now();
    ben.app.sharing.resume();
    await settleAt(ben, PARK);
    await ben.goOnline();
    await ada.sync();
    return { ada, ben, resumedTs };
  }

  it('sends no point from the rest of its pause', async () => {
    const { ada, ben } = await afterBensPause();

    expect(ada.trailOf(ben)).not.toContainEqual(near(SCHOOL));
  });

  it('sends no place event from the rest of its pause', async () => {
    const { ada } = await afterBensPause();

    expect(placeTitles(ada)).toEqual([]);
  });

  it('is seen again as from the end of its pause', async () => {
    const { ada, ben, resumedTs } = await afterBensPause();

    expect(ada.positionOf(ben).stillSinceTs).toBeGreaterThanOrEqual(resumedTs);
  });
});
