import { screen, waitFor } from '@testing-library/react-native';
import { createScreenWorld, show, tap } from '../../integration/screen-harness';
import { paidCircleOf, storeSays } from '../../integration/shopping';

const world = createScreenWorld();

async function openSetting(phone, title) {
  show(phone);
  await tap('Settings');
  await tap(title);
}

it('subscribes to the plan that was picked', async () => {
  const [ada] = await world.circleOf(1);
  await openSetting(ada, 'Subscription');

  await tap('$39.99 a year');
  await tap('Subscribe');

  expect(await screen.findByText('Store price: $39.99 a year')).toBeOnTheScreen();
});

it('shows another member who pays, in place of an offer', async () => {
  const [, ben] = await paidCircleOf(world, 2);

  await openSetting(ben, 'Subscription');

  expect(await screen.findByText('Ada pays')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Subscribe|Getting prices)$/)).toBeNull();
});

it('leads a payer in grace to the store', async () => {
  const [ada] = await paidCircleOf(world, 1);
  await storeSays('grace', ada);
  await openSetting(ada, /^Payment needed by/);

  await tap('Manage');

  await waitFor(() => expect(ada.ports.otherApps.opened[0]).toMatch(/account\/subscriptions$/));
});

it('says so when subscriptions are unavailable', async () => {
  const [ada] = await world.circleOf(1);
  ada.ports.billing.products = [];

  await openSetting(ada, 'Subscription');

  expect(await screen.findByText(/^Subscriptions are unavailable/)).toBeOnTheScreen();
});

it('asks before Restore takes a subscription from another circle', async () => {
  const [ada] = await paidCircleOf(world, 1);
  await ada.app.membership.create('Friends');
  await openSetting(ada, 'Subscription');

  await tap('Restore purchase');
  await tap('Move it here');

  expect(await screen.findByText('You pay')).toBeOnTheScreen();
});

it('leads a free circle from the look to the subscription', async () => {
  const [ada] = await world.circleOf(1);
  await openSetting(ada, 'Color and map');

  await tap('See subscription');

  expect(await screen.findByText('$4.99 a month')).toBeOnTheScreen();
});

it('saves the look that was tried', async () => {
  const [ada] = await paidCircleOf(world, 1);
  await openSetting(ada, 'Color and map');

  await tap('Plum');
  await tap('Meadow');
  await tap('Save');

  expect(await screen.findByText('Plum, Meadow')).toBeOnTheScreen();
});
