import { moveBy, SECOND_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { nextProgress } from './progress';

const GOAL = { lat: 44, lon: -87 };

/** After a fix every 30 s, each this many metres from the goal. */
function progressAfter(distances, accuracyOf = () => 10) {
  return distances.reduce((progress, metres, index) => {
    const fix = {
      ...moveBy(GOAL, metres, 0),
      ts: index * 30 * SECOND_MS,
      accuracyM: accuracyOf(metres),
    };
    return nextProgress(progress, fix, GOAL);
  }, undefined);
}

it('has not set off by walking to the car', () => {
  expect(progressAfter([3000, 2950]).hasSetOff).toBe(false);
});

it('has set off after 150 m', () => {
  expect(progressAfter([3000, 2900, 2840]).hasSetOff).toBe(true);
});

it('has arrived after a minute at the goal', () => {
  expect(progressAfter([500, 60, 20, 10]).hasArrived).toBe(true);
});

it('has not arrived by passing the goal twice', () => {
  expect(progressAfter([500, 40, 300, 40]).hasArrived).toBe(false);
});

it('has not arrived before leaving on a round trip', () => {
  expect(progressAfter([10, 10, 10, 10]).hasArrived).toBe(false);
});

it('has not arrived on the word of vague fixes', () => {
  const vagueAtGoal = (metres) => (metres < 100 ? 800 : 10);

  expect(progressAfter([500, 10, 10, 10], vagueAtGoal).hasArrived).toBe(false);
});
