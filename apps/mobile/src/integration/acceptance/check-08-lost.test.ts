import { MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { createWorld } from '../harness';

const world = createWorld();

async function lostPhone() {
  const [ada, ben] = await world.circleOf(2);
  await ada.app.membership.setLost(ada.circle.id, ben.circle.myId, true);
  await ben.sync();
  return ben;
}

describe('check 8: a phone is marked lost', () => {
  it('cannot pause', async () => {
    const ben = await lostPhone();

    expect(() => ben.app.sharing.pause('1h')).toThrow('marked lost');
  });

  it('uploads every 2 minutes', async () => {
    const ben = await lostPhone();
    const before = (await world.pointRowsOf(ben)).length;

    const uploadsByMinute = [];
    for (let minute = 1; minute <= 4; minute++) {
      world.clock.jump(MINUTE_MS);
      await ben.sync();
      uploadsByMinute.push((await world.pointRowsOf(ben)).length - before);
    }

    expect(uploadsByMinute).toEqual([0, 1, 1, 2]);
  });
});
