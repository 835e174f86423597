import { moveBy, SECOND_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { nextEta } from './eta';

const GOAL = { lat: 44, lon: -87 };

/** The ETA in minutes after sightings of [seconds, metres to go, speed]. */
function minutesAfter(sightings, { isWalk = false, accuracyM = 10 } = {}) {
  let eta;
  for (const [seconds, metres, speedMps] of sightings) {
    const at = { ...moveBy(GOAL, metres, 0), ts: seconds * SECOND_MS, speedMps, accuracyM };
    eta = nextEta(eta, at, { to: GOAL, isWalk });
  }
  return eta.minutes;
}

it('is the straight-line distance over the speed', () => {
  expect(minutesAfter([[0, 12_000, 20]])).toBe(10);
});

it('assumes a walking pace for a walker who has not moved yet', () => {
  expect(minutesAfter([[0, 780, 0]], { isWalk: true })).toBe(10);
});

it('assumes town traffic for anyone else who has not moved yet', () => {
  expect(minutesAfter([[0, 4800, 0]])).toBe(10);
});

it('is never under a minute', () => {
  expect(minutesAfter([[0, 20, 15]])).toBe(1);
});

it.each([
  ['stands within 60 s and 200 m', [59, 1010, 2], 10],
  ['is refreshed after 60 s', [60, 1080, 2], 9],
  ['is refreshed after 200 m', [30, 960, 2], 8],
])('%s', (_, sighting, minutes) => {
  expect(minutesAfter([[0, 1200, 2], sighting])).toBe(minutes);
});

it('stays steady through three minutes at a red light', () => {
  const speeds = [10, 10, 10, 10, 10, 6, 3, ...Array(36).fill(0)];

  expect(minutesAfter(speeds.map((speed, index) => [index * 5, 6000, speed]))).toBe(10);
});

it('follows a change from highway to town', () => {
  const speeds = [...Array(100).fill(30), ...Array(40).fill(10)];

  expect(minutesAfter(speeds.map((speed, index) => [index * 5, 6000, speed]))).toBe(10);
});

it('ignores the walk to the car', () => {
  expect(minutesAfter([[0, 4800, 1.4]])).toBe(10);
});

it('takes no speed from a vague fix', () => {
  expect(minutesAfter([[0, 4800, 40]], { accuracyM: 500 })).toBe(10);
});
