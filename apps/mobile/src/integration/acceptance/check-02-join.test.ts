import { describe, expect, it } from 'vitest';
import { HOME, invite, SCHOOL } from '../family';
import { createWorld, near } from '../harness';

const world = createWorld();

async function justJoined() {
  const [ada] = await world.circleOf(1);
  const ben = await world.phone('Ben');
  await invite(ada, ben);
  return { ada, ben };
}

describe('check 2: a second phone joins by invite', () => {
  it('shows both members on the first phone', async () => {
    const { ada } = await justJoined();

    await expect.poll(ada.memberNames).toEqual(['Ada', 'Ben']);
  });

  it('shows both members on the second phone', async () => {
    const { ben } = await justJoined();

    expect(ben.memberNames()).toEqual(['Ada', 'Ben']);
  });

  it("shows the creator's pin to the joiner at once", async () => {
    const { ada, ben } = await justJoined();

    expect(ben.positionOf(ada)).toEqual(near(HOME));
  });

  it('lets the creator see the joiner move', async () => {
    const { ada, ben } = await justJoined();

    await ben.moveTo(SCHOOL);

    await expect.poll(() => ada.positionOf(ben)).toEqual(near(SCHOOL));
  });

  it('lets the joiner see the creator move', async () => {
    const { ada, ben } = await justJoined();

    await ada.moveTo(SCHOOL);

    await expect.poll(() => ben.positionOf(ada)).toEqual(near(SCHOOL));
  });
});
