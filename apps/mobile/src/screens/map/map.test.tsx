import { MINUTE_MS } from '@homeport/shared';
import { act, screen } from '@testing-library/react-native';
import { createScreenWorld, show, tap, type } from '../../integration/screen-harness';

const world = createScreenWorld();

async function adaLookingAtBen() {
  const [ada, ben] = await world.circleOf(2);
  show(ada);
  return { ada, ben };
}

it('says how old a pin is', async () => {
  const { ben } = await adaLookingAtBen();
  ben.kill();

  act(() => world.clock.jump(2 * MINUTE_MS));

  expect(await screen.findByLabelText(/Ben on the map, 2 min ago/)).toBeOnTheScreen();
});

it('leads from a shared pin to each person on it', async () => {
  await adaLookingAtBen();

  await tap(/on the map.*on the map/);
  await screen.findByText('Who is here');
  await tap('Ben');

  expect(await screen.findByText('Help near them')).toBeOnTheScreen();
});

it('takes an open sheet out of the way of a tapped notification', async () => {
  const { ada } = await adaLookingAtBen();
  await tap('Family');

  act(() => ada.app.notices.goTo({ screen: 'Sos' }));
  await screen.findByText('Need help?');

  expect(screen.queryByText('Your circles', { includeHiddenElements: true })).toBeNull();
});

it('says when the phone is offline', async () => {
  const { ada } = await adaLookingAtBen();

  act(ada.goOffline);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

it('shows "Paused" for a member who pauses', async () => {
  const { ben } = await adaLookingAtBen();

  ben.app.sharing.pause('1h');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

it("shows a member's battery in their detail", async () => {
  await adaLookingAtBen();

  await tap('Ben');

  expect(await screen.findByLabelText('Battery 80%')).toBeOnTheScreen();
});

it('badges the pin of a phone that is marked lost', async () => {
  await adaLookingAtBen();

  await tap('Ben');
  await tap('Mark phone lost');
  await tap('Mark lost');

  expect(await screen.findByLabelText(/^Ben on the map.*phone lost/)).toBeOnTheScreen();
});

it("shows none of one circle's members in another", async () => {
  await adaLookingAtBen();

  await tap('Family');
  await tap('Create circle');
  await type('Circle name', 'Friends');
  await tap('Create');
  await screen.findByText('Only you so far');

  expect(screen.queryByText('Ben')).toBeNull();
});

it('hides the family behind the lock', async () => {
  const [ada] = await world.circleOf(2);
  await ada.app.lock.setOn(true);
  ada.ports.authenticator.passes = [];
  await ada.restart();

  show(ada);
  await screen.findByText('Homeport is locked');

  expect(screen.queryByText('Ben')).toBeNull();
});
