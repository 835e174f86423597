import { inTown } from '@homeport/api/dev/sample-town';
import { screen, waitFor } from '@testing-library/react-native';
import { syncAll } from '../../integration/family';
import { createScreenWorld, show, tap } from '../../integration/screen-harness';

const world = createScreenWorld();

async function openHelp(phone, name, row = 'Help near them') {
  show(phone);
  await tap(name);
  await tap(row);
}

describe('Help near them', () => {
  it('puts the emergency room above a nearer hospital that has none', async () => {
    const [ada] = await world.circleOf(2);

    await openHelp(ada, 'Ben');

    const [first] = await screen.findAllByText(/General Hospital|Rehabilitation Center/);
    expect(first).toHaveTextContent('Port Alder General Hospital');
  });

  it('calls a place whose number is known', async () => {
    const [ada] = await world.circleOf(2);
    await openHelp(ada, 'Ben');
    await tap('Police');
    await screen.findByText('Port Alder Police Department');

    await tap('Call');

    await waitFor(() => expect(ada.ports.otherApps.opened).toEqual(['tel:+19205550140']));
  });

  it('offers the maps app where there is no data', async () => {
    const [ada, ben] = await world.circleOf(2);
    await ben.moveTo(inTown(-12_000, 0));
    await syncAll(ada, ben);
    await openHelp(ada, 'Ben');
    await screen.findByText('No data for this area');

    await tap('Search in maps app');

    await waitFor(() => expect(ada.ports.otherApps.opened[0]).toContain('q=Hospital'));
  });

  it('loads on a second try after being offline', async () => {
    const [ada] = await world.circleOf(2);
    ada.goOffline();
    await openHelp(ada, 'Ben');
    await screen.findByText("Couldn't load hospitals");
    await ada.goOnline();

    await tap('Try again');

    expect(await screen.findByText('Port Alder General Hospital')).toBeOnTheScreen();
  });

  it('works for a paused phone when its owner asks', async () => {
    const [ada] = await world.circleOf(1);
    await ada.app.sharing.pause('1h');
    await openHelp(ada, 'Safety', 'Help near you');

    await tap('Use my location');

    expect(await screen.findByText('Port Alder General Hospital')).toBeOnTheScreen();
  });
});
