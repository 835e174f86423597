import { HOUR_MS, moveBy, SECOND_MS } from '@homeport/shared';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { recordKind } from '../ws/record-kind';
import { HOME, OFFICE, PARK, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';

const world = createWorld();

const NUMBER = recordKind('status', z.object({ number: z.number() }));
// The server refuses a place record that names no place.
const MALFORMED = recordKind('place', z.object({}));

function numbersHeardBy({ app }) {
  const heard = [];
  app.records.on(NUMBER, ({ body }) => heard.push(body.number));
  return heard;
}

const sendNumber = ({ app, circle }, number) =>
  app.records.send(NUMBER, { circleId: circle.id, body: { number } });

async function waitAMinute(phone) {
  for (let step = 0; step < 6; step++) {
    world.clock.jump(10 * SECOND_MS);
    await phone.settle();
  }
}

describe('the outbox', () => {
  it('delivers everything once, in order, whatever befalls the phone', async () => {
    const [ada, ben] = await world.circleOf(2);
    const heard = numbersHeardBy(ada);
    const sent = [];
    const steps = {
      send: () => sendNumber(ben, sent.push(sent.length + 1)),
      offline: ben.goOffline,
      online: () => ben.ports.network.setOnline(true),
      restart: ben.restart,
      loseReply: () =>
        ben.interceptOnce('/acts', (send) => send().then(() => Promise.reject(new Error('lost')))),
      wait: ben.settle,
    };
    const script = fc.array(fc.constantFrom('send', 'send', ...Object.keys(steps)), {
      minLength: 6,
    });

    await fc.assert(
      fc.asyncProperty(script, async (names) => {
        for (const name of names) await steps[name]();
        await expect.poll(() => ben.goOnline().then(() => heard)).toEqual(sent);
      }),
      { seed: 2027, numRuns: 15, endOnFailure: true },
    );
  });

  it('delivers once after a minute of failing sends on a network that claims to be up', async () => {
    const [ada, ben] = await world.circleOf(2);
    const heard = numbersHeardBy(ada);
    const { sendRequest, openSocket } = ben.ports.network;
    ben.ports.network.sendRequest = () => Promise.reject(new Error('timed out'));
    ben.ports.network.openSocket = () => ({ send: () => undefined, close: () => undefined });
    await ben.restart();
    sendNumber(ben, 1);
    await waitAMinute(ben);

    Object.assign(ben.ports.network, { sendRequest, openSocket });
    await waitAMinute(ben);

    await expect.poll(() => heard).toEqual([1]);
  });

  it('sends what is queued behind a refused item', async () => {
    const [ada, ben] = await world.circleOf(2);
    const heard = numbersHeardBy(ada);

    ben.app.records.send(MALFORMED, { circleId: ben.circle.id, body: {} });
    sendNumber(ben, 1);

    await expect.poll(() => heard).toEqual([1]);
  });

  it('sets a refused item aside with the reason', async () => {
    const [ada] = await world.circleOf(1);

    ada.app.records.send(MALFORMED, { circleId: ada.circle.id, body: {} });
    await ada.settle();

    expect(ada.app.outbox.store.getState().items).toMatchObject([
      { refusal: { code: 'bad_request' } },
    ]);
  });

  it('sends a backlog of 480 points whole', async () => {
    const [ada, ben] = await world.circleOf(2);
    ada.goOffline();
    ben.goOffline();
    for (let step = 1; step <= 480; step++) await ben.moveTo(moveBy(HOME, step * 100, 270));

    await ben.goOnline();
    await ada.goOnline();

    const ids = (reader) => reader.trailOf(ben).map((point) => point.id);
    expect(ids(ada)).toEqual(ids(ben));
  });

  it('gets a late upload to a reader who has synced since it was taken', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.goOffline();
    await ben.moveTo(SCHOOL);
    await ben.moveTo(OFFICE);
    world.clock.jump(HOUR_MS);
    await ada.sync();
    ada.goOffline();

    await ben.goOnline();
    await ada.goOnline();

    expect(ada.trailOf(ben)).toContainEqual(near(SCHOOL));
  });

  it('holds earlier points back while sharing is paused', async () => {
    const [ada] = await world.circleOf(1);
    ada.goOffline();
    await ada.moveTo(SCHOOL);
    ada.app.sharing.pause('8h');

    await ada.goOnline();

    expect(await world.pointRowsOf(ada)).toHaveLength(1);
  });
});

describe('the upload cadence', () => {
  async function uploadsOver(minutes, readingAt) {
    const [ada] = await world.circleOf(1);
    for (let second = 10; second <= minutes * 60; second += 10) {
      world.clock.jump(10 * SECOND_MS);
      await ada.ports.locator.report(readingAt(second));
    }
    return (await world.pointRowsOf(ada)).length - 1;
  }

  it('is every 5 minutes for a still phone', async () => {
    expect(await uploadsOver(11, () => HOME)).toBe(2);
  });

  it('is every 30 seconds for a moving phone', async () => {
    expect(
      await uploadsOver(3, (second) => ({ ...moveBy(HOME, second * 5, 0), speedMps: 5 })),
    ).toBe(6);
  });
});

describe('a pin', () => {
  it('keeps moving through twelve hours of fixes with accuracy 150 to 500 m', async () => {
    const [ada, ben] = await world.circleOf(2);

    for (let hour = 1; hour <= 12; hour++) {
      const spot = moveBy(HOME, hour * 200, 0);
      world.clock.jump(HOUR_MS);
      await ben.ports.locator.report({ ...spot, accuracyM: hour % 2 ? 150 : 500 });

      await expect.poll(() => ada.positionOf(ben)).toEqual(near(spot));
    }
  });

  it('shows a good fix whose battery is -1', async () => {
    const [ada, ben] = await world.circleOf(2);

    await ben.moveTo({ ...SCHOOL, battery: -1 });

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(SCHOOL));
  });
});

describe('the link to the server', () => {
  it('resumes sharing unaided after the server has been down for an hour', async () => {
    const [ada, ben] = await world.circleOf(2);
    await world.relay.stop();
    await ben.moveTo(PARK);
    world.clock.jump(HOUR_MS);

    await world.relay.start();

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(PARK));
  });

  it('opens one socket, however often it is woken on the way back', async () => {
    const [ada] = await world.circleOf(1);
    ada.goOffline();
    await waitAMinute(ada);
    const openSocket = vi.spyOn(ada.ports.network, 'openSocket');

    await Promise.all([ada.goOnline(), ada.sync()]);
    await syncAll(ada);

    expect(openSocket).toHaveBeenCalledOnce();
  });

  it('registers again when the server no longer knows its token', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.goOffline();
    await world.relay.query('update devices set token_hash = id where id = $1', [
      ben.app.keyring.device().deviceId,
    ]);
    await ben.moveTo(PARK);

    await ben.goOnline();

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(PARK));
  });

  it('starts tracking again after a reboot', async () => {
    const [ada] = await world.circleOf(1);
    ada.kill();
    ada.ports.locator.mode = 'off';
    ada.ports.lifecycle.setVisibility('background');

    await ada.launch();

    expect(ada.ports.locator.mode).toBe('normal');
  });
});
