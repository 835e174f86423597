import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createScreenWorld, show, tap } from '../integration/screen-harness';
import { SOS_HOLD_MS } from '../safety/sos';

const world = createScreenWorld();

/** The app is not running, and hears the link before it has drawn anything. */
async function launchFromWidget(phone, link) {
  await phone.restart();
  phone.ports.lifecycle.openLink(link);
  show(phone);
}

async function lockAgainstEveryone(phone) {
  await phone.app.lock.setOn(true);
  phone.ports.authenticator.passes = [];
}

async function holdAndSendSos() {
  fireEvent(await screen.findByLabelText('Send SOS'), 'pressIn');
  world.clock.jump(SOS_HOLD_MS);
  await tap('Send now');
}

function whenAlerted(phone) {
  return waitFor(() => expect(phone.noticeTitles()).toContainEqual(expect.stringContaining('SOS')));
}

describe('an SOS started cold from the widget', () => {
  it('reaches the circle from behind the lock', async () => {
    const [ada, ben] = await world.circleOf(2);
    await lockAgainstEveryone(ada);
    await launchFromWidget(ada, 'homeport://sos');

    await holdAndSendSos();

    await whenAlerted(ben);
  });

  it('shows that it is not sent yet while there is no network', async () => {
    const [ada] = await world.circleOf(2);
    ada.goOffline();
    await launchFromWidget(ada, 'homeport://sos');

    await holdAndSendSos();

    expect(await screen.findByText(/Not sent yet/)).toBeTruthy();
  });

  it('goes out at the next launch if the app closes first', async () => {
    const [ada, ben] = await world.circleOf(2);
    ada.goOffline();
    await launchFromWidget(ada, 'homeport://sos');
    await holdAndSendSos();

    screen.unmount();
    ada.kill();
    ada.ports.network.setOnline(true);
    await ada.launch();

    await whenAlerted(ben);
  });
});

describe('the other widgets', () => {
  it('open Pick me up from a cold start', async () => {
    const [ada] = await world.circleOf(2);

    await launchFromWidget(ada, 'homeport://pick-me-up');

    expect(await screen.findByRole('heading', { name: 'Pick me up' })).toBeTruthy();
  });

  it('open Check in once a locked app is unlocked', async () => {
    const [ada] = await world.circleOf(2);
    await lockAgainstEveryone(ada);
    await launchFromWidget(ada, 'homeport://check-in');
    await screen.findByText('Homeport is locked');

    ada.ports.authenticator.passes = ['biometrics'];
    await ada.app.lock.unlock();

    expect(await screen.findByRole('heading', { name: 'Check in' })).toBeTruthy();
  });
});
