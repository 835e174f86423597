import { describe, expect, it } from 'vitest';
import { invite } from '../family';
import { createWorld } from '../harness';

const world = createWorld();

describe('check 4: a free circle holds six', () => {
  it('tells the seventh that the circle is full', async () => {
    const [ada] = await world.circleOf(6);

    await expect(invite(ada, await world.phone('Gus'))).rejects.toThrow(/^Circle is full$/);
  });

  it('keeps the invite good until there is room', async () => {
    const [ada] = await world.circleOf(6);
    const gus = await world.phone('Gus');
    const code = await ada.app.invites.create(ada.circle.id);
    await expect(gus.app.invites.join(code)).rejects.toThrow();

    await world.subscribe(ada);
    await gus.app.invites.join(code);

    expect(gus.memberNames()).toHaveLength(7);
  });
});
