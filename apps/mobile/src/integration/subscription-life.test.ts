import { DAY_MS, HOUR_MS, MINUTE_MS } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { STANDARD_LOOK } from '../billing/circle-look';
import { invite, SCHOOL } from './family';
import { createWorld, near } from './harness';
import { buy, paidCircleOf, reopen, storeSays, tierOn } from './shopping';

const world = createWorld();
const PLUM_CHART = { color: 'plum', mapStyle: 'chart' };
const lookOn = (phone) => phone.app.looks.inUse(phone.circle.id);

describe('a renewal', () => {
  it("extends the circle while the payer's phone is off", async () => {
    const [ada, ben] = await paidCircleOf(world, 2);
    const { expiresAt } = ben.circle.subscription;
    ada.kill();

    world.clock.jump(30 * DAY_MS);

    await expect
      .poll(
        () => {
          world.clock.jump(MINUTE_MS);
          return ben.circle.subscription.expiresAt;
        },
        { interval: 500 },
      )
      .toBe(expiresAt + 30 * DAY_MS);
  });

  it('leaves no gap on a phone that has not heard of it yet', async () => {
    const [, ben] = await paidCircleOf(world, 2);
    ben.goOffline();

    world.clock.jump(30 * DAY_MS + HOUR_MS);

    expect(tierOn(ben)).toBe('pro');
  });

  it('is not waited for after a cancellation', async () => {
    const [ada] = await paidCircleOf(world, 1);
    ada.ports.billing.cancelRenewal();
    await reopen(ada);
    ada.goOffline();

    world.clock.jump(30 * DAY_MS + HOUR_MS);

    expect(tierOn(ada)).toBe('free');
  });
});

describe('grace', () => {
  it('counts as paid for the whole circle', async () => {
    const [ada, ben] = await paidCircleOf(world, 2);

    await storeSays('grace', ada, ben);

    expect([ben.circle.subscription.status, tierOn(ben)]).toEqual(['grace', 'pro']);
  });

  it('runs out if no payment comes', async () => {
    const [ada, ben] = await paidCircleOf(world, 2);
    await storeSays('grace', ada, ben);

    world.clock.jump(18 * DAY_MS);

    expect(tierOn(ben)).toBe('free');
  });
});

describe('expiry with 8 members', () => {
  async function expiredCircleOfEight() {
    const phones = await paidCircleOf(world, 6);
    for (const name of ['Gus', 'Hana']) {
      phones.push(await world.phone(name));
      await invite(phones[0], phones.at(-1));
    }
    await storeSays('expired', ...phones);
    return phones;
  }

  it('keeps all of them on the map', async () => {
    const phones = await expiredCircleOfEight();
    const hana = phones.at(-1);

    await hana.moveTo(SCHOOL);

    const seen = () => phones.map((phone) => [tierOn(phone), phone.positionOf(hana)]);
    await expect.poll(seen).toEqual(Array(8).fill(['free', near(SCHOOL)]));
  });

  it('lets no one new join', async () => {
    const [ada] = await expiredCircleOfEight();

    await expect(invite(ada, await world.phone('Ivo'))).rejects.toThrow('Circle is full');
  });
});

describe("a circle's look", () => {
  async function circleInPlum() {
    const [ada, ben] = await paidCircleOf(world, 2);
    ben.app.looks.choose(ben.circle.id, PLUM_CHART);
    await ben.settle();
    return [ada, ben];
  }

  it('needs a subscription', async () => {
    const [ada] = await world.circleOf(1);

    expect(() => ada.app.looks.choose(ada.circle.id, PLUM_CHART)).toThrow('needs a subscription');
  });

  it('reaches someone who joins later', async () => {
    const [ada] = await circleInPlum();
    const cleo = await world.phone('Cleo');

    await invite(ada, cleo);

    await expect.poll(() => lookOn(cleo)).toEqual(PLUM_CHART);
  });

  it('falls back when the subscription ends', async () => {
    const [ada, ben] = await circleInPlum();

    await storeSays('expired', ada, ben);

    expect(lookOn(ben)).toEqual(STANDARD_LOOK);
  });

  it('comes back when another member subscribes', async () => {
    const [ada, ben] = await circleInPlum();
    await storeSays('expired', ada, ben);

    await buy(ben);

    await expect.poll(() => lookOn(ada)).toEqual(PLUM_CHART);
  });
});
