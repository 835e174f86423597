import { MINUTE_MS, moveBy, SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { recordKind } from '../ws/record-kind';
import { alarmsOn, alertsOn, sendSos } from './alerts';
import { HOME, invite, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';

const world = createWorld();

describe('sending an SOS', () => {
  it('starts with a countdown of 5 seconds', async () => {
    const [ada] = await world.circleOf(1);
    const startTs = world.clock.now();

    ada.app.safety.sos.startCountdown();

    const { dueTs } = ada.app.safety.sos.store.getState().countdown;
    expect(Math.floor((dueTs - startTs) / SECOND_MS)).toBe(5);
  });

  it('sends nothing if the countdown is cancelled', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.safety.sos.startCountdown();

    ben.app.safety.sos.cancel();
    world.clock.jump(MINUTE_MS);
    await ben.sync();
    await ada.sync();

    expect(alertsOn(ada)).toEqual([]);
  });

  it('is saved first when the app is closed during the countdown', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.safety.sos.startCountdown();

    ben.ports.lifecycle.setVisibility('background');
    await ben.restart();
    await ada.sync();

    expect(alarmsOn(ada)).toEqual(['Ben sent an SOS']);
  });

  it('goes to every circle of the phone', async () => {
    const [ada, ben] = await world.circleOf(2);
    const dara = await world.phone('Dara');
    await ben.app.membership.create('Friends');
    await invite(ben, dara);
    await syncAll(ada, ben, dara);

    await sendSos(ben);

    await expect.poll(() => [ada, dara].flatMap(alarmsOn)).toHaveLength(2);
  });

  it('carries a 20-minute-old position with its age when the GPS has no signal', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.ports.locator.reading = undefined;
    const { ts } = ben.app.tracker.lastFix();
    world.clock.jump(20 * MINUTE_MS);

    await sendSos(ben);

    await expect.poll(() => alertsOn(ada)[0]?.location).toMatchObject({ ...HOME, ts });
  });

  it('does not wait for a GPS that never answers', async () => {
    const [ada] = await world.circleOf(1);
    const ben = await world.phone('Ben');
    ben.ports.locator.currentFix = () => new Promise(() => {});
    await invite(ada, ben);

    ben.app.safety.sos.startCountdown();
    ben.app.safety.sos.sendNow();

    await expect.poll(() => alertsOn(ada)).toMatchObject([{ kind: 'sos', location: null }]);
  });

  it('uploads every 5 s', async () => {
    const [ada, ben] = await world.circleOf(2);
    await sendSos(ben);

    world.clock.jump(5 * SECOND_MS);
    const dueTs = world.clock.now() - SECOND_MS;

    await expect.poll(() => ada.positionOf(ben).ts).toBeGreaterThan(dueTs);
  });

  it('blocks pause, also after a restart', async () => {
    const [ada] = await world.circleOf(1);
    await sendSos(ada);

    await ada.restart();

    expect(() => ada.app.sharing.pause('1h')).toThrow('while your alert is active');
  });

  it('ends a running pause', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.sharing.pause('untilResumed');
    await ben.moveTo(SCHOOL);

    await sendSos(ben);

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(SCHOOL));
  });

  it('withholds a position from earlier in a pause', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.app.sharing.pause('untilResumed');
    await ben.moveTo(SCHOOL);
    ben.ports.locator.reading = undefined;
    world.clock.jump(3 * MINUTE_MS);

    await sendSos(ben);

    await expect.poll(() => alertsOn(ada)).toMatchObject([{ location: null }]);
  });

  it("lets the GPS rest after I'm safe", async () => {
    const [ada] = await world.circleOf(1);
    await sendSos(ada);

    ada.app.safety.alerts.markSafe();

    await expect.poll(() => ada.ports.locator.mode).toBe('normal');
  });
});

describe('an SOS in the outbox', () => {
  async function offlineWithPoints(count) {
    const [ada, ben] = await world.circleOf(2);
    ada.goOffline();
    ben.goOffline();
    for (let step = 1; step <= count; step++) await ben.moveTo(moveBy(HOME, step * 100, 270));
    await sendSos(ben);
    return { ada, ben };
  }

  it('is not held up by a refused alert before it', async () => {
    const [ada, ben] = await world.circleOf(2);
    ben.goOffline();
    const unreadable = { circleId: ben.circle.id, id: 'not an id', body: {} };
    ben.app.records.send(recordKind('alert', z.object({})), unreadable);
    await sendSos(ben);

    await ben.goOnline();

    await expect.poll(() => alarmsOn(ada)).toEqual(['Ben sent an SOS']);
  });

  it('goes ahead of 480 queued points, with the current position', async () => {
    const { ben } = await offlineWithPoints(480);
    const sent = [];
    ben.app.events.on('sent', (item) => sent.push(item));

    await ben.goOnline();

    const first = sent.find((item) => item.kind === 'points' || item.type === 'alert');
    expect(first.body).toMatchObject({ kind: 'sos', location: near(ben.ports.locator.reading) });
  });

  it('arrives once, with its three points, after the app is killed offline', async () => {
    const { ada, ben } = await offlineWithPoints(3);
    ben.ports.locator.reading = undefined;
    const idsOn = (reader) => reader.trailOf(ben).map((point) => point.id);

    await ben.restart();
    await ben.goOnline();
    await ada.goOnline();

    expect([alarmsOn(ada), idsOn(ada)]).toEqual([['Ben sent an SOS'], idsOn(ben)]);
  });
});
