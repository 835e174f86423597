import { MAX_RECORD_CHARS, moveBy } from '@homeport/shared';
import { describe, expect, it } from 'vitest';
import { extendRoute, toWaypoint } from './route';
import { driveAfter, road, START_TS } from './testing/road';
import { isFlight, TRIP_RECORD } from './trip';
import { tripFrom } from './trip-log';

const tripOf = (...legs) => tripFrom(driveAfter(road(legs)).log, 0);

describe('a trip', () => {
  it('has the distance driven', () => {
    expect(tripOf([201, 15]).distanceKm).toBeCloseTo(3, 1);
  });

  it('ends where the car stopped, before the walk away from it', () => {
    expect(tripOf([200, 15], [1, 0], [120, 1.4]).endTs).toBe(START_TS + 201_000);
  });

  it('has its top speed', () => {
    expect(tripOf([200, 15], [5, 31], [20, 28]).maxSpeedMps).toBe(31);
  });

  it('takes no top speed from one wild reading', () => {
    expect(tripOf([200, 15], [1, 15, { speedMps: 60 }], [20, 15]).maxSpeedMps).toBe(15);
  });

  it('is a flight at the speed of an airliner', () => {
    expect(isFlight(tripOf([200, 60], [60, 240]))).toBe(true);
  });

  it('fits a record after two hours with 600 hard brakes', () => {
    const trip = tripOf(
      ...Array(600)
        .fill([
          [10, 25],
          [2, 15],
        ])
        .flat(),
    );

    expect(JSON.stringify(TRIP_RECORD.body.parse(trip)).length).toBeLessThan(MAX_RECORD_CHARS / 2);
  });
});

describe('a hard brake', () => {
  it('is the loss of 3.6 m/s in a second', () => {
    expect(tripOf([200, 15], [10, 11.4]).hardBrakes).toBe(1);
  });

  it('is not the loss of 3.5 m/s', () => {
    expect(tripOf([200, 15], [10, 11.5]).hardBrakes).toBe(0);
  });

  it('counts once however long it lasts', () => {
    expect(tripOf([200, 20], [1, 15], [1, 10], [1, 5], [5, 0]).hardBrakes).toBe(1);
  });

  it('counts again further down the road', () => {
    expect(tripOf([200, 20], [30, 15], [30, 10]).hardBrakes).toBe(2);
  });

  it('is not a phone saying 0 for a speed that it does not know', () => {
    expect(tripOf([200, 20], [1, 20, { speedMps: 0 }], [10, 20]).hardBrakes).toBe(0);
  });
});

describe('a thinned route', () => {
  const eastward = road([[500, 15]]);
  const corner = eastward.at(-1);
  const northward = eastward.map((_, index) => moveBy(corner, 15 * (index + 1), 0));
  const route = [...eastward, ...northward].reduce(extendRoute, []);

  it.each([
    ['start', eastward[0]],
    ['corner', corner],
    ['end', northward.at(-1)],
  ])('keeps its %s', (_, spot) => {
    expect(route).toContainEqual(toWaypoint(spot));
  });
});
