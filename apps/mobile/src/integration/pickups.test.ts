import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { HOME, invite, PARK, SCHOOL, syncAll } from './family';
import { createWorld } from './harness';
import { requestOn } from './requests-on';

const world = createWorld();

/** Ben asks from school. Everyone else is at home. */
async function openPickup(size = 2) {
  const phones = await world.circleOf(size);
  const [ada, ben, cleo] = phones;
  await ben.moveTo(SCHOOL);
  const circleId = ben.circle.id;
  const id = await ben.app.requests.askForPickup(circleId);
  await syncAll(...phones);
  return { ada, ben, cleo, phones, circleId, id };
}

async function pickupByAda(size) {
  const pickup = await openPickup(size);
  pickup.ada.app.requests.acceptPickup(pickup.circleId, pickup.id);
  await syncAll(...pickup.phones);
  await pickup.ada.moveTo(HOME);
  return pickup;
}

const modesOf = (phones) => phones.map((phone) => phone.ports.locator.mode);

it('tells the rider of each state, from acceptance to arrival', async () => {
  const { ada, ben } = await pickupByAda();

  for (const spot of [PARK, SCHOOL, SCHOOL, SCHOOL, SCHOOL]) await ada.moveTo(spot);

  await expect
    .poll(ben.noticeTitles)
    .toEqual(['Ada will pick you up', 'Ada is on the way to you', 'Ada arrived for you']);
});

it('asks for a high-priority push, even with no fix', async () => {
  const [ada] = await world.circleOf(2);
  ada.goOffline();
  ada.ports.locator.reading = undefined;
  world.clock.jump(20 * MINUTE_MS);

  const id = await ada.app.requests.askForPickup(ada.circle.id);

  expect(ada.app.outbox.store.getState().items).toContainEqual(
    expect.objectContaining({ id, push: 'high' }),
  );
});

it('shows everyone the first driver in the log when two accept', async () => {
  const { ada, cleo, phones, circleId, id } = await openPickup(3);
  ada.goOffline();
  ada.app.requests.acceptPickup(circleId, id);
  cleo.app.requests.acceptPickup(circleId, id);
  await cleo.settle();

  await ada.goOnline();

  await expect
    .poll(() => phones.map((phone) => requestOn(phone, id).driverId))
    .toEqual(Array(3).fill(cleo.circle.myId));
});

it('goes live on the phones of rider and driver only', async () => {
  const { phones } = await pickupByAda(3);

  expect(modesOf(phones)).toEqual(['live', 'live', 'normal']);
});

it('stops the live uploads when the rider cancels', async () => {
  const { ben, phones, circleId, id } = await pickupByAda();

  ben.app.requests.cancel(circleId, id);

  await expect.poll(() => modesOf(phones)).toEqual(['normal', 'normal']);
});

it('stops the live uploads when it is forgotten', async () => {
  const { phones } = await pickupByAda();

  world.clock.jump(2 * HOUR_MS);

  await expect.poll(() => modesOf(phones)).toEqual(['normal', 'normal']);
});

it('tells the rider when the driver pauses sharing', async () => {
  const { ada, ben } = await pickupByAda();

  ada.app.sharing.pause('1h');

  await expect.poll(ben.trayTitles).toEqual(["Your driver can't come"]);
});

it('tells the rider when the driver leaves the circle', async () => {
  const { ada, ben, circleId } = await pickupByAda();

  await ada.app.membership.leave(circleId);

  await expect.poll(ben.trayTitles).toEqual(["Your driver can't come"]);
});

it('is never sent if it is cancelled while offline', async () => {
  const [ada, ben] = await world.circleOf(2);
  ben.goOffline();
  const id = await ben.app.requests.askForPickup(ben.circle.id);
  await ben.settle();

  ben.app.requests.cancel(ben.circle.id, id);
  await ben.goOnline();
  await ada.sync();

  expect(requestOn(ada, id)).toBeUndefined();
});

it('shows its driver to someone who joins later', async () => {
  const { ada, id } = await pickupByAda();
  const cleo = await world.phone('Cleo');

  await invite(ada, cleo);

  await expect.poll(() => requestOn(cleo, id)?.driverId).toBe(ada.circle.myId);
});
