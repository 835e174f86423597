import { DAY_MS, MINUTE_MS } from '@homeport/shared';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { seatOf } from '../circles/circle';
import { HOME, syncAll } from './family';
import { createWorld } from './harness';

const world = createWorld();

async function openInvite() {
  const [ada] = await world.circleOf(1);
  return { ada, ben: await world.phone('Ben'), code: await ada.app.invites.create(ada.circle.id) };
}

describe('an invite', () => {
  it('works when the whole shared message is pasted', async () => {
    const { ada, ben, code } = await openInvite();
    await ada.app.invites.share(code);

    expect(await ben.app.invites.join(ada.ports.otherApps.shared[0])).toBe(ada.circle.id);
  });

  it('works on the next calendar day', async () => {
    const { ada, ben, code } = await openInvite();

    world.clock.jump(DAY_MS - 10 * MINUTE_MS);

    expect(await ben.app.invites.join(code)).toBe(ada.circle.id);
  });

  it('can be tried again after the reply to joining is lost', async () => {
    const { ben, code } = await openInvite();
    ben.interceptOnce('/join', (send) => send().then(() => Promise.reject(new Error('lost'))));
    await expect(ben.app.invites.join(code)).rejects.toThrow('offline');

    await ben.app.invites.join(code);

    expect(ben.memberNames()).toEqual(['Ada', 'Ben']);
  });

  it('never sends its code to the server', async () => {
    const { ada, ben, code } = await openInvite();

    await ben.app.invites.join(code);

    const requests = [ada, ben].flatMap((phone) => phone.ports.network.requests);
    expect(requests.map(({ url, data }) => url + data).join()).not.toContain(code);
  });
});

describe('a circle', () => {
  it('leaves no seat behind when it is created again after a lost reply', async () => {
    const ada = await world.phone('Ada');
    ada.interceptOnce('/circles', (send) => send().then(() => Promise.reject(new Error('lost'))));
    await Promise.allSettled([ada.app.membership.create('Family')]);

    await ada.app.membership.create('Family');

    const { deviceId } = ada.app.keyring.device();
    const seats = await world.relay.query('select id from members where device_id = $1', [
      deviceId,
    ]);
    expect(seats).toEqual([{ id: ada.circle.myId }]);
  });

  it('shows its new name to everyone', async () => {
    const [ada, ben] = await world.circleOf(2);

    ben.app.membership.rename(ben.circle.id, ' The Okafors ');

    await expect.poll(() => ada.circle.name).toBe('The Okafors');
  });

  it('gets a profile change that was made offline', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.goOffline();
    ben.app.identity.setProfile({ name: '  🦊 بنيامين ', color: 'mint' });

    await ben.goOnline();

    await expect.poll(ada.memberNames).toEqual(['Ada', '🦊 بنيامين']);
  });

  it('passes to the earliest joiner when its creator leaves', async () => {
    const [ada, ben] = await world.circleOf(3);

    await ada.app.membership.leave(ada.circle.id);

    await expect.poll(() => seatOf(ben.circle, ben.circle.myId).role).toBe('creator');
  });

  it('is deleted by the last to leave', async () => {
    const [ada] = await world.circleOf(1);
    const { id } = ada.circle;

    await ada.app.membership.leave(id);

    expect(await world.relay.query('select 1 from records where circle_id = $1', [id])).toEqual([]);
  });

  it('is kept when leaving fails offline', async () => {
    const [ada] = await world.circleOf(1);
    ada.goOffline();

    await expect(ada.app.membership.leave(ada.circle.id)).rejects.toThrow("You're offline");

    expect(ada.memberNames()).toEqual(['Ada']);
  });

  it('is kept when a Wi-Fi login page answers the request to leave', async () => {
    const [ada] = await world.circleOf(1);
    ada.interceptOnce('/leave', async () => ({ status: 200, data: '<html>Sign in</html>' }));

    await expect(ada.app.membership.leave(ada.circle.id)).rejects.toThrow("You're offline");
  });

  it("erases the phone's data when it is the last one left", async () => {
    const [ada] = await world.circleOf(1);

    await ada.app.membership.leave(ada.circle.id);
    await ada.settle();

    const { keys, get } = ada.ports.storage;
    expect(keys().map(get).join()).not.toMatch(/Ada|Family|"lat"/);
  });
});

describe('why a phone may go quiet', () => {
  async function batteryNoticesAfter(levels) {
    const [ada, ben] = await world.circleOf(2);
    for (const battery of levels) await ben.moveTo({ ...HOME, battery });
    await ada.sync();
    return ada.noticeTitles().filter((title) => title.includes('battery'));
  }

  it('is told once when a battery falls under 10%', async () => {
    expect(await batteryNoticesAfter([10, 9, 11, 8])).toEqual(["Ben's battery is at 9%"]);
  });

  it('is not an unknown battery', async () => {
    expect(await batteryNoticesAfter([-1])).toEqual([]);
  });

  it('is told when location is turned off', async () => {
    const [ada, ben] = await world.circleOf(2);

    ben.ports.permissions.grants.isLocationOn = false;
    await ben.sync();

    await expect
      .poll(() => ada.app.statuses.storeOf(ada.circle.id).getState()[ben.circle.myId])
      .toBe('off');
  });
});

describe('a birthday', () => {
  const NINE_TS = Date.parse('2027-05-14T09:00Z');
  const remindersOn = (phone) => [...phone.ports.notifier.scheduled.values()];

  async function adaKnowsBens() {
    const [ada, ben] = await world.circleOf(2);
    ben.app.identity.setProfile({ name: 'Ben', color: 'mint', birthday: { month: 5, day: 14 } });
    await syncAll(ada, ben);
    return ada;
  }

  afterEach(() => vi.unstubAllEnvs());

  it('reminds the other members at 09:00 on the day', async () => {
    expect(remindersOn(await adaKnowsBens())).toMatchObject([
      { notice: { title: "It's Ben's birthday" }, ts: NINE_TS },
    ]);
  });

  it('keeps to 09:00 on a phone that changes time zone', async () => {
    const ada = await adaKnowsBens();

    vi.stubEnv('TZ', 'Asia/Tokyo');
    await ada.sync();

    expect(remindersOn(ada)).toMatchObject([{ ts: Date.parse('2027-05-14T09:00+09:00') }]);
  });

  it('is not put off for a year by a restart while the system is late with it', async () => {
    const ada = await adaKnowsBens();

    ada.ports.clock = { ...world.clock, now: () => NINE_TS + 10 * MINUTE_MS };
    await ada.restart();

    expect(remindersOn(ada)).toMatchObject([{ ts: NINE_TS }]);
  });
});
