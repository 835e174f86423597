import { randomUUID } from 'node:crypto';
import { DAY_MS, END_OF_TIME, MAX_HOLDS_PER_MEMBER, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { newCircle, placeAct, sealed } from '../testing/client';
import { createTestRelay, subscribe } from '../testing/test-relay';

const relay = createTestRelay();

/** Ada and Ben, with the acts that concern one alert. */
async function circleWithAnAlert() {
  const { circleId, clients } = await newCircle(relay.url, 2);
  const alert = sealed();
  const act = (client, body) => client.post('/v1/acts', { circleId, delayMs: MINUTE_MS, ...body });
  const rows = (sql) => relay.query(sql, [circleId]);
  return {
    circleId,
    clients,
    alert,
    ada: clients[0],
    ben: clients[1],
    act,
    hold: (client, more) => act(client, { type: 'hold.put', alert, ...more }),
    cancel: (client, more) => act(client, { type: 'hold.cancel', alertId: alert.id, ...more }),

    async alertsAfter(ms) {
      relay.clock.jump(ms);
      const due = `select id from holds where circle_id = $1 and due_ts <= ${relay.clock.now()}`;
      await expect.poll(() => rows(due)).toEqual([]);
      return rows("select * from records where circle_id = $1 and type = 'alert' order by ts");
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
  const placeId = randomUUID();
  const arrivalOf = ({ memberId }) => ({ arrival: { placeId, memberId } });

  async function awaitingBen({ paidForDays, delayMs = MINUTE_MS } = {}) {
    const circle = await circleWithAnAlert();
    await subscribe(relay, circle, paidForDays);
    await circle.act(circle.ada, placeAct(circle.circleId, placeId));
    await circle.hold(circle.ada, { ...arrivalOf(circle.ben), delayMs });
    return circle;
  }

  async function awaitingBenTooOften() {
    const circle = await awaitingBen({ delayMs: 9 * DAY_MS });
    await relay.query(
      `insert into holds (circle_id, id, sender_id, due_ts, envelope)
       select circle_id, gen_random_uuid(), sender_id, due_ts, envelope
       from holds, generate_series(2, $2::int) where circle_id = $1`,
      [circle.circleId, MAX_HOLDS_PER_MEMBER / 2],
    );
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

  it('is dropped when its place is edited', async () => {
    const { circleId, ben, act, alertsAfter } = await awaitingBen();

    await act(ben, placeAct(circleId, placeId));

    expect(await alertsAfter(MINUTE_MS)).toEqual([]);
  });

  it('is dropped if it comes after its place was deleted', async () => {
    const { circleId, ada, ben, act, hold, alertsAfter } = await awaitingBen();
    await act(ben, placeAct(circleId, placeId, 'close'));

    await hold(ada, arrivalOf(ben));

    expect(await alertsAfter(MINUTE_MS)).toEqual([]);
  });

  it('is dropped once the subscription has ended', async () => {
    const { alertsAfter } = await awaitingBen({ paidForDays: 1, delayMs: 2 * DAY_MS });

    expect(await alertsAfter(2 * DAY_MS)).toEqual([]);
  });

  it('lets a crash alert that came due later go first', async () => {
    const { ben, alert, hold, alertsAfter } = await awaitingBen();
    const crash = sealed();

    await hold(ben, { alert: crash, delayMs: 2 * MINUTE_MS });

    expect(await alertsAfter(2 * MINUTE_MS)).toMatchObject([{ id: crash.id }, { id: alert.id }]);
  });

  it("is refused past half of its sender's room", async () => {
    const { ada, ben, hold } = await awaitingBenTooOften();

    const answer = await hold(ada, { ...arrivalOf(ben), alert: sealed() });

    expect(answer).toMatchObject({ code: 'too_many_holds' });
  });

  it('leaves room for a crash alert', async () => {
    const { ada, hold } = await awaitingBenTooOften();

    expect(await hold(ada, { alert: sealed() })).toEqual({ status: 204 });
  });
});
