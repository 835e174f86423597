import { MINUTE_MS, moveBy, SECOND_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { HOME, PARK, syncAll } from './family';
import { createWorld, near } from './harness';

const world = createWorld();

async function startFinding(ada, ben) {
  const stop = ada.app.finding.start(ada.circle.id, ben.circle.myId);
  await syncAll(ada, ben);
  return stop;
}

async function adaFindsBen() {
  const [ada, ben] = await world.circleOf(2);
  return { ada, ben, stop: await startFinding(ada, ben) };
}

async function passMinutes(count, ...phones) {
  for (let minute = 0; minute < count; minute++) {
    world.clock.jump(MINUTE_MS);
    await syncAll(...phones);
  }
}

it('gets a fix from the other phone 5 s after the last', async () => {
  const { ada, ben } = await adaFindsBen();
  const aFewSteps = moveBy(HOME, 20, 0);

  ben.ports.locator.reading = aFewSteps;
  world.clock.jump(5 * SECOND_MS);

  await expect.poll(() => ada.positionOf(ben)).toEqual(near(aFewSteps));
});

it('tells the other member once, however long it lasts', async () => {
  const { ada, ben } = await adaFindsBen();

  await passMinutes(3, ada, ben);

  expect(ben.noticeTitles()).toEqual(['Ada is looking for you']);
});

it('keeps the other phone live for as long as it is open', async () => {
  const { ada, ben } = await adaFindsBen();

  await passMinutes(3, ada, ben);

  expect(ben.ports.locator.mode).toBe('live');
});

it.each([
  ['closes Find', ({ stop }) => stop()],
  ['leaves the app', ({ ada }) => ada.ports.lifecycle.setVisibility('background')],
])('lets the other phone rest when the finder %s', async (_, end) => {
  const search = await adaFindsBen();

  end(search);

  await expect.poll(() => search.ben.ports.locator.mode).toBe('normal');
});

it("lets the other phone rest when the finder's phone dies", async () => {
  const { ada, ben } = await adaFindsBen();

  ada.kill();
  world.clock.jump(3 * MINUTE_MS);

  await expect.poll(() => ben.ports.locator.mode).toBe('normal');
});

it('gets no location out of a paused phone', async () => {
  const [ada, ben] = await world.circleOf(2);
  ben.app.sharing.pause('1h');
  const sentKinds = [];
  ben.app.outbox.store.subscribe(({ items }) => sentKinds.push(...items.map(({ kind }) => kind)));

  await startFinding(ada, ben);
  await ben.moveTo(PARK);
  await ben.sync();

  expect(sentKinds.filter((kind) => kind !== 'pause')).toEqual([]);
});
