import { HOUR_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { road } from '../driving/testing/road';
import { nextMotion } from './motion';

const motionAfter = (fixes) => fixes.reduce(nextMotion, undefined);
const walk = (...legs) => road(legs, { everyS: 10 });

it('takes a walk for movement', () => {
  expect(motionAfter(walk([10, 0], [40, 1.4])).isMoving).toBe(true);
});

it('takes pottering about the house for none', () => {
  expect(motionAfter(walk([10, 0], [20, 1.4], [20, -1.4])).isMoving).toBe(false);
});

it('takes a vague fix from nearby for none', () => {
  expect(motionAfter(walk([10, 0], [10, 40, { accuracyM: 300 }])).isMoving).toBe(false);
});

it('takes a vague fix from across town for movement', () => {
  expect(motionAfter(walk([10, 0], [10, 300, { accuracyM: 300 }])).isMoving).toBe(true);
});

it('notices a short walk after a vague first fix', () => {
  const fixes = walk([10, 0, { accuracyM: 2000 }], [10, 0], [40, 1.4]);

  expect(motionAfter(fixes).isMoving).toBe(true);
});

it('goes on moving through a wait at a crossing', () => {
  expect(motionAfter(walk([60, 5], [90, 0])).isMoving).toBe(true);
});

it('is still after two minutes, as from the arrival', () => {
  const fixes = walk([60, 5], [120, 0]);

  expect(motionAfter(fixes)).toMatchObject({ isMoving: false, sinceTs: fixes[5].ts });
});

it("starts afresh once the phone's clock has been set back", () => {
  const [fix] = walk([10, 0]);

  expect(motionAfter([{ ...fix, ts: fix.ts + HOUR_MS }, fix]).sinceTs).toBe(fix.ts);
});
