import { MINUTE_MS, moveBy, SECOND_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { replay } from './replay';

const HOME = { lat: 44.27, lon: -87.62, radiusM: 100 };
const SHOP = { ...moveBy(HOME, 900, 0), radiusM: 100 };

/** A fix every 10 s: ten minutes at home, ten of walking, and one at the shop. */
const ERRAND = Array.from({ length: 127 }, (_, step) => ({
  ...moveBy(HOME, Math.min(900, Math.max(0, step - 60) * 15), 0),
  ts: (step + 1) * 10 * SECOND_MS,
  accuracyM: 10,
}));

const replayed = () => replay(ERRAND, { places: [HOME, SHOP], untilTs: 40 * MINUTE_MS });

it('numbers place events by the order of the places', () => {
  expect(replayed().placeEvents).toMatchObject([
    { place: 0, type: 'leave' },
    { place: 1, type: 'arrive' },
  ]);
});

it('ends the stop that is still going on with the replay', () => {
  expect(replayed().stops).toMatchObject([{ startTs: ERRAND[0].ts }, { endTs: 40 * MINUTE_MS }]);
});
