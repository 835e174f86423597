import { DAY_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { pickPhoto } from '../chat/photo';
import { messagesOf } from './chatting';
import { startDriving, stopDriving } from './drive';
import { invite, PARK, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';
import { addPlace, jumpTo, placeTitles, settleAt } from './place-steps';
import { paidCircleOf, storeSays } from './shopping';

const world = createWorld();
const placesOn = ({ app, circle }) => app.places.list(circle.id);

async function addPlaces(phone, count) {
  for (let made = 0; made < count; made++) await addPlace([phone], { name: `Place ${made}` });
}

describe("Ada's one purchase", () => {
  it('lets Ben look 29 days back', async () => {
    jumpTo(world.clock, '08:00');
    const [ada, ben] = await paidCircleOf(world, 2);
    await settleAt(ada, SCHOOL);
    await syncAll(ada, ben);
    const thatDayTs = world.clock.now();

    world.clock.jump(29 * DAY_MS);
    await ben.sync();

    const { stops } = ben.app.timeline.dayOf(ben.circle.id, ada.circle.myId, thatDayTs);
    expect(stops).toContainEqual(near(SCHOOL));
  });

  it('lets Ben set an arrive-by alert', async () => {
    jumpTo(world.clock, '12:00');
    const [ada, ben] = await paidCircleOf(world, 2);
    await ada.moveTo(PARK);
    const days = [0, 1, 2, 3, 4, 5, 6];
    const arriveBy = { memberId: ada.circle.myId, time: '18:00', days, timeZone: 'UTC' };
    await addPlace([ben, ada], { arriveBy });

    jumpTo(world.clock, '18:01');

    await expect.poll(() => placeTitles(ben)).toEqual(['Ada may be late for Home']);
  });

  it('lets Ben save 20 places', async () => {
    const [ada, ben] = await paidCircleOf(world, 2);

    await addPlaces(ben, 20);

    await expect.poll(() => placesOn(ada)).toHaveLength(20);
  });

  it('lets Ben fill the circle up to 12', async () => {
    const [ada, ben] = await paidCircleOf(world, 2);
    const guests = await Promise.all(Array.from({ length: 11 }, () => world.phone('Guest')));
    const thirteenth = guests.pop();

    for (const guest of guests) {
      await invite(ben, guest);
      guest.kill();
    }

    await expect(invite(ben, thirteenth)).rejects.toThrow('Circle is full');
    await expect.poll(ada.memberNames).toHaveLength(12);
  });

  it('lets Ben send a photo', async () => {
    const [ada, ben] = await paidCircleOf(world, 2);
    const photo = await pickPhoto(ben.ports.photoPicker, 'library');

    ben.app.chat.sendPhoto(ben.circle.id, photo);
    await syncAll(ada, ben);

    const { mediaRef } = messagesOf(ada).at(-1).message.content;
    const received = await ada.app.chat.media.open(ada.circle.id, mediaRef);
    expect(Buffer.compare(received, photo.bytes)).toBe(0);
  });

  it("puts Ben's trip in the driving report on both phones", async () => {
    const phones = await paidCircleOf(world, 2);
    const [, ben] = phones;
    const startTs = world.clock.now() - DAY_MS;

    await startDriving(ben);
    await stopDriving(ben);

    const tripCountOn = ({ app, circle }) =>
      app.driving.trips.between(circle.id, ben.circle.myId, startTs, world.clock.now()).length;
    await expect.poll(() => phones.map(tripCountOn)).toEqual([1, 1]);
  });

  it("lets Ben choose the circle's look", async () => {
    const [ada, ben] = await paidCircleOf(world, 2);
    const look = { color: 'forest', mapStyle: 'meadow' };

    ben.app.looks.choose(ben.circle.id, look);

    await expect.poll(() => ada.app.looks.inUse(ada.circle.id)).toEqual(look);
  });

  it('leaves the extra places behind when it expires', async () => {
    const [ada, ben] = await paidCircleOf(world, 2);
    await addPlaces(ben, 3);

    await storeSays('expired', ada, ben);

    expect(placesOn(ada)).toHaveLength(3);
  });
});
