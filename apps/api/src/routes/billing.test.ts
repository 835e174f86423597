import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, tierOf } from '@homeport/shared';
import { afterEach, describe, expect, it } from 'vitest';
import { newCircle, newClient, sealed } from '../testing/client';
import { createTestRelay } from '../testing/test-relay';

const relay = createTestRelay();
const store = () => relay.parts.verifiers.google_play;

afterEach(() => {
  store().mood = 'working';
});

function newPurchase(change) {
  const expiresAt = relay.clock.now() + 30 * DAY_MS;
  const productId = 'homeport.monthly';
  return { id: randomUUID(), productId, expiresAt, status: 'active', willRenew: true, ...change };
}

function shopper({ get, post }, path) {
  const subscription = async () => (await get(`${path}?afterTs=0`)).subscription;
  return {
    subscription,
    tier: async () => tierOf(await subscription(), relay.clock.now()),
    post: (ending, body) => post(path + ending, body),
    claim(purchase, options) {
      const receipt = { store: 'google_play', token: JSON.stringify(purchase) };
      return post(`${path}/receipts`, { receipt, ...options });
    },
  };
}

async function circleOf(size) {
  const { clients, path } = await newCircle(relay.url, size);
  return clients.map((client) => shopper(client, path));
}

async function paidCircle() {
  const [payer, other] = await circleOf(2);
  const purchase = newPurchase();
  await payer.claim(purchase);
  return { payer, other, purchase };
}

describe('a receipt', () => {
  it("is answered with the store's verdict", async () => {
    const [ada] = await circleOf(1);
    const { id, ...verdict } = newPurchase({ status: 'grace' });

    expect(await ada.claim({ id, ...verdict })).toEqual(verdict);
  });

  it('is refused from outside the circle', async () => {
    const { path } = await newCircle(relay.url, 1);
    const stranger = shopper(await newClient(relay.url), path);

    expect(await stranger.claim(newPurchase())).toMatchObject({ code: 'not_a_member' });
  });

  it('is refused past its size limit', async () => {
    const [ada] = await circleOf(1);

    expect(await ada.claim('x'.repeat(20_000))).toMatchObject({ code: 'bad_request' });
  });

  it('is refused for a circle that another purchase covers', async () => {
    const { other } = await paidCircle();

    expect(await other.claim(newPurchase())).toMatchObject({ code: 'already_subscribed' });
  });

  it("does not end someone else's subscription by being expired", async () => {
    const { other } = await paidCircle();

    await other.claim(newPurchase({ status: 'expired' }));

    expect(await other.tier()).toBe('pro');
  });

  it('carries on from the purchase that it replaces', async () => {
    const { payer, purchase } = await paidCircle();

    await payer.claim(newPurchase({ productId: 'homeport.yearly', replacesId: purchase.id }));

    expect(await payer.subscription()).toMatchObject({ productId: 'homeport.yearly' });
  });

  it('goes to one of several circles that claim it at once', async () => {
    const circles = await Promise.all([1, 1, 1].map(circleOf));
    const purchase = newPurchase();

    const answers = await Promise.all(circles.map(([ada]) => ada.claim(purchase)));

    const outcomes = answers.map(({ code, status }) => code ?? status).sort();
    expect(outcomes).toEqual(['active', 'receipt_in_use', 'receipt_in_use']);
  });

  it('holds up no alert while the store thinks', async () => {
    const { clients, path, circleId } = await newCircle(relay.url, 1);
    store().mood = 'slow';
    const claiming = shopper(clients[0], path).claim(newPurchase());
    await expect.poll(() => store().waiting).toBe(1);

    const record = { ...sealed(), type: 'alert' };
    const answer = await clients[0].post('/v1/acts', { type: 'record.put', circleId, record });

    expect([answer.status, store().waiting]).toEqual([204, 1]);
    relay.clock.jump(MINUTE_MS);
    await claiming;
  });
});

describe('a purchase', () => {
  it('is acknowledged once a circle has it', async () => {
    const { purchase } = await paidCircle();

    expect(store().acknowledgedIds).toContain(purchase.id);
  });

  it('is left for the store to refund if it comes second', async () => {
    const { other } = await paidCircle();
    const second = newPurchase();

    await other.claim(second);

    expect(store().acknowledgedIds).not.toContain(second.id);
  });

  it('stays with the circle when its payer leaves', async () => {
    const { payer, other } = await paidCircle();

    await payer.post('/leave');

    expect(await other.tier()).toBe('pro');
  });

  it('is free for another circle once its own is deleted', async () => {
    const { payer, other, purchase } = await paidCircle();
    await payer.post('/leave');
    await other.post('/leave');
    const [elsewhere] = await circleOf(1);

    await elsewhere.claim(purchase);

    expect(await elsewhere.tier()).toBe('pro');
  });

  it('is free for another circle when it is taken up again after expiry', async () => {
    const { payer, purchase } = await paidCircle();
    await payer.claim({ ...purchase, status: 'expired' });
    const [elsewhere] = await circleOf(1);

    await elsewhere.claim(purchase);

    expect([await payer.tier(), await elsewhere.tier()]).toEqual(['free', 'pro']);
  });

  it.each([
    [29, 'free'],
    [31, 'pro'],
  ])('leaves a circle that wants it back %i days after a move %s', async (days, tier) => {
    const { payer, purchase } = await paidCircle();
    const [elsewhere] = await circleOf(1);
    await elsewhere.claim(purchase, { mayMove: true });

    relay.clock.jump(days * DAY_MS);
    await payer.claim(purchase, { mayMove: true });

    expect(await payer.tier()).toBe(tier);
  });
});

describe('a checkout', () => {
  it('goes to one of two members who start together', async () => {
    const members = await circleOf(2);

    const answers = await Promise.all(members.map((member) => member.post('/checkout')));

    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('cannot be cancelled by another member', async () => {
    const [ada, ben] = await circleOf(2);
    await ada.post('/checkout');

    await ben.post('/checkout/cancel');

    expect(await ben.post('/checkout')).toMatchObject({ status: 409 });
  });

  it('runs out if it is abandoned', async () => {
    const [ada, ben] = await circleOf(2);
    await ada.post('/checkout');

    relay.clock.jump(16 * MINUTE_MS);

    expect(await ben.post('/checkout')).toEqual({ status: 204 });
  });
});

describe('a stored receipt', () => {
  /** The job skips a turn that comes while it is running, so each look brings another. */
  function afterAnotherMinute(look) {
    relay.clock.jump(MINUTE_MS);
    return look();
  }

  it('shows a refund the next day', async () => {
    const { other, purchase } = await paidCircle();
    store().news.set(purchase.id, { status: 'expired' });

    relay.clock.jump(DAY_MS);

    await expect.poll(() => afterAnotherMinute(other.tier)).toBe('free');
  });

  it('shows a payment that comes after expiry', async () => {
    const { payer, purchase } = await paidCircle();
    await payer.claim({ ...purchase, status: 'expired' });
    store().news.set(purchase.id, { status: 'active' });

    relay.clock.jump(DAY_MS);

    await expect.poll(() => afterAnotherMinute(payer.tier)).toBe('pro');
  });

  it('keeps its circle paid while the store refuses it at expiry', async () => {
    const { other, purchase } = await paidCircle();
    store().mood = 'refusing';

    relay.clock.jump(30 * DAY_MS + HOUR_MS);
    const stillDue = () =>
      relay.query('select from subscriptions where recheck_at <= $1', [purchase.expiresAt]);
    await expect.poll(() => afterAnotherMinute(stillDue)).toEqual([]);

    expect(await other.tier()).toBe('pro');
  });
});
