import { MINUTE_MS } from '@homeport/shared';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { createWorld } from './harness';
import { buy, paidCircleOf, reopen, storeSays, tierOn } from './shopping';

const world = createWorld();
const verifier = () => world.relay.parts.verifiers.app_store;
const orderOn = (phone) => phone.app.subscriptions.store.getState().order;

afterEach(() => {
  verifier().mood = 'working';
});

async function buyFromSlowStore(phone) {
  verifier().mood = 'slow';
  const buying = buy(phone);
  await expect.poll(() => verifier().waiting).toBe(1);
  world.clock.jump(MINUTE_MS);
  await buying;
  verifier().mood = 'working';
}

/** Makes something happen between the store taking the money and the app hearing of it. */
function rightAfterPaying({ ports: { billing } }, mishap) {
  const { purchase } = billing;
  billing.purchase = (productId) => purchase(productId).finally(mishap);
}

describe('a second member', () => {
  it('is stopped before paying', async () => {
    const [, ben] = await paidCircleOf(world, 2);

    await expect(buy(ben)).rejects.toThrow('This circle already has a subscription.');

    expect(ben.ports.billing.sheetsShown).toBe(0);
  });

  it('is stopped while the first payment is still being confirmed', async () => {
    const [ada, ben] = await world.circleOf(2);
    await buyFromSlowStore(ada);

    await expect(buy(ben)).rejects.toThrow('Someone else in this circle is subscribing');
  });

  it.each(['cancelled', 'failed'])('may pay once the first has %s', async (outcome) => {
    const [ada, ben] = await world.circleOf(2);
    ada.ports.billing.nextOutcome = outcome;
    await Promise.allSettled([buy(ada)]);

    await buy(ben);

    await expect.poll(() => ada.circle.subscription?.payerMemberId).toBe(ben.circle.myId);
  });
});

describe('a slow verifier', () => {
  it('leaves the circle on its tier', async () => {
    const [ada, ben] = await world.circleOf(2);

    await buyFromSlowStore(ada);
    await ben.sync();

    expect(tierOn(ben)).toBe('free');
  });

  it('is asked again at the next open', async () => {
    const [ada, ben] = await world.circleOf(2);
    await buyFromSlowStore(ada);

    await ada.restart();

    await expect.poll(() => tierOn(ben)).toBe('pro');
  });
});

describe('a paid receipt', () => {
  it('is tried again at the next open after a refusal', async () => {
    const [ada] = await world.circleOf(1);
    verifier().mood = 'refusing';
    await buy(ada);
    expect(orderOn(ada).refusal.code).toBe('receipt_refused');

    verifier().mood = 'working';
    await reopen(ada);

    expect(tierOn(ada)).toBe('pro');
  });

  it('is sent unaided after the signal dropped at the till', async () => {
    const [ada] = await world.circleOf(1);
    rightAfterPaying(ada, ada.goOffline);
    await buy(ada);

    await ada.goOnline();
    world.clock.jump(6 * MINUTE_MS);

    await expect.poll(() => tierOn(ada)).toBe('pro');
  });

  it('is found after the app was killed at the till', async () => {
    const [ada] = await world.circleOf(1);
    rightAfterPaying(ada, ada.kill);
    void buy(ada);
    await expect.poll(ada.ports.billing.owned).toBeDefined();

    await ada.launch();

    expect(tierOn(ada)).toBe('pro');
  });
});

describe('a pending purchase', () => {
  it('starts once it is approved', async () => {
    const [ada] = await world.circleOf(1);
    ada.ports.billing.nextOutcome = 'pending';
    await buy(ada);
    expect(tierOn(ada)).toBe('free');

    ada.ports.billing.charge('homeport.monthly');
    await reopen(ada);

    expect(tierOn(ada)).toBe('pro');
  });

  it('is still awaited after a second try is cancelled', async () => {
    const [ada] = await world.circleOf(1);
    for (const outcome of ['pending', 'cancelled']) {
      ada.ports.billing.nextOutcome = outcome;
      await buy(ada);
    }

    ada.ports.billing.charge('homeport.monthly');
    await reopen(ada);

    expect(tierOn(ada)).toBe('pro');
  });

  it('is not taken for an earlier purchase that has expired', async () => {
    const [ada] = await paidCircleOf(world, 1);
    await storeSays('expired', ada);
    await ada.app.membership.create('Friends');
    ada.ports.billing.nextOutcome = 'pending';
    await buy(ada);
    await reopen(ada);

    await storeSays('active', ada);

    expect(tierOn(ada)).toBe('pro');
  });
});

describe('a receipt reused for a second circle', () => {
  async function payerInNewCircle() {
    const [ada, ben] = await paidCircleOf(world, 2);
    await ada.app.membership.create('Friends');
    return [ada, ben];
  }

  it('is refused', async () => {
    const [ada] = await payerInNewCircle();

    const restoring = ada.app.subscriptions.restore(ada.circle.id);

    await expect(restoring).rejects.toThrow('That purchase already covers another circle.');
  });

  it('keeps its payer from paying twice', async () => {
    const [ada] = await payerInNewCircle();

    await expect(buy(ada)).rejects.toMatchObject({ code: 'receipt_in_use' });

    expect(ada.ports.billing.sheetsShown).toBe(1);
  });

  it('covers only that circle once its payer moves it', async () => {
    const [ada, ben] = await payerInNewCircle();

    await ada.app.subscriptions.move(ada.circle.id);

    await expect.poll(() => [ada, ben].map(tierOn)).toEqual(['pro', 'free']);
  });
});

describe('a server with no store', () => {
  it('has the app take no money', async () => {
    const [ada] = await world.circleOf(1);
    const { verifiers } = world.relay.parts;
    delete verifiers.google_play;
    onTestFinished(() => void (verifiers.google_play = verifier()));

    await expect(buy(ada)).rejects.toThrow('Subscriptions are unavailable.');

    expect(ada.ports.billing.sheetsShown).toBe(0);
  });
});
