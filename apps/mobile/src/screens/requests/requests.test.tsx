import { moveBy } from '@homeport/shared';
import { screen } from '@testing-library/react-native';
import { HOME, syncAll } from '../../integration/family';
import { createScreenWorld, show, tap, type } from '../../integration/screen-harness';

const world = createScreenWorld();

async function findBen(metresEast) {
  const [ada, ben] = await world.circleOf(2);
  await ben.moveTo(moveBy(HOME, metresEast, 90));
  show(ada);
  await tap('Ben');
  await tap('Find');
  return ada;
}

it('checks in with one tap on the map', async () => {
  const [ada] = await world.circleOf(2);
  show(ada);

  await tap('Check in');

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
});

it.each(['CheckIn', 'PickMeUp'])('sends nothing when a link opens %s', async (name) => {
  const [ada] = await world.circleOf(1);
  show(ada);

  ada.app.notices.goTo({ screen: name });
  await screen.findByText('Where you are now');
  await ada.sync();

  expect(ada.app.requests.storeOf(ada.circle.id).getState().requests).toEqual([]);
});

it("leads from a pickup's card to an ETA for its driver", async () => {
  const [ada, ben] = await world.circleOf(2);
  await ben.app.requests.askForPickup(ben.circle.id);
  await syncAll(ada, ben);
  show(ada);

  await tap('Ben asked for a pickup');
  await tap("I'll go");

  expect(await screen.findByText('About 1 min away')).toBeOnTheScreen();
});

it('starts a walk to an address found by search', async () => {
  const [ada] = await world.circleOf(2);
  show(ada);

  await tap('Requests');
  await tap('Walk with me');
  await type('Search for an address', '12 mill');
  await tap('12 Mill Lane');
  await tap('Start');

  expect(await screen.findByText('Destination: 12 Mill Lane')).toBeOnTheScreen();
});

it('turns Find with the phone', async () => {
  const ada = await findBen(200);
  await screen.findByText('To your right');

  ada.ports.compass.turnTo(90);

  expect(await screen.findByText('Ahead')).toBeOnTheScreen();
});

it('sends Find to the map beyond 1 km', async () => {
  await findBen(1100);

  expect(await screen.findByText('Too far — use the map')).toBeOnTheScreen();
});
