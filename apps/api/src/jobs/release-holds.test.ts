import { randomUUID } from 'node:crypto';
import { DAY_MS, END_OF_TIME, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { subscriptions } from '../db/schema/subscriptions';
import { newCircle, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();

/** Ada and Ben, with the acts that concern one alert. */
async function circleWithAnAlert() {
  const { circleId, clients } = await newCircle(relay.url, 2);
  const alert = sealed();
  const act = (client, body) => client.post('/v1/acts', { circleId, delayMs: MINUTE_MS, ...body });
  const rows = (sql) => relay.query(`${sql} circle_id = $1`, [circleId]);
  return {
    circleId,
    alert,
    ada: clients[0],
    ben: clients[1],
    act,
    hold: (client, more) => act(client, { type: 'hold.put', alert, ...more }),
    cancel: (client, more) => act(client, { type: 'hold.cancel', alertId: alert.id, ...more }),

    async alertsAfter(ms) {
      relay.clock.jump(ms);
      const due = `select id from holds where due_ts <= ${relay.clock.now()} and`;
      await expect.poll(() => rows(due)).toEqual([]);
      return rows("select * from records where type = 'alert' and");
    },
  };
}

describe('a held alert', () => {
  it('waits until it is due', async () => {
    const { ada, hold, alertsAfter } = await circleWithAnAlert();
    await hold(ada);

    expect(await alertsAfter(MINUTE_MS / 2)).toEqual([]);
  });

  it('goes out as an open alert from its sender', async () => {
    const { ada, alert, hold, alertsAfter } = await circleWithAnAlert();
    await hold(ada);

    expect(await alertsAfter(MINUTE_MS)).toMatchObject([
      { id: alert.id, sender_id: ada.memberId, is_standing: true },
    ]);
  });

  it('is put off by a renewal', async () => {
    const { ada, hold, alertsAfter } = await circleWithAnAlert();
    await hold(ada);

    await hold(ada, { delayMs: DAY_MS });

    expect(await alertsAfter(MINUTE_MS)).toEqual([]);
  });

  it('does not go out again after the phone has sent it', async () => {
    const { ada, alert, act, hold, alertsAfter } = await circleWithAnAlert();
    await hold(ada);

    await act(ada, { type: 'record.put', record: { ...alert, type: 'alert' } });

    expect(await alertsAfter(MINUTE_MS)).toHaveLength(1);
  });

  it('is not revived by a copy that comes after its cancellation', async () => {
    const { ada, hold, cancel, alertsAfter } = await circleWithAnAlert();
    await cancel(ada);

    await hold(ada);

    expect(await alertsAfter(MINUTE_MS)).toEqual([]);
  });

  it.each(['hold', 'cancel'])("refuses another member's %s", async (name) => {
    const circle = await circleWithAnAlert();
    await circle.hold(circle.ada);

    expect(await circle[name](circle.ben)).toMatchObject({ code: 'not_allowed' });
  });
});

describe('a held arrive-by alert', () => {
  const arrivalOf = ({ memberId }) => ({ arrival: { placeId: randomUUID(), memberId } });

  async function awaitingBen() {
    const circle = await circleWithAnAlert();
    await relay.parts.db.insert(subscriptions).values({
      circleId: circle.circleId,
      payerMemberId: circle.ada.memberId,
      productId: 'homeport.monthly',
      expiresAt: relay.clock.now() + 60 * DAY_MS,
      status: 'active',
    });
    await circle.hold(circle.ada, arrivalOf(circle.ben));
    return circle;
  }

  it('needs a subscription', async () => {
    const { ada, ben, hold } = await circleWithAnAlert();

    expect(await hold(ada, arrivalOf(ben))).toMatchObject({ code: 'needs_subscription' });
  });

  it('goes out as news that no one has to end', async () => {
    const { alertsAfter } = await awaitingBen();

    expect(await alertsAfter(MINUTE_MS)).toMatchObject([{ is_standing: false }]);
  });

  it('can be cancelled by another member', async () => {
    const { ben, cancel, alertsAfter } = await awaitingBen();

    await cancel(ben, arrivalOf(ben));

    expect(await alertsAfter(MINUTE_MS)).toEqual([]);
  });

  it('is dropped for a member who has paused', async () => {
    const { ben, act, alertsAfter } = await awaitingBen();

    await act(ben, { type: 'pause.set', pausedUntil: END_OF_TIME });

    expect(await alertsAfter(MINUTE_MS)).toEqual([]);
  });
});
