import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { HOME, invite, syncAll } from './family';
import { createWorld, near } from './harness';
import { addPlace } from './place-steps';
import { requestOn } from './requests-on';

const world = createWorld({ hasSampleTown: true });

function pressCheckIn({ ports: { notifier } }) {
  const notice = notifier.shown.findLast(({ title }) => title.endsWith('to check in'));
  return notifier.press(notice, 'check-in');
}

async function benAsked() {
  const [ada, ben] = await world.circleOf(2);
  const id = ada.app.requests.ask(ada.circle.id, ben.circle.myId);
  await syncAll(ada, ben);
  return { ada, ben, id };
}

describe('checking in', () => {
  it('sends the saved place that the member is at', async () => {
    const [ada, ben] = await world.circleOf(2);
    await addPlace([ada]);

    const id = await ada.app.requests.checkIn(ada.circle.id);

    await expect.poll(() => requestOn(ben, id)?.spot.name).toBe('Home');
  });

  it('sends the address anywhere else', async () => {
    const [ada, ben] = await world.circleOf(2);

    const id = await ada.app.requests.checkIn(ada.circle.id);

    await expect.poll(() => requestOn(ben, id)?.spot.name).toBe('91 Maple Avenue');
  });

  it('is felt as a haptic', async () => {
    const [ada] = await world.circleOf(1);

    await ada.app.requests.checkIn(ada.circle.id);

    expect(ada.ports.haptics.played).toEqual(['success']);
  });

  it('does not pass off an old fix as the current place', async () => {
    const [ada] = await world.circleOf(1);
    ada.ports.locator.reading = undefined;
    world.clock.jump(20 * MINUTE_MS);

    await expect(ada.app.requests.checkIn(ada.circle.id)).rejects.toThrow("can't tell where it is");
  });
});

describe('asking for a check-in', () => {
  it("is answered by the notification's button", async () => {
    const { ada, ben, id } = await benAsked();

    await pressCheckIn(ben);

    await expect.poll(() => requestOn(ada, id).answers[ben.circle.myId]?.spot).toEqual(near(HOME));
  });

  it('notifies only the member who is asked', async () => {
    const [ada, ben, cleo] = await world.circleOf(3);

    ada.app.requests.ask(ada.circle.id, ben.circle.myId);
    await syncAll(ada, ben, cleo);

    const asks = [ben, cleo].map((phone) =>
      phone.trayTitles().filter((title) => /asked/.test(title)),
    );
    expect(asks).toEqual([['Ada asked you to check in'], []]);
  });

  it('shows who of everyone has answered so far', async () => {
    const [ada, ben, cleo] = await world.circleOf(3);
    const id = ada.app.requests.askEveryone(ada.circle.id);
    await syncAll(ada, ben, cleo);

    await cleo.app.requests.checkIn(cleo.circle.id);

    await expect.poll(() => Object.keys(requestOn(ada, id).answers)).toEqual([cleo.circle.myId]);
  });

  it('stays hidden from someone who joins later', async () => {
    const { ada, id } = await benAsked();
    const cleo = await world.phone('Cleo');

    await invite(ada, cleo);

    expect(requestOn(cleo, id)).toBeUndefined();
  });

  it('takes its notification away once it is answered in the app', async () => {
    const { ben } = await benAsked();

    await ben.app.requests.checkIn(ben.circle.id);

    await expect.poll(ben.trayTitles).toEqual([]);
  });

  it('takes its notification away once it has expired', async () => {
    const { ben } = await benAsked();

    world.clock.jump(31 * MINUTE_MS);

    await expect.poll(ben.trayTitles).toEqual([]);
  });
});

describe('a paused member', () => {
  it('sends no location when asked to check in', async () => {
    const { ada, ben, id } = await benAsked();
    ben.app.sharing.pause('1h');

    await pressCheckIn(ben);
    await syncAll(ada, ben);

    expect(requestOn(ada, id).answers).toEqual({});
  });

  it("is told why the notification's button did nothing", async () => {
    const { ben } = await benAsked();
    ben.app.sharing.pause('1h');

    await pressCheckIn(ben);

    expect(ben.ports.notifier.shown.at(-1).body).toBe('Your sharing is paused. Resume it first.');
  });

  it('keeps back a check-in that was still unsent', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.goOffline();
    const id = await ben.app.requests.checkIn(ben.circle.id);

    ben.app.sharing.pause('1h');
    await ben.settle();
    await ben.goOnline();
    await ada.sync();

    expect(requestOn(ada, id)).toBeUndefined();
  });
});
