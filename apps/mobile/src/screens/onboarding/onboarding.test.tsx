import { act, screen, waitFor } from '@testing-library/react-native';
import { HOME } from '../../integration/family';
import { createScreenWorld, show, tap, type } from '../../integration/screen-harness';
import { RestoreScreen } from '../transfer/RestoreScreen';

const world = createScreenWorld();

async function namedPhone(name = 'Ada') {
  const phone = await world.freshPhone();
  phone.ports.locator.reading = HOME;
  show(phone);
  await tap('Get started');
  await type('Your name', name);
  await tap('Continue');
  return phone;
}

async function phoneWithNewCircle() {
  const phone = await namedPhone();
  await tap('Create circle');
  await type('Circle name', 'Family');
  await tap('Create');
  return phone;
}

async function allowEverything() {
  await tap('Allow location');
  await tap('Allow all the time');
  await tap('Allow notifications');
}

async function refuseEverything(phone) {
  phone.ports.permissions.willAllow = false;
  await tap('Allow location');
  await tap('Allow notifications');
}

it('asks for a name before going on', async () => {
  await namedPhone('   ');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('puts a new creator on the map', async () => {
  await phoneWithNewCircle();
  await allowEverything();

  expect(await screen.findByLabelText('Ada on the map, Just now')).toBeOnTheScreen();
});

it('leads a lone creator from "Invite your family" to the share sheet', async () => {
  const phone = await phoneWithNewCircle();
  await allowEverything();

  await tap('Invite your family');
  await screen.findByText(/^\w{4}-\w{4}$/);
  await tap('Share code');

  expect(phone.ports.otherApps.shared).toEqual([expect.stringMatching(/\w{4}-\w{4}$/)]);
});

it('works as view-only after location is refused', async () => {
  await refuseEverything(await phoneWithNewCircle());

  expect(await screen.findByText('View only')).toBeOnTheScreen();
});

it("links to the phone's settings after location is refused", async () => {
  const phone = await phoneWithNewCircle();
  await refuseEverything(phone);

  await tap('Open settings');

  await waitFor(() => expect(phone.ports.permissions.openedPages).toEqual(['app']));
});

it('says that an unknown code has expired', async () => {
  await namedPhone();
  await tap('Join with invite');
  await type('Invite code', 'ABCD-EFGH');
  await tap('Join');

  expect(await screen.findByText('Invite expired — ask for a new one')).toBeOnTheScreen();
});

it('lets no swipe leave a restore that is under way', async () => {
  const phone = await world.freshPhone();
  phone.ports.localNetwork.find = () => new Promise(() => undefined);
  show(phone);
  await tap('Restore from old phone');
  await type('Transfer code', 'ABCD-EFGH-ABCD-EFGH');
  await tap('Restore');

  act(() => screen.UNSAFE_getByType(RestoreScreen).props.onBack());

  expect(screen.getByText('Looking for your old phone…')).toBeOnTheScreen();
});
