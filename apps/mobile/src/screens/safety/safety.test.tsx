import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { alertsOn, sendSos } from '../../integration/alerts';
import { createScreenWorld, show, tap } from '../../integration/screen-harness';
import { SOS_COUNTDOWN_MS, SOS_HOLD_MS } from '../../safety/sos';

const world = createScreenWorld();

async function sosButtonOn(phone) {
  show(phone);
  await tap('Safety');
  return screen.findByLabelText('Send SOS');
}

/** Ben's phone, locked to a stranger, asking whether he is OK. */
async function lockedAtTheCrashPrompt() {
  const [ada, ben] = await world.circleOf(2);
  await ben.app.lock.setOn(true);
  ben.ports.authenticator.passes = [];
  ben.app.safety.crashPrompt.open();
  await ben.restart();
  show(ben);
  await screen.findByText('Are you OK?');
  return { ada };
}

it('offers the call button after an SOS with no network', async () => {
  const [ada] = await world.circleOf(1);
  ada.goOffline();

  fireEvent(await sosButtonOn(ada), 'pressIn');
  await screen.findByRole('timer');
  world.clock.jump(SOS_HOLD_MS);
  await screen.findByText(/Sending SOS|Your SOS is on$/);
  world.clock.jump(SOS_COUNTDOWN_MS);
  await screen.findByText("Not sent yet. We'll keep trying.");
  await tap('Call 911');

  await waitFor(() => expect(ada.ports.otherApps.opened).toEqual(['tel:911']));
});

it('takes a hold of 3 seconds', async () => {
  const [ada] = await world.circleOf(1);

  fireEvent(await sosButtonOn(ada), 'pressIn');

  expect(screen.getByRole('timer')).toHaveTextContent('3');
});

it('starts no countdown when the hold is let go early', async () => {
  const [ada] = await world.circleOf(1);
  const button = await sosButtonOn(ada);

  fireEvent(button, 'pressIn');
  fireEvent(button, 'pressOut');
  world.clock.jump(SOS_HOLD_MS);

  expect(ada.app.safety.sos.store.getState().countdown).toBeUndefined();
});

it('lets a screen reader send an SOS with no hold', async () => {
  const [ada] = await world.circleOf(1);

  fireEvent(await sosButtonOn(ada), 'accessibilityAction');
  world.clock.jump(SOS_COUNTDOWN_MS);

  await waitFor(() => expect(alertsOn(ada)).toMatchObject([{ kind: 'sos' }]));
});

it("leads a responder from the map's banner to directions", async () => {
  const [ada, ben] = await world.circleOf(2);
  await sendSos(ben);
  show(ada);

  await tap('View');
  await tap('Directions');

  await waitFor(() =>
    expect(ada.ports.otherApps.opened).toEqual([expect.stringMatching(/^geo:44/)]),
  );
});

it('names no person or place over the lock', async () => {
  const { ada } = await lockedAtTheCrashPrompt();
  await tap('Need help');
  await waitFor(() => expect(alertsOn(ada)).toHaveLength(1));

  ada.app.safety.alerts.reply(alertsOn(ada)[0], 'coming');
  await screen.findByText('Seen by 1 person. 1 is coming.');

  expect(screen.queryAllByText(/Ada|Where you are/)).toEqual([]);
});

it('lets no stranger end an alert from a locked phone', async () => {
  await lockedAtTheCrashPrompt();
  await tap('Need help');

  await tap("I'm safe");
  await tap("Yes, I'm safe");

  expect(await screen.findByText('Unlock to end your alert.')).toBeOnTheScreen();
});
