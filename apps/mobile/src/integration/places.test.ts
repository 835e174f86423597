import { HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { HOME, invite, OFFICE, PARK, SCHOOL, syncAll } from './family';
import { createWorld, near } from './harness';
import { addPlace, placeNotices, placeTitles, settleAt } from './place-steps';

const world = createWorld();

const namesOn = (phone) => phone.app.places.list(phone.circle.id).map(({ name }) => name);
const stayOf = (viewer, other) =>
  viewer.app.visits.stayOf(viewer.circle.id, viewer.memberIdOf(other));

async function circleWithSchool(changes = {}) {
  const [ada, ben] = await world.circleOf(2);
  const school = await addPlace([ada, ben], { ...SCHOOL, name: 'School', ...changes });
  return { ada, ben, school };
}

async function commute(phone, trips) {
  for (let trip = 0; trip < trips; trip++) {
    await settleAt(phone, SCHOOL);
    await settleAt(phone, HOME);
  }
}

describe('the list of places', () => {
  it('reaches someone who joins later', async () => {
    const { ada } = await circleWithSchool();
    const cleo = await world.phone('Cleo');

    await invite(ada, cleo);

    await expect.poll(() => namesOn(cleo)).toEqual(['School']);
  });

  it('loses a removed place on every phone', async () => {
    const { ada, ben, school } = await circleWithSchool();

    ben.app.places.remove(ben.circle.id, school.id);

    await expect.poll(() => namesOn(ada)).toEqual([]);
  });

  it('takes back a place for which the server had no room', async () => {
    const { ada, ben, school } = await circleWithSchool();
    ben.goOffline();
    ben.app.places.save(ben.circle.id, { ...school, ...PARK, id: ben.app.newId(), name: 'Park' });
    await addPlace([ada]);

    await ben.goOnline();

    await expect.poll(() => namesOn(ben)).toEqual(['Home', 'School']);
  });

  it('is handed to the system as geofences', async () => {
    const { ben } = await circleWithSchool();

    expect(ben.ports.locator.regions).toEqual([near(SCHOOL)]);
  });
});

describe('a place made while a member is inside', () => {
  async function homeAroundThem() {
    const phones = await world.circleOf(2);
    await addPlace(phones, { note: 'Feed the cat' });
    await settleAt(phones[1], HOME);
    await syncAll(...phones);
    return phones;
  }

  it('shows them there', async () => {
    const [ada, ben] = await homeAroundThem();

    expect(stayOf(ada, ben).placeName).toBe('Home');
  });

  it('raises no alert', async () => {
    const phones = await homeAroundThem();

    expect(phones.flatMap(placeTitles)).toEqual([]);
  });
});

describe('place events', () => {
  it('tell of a leave', async () => {
    const [ada, ben] = await world.circleOf(2);
    await addPlace([ada, ben]);

    await settleAt(ben, OFFICE);
    await ada.sync();

    expect(placeTitles(ada)).toEqual(['Ben left Home']);
  });

  it('stay on show when their push has woken the phone', async () => {
    const { ada, ben } = await circleWithSchool();
    const { attempts } = world.relay.parts.pushSender;
    ada.ports.push.address = ada.app.newId();
    await ada.restart();
    ada.app.link.close();
    await settleAt(ben, SCHOOL);
    await expect.poll(() => attempts.map(({ token }) => token)).toContain(ada.ports.push.address);

    await ada.ports.push.collect();

    expect(ada.trayTitles()).toContain('Ben arrived at School');
  });

  it('ask a phone that has gone quiet for the second point', async () => {
    const { ada, ben } = await circleWithSchool();
    await ben.moveTo(SCHOOL);

    world.clock.jump(MINUTE_MS / 4);
    await syncAll(ada, ben);

    expect(placeTitles(ada)).toEqual(['Ben arrived at School']);
  });

  it('give one arrival in all across a restart', async () => {
    const { ada, ben } = await circleWithSchool();
    await settleAt(ben, SCHOOL);

    await ben.restart();
    await settleAt(ben, SCHOOL);
    await syncAll(ada, ben);

    expect(placeTitles(ada)).toEqual(['Ben arrived at School']);
  });

  it('leave out the alert that is switched off', async () => {
    const { ada, ben } = await circleWithSchool({ alertArrive: false });

    await commute(ben, 1);
    await syncAll(ada, ben);

    expect(placeTitles(ada)).toEqual(['Ben left School']);
  });

  it('never tell of a visit made during a pause', async () => {
    const { ada, ben } = await circleWithSchool();
    ben.app.sharing.pause('1h');
    await commute(ben, 1);

    world.clock.jump(HOUR_MS);
    await settleAt(ben, HOME);
    await syncAll(ada, ben);

    const sql = "select id from records where type = 'place_event' and circle_id = $1";
    expect(await world.relay.query(sql, [ada.circle.id])).toEqual([]);
  });
});

describe('missed place events', () => {
  it('come as one summary, each with its own time', async () => {
    const { ada, ben } = await circleWithSchool();
    ada.goOffline();
    await commute(ben, 10);
    world.clock.jump(20 * HOUR_MS);

    await ada.goOnline();

    const lines = placeNotices(ada).map(({ body }) => new Set(body.split('\n')).size);
    expect(lines).toEqual([20]);
  });

  it('come as one summary from a phone that was offline', async () => {
    const { ada, ben } = await circleWithSchool();
    ben.goOffline();
    await commute(ben, 2);
    world.clock.jump(HOUR_MS);
    await syncAll(ada);

    await ben.goOnline();
    await ada.sync();

    await expect.poll(() => placeTitles(ada)).toEqual(['4 place alerts in Family']);
  });
});
