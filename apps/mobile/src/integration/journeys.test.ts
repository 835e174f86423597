import { HOUR_MS, MINUTE_MS, moveBy, SECOND_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { ALERT_RECORD } from '../safety/alert-record';
import { feedOf } from './chatting';
import { HOME, invite, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';
import { requestOn } from './requests-on';

const world = createWorld();
const DOWN_THE_ROAD = moveBy(HOME, 120, 45);

async function benHeadsToSchool(kind) {
  const [ada, ben] = await world.circleOf(2);
  const circleId = ben.circle.id;
  const alerts = new Map();
  ada.app.records.on(ALERT_RECORD, (alert) => alerts.set(alert.id, alert.body));
  const id = ben.app.requests.headTo(circleId, kind, { ...SCHOOL, name: 'School' });
  await syncAll(ada, ben);
  return { ada, ben, circleId, id, alertsOnAda: () => [...alerts.values()] };
}

function standingHolds(circleId) {
  return world.relay.query('select * from holds where circle_id = $1 and not is_cancelled', [
    circleId,
  ]);
}

describe('On my way', () => {
  it('is announced from setting off to Arrived', async () => {
    const { ada, ben, circleId, id } = await benHeadsToSchool('onmyway');

    ben.app.requests.arrive(circleId, id);

    await expect
      .poll(() => ada.noticeTitles().slice(-2))
      .toEqual(['Ben is on the way', 'Ben arrived']);
  });

  it("gives the others an ETA from the traveller's speed", async () => {
    const { ada, ben, id } = await benHeadsToSchool('onmyway');

    await ben.moveTo({ ...moveBy(SCHOOL, 1200, 0), speedMps: 4 });

    await expect.poll(() => ada.app.requests.etasOf(ada.circle.id).getState()[id].minutes).toBe(5);
  });

  it('uploads a fix 5 s after the last, also after a restart', async () => {
    const { ada, ben } = await benHeadsToSchool('onmyway');
    await ben.restart();
    const aFewSteps = moveBy(HOME, 20, 0);

    ben.ports.locator.reading = aFewSteps;
    world.clock.jump(5 * SECOND_MS);

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(aFewSteps));
  });

  it('ends when the traveller pauses sharing', async () => {
    const { ada, ben, id } = await benHeadsToSchool('onmyway');

    ben.app.sharing.pause('1h');

    await expect.poll(() => requestOn(ada, id).state).toBe('cancelled');
  });

  it('that was cut short by leaving stays out of the chat of someone who joins later', async () => {
    const { ada, ben, circleId } = await benHeadsToSchool('onmyway');
    const cleo = await world.phone('Cleo');
    await ben.app.membership.leave(circleId);

    await invite(ada, cleo);

    expect(feedOf(cleo, 'request')).toEqual([]);
  });

  it('is forgotten once fifty newer requests have begun', async () => {
    const [ada] = await world.circleOf(2);
    const id = ada.app.requests.headTo(ada.circle.id, 'onmyway', SCHOOL);
    ada.app.requests.arrive(ada.circle.id, id);

    for (let count = 0; count < 50; count++) await ada.app.requests.checkIn(ada.circle.id);
    await ada.sync();

    expect(requestOn(ada, id)).toBeUndefined();
  });
});

describe('Walk with me', () => {
  it('ends by itself after a minute at the destination', async () => {
    const { ada, ben, id } = await benHeadsToSchool('walk');

    for (const spot of [DOWN_THE_ROAD, SCHOOL, SCHOOL, SCHOOL, SCHOOL]) await ben.moveTo(spot);

    await expect.poll(() => requestOn(ada, id).state).toBe('arrived');
  });

  it('alerts the circle with the last position after 5 silent minutes', async () => {
    const { ben, alertsOnAda } = await benHeadsToSchool('walk');
    await ben.moveTo(DOWN_THE_ROAD);

    ben.kill();
    world.clock.jump(5.5 * MINUTE_MS);

    await expect
      .poll(alertsOnAda)
      .toMatchObject([{ kind: 'walk_silent', location: near(DOWN_THE_ROAD) }]);
  });

  it('raises no alert while the phone keeps in touch', async () => {
    const { ada, ben, alertsOnAda } = await benHeadsToSchool('walk');

    for (let leg = 0; leg < 3; leg++) {
      world.clock.jump(3 * MINUTE_MS);
      await syncAll(ada, ben);
    }

    expect(alertsOnAda()).toEqual([]);
  });

  it('alerts again if the phone comes back and falls silent once more', async () => {
    const { ben, alertsOnAda } = await benHeadsToSchool('walk');
    ben.goOffline();
    world.clock.jump(6 * MINUTE_MS);
    await expect.poll(alertsOnAda).toHaveLength(1);
    await ben.goOnline();

    ben.kill();
    world.clock.jump(6 * MINUTE_MS);

    await expect.poll(alertsOnAda).toHaveLength(2);
  });

  it.each(['arrive', 'cancel'])('leaves no alert with the server after %s', async (ending) => {
    const { ben, circleId, id } = await benHeadsToSchool('walk');
    expect(await standingHolds(circleId)).toHaveLength(1);

    ben.app.requests[ending](circleId, id);

    await expect.poll(() => standingHolds(circleId)).toEqual([]);
  });

  it('is not reported as timed out by a phone that slept through the arrival', async () => {
    const { ada, ben, circleId, id } = await benHeadsToSchool('walk');
    ada.kill();
    ben.app.requests.arrive(circleId, id);
    await ben.settle();

    world.clock.jump(3 * HOUR_MS);
    await ada.launch();

    expect(ada.noticeTitles()).not.toContain("Ben's walk timed out");
  });

  it('is refused when there is no one to follow it', async () => {
    const [ada] = await world.circleOf(1);

    expect(() => ada.app.requests.headTo(ada.circle.id, 'walk', SCHOOL)).toThrow('No one else');
  });

  it("tells the circle when it times out, though the walker's phone is dead", async () => {
    const { ada, ben } = await benHeadsToSchool('walk');
    ben.kill();

    world.clock.jump(2 * HOUR_MS + MINUTE_MS);

    await expect.poll(ada.trayTitles).toContain("Ben's walk timed out");
  });
});
