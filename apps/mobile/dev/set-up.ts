import type { Profile } from '../src/circles/profile';
import type { Homeport } from '../src/create-app';

/** Does what onboarding does, apart from entering a circle. */
export async function setUp({ identity, access }: Homeport, profile: Profile): Promise<void> {
  identity.setProfile(profile);
  await access.askLocation('always');
  await access.askNotifications();
  access.setup.setState({ isDone: true });
}
