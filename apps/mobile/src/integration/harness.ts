import { startThrowawayRelay } from '@homeport/api/dev/throwaway-relay';
import { DAY_MS } from '@homeport/shared';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { createPhoneShelf, syncAll } from './family';

/**
 * Gives a test file the real server on a throwaway database, and phones to use it with.
 * They all share one clock, which only moves forward: `world.clock.jump(ms)`.
 */
export function createWorld(options = {}) {
  const shelf = createPhoneShelf(() => world.relay);

  const world = {
    ...shelf,
    relay: undefined,
    clock: undefined,

    /** Gives these phones' circle a subscription for 60 days, with no store involved. */
    async subscribe(payer, ...others) {
      await world.relay.query(
        `insert into subscriptions (circle_id, payer_member_id, product_id, expires_at, status)
         values ($1, $2, 'homeport.monthly', $3, 'active')`,
        [payer.circle.id, payer.circle.myId, world.clock.now() + 60 * DAY_MS],
      );
      await syncAll(payer, ...others);
    },

    pointRowsOf: (phone) =>
      world.relay.query('select * from points where member_id = $1 order by received_us', [
        phone.circle.myId,
      ]),
  };

  beforeAll(async () => {
    world.relay = await startThrowawayRelay(options);
    world.clock = world.relay.clock;
  });

  afterEach(() => {
    expect(shelf.killAll()).toEqual([]);
  });

  afterAll(() => world.relay?.dispose());
  return world;
}

/** Matches anything that is within a few metres of a spot. */
export function near({ lat, lon }) {
  return expect.objectContaining({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });
}
