import { SECOND_MS } from '@homeport/shared';
import { expect, it } from 'vitest';
import { road, START_TS } from '../../src/driving/testing/road';
import { replay } from './replay';

const second = (seconds) => START_TS + seconds * SECOND_MS;
const tripsOf = (legs, untilTs) => replay(road(legs), { untilTs, places: [] }).trips;

it('gives the figures of a trip', () => {
  expect(
    tripsOf([
      [201, 15],
      [200, 0],
    ]),
  ).toEqual([
    {
      detectedTs: second(121),
      endTs: second(202),
      distanceKm: expect.closeTo(3, 1),
      maxSpeedMps: 15,
    },
  ]);
});

it('tells two trips apart', () => {
  expect(
    tripsOf([
      [200, 15],
      [200, 0],
      [200, 15],
    ]),
  ).toHaveLength(2);
});

it('ends a trip that is still going on at --until', () => {
  expect(tripsOf([[200, 15]], second(260))).toMatchObject([{ endTs: second(260) }]);
});

it('ends a trip at its last fix after 3 min of silence', () => {
  expect(tripsOf([[200, 15]], second(400))).toMatchObject([{ endTs: second(200) }]);
});

it('plays no fix from after --until', () => {
  expect(tripsOf([[200, 15]], second(60))).toEqual([]);
});
