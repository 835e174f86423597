import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { SCHOOL, syncAll } from './family';
import { createWorld } from './harness';

const BLANK = { circleName: '', members: [] };

const world = createWorld();
const widgetOf = (phone) => phone.ports.widgets.snapshot;
const firstMemberOn = (phone) => widgetOf(phone).members[0];

async function withBensPhoneLost() {
  const [ada, ben] = await world.circleOf(2);
  await ada.app.membership.setLost(ada.circle.id, ada.memberIdOf(ben), true);
  await syncAll(ada, ben);
  return { ada, ben };
}

describe('the circle widget', () => {
  it('gets the names, colours and times of the others, with nothing else', async () => {
    const [ada] = await world.circleOf(2);

    const seen = { ts: expect.any(Number), staleTs: expect.any(Number) };
    await expect
      .poll(() => widgetOf(ada))
      .toEqual({
        circleName: 'Family',
        members: [{ name: 'Ben', initial: 'B', color: '#F5C242', seen }],
      });
  });

  it('hears of a new point while the app is in the background', async () => {
    const [ada, ben] = await world.circleOf(2);
    ada.ports.lifecycle.setVisibility('background');

    await ben.moveTo(SCHOOL);

    const arrivedTs = ben.app.tracker.lastFix().ts;
    await expect.poll(() => firstMemberOn(ada).seen.ts).toBeGreaterThan(arrivedTs - 2 * MINUTE_MS);
  });

  it('shows no time for a member who pauses', async () => {
    const [ada, ben] = await world.circleOf(2);

    ben.app.sharing.pause('1h');

    await expect
      .poll(() => firstMemberOn(ada))
      .toEqual({ name: 'Ben', initial: 'B', color: '#F5C242', note: 'Paused' });
  });

  it("says that another member's phone is lost", async () => {
    const { ada } = await withBensPhoneLost();

    await expect.poll(() => firstMemberOn(ada).note).toBe('Phone lost');
  });

  it('is blank on a lost phone', async () => {
    const { ben } = await withBensPhoneLost();

    await expect.poll(() => widgetOf(ben)).toEqual(BLANK);
  });

  it('is blank after leaving the circle', async () => {
    const [, ben] = await world.circleOf(2);

    await ben.app.membership.leave(ben.circle.id);

    await expect.poll(() => widgetOf(ben)).toEqual(BLANK);
  });

  it('follows the selected circle', async () => {
    const [ada] = await world.circleOf(1);
    const familyId = ada.circle.id;
    await ada.app.membership.create('Cousins');

    ada.app.circles.select(familyId);

    expect(widgetOf(ada).circleName).toBe('Family');
  });
});

describe('a link', () => {
  it.each(['sos', 'check-in', 'pick-me-up'])('to %s sends nothing by itself', async (name) => {
    const [ada, ben] = await world.circleOf(2);
    const before = ben.noticeTitles();

    ada.ports.lifecycle.openLink(`homeport://${name}`);
    world.clock.jump(MINUTE_MS);
    await ada.sync();
    await ben.sync();

    expect(ben.noticeTitles()).toEqual(before);
  });

  it('is dropped by a phone that is in no circle', async () => {
    const phone = await world.freshPhone();

    phone.ports.lifecycle.openLink('homeport://sos');

    expect(phone.app.notices.pending.getState().destination).toBeUndefined();
  });
});

describe("Android's foreground service", () => {
  it('runs while the phone is in a circle', async () => {
    const [ada] = await world.circleOf(1);

    expect(ada.ports.lifecycle.isKeptRunning()).toBe(true);
  });

  it('stops when the phone leaves its last circle', async () => {
    const [ada] = await world.circleOf(1);

    await ada.app.membership.leave(ada.circle.id);

    await expect.poll(() => ada.ports.lifecycle.isKeptRunning()).toBe(false);
  });
});
