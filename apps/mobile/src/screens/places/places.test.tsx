import { MINUTE_MS } from '@homeport/shared';
import { screen } from '@testing-library/react-native';
import { HOME, SCHOOL, syncAll } from '../../integration/family';
import { addPlace } from '../../integration/place-steps';
import { createScreenWorld, show, tap, type } from '../../integration/screen-harness';
import { LATE_RECORD } from '../../places/place-records';

const world = createScreenWorld();

async function showCircleWith(...places) {
  const phones = await world.circleOf(2);
  for (const place of places) await addPlace(phones, place);
  await syncAll(...phones);
  show(phones[0]);
  return phones[0];
}

async function addHomeHere() {
  await tap('Places');
  await tap('Add home');
  await tap('Use my location');
  await screen.findByText(/move the pin/);
}

it('shows who is at a home that has just been added', async () => {
  await showCircleWith();
  await addHomeHere();

  await tap('Save');

  expect(await screen.findByText('You and Ben are here')).toBeOnTheScreen();
});

it('saves what was set in the editor', async () => {
  const ada = await showCircleWith();
  await addHomeHere();

  await tap('Larger radius');
  await type('Note', ' Feed the cat ');
  await tap('When someone leaves');
  await tap('Save');

  expect(ada.app.places.list(ada.circle.id)).toMatchObject([
    { ...HOME, name: 'Home', radiusM: 125, note: 'Feed the cat', alertLeave: false },
  ]);
});

it('asks for a pin before saving', async () => {
  await showCircleWith();
  await tap('Places');
  await tap('Add home');

  await tap('Save');

  expect(await screen.findAllByText('Search for the address, or tap the map.')).not.toEqual([]);
});

it('offers the subscription in place of a third place', async () => {
  await showCircleWith({ name: 'Home' }, { ...SCHOOL, name: 'School' });

  await tap('Places');

  expect(await screen.findByText(/The subscription makes room for 20/)).toBeOnTheScreen();
});

it('names the place in member rows', async () => {
  await showCircleWith({ name: 'Home' });

  expect(await screen.findAllByText(/^At Home since/)).toHaveLength(2);
});

it("lists a member's stop with its duration", async () => {
  await showCircleWith({ name: 'Home' });
  world.clock.jump(10 * MINUTE_MS);

  await tap('Ada (you)');

  expect(await screen.findByText(/^\d+ min$/)).toBeOnTheScreen();
});

it('shows a late alert on the map', async () => {
  const [ada, ben] = await world.circleOf(2);
  const memberId = ben.circle.myId;
  const dueTs = new Date(world.clock.now()).setSeconds(0, 0);
  const time = new Date(dueTs).toISOString().slice(11, 16);
  const arriveBy = { memberId, time, days: [0, 1, 2, 3, 4, 5, 6], timeZone: 'UTC' };
  const school = await addPlace([ada, ben], { ...SCHOOL, name: 'School', arriveBy });
  show(ada);

  const body = { kind: 'late', placeId: school.id, memberId, dueTs };
  ben.app.records.send(LATE_RECORD, { circleId: ben.circle.id, body });

  expect(await screen.findByText(/^Ben may be late for School/)).toBeOnTheScreen();
});
