import { describe, expect, it } from 'vitest';
import { HOME } from '../family';
import { createWorld, near } from '../harness';

const world = createWorld();

async function newCreator() {
  const ada = await world.freshPhone();
  ada.ports.locator.reading = HOME;
  ada.app.identity.setProfile({ name: 'Ada', color: 'sky' });
  await ada.app.membership.create('Family');
  await ada.app.access.askLocation('whenInUse');
  return ada;
}

describe('check 1: a fresh install creates a circle', () => {
  it('has the creator as its only member', async () => {
    const ada = await newCreator();

    expect(ada.memberNames()).toEqual(['Ada']);
  });

  it('puts the creator on the map once location is granted', async () => {
    const ada = await newCreator();

    await expect.poll(() => ada.positionOf(ada)).toEqual(near(HOME));
  });

  it('lets the creator share an invite with the family', async () => {
    const ada = await newCreator();

    await ada.app.invites.share(await ada.app.invites.create(ada.circle.id));

    expect(ada.ports.otherApps.shared).toEqual([expect.stringMatching(/\w{4}-\w{4}$/)]);
  });
});
