import { DAY_MS, HOUR_MS, MAX_POINTS_PER_BATCH } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { newCircle, sealed } from '../testing/client';
import { createTestRelay, subscribe } from '../testing/test-relay';

const relay = createTestRelay();

async function circleWithAPoint({ paidForDays } = {}) {
  const { circleId, clients } = await newCircle(relay.url, 1);
  const [{ post, memberId }] = clients;
  if (paidForDays) await subscribe(relay, { circleId, clients }, paidForDays);
  const circle = {
    memberId,
    putPoints: (length) =>
      post('/v1/acts', {
        type: 'location.put',
        circleId,
        points: Array.from({ length }, () => sealed()),
      }),
    putRecord: (type) =>
      post('/v1/acts', { type: 'record.put', circleId, record: { ...sealed(), type } }),
    points: () => relay.query('select id from points where member_id = $1', [memberId]),
    records: () =>
      relay.query('select type from records where circle_id = $1 order by ts', [circleId]),
  };
  await circle.putPoints(1);
  return circle;
}

const deletions = () => relay.logLines.filter((line) => line.includes('history deleted')).length;

async function deleteAfter(ms) {
  await relay.stop();
  const before = deletions();
  relay.clock.jump(ms);
  await relay.start();
  await expect.poll(deletions).toBeGreaterThan(before);
}

describe('daily deletion', () => {
  it("keeps a free circle's points for a day", async () => {
    const circle = await circleWithAPoint();

    await deleteAfter(23 * HOUR_MS);

    expect(await circle.points()).toHaveLength(1);
  });

  it('runs again each day', async () => {
    const circle = await circleWithAPoint();
    await deleteAfter(HOUR_MS);

    relay.clock.jump(DAY_MS);

    await expect.poll(circle.points).toEqual([]);
  });

  it('goes on past one batch', async () => {
    const circle = await circleWithAPoint();
    for (let count = 0; count < 5; count++) await circle.putPoints(MAX_POINTS_PER_BATCH);

    await deleteAfter(25 * HOUR_MS);

    expect(await circle.points()).toEqual([]);
  });

  it.each([
    ['keeps paid points for 30 days', { paidForDays: 365, days: 29, left: 1 }],
    ['deletes paid points after 30 days', { paidForDays: 365, days: 31, left: 0 }],
    ['waits a week for a late renewal', { paidForDays: 2, days: 8, left: 1 }],
    ['deletes paid points once that week is over', { paidForDays: 2, days: 10, left: 0 }],
  ])('%s', async (_title, { paidForDays, days, left }) => {
    const circle = await circleWithAPoint({ paidForDays });

    await deleteAfter(days * DAY_MS);

    expect(await circle.points()).toHaveLength(left);
  });

  it('deletes only the records that are history', async () => {
    const circle = await circleWithAPoint();
    for (const type of ['trip', 'message', 'place_event']) await circle.putRecord(type);

    await deleteAfter(25 * HOUR_MS);

    expect(await circle.records()).toEqual([{ type: 'card' }, { type: 'message' }]);
  });

  it("keeps a paid circle's trips", async () => {
    const circle = await circleWithAPoint({ paidForDays: 365 });
    await circle.putRecord('trip');

    await deleteAfter(29 * DAY_MS);

    expect(await circle.records()).toContainEqual({ type: 'trip' });
  });

  it('deletes points that have no member, however new', async () => {
    const circle = await circleWithAPoint();
    await relay.query('delete from members where id = $1', [circle.memberId]);

    await deleteAfter(HOUR_MS);

    expect(await circle.points()).toEqual([]);
  });
});
