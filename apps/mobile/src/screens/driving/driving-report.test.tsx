import { DAY_MS } from '@homeport/shared';
import { screen } from '@testing-library/react-native';
import { tripAt } from '../../driving/testing/road';
import { weekOf } from '../../driving/weekly-report';
import { syncAll } from '../../integration/family';
import { createScreenWorld, show, tap } from '../../integration/screen-harness';

const world = createScreenWorld();

async function openReport(viewer, driver) {
  show(viewer);
  viewer.app.notices.goTo({ screen: 'Member', id: driver.circle.myId });
  await tap('Driving report');
}

/** The trip is from last week, which is in the past whenever the test runs. */
async function familyWithATrip() {
  const [payer, teen] = await world.circleOf(2);
  await payer.app.subscriptions.buy(payer.circle.id, 'homeport.monthly');
  const startTs = weekOf(world.clock.now(), 1).fromTs + DAY_MS;
  teen.app.driving.trips.share(teen.circle.id, tripAt(startTs, { hardBrakes: 2 }));
  await syncAll(payer, teen);
  return { payer, teen };
}

it('leads a free circle from the report to the subscription', async () => {
  const [phone] = await world.circleOf(1);
  await openReport(phone, phone);

  await tap('See subscription');

  expect(await screen.findByRole('heading', { name: 'Subscription' })).toBeOnTheScreen();
});

it("shows the payer the figures of a member's week", async () => {
  const { payer, teen } = await familyWithATrip();
  await openReport(payer, teen);

  await tap('Earlier week');

  expect(await screen.findByLabelText('Hard brakes: 2')).toBeOnTheScreen();
});

it("tells a member who does not pay why another's report is closed", async () => {
  const { payer, teen } = await familyWithATrip();

  await openReport(teen, payer);

  expect(await screen.findByText(/shown only to its driver/)).toBeOnTheScreen();
});

it('lists a trip as a passenger once its driver has marked it', async () => {
  const { teen } = await familyWithATrip();
  await openReport(teen, teen);
  await tap('Earlier week');
  await tap(/2 hard brakes/);

  await tap('I was a passenger');
  await tap('Back');

  expect(await screen.findByText(/As a passenger/)).toBeOnTheScreen();
});
