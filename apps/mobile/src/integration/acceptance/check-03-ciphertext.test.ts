import { describe, expect, it } from 'vitest';
import { SCHOOL } from '../family';
import { createWorld } from '../harness';

const world = createWorld();

async function rowsAfterAMove() {
  const [ada] = await world.circleOf(2);
  await ada.moveTo({ ...SCHOOL, speedMps: 33.3, battery: 7 });
  return world.pointRowsOf(ada);
}

describe("check 3: the server's row for a point is unreadable", () => {
  it('holds only ids, a timestamp and the envelope', async () => {
    const rows = await rowsAfterAMove();

    expect(Object.keys(rows.at(-1))).toEqual(['id', 'member_id', 'received_us', 'envelope']);
  });

  it('shows no coordinate in the envelope', async () => {
    const rows = await rowsAfterAMove();

    expect(rows.at(-1).envelope.toString('latin1')).not.toMatch(/"lat"|44\.27|87\.6/);
  });

  it('has the same length however fast the phone moves', async () => {
    const rows = await rowsAfterAMove();

    expect(rows.at(-1).envelope.length).toBe(rows[0].envelope.length);
  });
});
