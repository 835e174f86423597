import { describe, expect, it } from 'vitest';
import { HOME, SCHOOL } from '../family';
import { createWorld } from '../harness';
import { addPlace, placeNotices, placeTitles } from '../place-steps';

const world = createWorld();

async function benComesHome() {
  const [ada, ben, cleo] = await world.circleOf(3);
  await ben.moveTo(SCHOOL);
  await addPlace([ada, ben, cleo], { name: 'Home', radiusM: 100, note: 'Feed the cat' });
  await ben.moveTo(HOME);
  await ben.moveTo(HOME);
  return { ada, ben, cleo };
}

describe('check 5: a member enters a place', () => {
  it('notifies the other members', async () => {
    const { ada, cleo } = await benComesHome();

    await expect
      .poll(() => [ada, cleo].map(placeTitles))
      .toEqual([['Ben arrived at Home'], ['Ben arrived at Home']]);
  });

  it('shows the note on the arriving phone', async () => {
    const { ben } = await benComesHome();

    expect(placeNotices(ben)).toMatchObject([{ title: "You're at Home", body: 'Feed the cat' }]);
  });
});
